import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { applyChange, BLANK_DOC, type NoteNode } from '@/core/notes/document';
import { attachmentsOf } from '@/core/notes/embeds';
import type { ItemEditor } from '../editor/types';
import { PageLink, usePageEvent } from './pageLink';
import type { EmbedMessage } from './protocol';
import { usePageLook } from './usePageLook';

export interface NotePageHandle {
  link: PageLink;
  isEditable: boolean;
  place(message: EmbedMessage): void;
}

/** Gives the page the note, and the note the page's edits. A note that this version would damage is not editable. */
export function useNotePage(editor: ItemEditor<'note'>): NotePageHandle {
  const [link] = useState(() => new PageLink());
  const [starts, setStarts] = useState(0);
  const [refusedGeneration, setRefusedGeneration] = useState<number | null>(null);
  /** The note as the page has it. */
  const pageDoc = useRef(editor.payload.doc);
  const write = (doc: NoteNode): void =>
    editor.setPayload((payload) => ({ ...payload, doc, attachments: attachmentsOf(doc) }));

  usePageEvent(link, 'ready', () => setStarts((count) => count + 1));
  usePageEvent(link, 'unsupported', () => setRefusedGeneration(editor.generation));
  usePageEvent(link, 'change', ({ change }) => {
    pageDoc.current = applyChange(pageDoc.current, change);
    write(pageDoc.current);
  });

  usePageLook(link, starts, editor.payload.doc);
  const load = useEffectEvent(() => {
    const { doc } = editor.payload;
    pageDoc.current = doc.content?.length ? doc : BLANK_DOC;
    link.load(pageDoc.current);
  });
  // A layout effect, so that no edit of the old content can arrive between its replacement and the new load.
  useLayoutEffect(() => {
    if (starts > 0) load();
  }, [starts, editor.generation]);

  return {
    link,
    isEditable: refusedGeneration !== editor.generation,
    place(message) {
      // In the background the page is asleep, and may never wake. So the embed is saved at the note's end
      // first; the page's answer then moves it to its place.
      write({ ...pageDoc.current, content: [...(pageDoc.current.content ?? []), message.embed] });
      link.send(message);
    },
  };
}
