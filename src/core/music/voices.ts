import { SAMPLE_RATE } from './drums';

/** One sounding hit or note. */
export interface Voice {
  /** Adds its next frames to `block`. Returns false once it has died away. */
  mixInto(block: Float32Array): boolean;
}

export function drumVoice(samples: Float32Array): Voice {
  let position = 0;
  return {
    mixInto(block) {
      const count = Math.min(block.length, samples.length - position);
      for (let at = 0; at < count; at++) block[at]! += samples[position + at]!;
      position += count;
      return position < samples.length;
    },
  };
}

const WAVE_LENGTH = 4096;
const INAUDIBLE = 0.0001;

/** One cycle of a mellow electric piano. */
const WAVE = Float32Array.from({ length: WAVE_LENGTH }, (_, at) =>
  [1, 0.35, 0.12, 0.08, 0.03].reduce(
    (sum, level, overtone) => sum + level * Math.sin((2 * Math.PI * (overtone + 1) * at) / WAVE_LENGTH),
    0,
  ),
);

const keptPerFrame = (seconds: number): number => Math.exp(-1 / (seconds * SAMPLE_RATE));
const ATTACK = keptPerFrame(0.003);
const HELD = keptPerFrame(2.2);
const RELEASED = keptPerFrame(0.03);

export interface NoteVoice extends Voice {
  release(): void;
}

export function noteVoice(frequency: number, level: number): NoteVoice {
  const stride = (frequency * WAVE_LENGTH) / SAMPLE_RATE;
  let phase = 0;
  let unopened = 1;
  let decay = HELD;
  return {
    release() {
      decay = RELEASED;
    },
    mixInto(block) {
      for (let at = 0; at < block.length; at++) {
        block[at]! += WAVE[phase | 0]! * level * (1 - unopened);
        phase += stride;
        if (phase >= WAVE_LENGTH) phase -= WAVE_LENGTH;
        level *= decay;
        unopened = unopened > INAUDIBLE ? unopened * ATTACK : 0;
      }
      return level > INAUDIBLE;
    },
  };
}
