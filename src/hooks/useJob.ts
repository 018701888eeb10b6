import { useCallback, useRef, useState } from 'react';
import { reportError } from '@/components/ui/feedback';
import { subscribe, workspace } from '@/device/connection';

let jobsStarted = 0;

/** Gives `work` a job id, and passes on that job's progress from 0 to 1. */
export async function followJob<Result>(
  work: (jobId: string) => Promise<Result>,
  onProgress: (progress: number) => void,
): Promise<Result> {
  const jobId = `job-${++jobsStarted}`;
  const unsubscribe = subscribe((event) => {
    if (event.type === 'job' && event.jobId === jobId) onProgress(event.done / Math.max(event.total, 1));
  });
  return work(jobId).finally(unsubscribe);
}

export interface JobControl {
  /** Rejects as `work` does; with `core.cancelled` after `cancel`. */
  run<Result>(work: (jobId: string) => Promise<Result>): Promise<Result>;
  /** From 0 to 1; null while nothing runs. */
  progress: number | null;
  cancel(): void;
}

export function useJob(): JobControl {
  const [progress, setProgress] = useState<number | null>(null);
  const current = useRef<string>(null);
  const run = useCallback(<Result>(work: (jobId: string) => Promise<Result>): Promise<Result> => {
    setProgress(0);
    const remembered = (jobId: string): Promise<Result> => work((current.current = jobId));
    return followJob(remembered, setProgress).finally(() => setProgress(null));
  }, []);
  const cancel = useCallback(() => {
    if (current.current) workspace.jobs.cancel(current.current).catch(reportError);
  }, []);
  return { run, progress, cancel };
}
