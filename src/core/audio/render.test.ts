import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cutTrim, editsSchema, keepTrim, moveTrimEdge, totalLength, trimProblem, unedited } from './edits';
import { outlineOf } from './outline';
import { MAX_PEAKS, PeakTracker } from './peaks';
import { measureGain, renderWav } from './render';
import { salvageTake } from './take';
import { bytesOf, wavHeader } from './wav';
import { collect, parseWav, peak } from '../../../tests/support/audio';

const RATE = 8000;
const scheduler = { breathe: async () => {}, after: () => () => {} };

async function takeOf(seconds, sampleAt, rate = RATE) {
  const samples = Int16Array.from({ length: seconds * rate }, (_, frame) => sampleAt(frame));
  const bytes = Buffer.concat([wavHeader(rate), bytesOf(samples)]);
  const reader = {
    size: bytes.length,
    bytesRead: 0,
    read: async (offset, length) => (
      (reader.bytesRead += length),
      new Uint8Array(bytes.subarray(offset, offset + length))
    ),
    close: async () => {},
  };
  const recording = await salvageTake('take', reader, scheduler);
  const media = async (changes) => {
    const edits = { ...recording.edits, ...changes };
    const gain = edits.normalise ? await measureGain(reader, { ...recording, edits }) : 1;
    return renderWav(
      { name: 'a.wav', sampleRate: rate, edits, gain, openTake: async () => reader },
      scheduler,
    );
  };
  const render = async (changes) => parseWav(await collect((await media(changes)).stream())).samples;
  return { samples, reader, recording, media, render };
}

const counting = (frame) => (frame % 30_000) - 15_000;

