import { AppError } from '../../errors';
import type { Scheduler, Socket, Stop } from '../../ports';
import { ByteReader, join, viewOf } from './reader';

/** Noise's own limit. */
export const MAX_FRAME_BYTES = 65_535;
export const TICK_MS = 5_000;
export const SILENT_TICKS = 6;

/** Length-prefixed frames over a socket, which is closed when a wait for the other side sees no progress. */
export class Wire {
  /** Called every few seconds while the link is open. */
  onTick: () => void = () => {};
  private readonly input = new ByteReader(() => this.pull());
  private readonly waits = new Set<(cause: AppError) => void>();
  /** The latest read, since a socket takes only one at a time. */
  private reading: Promise<Uint8Array | null> = Promise.resolve(new Uint8Array(0));
  private silentTicks = 0;
  private cause: AppError | null = null;
  private stopTicking: Stop;

  constructor(
    private readonly socket: Socket,
    private readonly scheduler: Scheduler,
  ) {
    this.stopTicking = scheduler.after(TICK_MS, () => this.tick());
  }

  get remoteHost(): string {
    return this.socket.remoteHost;
  }

  async read(limit: number, scratch?: Uint8Array): Promise<Uint8Array> {
    const length = viewOf(await this.input.read(2)).getUint16(0);
    if (length > limit) throw new AppError('sync.badMessage');
    return this.input.read(length, scratch);
  }

  write(frames: Uint8Array[]): Promise<void> {
    const bytes = join(frames.flatMap((frame) => [Uint8Array.of(frame.length >> 8, frame.length), frame]));
    return this.wait(() => this.socket.write(bytes));
  }

  /** Every wait, now or later, fails with the first cause given. */
  close(cause: AppError = new AppError('sync.dropped')): void {
    this.fail(cause);
    this.socket.close();
  }

  /** Closes once the other side has, or after `limitMs`: closing on unread input could lose our last words. */
  async hangUp(cause: AppError, limitMs: number): Promise<void> {
    if (this.cause) return;
    this.fail(cause);
    const stop = this.scheduler.after(limitMs, () => this.socket.close());
    let input = await this.reading;
    while (input) input = await this.socket.read().catch(() => null);
    stop();
    this.socket.close();
  }

  private fail(cause: AppError): void {
    this.cause ??= cause;
    this.stopTicking();
    for (const reject of this.waits) reject(this.cause);
  }

  private pull(): Promise<Uint8Array> {
    return this.wait(async () => {
      const bytes = await (this.reading = this.socket.read().catch(() => null));
      if (!bytes) throw new AppError('sync.dropped');
      this.silentTicks = 0;
      return bytes;
    });
  }

  private wait<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.cause) return Promise.reject(this.cause);
    return new Promise((resolve, reject) => {
      this.waits.add(reject);
      operation().then(
        (result) => {
          this.waits.delete(reject);
          resolve(result);
        },
        () => this.cause ?? this.close(),
      );
    });
  }

  private tick(): void {
    this.silentTicks = this.waits.size > 0 ? this.silentTicks + 1 : 0;
    if (this.silentTicks > SILENT_TICKS) return this.close(new AppError('sync.silent'));
    this.stopTicking = this.scheduler.after(TICK_MS, () => this.tick());
    this.onTick();
  }
}
