import { AppError } from '../errors';
import type { Stop } from '../ports';

/** Reaches whatever a sync or a pairing is waiting on at the moment it is cancelled. */
export class Cancellation {
  private cause: AppError | null = null;
  private readonly listeners = new Set<(cause: AppError) => void>();

  get cancelled(): boolean {
    return this.cause !== null;
  }

  cancel(): void {
    if (this.cause) return;
    this.cause = new AppError('sync.cancelled');
    for (const listener of this.listeners) listener(this.cause);
  }

  check(): void {
    if (this.cause) throw this.cause;
  }

  onCancel(listener: (cause: AppError) => void): Stop {
    if (this.cause) listener(this.cause);
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
