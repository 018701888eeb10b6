import { stepCount, type Sequence } from './sequence';
import { Synthesiser } from './synthesiser';

export interface Block {
  /** Null while the last sounds ring out. */
  step: number | null;
  samples: Float32Array<ArrayBuffer>;
}

/** The blocks of a sequence in order. `current` is asked before each one, so it may change on the way. */
export function* perform(current: () => { sequence: Sequence; loop: boolean }): Generator<Block, void> {
  const synthesiser = new Synthesiser();
  for (let step = 0; ; step++) {
    const { sequence, loop } = current();
    if (step >= stepCount(sequence)) {
      if (!loop) break;
      step %= stepCount(sequence);
    }
    yield { step, samples: synthesiser.renderStep(sequence, step) };
  }
  for (let samples = synthesiser.renderTail(); samples; samples = synthesiser.renderTail()) {
    yield { step: null, samples };
  }
}
