import { spansUnder, type Edits } from './edits';
import type { PeakIndex } from './peaks';
import { FULL_SCALE, msToFrames } from './wav';

const FADE_MS = 1000;
/** Each side of a cut is ramped this long, or the jump in the wave would click. */
const JOIN_MS = 3;
const NORMAL_PEAK = FULL_SCALE * 10 ** (-1 / 20);
/** At or below −66 dB there is only the converter's noise, which is not worth raising. */
const SILENT_PEAK = 16;

/** A run of the take's frames, and where it lies in the mix. */
export interface Piece {
  start: number;
  end: number;
  takeStart: number;
}

/** A straight line between silence and full level. */
export interface Ramp {
  start: number;
  end: number;
  rising: boolean;
}

/** Edits worked out in frames. */
export interface Mix {
  frames: number;
  pieces: Piece[];
  ramps: Ramp[];
}

export function planMix(edits: Edits, sampleRate: number): Mix {
  const pieces: Piece[] = [];
  let frames = 0;
  for (const span of spansUnder(edits.kept, edits.trim)) {
    const takeStart = msToFrames(span.startMs, sampleRate);
    const end = frames + msToFrames(span.endMs, sampleRate) - takeStart;
    pieces.push({ start: frames, end, takeStart });
    frames = end;
  }

  const join = msToFrames(JOIN_MS, sampleRate);
  const ramps = pieces.slice(1).flatMap(({ start }): Ramp[] => [
    { start: start - join, end: start, rising: false },
    { start, end: start + join, rising: true },
  ]);
  const fade = Math.min(msToFrames(FADE_MS, sampleRate), Math.floor(frames / 2));
  if (edits.fadeIn) ramps.push({ start: 0, end: fade, rising: true });
  if (edits.fadeOut) ramps.push({ start: frames - fade, end: frames, rising: false });
  return { frames, pieces, ramps };
}

export function rampGain(ramp: Ramp, frame: number): number {
  return (ramp.rising ? frame - ramp.start : ramp.end - 1 - frame) / (ramp.end - ramp.start);
}

export function overlapping<Range extends Piece | Ramp>(
  ranges: Range[],
  start: number,
  end: number,
): Range[] {
  return ranges.filter((range) => range.start < end && range.end > start);
}

/** Splits the mix where the take's peak runs end, and gives each part its run's peak. */
export function* peakRuns(
  mix: Mix,
  { framesPerPeak, peaks }: PeakIndex,
): Generator<{ start: number; end: number; peak: number }> {
  for (const piece of mix.pieces) {
    const shift = piece.takeStart - piece.start;
    for (let start = piece.start; start < piece.end;) {
      const run = Math.floor((start + shift) / framesPerPeak);
      const end = Math.min(piece.end, (run + 1) * framesPerPeak - shift);
      yield { start, end, peak: peaks[run] ?? 0 };
      start = end;
    }
  }
}

/** The gain that brings `peak` to −1 dB. */
export function normalGain(peak: number): number {
  return peak <= SILENT_PEAK ? 1 : NORMAL_PEAK / peak;
}
