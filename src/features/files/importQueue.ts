import { create } from 'zustand';
import { reportError } from '@/components/ui/feedback';
import { AppError, hasCode, toAppError } from '@/core/errors';
import type { ImportKind } from '@/core/files/examine';
import { importFile } from '@/core/files/import';
import { createQueue } from '@/core/jobs/queue';
import { workspace } from '@/device/connection';
import { holdClose } from '@/device/lifecycle';
import type { PickedFile, Refusal } from '@/device/pickers';
import * as decoders from '@/device/thumbnails';
import { filesFrom } from '../albums/pickMedia';

interface ImportTarget {
  kind: ImportKind;
  folderId: string | null;
}

interface Imports {
  /** Zero while nothing is being imported. */
  total: number;
  finished: number;
  /** How much of the current file has arrived. */
  share: number;
  failures: { name: string; error: AppError }[];
}

/** It lives above the screens, so that an import outlasts the one it began on, and the app lock. */
export const useImports = create<Imports>(() => ({ total: 0, finished: 0, share: 0, failures: [] }));

const inTurn = createQueue();
let cancellation = new AbortController();

/** Stops the file under way and those waiting. What has arrived stays. */
export function cancelImports(): void {
  cancellation.abort();
  cancellation = new AbortController();
}

export function dismissFailures(): void {
  useImports.setState({ failures: [] });
}

async function importOne(file: PickedFile, target: ImportTarget, signal: AbortSignal): Promise<void> {
  function onProgress(done: number, total: number): void {
    if (signal.aborted) throw new AppError('core.cancelled');
    useImports.setState({ share: done / total });
  }
  try {
    onProgress(0, 1);
    await importFile(workspace, file, target, decoders, onProgress);
  } catch (error) {
    if (hasCode(error, 'core.cancelled')) return;
    const failure = { name: file.name, error: toAppError(error) };
    useImports.setState(({ failures }) => ({ failures: [...failures, failure] }));
  } finally {
    useImports.setState(({ finished, total }) =>
      finished + 1 < total ? { finished: finished + 1, share: 0 } : { finished: 0, total: 0, share: 0 },
    );
    file.discard();
  }
}

async function importAll(files: PickedFile[], target: ImportTarget): Promise<void> {
  const { signal } = cancellation;
  const allowClose = holdClose();
  useImports.setState(({ total }) => ({ total: total + files.length }));
  await Promise.all(files.map((file) => inTurn(() => importOne(file, target, signal)))).finally(allowClose);
}

/**
 * Imports files one after another, behind any that are waiting. The batch begins while the picker is still
 * open: filming a clip takes longer than the app takes to re-lock.
 */
export function startImport(picking: Promise<PickedFile[] | Refusal>, target: ImportTarget): void {
  async function run(): Promise<void> {
    await workspace.media.beginBatch();
    try {
      await importAll(await filesFrom(picking), target);
    } finally {
      await workspace.media.endBatch();
    }
  }
  run().catch(reportError);
}
