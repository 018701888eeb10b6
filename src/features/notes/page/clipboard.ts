import { Fragment, Slice } from '@tiptap/pm/model';
import type { EditorProps } from '@tiptap/pm/view';
import { holdsForeignMedia } from './embeds';
import { tellHost } from './host';

/** Plain text is one line to a paragraph both ways; the defaults would lose the gaps between verses. */
export const CLIPBOARD: EditorProps = {
  clipboardTextParser(text, $context, _plain, { state: { schema } }) {
    const paragraphs = text
      .split(/\r\n?|\n/)
      .map((line) => schema.node('paragraph', null, line ? schema.text(line, $context.marks()) : []));
    return Slice.maxOpen(Fragment.from(paragraphs));
  },
  clipboardTextSerializer: ({ content }) =>
    content.textBetween(0, content.size, '\n', ({ isInline }) => (isInline ? '\n' : '')),
  handlePaste(_view, { clipboardData }, pasted) {
    const isFileAlone = pasted.size === 0 && !!clipboardData?.files.length;
    if (isFileAlone || holdsForeignMedia(clipboardData?.getData('text/html') ?? '')) {
      tellHost({ type: 'mediaNotPasted' });
    }
    return isFileAlone;
  },
};
