import { concatBytes } from '@noble/hashes/utils.js';
import { peakOf } from '@/core/audio/peaks';
import { MAX_TAKE_MS } from '@/core/audio/recording';
import type { TakeLimit, TakeRequest } from '@/core/audio/types';
import { bytesOf, framesToMs, FULL_SCALE } from '@/core/audio/wav';
import { AppError } from '@/core/errors';
import type { Microphone } from '@/device/audio.types';
import { workspace } from '@/device/connection';
import { openMicrophone } from '@/device/microphone';

export interface TakeListener {
  /** `level` runs from 0 to 1. */
  onProgress(elapsedMs: number, level: number): void;
  /** It has paused itself. */
  onInterrupted(): void;
  /** After either of these it takes no more, and waits to be ended. */
  onLimit(limit: TakeLimit): void;
  onFailed(error: unknown): void;
}

/** Carries the microphone to one take in the core, in order. A pause really closes the microphone. */
export class LiveTake {
  private microphone: Microphone | null = null;
  private started: { id: string; sampleRate: number } | null = null;
  private unsent: Uint8Array[] = [];
  private sending = Promise.resolve();
  private frames = 0;
  private full = false;

  constructor(
    private readonly request: Omit<TakeRequest, 'sampleRate'>,
    private readonly listener: TakeListener,
  ) {}

  /** Starts or resumes. False when the microphone is refused. */
  async record(): Promise<boolean> {
    this.microphone = await openMicrophone({
      onSamples: (samples) => this.hear(samples),
      onInterrupted: () => {
        this.pause();
        this.listener.onInterrupted();
      },
    });
    if (!this.microphone) return false;
    const { sampleRate } = this.microphone;
    try {
      this.started ??= { id: await workspace.audio.startTake({ ...this.request, sampleRate }), sampleRate };
      if (sampleRate !== this.started.sampleRate) throw new AppError('recordings.noMicrophone');
    } catch (error) {
      this.pause();
      throw error;
    }
    return true;
  }

  pause(): void {
    this.microphone?.close();
    this.microphone = null;
  }

  /** Resolves with the take's id, for finishing or discarding, once all that was heard has been sent. */
  async end(): Promise<string> {
    this.pause();
    await this.sending.then(() => this.send());
    if (!this.started) throw new AppError('recordings.tooShort');
    return this.started.id;
  }

  private hear(samples: Int16Array): void {
    this.unsent.push(bytesOf(samples));
    this.frames += samples.length;
    if (!this.started) return;
    const elapsedMs = Math.min(MAX_TAKE_MS, framesToMs(this.frames, this.started.sampleRate));
    this.listener.onProgress(elapsedMs, Math.min(1, peakOf(samples) / FULL_SCALE));
    this.sending = this.sending.then(() => this.send());
  }

  private async send(): Promise<void> {
    if (!this.started || this.full || this.unsent.length === 0) return;
    try {
      const limit = await workspace.audio.appendTake(this.started.id, concatBytes(...this.unsent.splice(0)));
      this.full = limit !== null;
      if (limit) this.listener.onLimit(limit);
    } catch (error) {
      this.full = true;
      this.listener.onFailed(error);
    }
  }
}