describe('rendering', () => {
  it('gives an unedited take back sample for sample', async () => {
    const take = await takeOf(40, counting);
    expect(Buffer.from(bytesOf(await take.render({}))).equals(bytesOf(take.samples))).toBe(true);
  });

  it.each([8000, 44_100, 48_000])('trims 2 to 5 s into exactly those 3 s at %i Hz', async (rate) => {
    const take = await takeOf(10, counting, rate);
    const heard = await take.render({ trim: { startMs: 2000, endMs: 5000 } });
    expect(Buffer.from(bytesOf(heard)).equals(bytesOf(take.samples.subarray(2 * rate, 5 * rate)))).toBe(true);
  });

  it('closes a cut without a click, and changes nothing else', async () => {
    const take = await takeOf(3, (frame) => (frame < 1.5 * RATE ? 20_000 : -20_000));
    const heard = await take.render(cutTrim({ ...unedited(3000), trim: { startMs: 1000, endMs: 2000 } }));
    expect(heard.length).toBe(2 * RATE);
    expect(new Set(heard.subarray(0, RATE - 24))).toEqual(new Set([20_000]));
    expect(new Set(heard.subarray(RATE + 24))).toEqual(new Set([-20_000]));
    expect(peak(heard.slice(1).map((sample, at) => sample - heard[at]))).toBeLessThan(1000);
  });

  it('fades in a straight line over the first and last second that are heard', async () => {
    const take = await takeOf(6, () => 16_000);
    const heard = await take.render({ trim: { startMs: 1000, endMs: 5000 }, fadeIn: true, fadeOut: true });
    const quarters = [0, 0.25, 0.5, 0.75, 1].map((seconds) => seconds * RATE);
    expect(quarters.map((frame) => heard[frame])).toEqual([0, 4000, 8000, 12_000, 16_000]);
    expect(quarters.map((frame) => heard.at(-1 - frame))).toEqual([0, 4000, 8000, 12_000, 16_000]);
    expect(peak((await take.render({})).map((sample) => sample - 16_000))).toBe(0);
  });

  it('normalises whatever is heard to a peak of exactly −1 dB', async () => {
    const take = await takeOf(
      6,
      (frame) => Math.sin(frame * 0.7) * (200 + ((frame * 7919) % 9000)) * Math.sin(frame / 5000),
    );
    const time = fc.integer({ min: 0, max: 2900 });
    await fc.assert(
      fc.asyncProperty(
        time,
        time,
        time,
        fc.boolean(),
        fc.boolean(),
        async (cutAt, from, length, fadeIn, fadeOut) => {
          const { kept } = cutTrim({ ...unedited(6000), trim: { startMs: cutAt, endMs: cutAt + 100 } });
          const trim = { startMs: from, endMs: from + length + 100 };
          expect(peak(await take.render({ kept, trim, fadeIn, fadeOut, normalise: true }))).toBe(29_204);
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });

  it('finds the peak without reading the take through', async () => {
    const take = await takeOf(60, counting);
    take.reader.bytesRead = 0;
    await take.media({ trim: { startMs: 333, endMs: 55_555 }, fadeIn: true, fadeOut: true, normalise: true });
    expect(take.reader.bytesRead).toBeLessThan(take.reader.size / 20);
  });

  it('normalises silence to silence, and leaves the converter’s noise where it is', async () => {
    expect(peak(await (await takeOf(1, () => 0)).render({ normalise: true }))).toBe(0);
    expect(peak(await (await takeOf(1, (frame) => (frame % 5) - 2)).render({ normalise: true }))).toBe(2);
  });

  it('serves any byte range as it lies in the whole file', async () => {
    const take = await takeOf(3, counting);
    const cut = cutTrim({ ...unedited(3000), trim: { startMs: 700, endMs: 1900 } });
    const media = await take.media({ ...cut, fadeIn: true, normalise: true });
    const whole = await collect(media.stream());
    expect(whole.length).toBe(media.size);
    const offset = fc.oneof(fc.nat(60), fc.nat(whole.length));
    await fc.assert(
      fc.asyncProperty(offset, offset, async (a, b) => {
        const [start, end] = [Math.min(a, b), Math.max(a, b)];
        expect((await collect(media.stream(start, end))).equals(whole.subarray(start, end))).toBe(true);
      }),
      { seed: 2 },
    );
  });

  it('refuses a take that is shorter than its recording says', async () => {
    const take = await takeOf(1, counting);
    await expect(take.render(unedited(2000))).rejects.toMatchObject({ code: 'core.damagedItem' });
  });
});

describe('edits', () => {
  it('needs the start at least 100 ms before the end, inside the timeline', () => {
    expect(trimProblem({ startMs: 900, endMs: 1000 }, 1000)).toBeNull();
    expect(trimProblem({ startMs: 901, endMs: 1000 }, 1000)).toBe('tooShort');
    expect(trimProblem({ startMs: 500, endMs: 200 }, 1000)).toBe('tooShort');
    expect(trimProblem({ startMs: 0, endMs: 1001 }, 1000)).toBe('outside');
    expect(editsSchema.safeParse({ ...unedited(1000), trim: { startMs: 950, endMs: 1000 } }).success).toBe(
      false,
    );
  });

  it('stops a handle 100 ms short of the other, and at the ends', () => {
    const trim = { startMs: 200, endMs: 600 };
    expect(moveTrimEdge(trim, 'startMs', 900, 1000)).toEqual({ startMs: 500, endMs: 600 });
    expect(moveTrimEdge(trim, 'endMs', 5000, 1000)).toEqual({ startMs: 200, endMs: 1000 });
  });

  it('trims across an earlier cut, and never cuts everything away', () => {
    const cut = cutTrim({ ...unedited(10_000), trim: { startMs: 2000, endMs: 5000 } });
    expect(totalLength(cut.kept)).toBe(7000);
    expect(keepTrim({ ...cut, trim: { startMs: 1000, endMs: 3000 } }).kept).toEqual([
      { startMs: 1000, endMs: 2000 },
      { startMs: 5000, endMs: 6000 },
    ]);
    expect(cutTrim({ ...unedited(1000), trim: { startMs: 50, endMs: 1000 } })).toBeNull();
  });
});

describe('peaks', () => {
  it('stay exact and bounded however long the take grows', () => {
    const tracker = new PeakTracker();
    const samples = new Int16Array(5_000_000);
    samples[3_000_001] = -32_768;
    for (let at = 0; at < samples.length; at += 4801) tracker.add(samples.subarray(at, at + 4801));
    expect(tracker.peaks.length).toBeLessThanOrEqual(MAX_PEAKS);
    const loud = tracker.peaks.flatMap((level, run) => (level > 0 ? [[run, level]] : []));
    expect(loud).toEqual([[Math.floor(3_000_001 / tracker.framesPerPeak), 32_768]]);
  });

  it('outline what is heard', async () => {
    const { recording } = await takeOf(16, (frame) => (frame >= 7 * RATE && frame < 9 * RATE ? 16_384 : 0));
    expect(outlineOf(recording, 4)).toEqual([0, 0.5, 0.5, 0]);
    const edits = { ...recording.edits, trim: { startMs: 8000, endMs: 16_000 }, normalise: true };
    expect(outlineOf({ ...recording, edits }, 4)).toEqual([0.891, 0, 0, 0]);
  });
});
