import { renderDrum, SAMPLE_RATE } from './drums';
import { voicing } from './harmony';
import { chordAt, STEPS_PER_BAR, STEPS_PER_BEAT, type Drum, type Sequence } from './sequence';
import { drumVoice, noteVoice, type NoteVoice, type Voice } from './voices';

const NOTE_LEVEL = 0.075;
/** Levels up to the knee pass unchanged; above it they bend towards the ceiling and never reach it. */
const KNEE = 0.6;
const CEILING = 0.97;
const TAIL_FRAMES = 4096;

function limit(block: Float32Array): void {
  const room = CEILING - KNEE;
  for (let at = 0; at < block.length; at++) {
    const level = block[at]!;
    if (level > KNEE || level < -KNEE) {
      block[at] = Math.sign(level) * (KNEE + room * Math.tanh((Math.abs(level) - KNEE) / room));
    }
  }
}

/**
 * Renders a sequence one step at a time, for playback and export alike. Sounds ring on from each block
 * into the next, so a loop has no seam, and each step reads the sequence afresh, so edits are heard.
 */
export class Synthesiser {
  private readonly drums = new Map<Drum, Float32Array>();
  private voices: Voice[] = [];
  private held: { pitches: string; notes: NoteVoice[] } = { pitches: '', notes: [] };
  /** Steps are not whole frames long; the remainder is carried so that the tempo never drifts. */
  private owedFrames = 0;

  renderStep(sequence: Sequence, step: number): Float32Array<ArrayBuffer> {
    for (const { sample, steps } of sequence.tracks) {
      if (steps[step % STEPS_PER_BAR]) this.voices.push(drumVoice(this.drum(sample)));
    }
    const sounding = chordAt(sequence, step);
    const frequencies = sounding ? voicing(sounding.chord) : [];
    if (sounding?.struck || frequencies.join() !== this.held.pitches) this.hold(frequencies);

    this.owedFrames += (SAMPLE_RATE * 60) / sequence.bpm / STEPS_PER_BEAT;
    const frames = Math.round(this.owedFrames);
    this.owedFrames -= frames;
    return this.render(frames);
  }

  /** Lets go of the chord and gives the next block of what still rings; null once all is quiet. */
  renderTail(): Float32Array<ArrayBuffer> | null {
    this.hold([]);
    return this.voices.length > 0 ? this.render(TAIL_FRAMES) : null;
  }

  private drum(name: Drum): Float32Array {
    const samples = this.drums.get(name) ?? renderDrum(name);
    this.drums.set(name, samples);
    return samples;
  }

  private hold(frequencies: number[]): void {
    for (const note of this.held.notes) note.release();
    const notes = frequencies.map((frequency) => noteVoice(frequency, NOTE_LEVEL));
    this.held = { pitches: frequencies.join(), notes };
    this.voices.push(...notes);
  }

  private render(frames: number): Float32Array<ArrayBuffer> {
    const block = new Float32Array(frames);
    this.voices = this.voices.filter((voice) => voice.mixInto(block));
    limit(block);
    return block;
  }
}
