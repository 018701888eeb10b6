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

/** Stages bytes as an attachment. `onPiece` may throw to cancel. */
export async function uploadPieces(
  media: MediaApi,
  pieces: AsyncIterable<Uint8Array>,
  upload: Parameters<MediaApi['begin']>[0],
  onPiece: (length: number) => void,
): Promise<AttachmentInfo> {
  const id = await media.begin(upload);
  try {
    for await (const piece of pieces) {
      await media.append(id, piece);
      onPiece(piece.length);
    }
    return await media.finish(id);
  } catch (error) {
    await media.abort(id);
    throw error;
  }
}

export function uploadAttachment(
  media: MediaApi,
  source: ByteSource,
  upload: Destination & { extension: string },
  onProgress?: (done: number, total: number) => void,
): Promise<AttachmentInfo> {
  let done = 0;
  const { size } = source;
  return uploadPieces(media, piecesOf(source), { ...upload, size }, (length) =>
    onProgress?.((done += length), size),
  );
}
