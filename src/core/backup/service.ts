import { AppError } from '../errors';
import type { BlobReader } from '../media/types';
import type { Stop } from '../ports';
import type { AppWindow } from '../workspace/appWindow';
import { openStored } from '../media/cipher';
import { exportBackup } from './export';
import { parseManifest, type Manifest } from './format';
import { mergeBackup, survey, type Survey } from './merge';
import type { BackupApi, RestoreRequest } from './types';

/** A restore that is under way finishes under the app lock: it needs the records that were staged before. */
export const BACKUP_METHODS_OPEN_WHILE_LOCKED: (keyof BackupApi)[] = ['plan', 'restore'];

export function createBackupApi(window: AppWindow): BackupApi {
  const { device } = window;

  async function surveyed<Result>(
    { manifest: text, recordsId, reviveDeleted }: RestoreRequest,
    work: (found: Survey, reader: BlobReader, manifest: Manifest) => Promise<Result>,
  ): Promise<Result> {
    window.requireUnlockedOrBatch();
    const manifest = parseManifest(text);
    const staged = window.holds.find(null, recordsId);
    if (!staged) throw new AppError('core.missingMedia');
    const reader = await openStored(device.ports.crypto, device.blobs, staged.attachment);
    const pins: Stop[] = [];
    try {
      return await work(await survey(device, reader, manifest, reviveDeleted, pins), reader, manifest);
    } finally {
      for (const release of pins) release();
      await reader.close();
    }
  }

  return {
    export: (jobId) =>
      window.publish(null, {
        name: 'backup.zip',
        mime: 'application/zip',
        size: null,
        stream: () =>
          exportBackup(device, window.jobs.reporter(jobId), (gaps) =>
            window.emit({ type: 'backedUp', gaps }),
          ),
      }),
    plan: (request) =>
      surveyed(request, async ({ missingBlobs, deletedSince }) => ({ blobs: missingBlobs, deletedSince })),
    restore: (request) =>
      surveyed(request, (found, reader, manifest) => {
        if (found.missingBlobs.length > 0) throw new AppError('backup.damaged');
        return mergeBackup(device, reader, manifest, found, request.reviveDeleted);
      }),
  };
}
