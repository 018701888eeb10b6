import type { Destination } from '../media/types';
import type { Recording } from './recording';

/** A take that sits inside another item, which names its attachment. */
export interface Memo {
  attachmentId: string;
  durationMs: number;
  /** Levels from 0 to 1, for a small waveform. */
  peaks: number[];
}

export interface TakeRequest {
  /** Of the recording that it becomes. */
  title: string;
  sampleRate: number;
  /** A folder of Recordings, or for a memo the item that it is bound for. */
  destination: Destination;
}

/** Why a take accepts no more. */
export type TakeLimit = 'length' | 'storage';

export interface AudioApi {
  /** Returns the take's id. Fails with `recordings.lowStorage` below 200 MB free. */
  startTake(request: TakeRequest): Promise<string>;
  /** Takes mono 16-bit PCM, one call at a time. Once it returns a limit, finish the take. */
  appendTake(takeId: string, pcm: Uint8Array): Promise<TakeLimit | null>;
  /** Returns the new recording's id. Fails with `recordings.tooShort` under 100 ms. */
  finishTake(takeId: string): Promise<string>;
  finishMemo(takeId: string): Promise<Memo>;
  discardTake(takeId: string): Promise<void>;
  /** The recording as it is heard, as a WAV file called `name`. Give the URL back to `media.release`. */
  recordingUrl(itemId: string, recording: Recording, name?: string): Promise<string>;
  memoUrl(itemId: string, attachmentId: string): Promise<string>;
}
