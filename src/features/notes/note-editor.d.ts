/** Written by scripts/build-editor.mjs from ./page. */
declare module '*/build/note-editor' {
  export const editorHtml: string;
}
