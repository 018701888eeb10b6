import type { SkippedItem, SyncProgress } from '../types';

/** What a record counts for in the progress bar, beside the bytes of its media. */
export const RECORD_WEIGHT = 20_000;

/** What one session has done so far. */
export class Tally {
  readonly received = new Set<string>();
  readonly sent = new Set<string>();
  readonly conflictIds = new Set<string>();
  readonly skipped = new Map<string, SkippedItem>();
  private stage: SyncProgress['stage'] = 'finding';
  private done = 0;
  private total = 0;

  constructor(
    readonly deviceName: string,
    private readonly onProgress: () => void,
  ) {}

  get progress(): SyncProgress {
    const { deviceName, stage, received, sent, done, total } = this;
    const fraction = total > 0 ? Math.min(1, done / total) : 0;
    return { deviceName, stage, received: received.size, sent: sent.size, fraction };
  }

  begin(stage: SyncProgress['stage'], total: number): void {
    // A turn that only confirms that nothing is left should not send the bar back to its start.
    if (total === 0 && this.stage !== 'finding') return;
    this.stage = stage;
    this.total = total;
    this.done = 0;
    this.onProgress();
  }

  advance(weight: number): void {
    this.done += weight;
    this.onProgress();
  }
}
