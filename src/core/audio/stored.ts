import { AppError } from '../errors';
import type { BlobReader } from '../media/types';
import { BYTES_PER_FRAME, sampleRateOf, samplesOf, WAV_HEADER_BYTES } from './wav';

/** How much of a take is in memory at once. */
export const CHUNK_FRAMES = 1 << 18;

/** A stored take's header gives no length, as it was written first. */
export function framesIn(take: BlobReader): number {
  return Math.max(0, Math.floor((take.size - WAV_HEADER_BYTES) / BYTES_PER_FRAME));
}

export async function readSampleRate(take: BlobReader): Promise<number> {
  return sampleRateOf(await readExactly(take, 0, WAV_HEADER_BYTES));
}

/** Every read makes new bytes, so the caller may change them in place. */
export async function readFrames(take: BlobReader, start: number, frames: number): Promise<Int16Array> {
  return samplesOf(
    await readExactly(take, WAV_HEADER_BYTES + start * BYTES_PER_FRAME, frames * BYTES_PER_FRAME),
  );
}

async function readExactly(take: BlobReader, offset: number, length: number): Promise<Uint8Array> {
  const bytes = await take.read(offset, length);
  if (bytes.length < length) throw new AppError('core.damagedItem');
  return bytes;
}
