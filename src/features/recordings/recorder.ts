import { create } from 'zustand';
import { reportError } from '@/components/ui/feedback';
import type { Memo, TakeLimit } from '@/core/audio/types';
import { AppError } from '@/core/errors';
import type { Destination } from '@/core/media/types';
import { workspace } from '@/device/connection';
import { holdClose } from '@/device/lifecycle';
import { explainPermission } from '../permissions/explainPermission';
import { LiveTake } from './liveTake';

export interface MemoOwner {
  /** Null when no memo came of it. */
  onEnded(memo: Memo | null): void;
}

interface RecorderState {
  /** Null while there is no take. */
  phase: 'starting' | 'recording' | 'paused' | 'saving' | null;
  title: string;
  elapsedMs: number;
  level: number;
  interrupted: boolean;
  /** Why the last take stopped by itself, until the user has seen it. */
  stoppedBy: TakeLimit | null;
  /** The recorder's sheet is open, and not only its bar. */
  expanded: boolean;
  /** Who takes it as a memo. Without one, the take becomes a recording. */
  memoOwner: MemoOwner | null;
}

const IDLE: RecorderState = {
  phase: null,
  title: '',
  elapsedMs: 0,
  level: 0,
  interrupted: false,
  stoppedBy: null,
  expanded: false,
  memoOwner: null,
};

/** Outside React, so that a take goes on across screens and under the lock screen. */
export const useRecorder = create<RecorderState>(() => IDLE);
const { setState, getState } = useRecorder;

let current: { take: LiveTake; releaseHold(): void } | null = null;

function reset(memo: Memo | null): void {
  const { memoOwner } = getState();
  current?.releaseHold();
  current = null;
  setState(IDLE);
  memoOwner?.onEnded(memo);
}

async function record(take: LiveTake): Promise<boolean> {
  setState({ phase: 'starting', interrupted: false });
  try {
    if (await take.record()) {
      // It may have been interrupted, or have reached a limit, while the microphone opened.
      if (getState().phase === 'starting') setState({ phase: 'recording' });
      else take.pause();
      return true;
    }
    explainPermission('microphone');
  } catch (error) {
    reportError(error);
  }
  return false;
}

export async function startTake(
  title: string,
  destination: Destination,
  memoOwner: MemoOwner | null = null,
): Promise<void> {
  if (current) {
    reportError(new AppError('recordings.busy'));
    memoOwner?.onEnded(null);
    return;
  }
  const take = new LiveTake(
    { title, destination },
    {
      onProgress: (elapsedMs, level) => setState({ elapsedMs, level }),
      onInterrupted: () => setState({ phase: 'paused', level: 0, interrupted: true }),
      onLimit: (limit) => void stopTake().then((saved) => saved && setState({ stoppedBy: limit })),
      onFailed: (error) => void stopTake().then(() => reportError(error)),
    },
  );
  current = { take, releaseHold: holdClose() };
  setState({ ...IDLE, title, memoOwner, expanded: !memoOwner });
  if (!(await record(take))) reset(null);
}

export function pauseTake(): void {
  current?.take.pause();
  setState({ phase: 'paused', level: 0 });
}

export async function resumeTake(): Promise<void> {
  if (current && !(await record(current.take))) setState({ phase: 'paused' });
}

/** Ends the take once, however often it is asked. Null when that failed, which it has shown. */
async function endTake<Result extends { memo: Memo | null }>(
  conclude: (takeId: string) => Promise<Result>,
): Promise<Result | null> {
  if (!current || getState().phase === 'saving') return null;
  setState({ phase: 'saving', level: 0 });
  let result: Result | null = null;
  try {
    result = await conclude(await current.take.end());
  } catch (error) {
    reportError(error);
  }
  reset(result?.memo ?? null);
  return result;
}

export function stopTake(): Promise<{ memo: Memo | null; recordingId: string | null } | null> {
  return endTake(async (takeId) =>
    getState().memoOwner
      ? { memo: await workspace.audio.finishMemo(takeId), recordingId: null }
      : { memo: null, recordingId: await workspace.audio.finishTake(takeId) },
  );
}

export async function discardTake(): Promise<void> {
  await endTake(async (takeId) => {
    await workspace.audio.discardTake(takeId);
    return { memo: null };
  });
}
