import { Editor, getSchema, type Extensions } from '@tiptap/core';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { Placeholder } from '@tiptap/extensions';
import StarterKit from '@tiptap/starter-kit';
import type { NoteNode } from '@/core/notes/document';
import { CLIPBOARD } from './clipboard';
import { toolbarState } from './commands';
import { changeBetween, fitsSchema } from './content';
import { Dictation } from './dictation';
import { EMBED_NODES } from './embeds';
import { tellHost } from './host';
import { look } from './look';

const OWN_DIRECTION = { HTMLAttributes: { dir: 'auto' } };
const CARET_MARGIN = 48;

const EXTENSIONS: Extensions = [
  // Only what the toolbar can also take off again.
  StarterKit.configure({
    paragraph: OWN_DIRECTION,
    heading: OWN_DIRECTION,
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    strike: false,
    underline: false,
    // It would edit a note that was only looked at.
    trailingNode: false,
  }),
  TaskList,
  TaskItem.configure({
    nested: true,
    a11y: { checkboxLabel: (item) => item.firstChild?.textContent || look().labels.checklist },
  }),
  Placeholder,
  Dictation,
  ...EMBED_NODES,
];

export function labelEditor({ view }: Editor): void {
  view.dom.setAttribute('aria-label', look().labels.note);
  view.dom.setAttribute('aria-multiline', 'true');
}

/** Tiptap would focus the text for a tick, and so raise a phone's keyboard over the list. */
function tickWithoutFocus({ view }: Editor): void {
  const handle = (event: Event): void => {
    const item = (event.target as Element).closest('label')?.parentElement;
    if (!item) return;
    event.stopPropagation();
    if (event.type === 'mousedown') return event.preventDefault();
    const position = view.posAtDOM(item.lastElementChild!, 0) - 1;
    view.dispatch(
      view.state.tr.setNodeAttribute(position, 'checked', (event.target as HTMLInputElement).checked),
    );
  };
  for (const type of ['mousedown', 'change']) view.dom.addEventListener(type, handle, { capture: true });
}

function reportEdits(editor: Editor): void {
  let reportedBlocks = editor.state.doc.children;
  editor.on('update', () => {
    const blocks = editor.state.doc.children;
    tellHost({ type: 'change', change: changeBetween(reportedBlocks, blocks) });
    reportedBlocks = blocks;
  });

  let reportedToolbar = '';
  const reportToolbar = (): void => {
    const state = toolbarState(editor);
    if (JSON.stringify(state) === reportedToolbar) return;
    reportedToolbar = JSON.stringify(state);
    tellHost({ type: 'toolbar', state });
  };
  editor.on('transaction', reportToolbar);
  reportToolbar();
}

/** Null when the note holds something that this version would drop. */
export function createEditor(element: HTMLElement, doc: NoteNode): Editor | null {
  if (!fitsSchema(getSchema(EXTENSIONS), doc)) return null;
  const editor = new Editor({
    element,
    content: doc,
    extensions: EXTENSIONS,
    editorProps: {
      scrollMargin: CARET_MARGIN,
      scrollThreshold: CARET_MARGIN,
      ...CLIPBOARD,
    },
  });
  labelEditor(editor);
  tickWithoutFocus(editor);
  reportEdits(editor);
  return editor;
}

/** Puts the caret at the end, on a new line if the note ends in an embed. */
export function writeOn(editor: Editor): void {
  const { doc } = editor.state;
  if (doc.lastChild?.isAtom) editor.commands.insertContentAt(doc.content.size, { type: 'paragraph' });
  editor.commands.focus('end');
  editor.view.focus();
}
