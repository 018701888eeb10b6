import { reportError } from '@/components/ui/feedback';
import { unplayableError } from '@/core/albums/codec';
import { THUMBNAIL } from '@/core/albums/pictures';
import { examine } from '@/core/files/examine';
import { staging } from '@/core/files/import';
import type { Destination } from '@/core/media/types';
import { workspace } from '@/device/connection';
import { pickFromPhotos, type PickedFile, type Refusal, type VisualKind } from '@/device/pickers';
import { drawImage, drawVideo } from '@/device/thumbnails';
import { explainPermission } from '../permissions/explainPermission';

export interface PickedMedia {
  /** Every platform can show it. */
  attachmentId: string;
  thumbnailId: string;
  width: number;
  height: number;
}

/** A picker's files. A refusal is explained, a failure is shown, and either gives none. */
export async function filesFrom(picking: Promise<PickedFile[] | Refusal>): Promise<PickedFile[]> {
  try {
    const picked = await picking;
    if (typeof picked !== 'string') return picked;
    explainPermission(picked);
  } catch (error) {
    reportError(error);
  }
  return [];
}

/** Stages one image or video for a note, a board or a storyboard. Null when none arrived; the user knows why. */
export async function pickMedia(
  kind: VisualKind,
  destination: Destination,
  { thumbnailSide = THUMBNAIL.longestEdge } = {},
): Promise<PickedMedia | null> {
  const [file] = await filesFrom(pickFromPhotos(kind, false));
  if (!file) return null;
  try {
    const { type, pictures, codec } = await examine(file, kind, {
      drawImage: (image, as) => drawImage(image, as, { ...THUMBNAIL, longestEdge: thumbnailSide }),
      drawVideo,
    });
    if (!pictures) throw unplayableError(codec);
    const { width, height, thumbnail, rendition } = pictures;
    return await staging(workspace.media, destination, async (stage) => ({
      attachmentId: await (rendition ? stage.image(rendition) : stage.file(file, type.extension)),
      thumbnailId: await stage.image(thumbnail),
      width,
      height,
    }));
  } catch (error) {
    reportError(error);
    return null;
  } finally {
    file.discard();
  }
}
