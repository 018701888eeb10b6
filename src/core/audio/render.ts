import type { BlobReader } from '../media/types';
import type { Media, Scheduler } from '../ports';
import type { Edits } from './edits';
import { normalGain, overlapping, peakRuns, planMix, rampGain, type Mix } from './mix';
import { peakOf } from './peaks';
import type { Recording } from './recording';
import { CHUNK_FRAMES, readFrames } from './stored';
import { BYTES_PER_FRAME, bytesOf, WAV_HEADER_BYTES, wavHeader } from './wav';

/** Frames `start` to `end` of the mix, cut and faded. */
async function* mixChunks(
  take: BlobReader,
  mix: Mix,
  start: number,
  end: number,
): AsyncGenerator<Int16Array> {
  for (const piece of overlapping(mix.pieces, start, end)) {
    const last = Math.min(end, piece.end);
    for (let from = Math.max(start, piece.start); from < last; from += CHUNK_FRAMES) {
      const to = Math.min(last, from + CHUNK_FRAMES);
      const samples = await readFrames(take, piece.takeStart + from - piece.start, to - from);
      for (const ramp of overlapping(mix.ramps, from, to)) {
        for (let frame = Math.max(from, ramp.start); frame < Math.min(to, ramp.end); frame++) {
          samples[frame - from] = Math.round(samples[frame - from]! * rampGain(ramp, frame));
        }
      }
      yield samples;
    }
  }
}

/**
 * The exact gain that normalises a recording, without a pass over it: a run that is heard whole has its
 * peak in the index, and one that is cut or faded is read only when it could be the loudest.
 */
export async function measureGain(take: BlobReader, recording: Recording): Promise<number> {
  const mix = planMix(recording.edits, recording.sampleRate);
  let loudest = 0;
  for (const { start, end, peak } of [...peakRuns(mix, recording)].sort((a, b) => b.peak - a.peak)) {
    if (peak <= loudest) break;
    if (end - start === recording.framesPerPeak && overlapping(mix.ramps, start, end).length === 0) {
      loudest = peak;
    } else {
      for await (const samples of mixChunks(take, mix, start, end))
        loudest = Math.max(loudest, peakOf(samples));
    }
  }
  return normalGain(loudest);
}

/** What each of the 65,536 samples becomes: looking one up is quicker than multiplying and rounding. */
function gainTable(gain: number): Int16Array {
  return Int16Array.from({ length: 1 << 16 }, (_, bits) => Math.round(((bits << 16) >> 16) * gain));
}

function amplify(samples: Int16Array, table: Int16Array): void {
  const bits = new Uint16Array(samples.buffer, samples.byteOffset, samples.length);
  for (let at = 0, { length } = bits; at < length; at++) bits[at] = table[bits[at]!]!;
}

/** Has the next chunk read from the disk while this one is worked on and sent. */
async function* readingAhead<Chunk>(chunks: AsyncGenerator<Chunk>): AsyncGenerator<Chunk> {
  let next = chunks.next();
  let settled: Promise<unknown> = Promise.resolve();
  try {
    for (let chunk = await next; !chunk.done; chunk = await next) {
      next = chunks.next();
      // A failure is thrown when its chunk is due, or not at all if the reader has left by then.
      settled = next.catch(() => undefined);
      yield chunk.value;
    }
  } finally {
    await settled;
  }
}

interface Rendering {
  name: string;
  sampleRate: number;
  edits: Edits;
  gain: number;
  openTake(): Promise<BlobReader>;
}

/** A WAV file that is worked out as it is read, from any offset. Playback and export both read this. */
export function renderWav(
  { name, sampleRate, edits, gain, openTake }: Rendering,
  scheduler: Scheduler,
): Media {
  const mix = planMix(edits, sampleRate);
  const size = WAV_HEADER_BYTES + mix.frames * BYTES_PER_FRAME;
  const table = gain === 1 ? null : gainTable(gain);

  async function* stream(start = 0, end = size): AsyncGenerator<Uint8Array> {
    if (start < WAV_HEADER_BYTES) yield wavHeader(sampleRate, mix.frames).subarray(start, end);
    if (end <= WAV_HEADER_BYTES) return;
    const firstFrame = Math.floor(Math.max(0, start - WAV_HEADER_BYTES) / BYTES_PER_FRAME);
    const endFrame = Math.ceil((end - WAV_HEADER_BYTES) / BYTES_PER_FRAME);
    let position = WAV_HEADER_BYTES + firstFrame * BYTES_PER_FRAME;
    const take = await openTake();
    try {
      for await (const samples of readingAhead(mixChunks(take, mix, firstFrame, endFrame))) {
        if (table) amplify(samples, table);
        yield bytesOf(samples).subarray(Math.max(0, start - position), end - position);
        position += samples.byteLength;
        await scheduler.breathe();
      }
    } finally {
      await take.close();
    }
  }

  return { name, mime: 'audio/wav', size, stream };
}
