import type { Editor } from '@tiptap/core';
import type { NoteNode } from '@/core/notes/document';
import type { HostMessage } from '../protocol';
import { runCommand } from './commands';
import { dictate } from './dictation';
import { createEditor, labelEditor, writeOn } from './editor';
import { insertEmbed, paintEmbeds, replaceOpenedEmbed } from './embeds';
import { memos, pictures } from './embedViews';
import { listenToHost, tellHost } from './host';
import { applyFonts, applyLook } from './look';

const page = document.getElementById('page')!;
let editor: Editor | null = null;

/** A new editor each time, so that undo never reaches into content that was replaced. */
function load(doc: NoteNode): void {
  const caret = editor?.isFocused ? editor.state.selection.head : null;
  const { scrollTop } = page;
  editor?.destroy();
  editor = createEditor(page, doc);
  page.scrollTop = scrollTop;
  if (caret !== null) editor?.commands.focus(caret, { scrollIntoView: false });
  tellHost({ type: editor ? 'loaded' : 'unsupported' });
}

function receive(message: HostMessage): unknown {
  switch (message.type) {
    case 'load':
      return load(message.doc);
    case 'look':
      applyLook(message.look);
      if (editor) labelEditor(editor);
      return paintEmbeds();
    case 'fonts':
      return applyFonts(message.files);
    case 'picture':
      pictures.set(message.attachmentId, message.url);
      return paintEmbeds(message.attachmentId);
    case 'memo':
      memos.set(message.status.attachmentId, message.status);
      return paintEmbeds(message.status.attachmentId);
    case 'focus':
      return editor && writeOn(editor);
    case 'resume':
      return editor?.view.focus();
    case 'command':
      return editor && runCommand(editor, message.command);
    case 'insert':
      return editor && insertEmbed(editor, message.embed);
    case 'redrawn':
      return editor && replaceOpenedEmbed(editor, message.embed);
    case 'dictated':
      return editor && dictate(editor, message.text, message.isFinal);
  }
}

// The paper under the last line takes the caret too.
page.addEventListener('click', ({ target, clientY }) => {
  const isBelowText = editor && target === page && clientY > editor.view.dom.getBoundingClientRect().bottom;
  if (isBelowText && document.getSelection()?.isCollapsed) writeOn(editor!);
});
// A phone's keyboard shrinks the page, and must not cover the caret.
window.addEventListener('resize', () => editor?.isFocused && editor.commands.scrollIntoView());
// A browser would otherwise replace the page with whatever is dropped beside the text.
for (const type of ['dragover', 'drop']) window.addEventListener(type, (event) => event.preventDefault());

listenToHost(receive);
tellHost({ type: 'ready' });
