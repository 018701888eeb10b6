import { AppError } from '../errors';
import { MIN_FREE_BYTES } from '../media/blobs';
import type { BlobReader } from '../media/types';
import type { Files, Scheduler } from '../ports';
import type { AttachmentWriter } from '../workspace/service';
import { MIN_RANGE_MS, unedited } from './edits';
import { PeakTracker } from './peaks';
import { MAX_TAKE_MS, type Recording } from './recording';
import { CHUNK_FRAMES, framesIn, readFrames, readSampleRate } from './stored';
import type { TakeLimit } from './types';
import { bytesOf, framesToMs, msToFrames, samplesOf } from './wav';

const FLUSH_EVERY_MS = 500;

export async function hasRoomToRecord(files: Files): Promise<boolean> {
  return (await files.freeBytes()) >= MIN_FREE_BYTES;
}

/** Null when the take is too short to keep. */
function recordingOf(attachmentId: string, sampleRate: number, tracker: PeakTracker): Recording | null {
  const durationMs = framesToMs(tracker.frames, sampleRate);
  if (durationMs < MIN_RANGE_MS) return null;
  const { framesPerPeak, peaks } = tracker;
  return { attachmentId, sampleRate, durationMs, framesPerPeak, peaks, edits: unedited(durationMs) };
}

/** What a kill left of a take. Its peaks were lost with the process, so it is read through once. */
export async function salvageTake(
  attachmentId: string,
  take: BlobReader,
  scheduler: Scheduler,
): Promise<Recording | null> {
  const frames = framesIn(take);
  if (frames === 0) return null;
  const tracker = new PeakTracker();
  while (tracker.frames < frames) {
    tracker.add(await readFrames(take, tracker.frames, Math.min(CHUNK_FRAMES, frames - tracker.frames)));
    await scheduler.breathe();
  }
  return recordingOf(attachmentId, await readSampleRate(take), tracker);
}

/** A take being recorded. It only ever writes, so it goes on when the app or its folder is locked. */
export class Take {
  private readonly tracker = new PeakTracker();
  private flushedFrames = 0;

  constructor(
    private readonly writer: AttachmentWriter,
    private readonly sampleRate: number,
    private readonly files: Files,
  ) {}

  async append(pcm: Uint8Array): Promise<TakeLimit | null> {
    const maxFrames = msToFrames(MAX_TAKE_MS, this.sampleRate);
    const samples = samplesOf(pcm).subarray(0, maxFrames - this.tracker.frames);
    await this.writer.append(bytesOf(samples));
    this.tracker.add(samples);
    if (this.tracker.frames === maxFrames) return 'length';
    if (framesToMs(this.tracker.frames - this.flushedFrames, this.sampleRate) < FLUSH_EVERY_MS) return null;

    await this.writer.flush();
    this.flushedFrames = this.tracker.frames;
    return (await hasRoomToRecord(this.files)) ? null : 'storage';
  }

  async finish(): Promise<Recording> {
    const recording = recordingOf(this.writer.id, this.sampleRate, this.tracker);
    if (!recording) {
      await this.discard();
      throw new AppError('recordings.tooShort');
    }
    await this.writer.finish();
    return recording;
  }

  discard(): Promise<void> {
    return this.writer.abort();
  }
}
