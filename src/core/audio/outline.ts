import { totalLength, unedited } from './edits';
import { normalGain, overlapping, peakRuns, planMix, rampGain } from './mix';
import type { Recording } from './recording';
import { FULL_SCALE } from './wav';

export const THUMBNAIL_COLUMNS = 96;

/** The shape of what is heard, as `columns` levels from 0 to 1. It comes from the peaks: no audio is read. */
export function outlineOf(recording: Recording, columns: number): number[] {
  const mix = planMix(recording.edits, recording.sampleRate);
  const framesPerColumn = mix.frames / columns;
  const peaks = new Array<number>(columns).fill(0);
  const runs = [...peakRuns(mix, recording)];
  for (const [index, { start, end, peak: runPeak }] of runs.entries()) {
    // A run that an edit divides may owe its peak to the part that went, so a whole neighbour caps it.
    const whole = [runs[index], runs[index - 1], runs[index + 1]].find(
      (run) => run && run.end - run.start === recording.framesPerPeak,
    );
    const peak = Math.min(runPeak, whole?.peak ?? runPeak);
    const last = Math.min(columns - 1, Math.floor((end - 1) / framesPerColumn));
    for (let column = Math.floor(start / framesPerColumn); column <= last; column++) {
      peaks[column] = Math.max(peaks[column]!, peak);
    }
  }

  const faded = peaks.map((peak, column) => {
    const middle = Math.floor((column + 0.5) * framesPerColumn);
    return overlapping(mix.ramps, middle, middle + 1)
      .filter((ramp) => ramp.end - ramp.start >= framesPerColumn)
      .reduce((level, ramp) => level * rampGain(ramp, middle), peak);
  });
  const gain = recording.edits.normalise ? normalGain(Math.max(...faded)) : 1;
  return faded.map((peak) => Math.min(1, Math.round((peak * gain * 1000) / FULL_SCALE) / 1000));
}

/** The whole timeline: as it is heard inside the trim, and untouched on either side. */
export function timelineOutline(recording: Recording, columns: number): number[] {
  const { kept, trim } = recording.edits;
  const timelineMs = totalLength(kept);
  const first = Math.floor((trim.startMs / timelineMs) * columns);
  const end = Math.ceil((trim.endMs / timelineMs) * columns);
  const untouched = outlineOf({ ...recording, edits: { ...unedited(timelineMs), kept } }, columns);
  return [...untouched.slice(0, first), ...outlineOf(recording, end - first), ...untouched.slice(end)];
}
