import type { Drum } from './sequence';

export const SAMPLE_RATE = 44_100;

const TURN = 2 * Math.PI;
/** Every drum is ramped to nothing over its last frames. */
const END_FRAMES = 256;

/** The level of a sound at a time in seconds. It is asked for each frame in order. */
type Sound = (time: number) => number;

/** A sine that falls from one pitch to another, as a struck skin does. */
function skin(fromHz: number, toHz: number, glide: number, decay: number): Sound {
  return (time) =>
    Math.sin(TURN * (toHz * time + (fromHz - toHz) * glide * (1 - Math.exp(-time / glide)))) *
    Math.exp(-time / decay);
}

/** Noise between two pitches. It is seeded, so that a sequence always sounds the same. */
function noise(lowHz: number, highHz: number, decay: number): Sound {
  const lowPull = 1 - Math.exp((-TURN * lowHz) / SAMPLE_RATE);
  const highPull = 1 - Math.exp((-TURN * highHz) / SAMPLE_RATE);
  let seed = 1;
  let belowHigh = 0;
  let belowLow = 0;
  return (time) => {
    seed = (Math.imul(seed, 1664525) + 1013904223) | 0;
    belowHigh += (seed / 2 ** 31 - belowHigh) * highPull;
    belowLow += (belowHigh - belowLow) * lowPull;
    return (belowHigh - belowLow) * Math.exp(-time / decay);
  };
}

/** Three quick slaps and then the room: hands never land together. */
function claps(sound: Sound): Sound {
  return (time) => sound(time < 0.03 ? (time % 0.01) * 12 : time - 0.03);
}

function recipe(drum: Drum): { seconds: number; layers: [level: number, sound: Sound][] } {
  switch (drum) {
    case 'kick':
      return {
        seconds: 0.45,
        layers: [
          [0.55, skin(170, 50, 0.025, 0.11)],
          [0.15, noise(1000, 5000, 0.004)],
        ],
      };
    case 'snare':
      return {
        seconds: 0.3,
        layers: [
          [0.22, skin(260, 185, 0.015, 0.045)],
          [0.42, noise(1200, 9000, 0.06)],
        ],
      };
    case 'clap':
      return { seconds: 0.3, layers: [[0.75, claps(noise(900, 2400, 0.05))]] };
    case 'closedHat':
      return { seconds: 0.1, layers: [[0.55, noise(8000, 18_000, 0.018)]] };
    case 'openHat':
      return { seconds: 0.55, layers: [[0.42, noise(7500, 18_000, 0.13)]] };
    case 'lowTom':
      return {
        seconds: 0.55,
        layers: [
          [0.36, skin(160, 98, 0.05, 0.13)],
          [0.1, noise(500, 3000, 0.01)],
        ],
      };
    case 'highTom':
      return {
        seconds: 0.45,
        layers: [
          [0.32, skin(250, 165, 0.04, 0.1)],
          [0.1, noise(700, 4000, 0.01)],
        ],
      };
    case 'rim':
      return {
        seconds: 0.08,
        layers: [
          [0.2, skin(1750, 1700, 0.01, 0.008)],
          [0.2, skin(520, 470, 0.01, 0.014)],
        ],
      };
  }
}

export function renderDrum(drum: Drum): Float32Array {
  const { seconds, layers } = recipe(drum);
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  for (const [level, sound] of layers) {
    for (let at = 0; at < samples.length; at++) {
      samples[at]! += level * sound(at / SAMPLE_RATE) * Math.min(1, (samples.length - at) / END_FRAMES);
    }
  }
  return samples;
}
