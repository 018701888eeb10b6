import { reportError, toast } from '@/components/ui/feedback';
import { AppError } from '@/core/errors';
import type { Credential } from '@/core/lock/types';
import { workspace } from '@/device/connection';
import { i18n } from '@/i18n';
import { followJob } from '@/hooks/useJob';
import { useLock, type LockPrompt } from '@/stores/lock';

type Granted = { gateId: string; credential: Credential };

/** Keeps a grant until the returned function is called; the last holder to leave gives it back. */
export function holdGrant(gateId: string): () => void {
  const count = (change: number): number => {
    const { [gateId]: before = 0, ...others } = useLock.getState().holders;
    useLock.setState({ holders: before + change > 0 ? { ...others, [gateId]: before + change } : others });
    return before + change;
  };
  count(1);
  return () => {
    if (count(-1) === 0) workspace.lock.release(gateId).catch(reportError);
  };
}

export function dismissPrompt(): void {
  const { prompt } = useLock.getState();
  if (prompt?.type === 'grant') prompt.answer(null);
  else prompt?.answer(false);
}

function answering<Answer>(resolve: (answer: Answer) => void): (answer: Answer) => void {
  dismissPrompt();
  return (answer) => {
    useLock.setState({ prompt: null });
    resolve(answer);
  };
}

/** Null when the prompt is dismissed. */
export function askForGrant(id: string): Promise<Granted | null> {
  return new Promise((resolve) =>
    useLock.setState({ prompt: { type: 'grant', id, answer: answering(resolve) } }),
  );
}

/** Checking a password takes a moment. A prompt that was closed meanwhile must leave nothing open. */
export async function submitGrant(
  prompt: LockPrompt & { type: 'grant' },
  credential: Credential,
): Promise<void> {
  const gateId = await workspace.lock.grant(prompt.id, credential);
  if (useLock.getState().prompt === prompt) prompt.answer({ gateId, credential });
  else holdGrant(gateId)();
}

function askForNewPassword(): Promise<boolean> {
  return new Promise((resolve) =>
    useLock.setState({ prompt: { type: 'newPassword', answer: answering(resolve) } }),
  );
}

/**
 * Runs `work` with the grants for `ids`, and for any other that it turns out to need, such as a locked
 * item inside a folder. One password serves them all. Undefined when the prompt is dismissed.
 */
export async function withGrants<Result>(
  ids: string[],
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  const releases: (() => void)[] = [];
  const acquired = new Set<string>();
  let credential: Credential | undefined;

  async function acquire(id: string): Promise<boolean> {
    acquired.add(id);
    const gate = await workspace.lock.gate(id);
    if (!gate) return true;
    // When the password that was just typed does not open this one too, the prompt asks for the right one.
    const opened =
      gate.open || (credential && (await workspace.lock.grant(id, credential).catch(() => false)));
    if (!opened) {
      credential = (await askForGrant(id))?.credential;
      if (!credential) return false;
    }
    releases.push(holdGrant(gate.id));
    return true;
  }

  try {
    for (const id of ids) if (!(await acquire(id))) return undefined;
    for (;;) {
      try {
        return await work();
      } catch (error) {
        const needed =
          error instanceof AppError && error.code === 'lock.needsGrant' && String(error.details.id);
        if (!needed || acquired.has(needed)) throw error;
        if (!(await acquire(needed))) return undefined;
      }
    }
  } finally {
    for (const release of releases) release();
  }
}

async function withProgress<Result>(
  locking: boolean,
  work: (jobId: string) => Promise<Result>,
): Promise<Result> {
  const show = (progress: number): void => useLock.setState({ work: { locking, progress } });
  show(0);
  return followJob(work, show).finally(() => useLock.setState({ work: null }));
}

/** Asks for a first password where there is none. False when the user backs out. */
export async function setLocked(ids: string[], locked: boolean): Promise<boolean> {
  if (locked && !(await workspace.lock.state()).hasPassword && !(await askForNewPassword())) return false;
  const done = await withGrants(ids, async () => {
    if (!locked) {
      await withProgress(false, (jobId) => workspace.lock.unlock(ids, jobId));
      return true;
    }
    const sharing = await withProgress(true, (jobId) => workspace.lock.lock(ids, jobId));
    const titles = sharing.map(({ title }) => title || i18n.t('common.untitled')).join(', ');
    if (titles) toast(i18n.t('lock.alsoHeldBy', { titles }));
    return true;
  });
  return done ?? false;
}
