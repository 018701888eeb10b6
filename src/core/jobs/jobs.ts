import { AppError } from '../errors';
import type { Ports } from '../ports';
import type { Listener } from '../workspace/events';
import type { Job } from '../workspace/service';

const REPORT_EVERY_MS = 100;

/** One window's long calls. */
export class Jobs {
  private readonly running = new Map<string, { cancelled: boolean }>();

  constructor(
    private readonly ports: Ports,
    private readonly emit: Listener,
  ) {}

  reporter(jobId: string | undefined): (done: number, total: number) => void {
    let reportedAt = -Infinity;
    return (done, total) => {
      const now = this.ports.clock.now();
      if (jobId === undefined || (now - reportedAt < REPORT_EVERY_MS && done < total)) return;
      reportedAt = now;
      this.emit({ type: 'job', jobId, done, total });
    };
  }

  async run<Result>(jobId: string | undefined, work: (job: Job) => Promise<Result>): Promise<Result> {
    const state = { cancelled: false };
    const report = this.reporter(jobId);
    if (jobId !== undefined) this.running.set(jobId, state);
    try {
      return await work({
        step: async (done, total) => {
          report(done, total);
          await this.ports.scheduler.breathe();
          if (state.cancelled) throw new AppError('core.cancelled');
        },
      });
    } finally {
      if (jobId !== undefined) this.running.delete(jobId);
    }
  }

  cancel(jobId: string): void {
    const state = this.running.get(jobId);
    if (state) state.cancelled = true;
  }
}
