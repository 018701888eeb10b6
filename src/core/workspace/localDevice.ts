import { toAppError } from '../errors';
import { Pending } from '../jobs/pending';
import { createQueue } from '../jobs/queue';
import { expireTrash } from '../library/trash';
import { Password } from '../lock/password';
import { Settler } from '../lock/settler';
import { Vaults } from '../lock/vaults';
import { BlobStore, UPLOADS_FOLDER } from '../media/blobs';
import { stageInterrupted, unstage, type UploadRow } from '../media/staging';
import type { Ports, Stop } from '../ports';
import { RecordStore } from '../records/store';
import { Indexer } from '../search/indexer';
import { AppWindow } from './appWindow';
import type { WorkspaceEvent } from './events';
import type { Device, Service } from './service';

const SETTLE_AFTER_MS = 250;
/** Longer than autosave's interval, so that indexing waits for a pause in typing. */
const INDEX_AFTER_MS = 3000;
const EXPIRE_EVERY_MS = 60 * 60 * 1000;

/** The stores that all windows share, and the upkeep that nobody waits for. */
export class LocalDevice implements Device {
  readonly vaults: Vaults;
  readonly records: RecordStore;
  readonly blobs: BlobStore;
  readonly settler: Settler;
  readonly indexer: Indexer;
  readonly password: Password;
  readonly windows = new Set<AppWindow>();
  /** Uploads that a window still owns, and which therefore need no recovery. */
  readonly activeUploads = new Set<string>();
  recover: Service<unknown>['recover'];
  /** Closing waits for it. */
  readonly underWay = new Pending();
  private readonly timers = new Map<string, Stop>();
  private readonly recoverInTurn = createQueue();
  private closing = false;

  constructor(readonly ports: Ports) {
    this.vaults = new Vaults(ports.database, ports.crypto);
    this.records = new RecordStore(ports, this.vaults, (ids) => this.afterWrite(ids));
    this.blobs = new BlobStore(ports);
    this.indexer = new Indexer(ports);
    this.settler = new Settler(ports, this.records, this.blobs, this.vaults, this.indexer, () =>
      [...this.windows].map(({ holds }) => holds),
    );
    this.password = new Password(ports, this.vaults);
  }

  get deviceId(): string {
    return this.records.deviceId;
  }

  readonly emit = (event: WorkspaceEvent): void => {
    for (const window of this.windows) window.emit(event);
  };

  isAppLocked(): boolean {
    return this.password.appLock.get() && [...this.windows].every(({ access }) => access.appLocked);
  }

  inBackground(work: () => Promise<unknown>): void {
    this.underWay.add(work()).catch((error: unknown) => this.report(error));
  }

  /** Finishes what the last run left. */
  resume(): void {
    this.inBackground(() => this.recoverUploads());
    this.inBackground(() => this.settler.settle());
    this.later('index', INDEX_AFTER_MS, () => this.indexer.catchUp());
    this.expireFrom(0);
  }

  /** Encrypted uploads are recovered only through a window that holds their key. */
  recoverUploads(keyHolder?: AppWindow): Promise<void> {
    const { database } = this.ports;
    return this.recoverInTurn(async () => {
      const window = keyHolder ?? new AppWindow(this, false);
      for (const { id } of database.all<{ id: string }>('SELECT id FROM uploads')) {
        // One that fails stays for the next launch, and does not hold up the rest.
        await this.recoverUpload(window, id).catch((error: unknown) => this.report(error));
      }
      if (!keyHolder) await window.close();
    });
  }

  private async recoverUpload(window: AppWindow, id: string): Promise<void> {
    const row = this.ports.database.get<UploadRow>('SELECT * FROM uploads WHERE id = ?', [id]);
    const upload = row && !this.activeUploads.has(id) && (await stageInterrupted(window, row));
    if (!upload) return;
    await this.recover?.(window, upload).finally(upload.reader.close);
    await unstage(window, id);
  }

  private report(error: unknown): void {
    const { code, details } = toAppError(error);
    this.emit({ type: 'trouble', code, details });
  }

  /** Call before anything can begin an upload. */
  async removeAbandonedUploads(): Promise<void> {
    const { database, files } = this.ports;
    for (const id of await files.list(UPLOADS_FOLDER)) {
      if (!database.get('SELECT 1 FROM uploads WHERE id = ?', [id]))
        await files.remove(`${UPLOADS_FOLDER}/${id}`);
    }
  }

  async finishWork(): Promise<void> {
    this.closing = true;
    for (const stop of this.timers.values()) stop();
    await this.underWay.finished();
  }

  private afterWrite(ids: string[]): void {
    this.emit({ type: 'records', ids });
    for (const window of this.windows) this.inBackground(() => window.withdrawUnreadable(ids));
    if (!this.timers.has('settle')) this.later('settle', SETTLE_AFTER_MS, () => this.settler.settle());
    this.later('index', INDEX_AFTER_MS, () => this.indexer.catchUp());
  }

  private expireFrom(delayMs: number): void {
    this.later('expire', delayMs, async () => {
      this.expireFrom(EXPIRE_EVERY_MS);
      expireTrash(this.records, this.ports.database, this.ports.clock.now());
    });
  }

  private later(name: string, delayMs: number, work: () => Promise<unknown>): void {
    if (this.closing) return;
    this.timers.get(name)?.();
    const stop = this.ports.scheduler.after(delayMs, () => {
      this.timers.delete(name);
      this.inBackground(work);
    });
    this.timers.set(name, stop);
  }
}
