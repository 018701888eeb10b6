export const MAX_PEAKS = 4096;
const FIRST_FRAMES_PER_PEAK = 512;

/** The exact largest magnitude in each run of `framesPerPeak` frames of a take. */
export interface PeakIndex {
  framesPerPeak: number;
  peaks: number[];
}

export function peakOf(samples: Int16Array, start = 0, end = samples.length): number {
  let high = 0;
  let low = 0;
  for (let at = start; at < end; at++) {
    const sample = samples[at]!;
    if (sample > high) high = sample;
    else if (sample < low) low = sample;
  }
  return Math.max(high, -low);
}

/** Follows a take as it arrives. When the index is full its runs double, so its size is bounded. */
export class PeakTracker implements PeakIndex {
  framesPerPeak = FIRST_FRAMES_PER_PEAK;
  peaks: number[] = [];
  frames = 0;

  add(samples: Int16Array): void {
    for (let at = 0; at < samples.length;) {
      if (this.frames === MAX_PEAKS * this.framesPerPeak) this.halve();
      const run = Math.floor(this.frames / this.framesPerPeak);
      const count = Math.min(samples.length - at, (run + 1) * this.framesPerPeak - this.frames);
      this.peaks[run] = Math.max(this.peaks[run] ?? 0, peakOf(samples, at, at + count));
      this.frames += count;
      at += count;
    }
  }

  private halve(): void {
    this.peaks = resample(this.peaks, MAX_PEAKS / 2);
    this.framesPerPeak *= 2;
  }
}

/** `count` values, each the largest of its share of `values`. */
export function resample(values: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, column) => {
    const start = Math.floor((column * values.length) / count);
    const end = Math.max(start + 1, Math.floor(((column + 1) * values.length) / count));
    return Math.max(0, ...values.slice(start, end));
  });
}
