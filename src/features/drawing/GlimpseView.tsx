import type { Glimpse } from '@/core/drawing/picture';
import { AttachmentImage } from '../albums/AttachmentImage';
import { MiniatureView } from './MiniatureView';

/** Fills its parent. */
export function GlimpseView({ itemId, glimpse }: { itemId: string; glimpse: Glimpse }) {
  return 'miniature' in glimpse ? (
    <MiniatureView miniature={glimpse.miniature} />
  ) : (
    <AttachmentImage itemId={itemId} attachmentId={glimpse.thumbnailId} fit="cover" />
  );
}
