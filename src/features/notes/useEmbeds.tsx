import { fromByteArray } from 'base64-js';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuEntry } from '@/components/ui';
import { reportError, toast } from '@/components/ui/feedback';
import type { Drawing } from '@/core/drawing';
import type { Embed, EmbedType } from '@/core/notes/embeds';
import { workspace } from '@/device/connection';
import { pickMedia } from '../albums/pickMedia';
import { DrawingDialog } from '../drawing/DrawingDialog';
import type { ItemEditor } from '../editor/types';
import { MemoRecorder } from '../recordings/MemoRecorder';
import { EMBED_ICONS } from './embedIcons';
import { ImageDialog } from './ImageDialog';
import { usePageEvent } from './pageLink';
import { useMemos } from './useMemos';
import type { NotePageHandle } from './useNotePage';

/** Sharp at the width that a note gives an image, on a dense screen. */
const PICTURE_SIDE = 1200;

type Overlay = { type: 'recorder' } | { type: 'pad' } | Embed<'handwriting' | 'image'>;

/** Adding and reopening a note's voice memos, handwriting and images. */
export function useEmbeds(
  { link, place }: NotePageHandle,
  { id, destination }: ItemEditor<'note'>,
): { inserts: MenuEntry[]; overlays: ReactNode } {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const close = (): void => setOverlay(null);
  const insert = (embed: Embed): void => place({ type: 'insert', embed });

  async function addImage(): Promise<void> {
    const picked = await pickMedia('image', destination, { thumbnailSide: PICTURE_SIDE });
    if (!picked) return;
    const { attachmentId, thumbnailId, width, height } = picked;
    insert({ type: 'image', attrs: { attachmentId, thumbnailId, width, height } });
  }

  async function sendPicture({ attachmentId, thumbnailId }: Embed<'image'>['attrs']): Promise<void> {
    const bytes = await workspace.media.read(id, thumbnailId);
    // An image element goes by the bytes, whichever raster type is named.
    link.send({ type: 'picture', attachmentId, url: `data:image/jpeg;base64,${fromByteArray(bytes)}` });
  }

  function keepInk(drawing: Drawing): void {
    const embed = { type: 'handwriting', attrs: { drawing } } as const;
    if (overlay?.type === 'handwriting') place({ type: 'redrawn', embed });
    else if (drawing.strokes.length > 0) insert(embed);
  }

  // A closing dialog gives the focus to the button that opened it, but the writing goes on in the note.
  const isAdding = overlay?.type === 'recorder' || overlay?.type === 'pad';
  useEffect(() => (isAdding ? () => link.send({ type: 'resume' }) : undefined), [isAdding, link]);

  useMemos(link, id);
  usePageEvent(
    link,
    'shown',
    ({ embed }) => embed.type === 'image' && sendPicture(embed.attrs).catch(reportError),
  );
  usePageEvent(link, 'open', ({ embed }) => embed.type !== 'voiceMemo' && setOverlay(embed));
  usePageEvent(link, 'mediaNotPasted', () => toast(t('notes.mediaNotPasted')));

  const entry = (type: EmbedType, onPress: () => void): MenuEntry => ({
    label: t(`notes.${type}`),
    icon: EMBED_ICONS[type],
    onPress,
  });

  return {
    inserts: [
      entry('voiceMemo', () => setOverlay({ type: 'recorder' })),
      entry('handwriting', () => setOverlay({ type: 'pad' })),
      entry('image', addImage),
    ],
    overlays: (
      <>
        <MemoRecorder
          open={overlay?.type === 'recorder'}
          destination={destination}
          onDone={({ attachmentId, durationMs, peaks }) =>
            insert({ type: 'voiceMemo', attrs: { attachmentId, durationMs, peaks } })
          }
          onClose={close}
        />
        <DrawingDialog
          open={overlay?.type === 'pad' || overlay?.type === 'handwriting'}
          title={t('notes.handwriting')}
          drawing={overlay?.type === 'handwriting' ? overlay.attrs.drawing : undefined}
          onDone={keepInk}
          onClose={close}
        />
        {overlay?.type === 'image' && (
          <ImageDialog itemId={id} attachmentId={overlay.attrs.attachmentId} onClose={close} />
        )}
      </>
    ),
  };
}
