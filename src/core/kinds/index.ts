import { imageKind, videoKind } from '../albums/kinds';
import { recordingKind } from '../audio/kind';
import { boardKind } from '../boards/kind';
import { fileKind } from '../files/kind';
import { sequenceKind } from '../music/kind';
import { signatureKind } from '../seal/kind';
import { sketchKind } from '../sketches/kind';
import { storyboardKind } from '../storyboards/kind';
import { tableKind } from '../tables/kind';
import { workoutKind, weighInKind } from '../workouts/kinds';
import { noteKind } from '../notes/kind';
import type { KindDefinition } from './definition';

export const KINDS = {
  note: noteKind,
  recording: recordingKind,
  sequence: sequenceKind,
  sketch: sketchKind,
  image: imageKind,
  video: videoKind,
  board: boardKind,
  storyboard: storyboardKind,
  table: tableKind,
  workout: workoutKind,
  weighIn: weighInKind,
  file: fileKind,
  signature: signatureKind,
};

export type Kind = keyof typeof KINDS;
export type PayloadOf<K extends Kind> = Parameters<(typeof KINDS)[K]['text']>[0];
export type PreviewOf<K extends Kind> = ReturnType<(typeof KINDS)[K]['preview']>;

/** Undefined for a kind that only a newer version knows. */
export function definitionOf(kind: string): KindDefinition<unknown, unknown> | undefined {
  return Object.hasOwn(KINDS, kind) ? KINDS[kind as Kind] : undefined;
}
