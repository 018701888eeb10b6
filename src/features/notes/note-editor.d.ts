/** Written by scripts/build-editor.mjs from ./page. */
declare module '*/build/note-editor' {
  export const editorHtml: string;
  /** Allows the page's script in a content policy. On the desktop the page inherits the app's. */
  export const editorScriptSource: string;
}
