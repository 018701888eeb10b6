import { videoCodec } from '../albums/codec';
import type { Pictures } from '../albums/pictures';
import { AppError } from '../errors';
import type { ByteSource } from '../media/upload';
import { HEAD_BYTES, formatOf, identify, type FileType } from './fileType';

export type ImportKind = 'image' | 'video' | 'file';

export interface NamedSource extends ByteSource {
  name: string;
}

/** The device's decoders; the core has none. Each rejects what it cannot read. */
export interface Decoders<Source> {
  drawImage(file: Source, type: FileType): Promise<Pictures>;
  drawVideo(file: Source): Promise<Pictures>;
}

export interface Examined {
  type: FileType;
  pictures: Pictures | null;
  codec: string | null;
}

/** An image is decoded whole, in memory. */
const MAX_IMAGE_MB = 100;

/** Finds out what a file is, and refuses it when it is not of the wanted kind. Files takes anything. */
export async function examine<Source extends NamedSource>(
  file: Source,
  kind: ImportKind,
  decoders: Decoders<Source>,
): Promise<Examined> {
  const head = await file.read(0, Math.min(file.size, HEAD_BYTES)).catch(() => {
    throw new AppError('files.unreadable');
  });
  const type = identify(file.name, head);
  const format = formatOf(type.mime);
  const examined: Examined = { type, pictures: null, codec: null };

  if (format === 'image' && kind !== 'video') {
    if (file.size <= MAX_IMAGE_MB * 1e6) {
      examined.pictures = await decoders.drawImage(file, type).catch(() => null);
    } else if (kind === 'image') throw new AppError('albums.imageTooLarge', { limit: MAX_IMAGE_MB });
  } else if (format === 'video' && kind !== 'image') {
    examined.codec = await videoCodec(file);
    examined.pictures = await decoders.drawVideo(file).catch(() => null);
  }

  if (kind === 'image' && !examined.pictures) throw new AppError('albums.notAnImage');
  // A video that this device cannot decode is kept, since a paired device may.
  if (kind === 'video' && !examined.pictures && !examined.codec) throw new AppError('albums.notAVideo');
  return examined;
}
