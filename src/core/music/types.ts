import type { Sequence } from './sequence';

export interface MusicApi {
  /** One pass of the sequence, left to ring out, as a WAV file. */
  mixdown(sequence: Sequence, jobId?: string): Promise<Uint8Array>;
}
