import { defineKind } from '../kinds/definition';
import { chordNames } from './harmony';
import { sequenceSchema, STEPS_PER_BAR } from './sequence';

export const sequenceKind = defineKind({
  area: 'music',
  schema: sequenceSchema,
  text: (sequence) => chordNames(sequence).join(' '),
  preview: (sequence) => ({
    bpm: sequence.bpm,
    chords: chordNames(sequence),
    /** How many drums sound on each step. */
    hits: Array.from(
      { length: STEPS_PER_BAR },
      (_, step) => sequence.tracks.filter((track) => track.steps[step]).length,
    ),
  }),
  attachmentIds: () => [],
});
