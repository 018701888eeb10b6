import { describe, expect, it } from 'vitest';
import { amplitudeAt, onsets, parseWav, peak, withHits } from '../../../tests/support/audio';
import { addChord, changeKey, chordNames } from './harmony';
import { perform } from './performance';
import { blankSequence, DRUMS, PITCHES, sequenceSchema, stepCount, toggleStep } from './sequence';
import { createMusicService } from './service';

const RATE = 44_100;
const EVERY_STEP = [...Array(16).keys()];
const music = createMusicService().connect({ job: (_, work) => work({ step: async () => {} }) });
const mixdown = async (sequence) => parseWav(await music.mixdown(sequence)).samples;
const sequenceOf = (changes, hits = {}) => withHits({ ...blankSequence(), ...changes }, hits);
const hertz = (midi) => 440 * 2 ** ((midi - 69) / 12);

function play(steps, current) {
  const blocks = perform(current);
  return Float32Array.from(Array.from({ length: steps }, () => [...blocks.next().value.samples]).flat());
}

/** The pitch classes of the strong tones in the chords' octave, from G3 up. */
function pitchClasses(samples) {
  const notes = Array.from({ length: 12 }, (_, index) => 55 + index);
  const levels = notes.map((midi) => amplitudeAt(samples, hertz(midi), RATE));
  return notes
    .filter((_, at) => levels[at] > Math.max(...levels) * 0.45)
    .map((midi) => PITCHES[midi % 12])
    .sort();
}

describe('the mixdown', () => {
  it.each([40, 97, 133])(
    'puts every hit within a frame or two of its step at %i BPM, over 16 bars',
    async (bpm) => {
      const hits = [0, 3, 6, 10, 15];
      const sequence = sequenceOf({ bpm }, { rim: hits });
      const framesPerStep = (RATE * 15) / bpm;
      const exported = onsets(await mixdown(sequence));
      const looped = onsets(play(16 * 16, () => ({ sequence, loop: true })));
      expect([exported.length, looped.length]).toEqual([5, 80]);
      for (const found of [exported, looped]) {
        const errors = found.map(
          (frame, at) => frame - (Math.floor(at / 5) * 16 + hits[at % 5]) * framesPerStep,
        );
        expect(peak(errors)).toBeLessThanOrEqual(2);
      }
    },
  );

  it.each([
    ['C', 'M', 'C E G'],
    ['A', 'm', 'A C E'],
    ['G', '7', 'B D F G'],
    ['F', 'maj7', 'A C E F'],
    ['D', 'm7', 'A C D F'],
    ['E', 'sus2', 'B E F#'],
    ['A#', 'sus4', 'A# D# F'],
    ['B', 'dim', 'B D F'],
    ['C#', 'aug', 'A C# F'],
  ])(
    'sounds %s %s as %s, over its root, after the chord before it has gone',
    async (root, quality, tones) => {
      const chords = [
        { root: 'F#', quality: 'M', beats: 2 },
        { root, quality, beats: 2 },
      ];
      const heard = (await mixdown(sequenceOf({ bpm: 60, chords }))).subarray(2.3 * RATE, 3.3 * RATE);
      expect(pitchClasses(heard).join(' ')).toBe(tones);
      const bass = PITCHES.map((_, index) => amplitudeAt(heard, hertz(36 + index), RATE));
      expect(PITCHES[bass.indexOf(Math.max(...bass))]).toBe(root);
    },
  );

  it('gives the drums their own registers, and lets each die away', async () => {
    const brightness = {};
    for (const drum of DRUMS) {
      const samples = await mixdown(sequenceOf({}, { [drum]: [0] }));
      expect(peak(samples)).toBeGreaterThan(3000);
      expect(peak(samples.subarray(0.6 * RATE))).toBe(0);
      const hit = samples.subarray(0, 0.06 * RATE);
      brightness[drum] = hit.filter((sample, at) => sample * hit[at + 1] < 0).length;
    }
    const order = ['kick', 'lowTom', 'highTom', 'rim', 'snare', 'closedHat'].map((drum) => brightness[drum]);
    expect(order).toEqual([...order].sort((a, b) => a - b));
  });

  it('does not clip with every drum on every step at 240 BPM, and ends in silence', async () => {
    const chords = Array.from({ length: 16 }, (_, at) => ({
      root: PITCHES[at % 12],
      quality: 'maj7',
      beats: 1,
    }));
    const samples = await mixdown(
      sequenceOf({ bpm: 240, chords }, Object.fromEntries(DRUMS.map((drum) => [drum, EVERY_STEP]))),
    );
    expect(peak(samples)).toBeGreaterThan(20_000);
    expect(peak(samples)).toBeLessThan(32_000);
    expect(peak(samples.subarray(-100))).toBeLessThan(10);
  });

  it('is what playback plays', async () => {
    const sequence = addChord(sequenceOf({}, { kick: [0, 8], snare: [4, 12], openHat: [14] }));
    const exported = await mixdown(sequence);
    const played = play(16, () => ({ sequence, loop: true }));
    expect(peak(played.map((level, at) => level * 32_767 - exported[at]))).toBeLessThanOrEqual(0.51);
  });
});

describe('playback', () => {
  it('loops without a seam: two passes are one pass of twice the chords', () => {
    const once = addChord(sequenceOf({ bpm: 133 }, { openHat: [15], kick: [0] }));
    const twice = { ...once, chords: [...once.chords, ...once.chords] };
    const straight = play(32, () => ({ sequence: twice, loop: false }));
    const looped = play(32, () => ({ sequence: once, loop: true }));
    expect(peak(looped.map((level, at) => level - straight[at]))).toBe(0);
  });

  it('hears a new hit, tempo and chord at the next step', () => {
    let sequence = sequenceOf({ bpm: 60 });
    const blocks = perform(() => ({ sequence, loop: true }));
    expect(peak(blocks.next().value.samples)).toBe(0);
    sequence = { ...toggleStep(sequence, 'rim', 1), bpm: 50 };
    const { samples } = blocks.next().value;
    expect([samples.length, peak(samples) > 0.1]).toEqual([0.3 * RATE, true]);
    sequence = addChord(sequence);
    expect(pitchClasses(blocks.next().value.samples)).toEqual(['C', 'E', 'G']);
  });
});

describe('a sequence', () => {
  const withChords = (count) => Array.from({ length: count }).reduce(addChord, blankSequence());

  it('holds 16 chords and 40 to 240 BPM', () => {
    expect(withChords(20).chords).toHaveLength(16);
    const accepted = [39, 40, 240, 241].map((bpm) => sequenceSchema.safeParse(sequenceOf({ bpm })).success);
    expect(accepted).toEqual([false, true, true, false]);
  });

  it('lasts for whole bars', () => {
    const lengths = [[], [4], [3, 3], [8, 8]].map((beats) =>
      stepCount({ chords: beats.map((each) => ({ beats: each })) }),
    );
    expect(lengths).toEqual([16, 16, 32, 64]);
  });

  it('carries its chords into another key, spelled for that key', () => {
    const inKey = (tonic) => chordNames(changeKey(withChords(4), { tonic, mode: 'major' })).join(' ');
    expect(['C', 'E', 'D#', 'C#', 'F#'].map(inKey)).toEqual([
      'C G Am F',
      'E B C♯m A',
      'E♭ B♭ Cm A♭',
      'D♭ A♭ B♭m G♭',
      'F♯ C♯ D♯m B',
    ]);
  });
});
