import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { applyChange } from '@/core/notes/document';
import { attachmentsOf, hasValidEmbeds } from '@/core/notes/embeds';
import type { ItemEditor } from '../editor/types';
import { PageLink, usePageEvent } from './pageLink';
import { usePageLook } from './usePageLook';

/** Gives the page the note, and the note the page's edits. A note that this version would damage is not editable. */
export function useNotePage(editor: ItemEditor<'note'>): { link: PageLink; isEditable: boolean } {
  const [link] = useState(() => new PageLink());
  const [starts, setStarts] = useState(0);
  const [refusedGeneration, setRefusedGeneration] = useState<number | null>(null);
  const refuse = (): void => setRefusedGeneration(editor.generation);

  usePageEvent(link, 'ready', () => setStarts((count) => count + 1));
  usePageEvent(link, 'unsupported', refuse);
  usePageEvent(link, 'change', ({ change }) =>
    editor.setPayload((payload) => {
      const doc = applyChange(payload.doc, change);
      return { ...payload, doc, attachments: attachmentsOf(doc) };
    }),
  );

  usePageLook(link, starts);
  const load = useEffectEvent(() => {
    const { doc } = editor.payload;
    if (hasValidEmbeds(doc)) link.load(doc);
    else refuse();
  });
  // A layout effect, so that no edit of the old content can arrive between its replacement and the new load.
  useLayoutEffect(() => {
    if (starts > 0) load();
  }, [starts, editor.generation]);

  return { link, isEditable: refusedGeneration !== editor.generation };
}
