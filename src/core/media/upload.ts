import type { AttachmentInfo } from '../library/types';
import type { Destination, MediaApi } from './types';

export interface ByteSource {
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

const PIECE = 1024 * 1024;

export function bytesSource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** A range of a source, in pieces small enough to hold. */
export async function* piecesOf(
  source: ByteSource,
  start = 0,
  end = source.size,
): AsyncGenerator<Uint8Array> {
  const last = Math.min(end, source.size);
  for (let offset = start; offset < last; offset += PIECE) {
    yield await source.read(offset, Math.min(PIECE, last - offset));
  }
}

/** Stages a source as an attachment. `onProgress` may throw to cancel. */
export async function uploadAttachment(
  media: MediaApi,
  source: ByteSource,
  upload: Destination & { extension: string },
  onProgress?: (done: number, total: number) => void,
): Promise<AttachmentInfo> {
  const id = await media.begin({ ...upload, size: source.size });
  try {
    let done = 0;
    for await (const piece of piecesOf(source)) {
      await media.append(id, piece);
      done += piece.length;
      onProgress?.(done, source.size);
    }
    return await media.finish(id);
  } catch (error) {
    await media.abort(id);
    throw error;
  }
}
