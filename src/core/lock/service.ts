import { AppError } from '../errors';
import { summaryOf } from '../library/entries';
import type { ItemSummary } from '../library/types';
import type { Stop } from '../ports';
import { blobsOf, metaOf, type RecordRow } from '../records/rows';
import { changed, raised } from '../records/versions';
import type { AppWindow } from '../workspace/appWindow';
import { RELOCK_AFTER_MS, type LockApi } from './types';
import { storeUncovered } from './unprotect';

export const LOCK_METHODS_OPEN_WHILE_LOCKED: (keyof LockApi)[] = [
  'state',
  'unlockApp',
  'away',
  'back',
  'release',
];

export function createLockApi(window: AppWindow): LockApi {
  const { access, device } = window;
  const { records, vaults, password, ports } = device;
  let absence: { since: number; stopTimer: Stop } | null = null;

  async function relock(): Promise<void> {
    access.appLocked = password.appLock.get();
    access.revoke();
    await window.accessChanged();
  }

  async function announced<Result>(change: Promise<Result> | Result): Promise<Result> {
    const result = await change;
    device.emit({ type: 'lock' });
    return result;
  }

  function itemsHolding(blobs: string[]): ItemSummary[] {
    const rows = ports.database.all<RecordRow>(
      `SELECT * FROM records WHERE NOT protected AND seq IN
         (SELECT seq FROM record_blobs WHERE blob IN (SELECT value FROM json_each(?)))`,
      [JSON.stringify(blobs)],
    );
    return rows.map((row) => summaryOf(row, window));
  }

  window.onClose(() => absence?.stopTimer());

  return {
    state: async () => ({
      hasPassword: vaults.own() !== undefined,
      appLock: password.appLock.get(),
      biometrics: password.biometricWrap.get() !== null,
      locked: access.appLocked,
      waitMs: password.waitMs(),
    }),
    async unlockApp(credential) {
      if (password.appLock.get()) await password.open(credential);
      access.appLocked = false;
      await window.accessChanged();
    },
    async away() {
      absence ??= {
        since: ports.clock.now(),
        stopTimer: ports.scheduler.after(RELOCK_AFTER_MS, () => device.inBackground(relock)),
      };
    },
    async back() {
      if (!absence) return;
      const elapsed = ports.clock.now() - absence.since;
      absence.stopTimer();
      absence = null;
      // Setting the clock back must not keep the app open.
      if (elapsed >= RELOCK_AFTER_MS || elapsed < 0) await relock();
    },

    setPassword: async (next) => void (await announced(password.set(next))),
    changePassword: (current, next) => password.change(current, next),
    async removePassword(current) {
      await password.ownKey(current);
      if (ports.database.get('SELECT 1 FROM records WHERE protected AND trash % 3 < 2')) {
        throw new AppError('lock.stillInUse');
      }
      await announced(password.remove());
    },
    async setAppLock(on, current) {
      await password.ownKey(current);
      await announced(password.appLock.set(on));
    },
    enableBiometrics: (current) => announced(password.enableBiometrics(current)),
    disableBiometrics: async () => announced(password.biometricWrap.set(null)),

    async gate(id) {
      const row = records.row(id);
      return row?.protected ? { id: access.gateOf(row).id, open: access.canOpen(row) } : null;
    },
    async grant(id, credential) {
      const row = records.row(id);
      if (!row) throw new AppError('core.gone');
      const keys = await password.open(credential, row.vault_id);
      if (row.head && !keys.has(row.vault_id ?? '')) throw new AppError('lock.otherPassword');
      if (access.appLocked) throw new AppError('lock.appLocked');
      const gate = access.gateOf(row);
      access.grant(gate.id, keys);
      await window.accessChanged();
      device.inBackground(() => device.recoverUploads(window));
      return gate.id;
    },
    async release(gateId) {
      access.revoke([gateId]);
      await window.accessChanged();
    },

    async lock(ids, jobId) {
      if (!vaults.own()) throw new AppError('lock.noPassword');
      const rows = ids.map((id) => access.open(id)).filter(({ locked }) => !locked);
      const media = rows
        .flatMap((row) => records.subtree(row))
        .flatMap((row) => (row.head ? [] : blobsOf(records.content(row))));
      records.write(() => {
        for (const row of rows) {
          const meta = changed(metaOf(row), records.deviceId, 'lockedStamp');
          records.putMeta({ ...meta, locked: true, locks: raised(meta.locks, records.deviceId) });
        }
      });
      await window.settle(jobId);
      return itemsHolding(media);
    },
    async unlock(ids, jobId) {
      records.write(() => {
        for (const id of ids) {
          const row = access.open(id);
          if (!row.protected) continue;
          const meta = { ...changed(metaOf(row), records.deviceId, 'lockedStamp'), locked: false };
          if (records.row(row.shown_in)?.protected) records.putMeta(meta);
          else if (row.shown_in === (row.parent_id ?? '')) storeUncovered(records, access, row, meta);
          else
            storeUncovered(records, access, row, { ...meta, parentId: null, parentStamp: meta.lockedStamp });
        }
      });
      await window.settle(jobId);
    },
  };
}
