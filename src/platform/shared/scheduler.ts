import type { Scheduler } from '@/core/ports';

const SLICE_MS = 8;

/** `defer` runs its callback once waiting input and output have had their turn. */
export function createScheduler(defer: (resume: () => void) => void): Scheduler {
  let sliceStart = performance.now();
  return {
    async breathe() {
      if (performance.now() - sliceStart < SLICE_MS) return;
      await new Promise<void>((resume) => defer(resume));
      sliceStart = performance.now();
    },
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
