import { z } from 'zod';

export const MIN_BPM = 40;
export const MAX_BPM = 240;
export const MAX_CHORDS = 16;
export const MAX_CHORD_BEATS = 8;
export const STEPS_PER_BEAT = 4;
export const STEPS_PER_BAR = 16;

/** From C upwards. They are stored as sharps, and spelled for the key when shown. */
export const PITCHES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'] as const;
export const MODES = ['major', 'minor'] as const;
/** Chord symbols as tonal knows them. */
export const QUALITIES = ['M', 'm', '7', 'maj7', 'm7', 'sus2', 'sus4', 'dim', 'aug'] as const;
export const DRUMS = ['kick', 'snare', 'clap', 'closedHat', 'openHat', 'lowTom', 'highTom', 'rim'] as const;

const chordSchema = z.object({
  root: z.enum(PITCHES),
  quality: z.enum(QUALITIES),
  beats: z.number().int().min(1).max(MAX_CHORD_BEATS),
});

export const sequenceSchema = z.object({
  bpm: z.number().int().min(MIN_BPM).max(MAX_BPM),
  key: z.object({ tonic: z.enum(PITCHES), mode: z.enum(MODES) }),
  chords: z.array(chordSchema).max(MAX_CHORDS),
  tracks: z
    .array(z.object({ sample: z.enum(DRUMS), steps: z.array(z.boolean()).length(STEPS_PER_BAR) }))
    .length(DRUMS.length),
});

export type Sequence = z.infer<typeof sequenceSchema>;
export type Chord = Sequence['chords'][number];
export type Key = Sequence['key'];
export type Pitch = Chord['root'];
export type Drum = (typeof DRUMS)[number];

export function blankSequence(): Sequence {
  return {
    bpm: 100,
    key: { tonic: 'C', mode: 'major' },
    chords: [],
    tracks: DRUMS.map((sample) => ({ sample, steps: new Array<boolean>(STEPS_PER_BAR).fill(false) })),
  };
}

export function toggleStep(sequence: Sequence, drum: Drum, step: number): Sequence {
  const tracks = sequence.tracks.map((track) =>
    track.sample === drum
      ? { ...track, steps: track.steps.map((on, at) => (at === step ? !on : on)) }
      : track,
  );
  return { ...sequence, tracks };
}

/** The length of one pass: the chords, rounded up to whole bars of drums. */
export function stepCount({ chords }: Sequence): number {
  const steps = chords.reduce((beats, chord) => beats + chord.beats, 0) * STEPS_PER_BEAT;
  return Math.max(1, Math.ceil(steps / STEPS_PER_BAR)) * STEPS_PER_BAR;
}

/** The chord that sounds at `step`, and whether it is struck there; null after the last one. */
export function chordAt(
  { chords }: Sequence,
  step: number,
): { index: number; chord: Chord; struck: boolean } | null {
  let start = 0;
  for (const [index, chord] of chords.entries()) {
    const end = start + chord.beats * STEPS_PER_BEAT;
    if (step < end) return { index, chord, struck: step === start };
    start = end;
  }
  return null;
}
