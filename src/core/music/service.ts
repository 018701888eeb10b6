import { concatBytes } from '@noble/hashes/utils.js';
import { bytesOf, FULL_SCALE, wavHeader } from '../audio/wav';
import type { Job, Service } from '../workspace/service';
import { SAMPLE_RATE } from './drums';
import { perform } from './performance';
import { sequenceSchema, stepCount, type Sequence } from './sequence';
import type { MusicApi } from './types';

async function mixDown(sequence: Sequence, job: Job): Promise<Uint8Array> {
  const steps = stepCount(sequence);
  const parts: Uint8Array[] = [];
  let frames = 0;
  for (const { step, samples } of perform(() => ({ sequence, loop: false }))) {
    parts.push(bytesOf(Int16Array.from(samples, (level) => Math.round(level * FULL_SCALE))));
    frames += samples.length;
    await job.step(step ?? steps, steps);
  }
  return concatBytes(wavHeader(SAMPLE_RATE, frames), ...parts);
}

export function createMusicService(): Service<MusicApi> {
  return {
    connect: (session) => ({
      mixdown: (sequence, jobId) => session.job(jobId, (job) => mixDown(sequenceSchema.parse(sequence), job)),
    }),
  };
}
