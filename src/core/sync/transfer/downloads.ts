import type { BlobWriter } from '../../media/blobs';
import { CHUNK_BYTES } from '../messages';
import type { Turn } from './turn';

/** Flushing along the way leaves little to wait for at the end of a large file. */
const FLUSH_EVERY_CHUNKS = 64;

/** For work that runs ahead: its failure is raised where it is awaited, not as an unhandled one before. */
export function awaitedLater<Result>(work: Promise<Result>): Promise<Result> {
  work.catch(() => {});
  return work;
}

/** Streams blobs to temporary files. One buffer fills from the link while the other is written. */
export class Downloads {
  private readonly buffers: Uint8Array[] = [];

  constructor(private readonly turn: Turn) {}

  async receive(size: number): Promise<BlobWriter> {
    const { device, channel, tally } = this.turn;
    const writer = await device.blobs.create();
    let appending: Promise<void> | undefined;
    let flushing: Promise<void> | undefined;
    try {
      for (let left = size, count = 1; left > 0; count++) {
        const buffer = (this.buffers[count % 2] ??= new Uint8Array(CHUNK_BYTES));
        const chunk = await channel.receiveChunk(Math.min(left, CHUNK_BYTES), buffer);
        await appending;
        if (count % FLUSH_EVERY_CHUNKS === 0) {
          await flushing;
          flushing = awaitedLater(writer.flush());
        }
        appending = awaitedLater(writer.append(chunk));
        left -= chunk.length;
        tally.advance(chunk.length);
      }
      await Promise.all([appending, flushing]);
      return writer;
    } catch (error) {
      await Promise.allSettled([appending, flushing]);
      await writer.abandon();
      throw error;
    }
  }
}
