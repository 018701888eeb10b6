import { useEffect, useState } from 'react';
import { errorMessage } from '@/components/ui/feedback';
import { AppError } from '@/core/errors';
import { workspace } from '@/device/connection';
import { tap } from '@/device/haptics';

export interface Attempt {
  busy: boolean;
  /** The last failure or, after too many, the time left to wait. */
  message: string | null;
  run(work: () => Promise<unknown>): Promise<void>;
}

/** Trying a password. */
export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (busy) return;
    const read = (): void =>
      void workspace.lock.state().then(({ waitMs }) => setSeconds(Math.ceil(waitMs / 1000)), setFailure);
    if (seconds === 0) return read();
    const timer = setInterval(read, 500);
    return () => clearInterval(timer);
  }, [busy, seconds]);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (busy || seconds > 0) return;
    tap();
    setBusy(true);
    setFailure(null);
    await work().catch(setFailure);
    setBusy(false);
  }

  const shown = seconds > 0 ? new AppError('lock.wait', { seconds }) : failure;
  return { busy, message: shown ? errorMessage(shown) : null, run };
}
