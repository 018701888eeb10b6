import { AppError } from '../errors';
import { Jobs } from '../jobs/jobs';
import { createItemsApi } from '../library/items';
import type { ItemsApi } from '../library/types';
import { Access } from '../lock/access';
import { openStored } from '../media/cipher';
import { Holds } from '../media/holds';
import { Publications } from '../media/publications';
import { stage } from '../media/staging';
import type { BlobReader } from '../media/types';
import type { Media, Stop } from '../ports';
import type { StoredAttachment } from '../records/types';
import { stateOf, TOMBSTONE } from '../records/versions';
import type { Listener, WorkspaceEvent } from './events';
import type { LocalDevice } from './localDevice';
import type { AttachmentWriter, Job, Session, Upload } from './service';

/** One window's state in the core: its grants, uploads, URLs and jobs. */
export class AppWindow implements Session {
  readonly access: Access;
  readonly holds = new Holds();
  readonly writers = new Map<string, AttachmentWriter>();
  readonly listeners = new Set<Listener>();
  readonly publications: Publications;
  readonly jobs: Jobs;
  readonly items: ItemsApi;
  /** Imports of many files that are under way. */
  batches = 0;
  private readonly closers = new Set<() => unknown>();

  constructor(
    readonly device: LocalDevice,
    appLocked: boolean,
  ) {
    this.access = new Access(device.records, device.ports.crypto, appLocked);
    this.publications = new Publications(device.ports.mediaHost, (itemId) => this.mayRead(itemId));
    this.jobs = new Jobs(device.ports, this.emit);
    this.items = createItemsApi(this);
  }

  readonly emit = (event: WorkspaceEvent): void => {
    for (const listener of this.listeners) listener(event);
  };

  requireUnlocked(): void {
    if (this.access.appLocked) throw new AppError('lock.appLocked');
  }

  requireUnlockedOrBatch(): void {
    if (this.batches === 0) this.requireUnlocked();
  }

  attachment(itemId: string, attachmentId: string): StoredAttachment {
    this.requireUnlocked();
    const row = this.device.records.row(itemId);
    const stored = row && stateOf(row) !== TOMBSTONE ? this.access.attachments(row) : [];
    const found =
      stored.find(({ id }) => id === attachmentId) ?? this.holds.find(itemId, attachmentId)?.attachment;
    if (!found) throw new AppError('core.missingMedia');
    return found;
  }

  readonly openAttachment = async (itemId: string, attachmentId: string): Promise<BlobReader> =>
    openStored(this.device.ports.crypto, this.device.blobs, this.attachment(itemId, attachmentId));

  readonly stage = (upload: Upload): Promise<AttachmentWriter> => stage(this, upload);

  readonly publish = async (itemId: string | null, media: Media): Promise<string> => {
    const url = await this.publications.publish(itemId, media);
    // A phone may have been making its copy while access was lost.
    await this.withdrawUnreadable(itemId === null ? [] : [itemId]);
    return url;
  };

  readonly job = <Result>(jobId: string | undefined, work: (job: Job) => Promise<Result>): Promise<Result> =>
    this.jobs.run(jobId, work);

  /** It cannot be cancelled: half-locked is no state to leave anything in. */
  settle(jobId: string | undefined): Promise<void> {
    return this.device.settler.settle(this.jobs.reporter(jobId));
  }

  async accessChanged(): Promise<void> {
    this.emit({ type: 'lock' });
    await this.withdrawUnreadable();
  }

  /** Of the given items, or of all. */
  async withdrawUnreadable(itemIds?: string[]): Promise<void> {
    const suspects = itemIds && new Set<string | null>(itemIds);
    const urls = await this.publications.withdrawWhere(({ itemId, direct }) => {
      if (suspects && !suspects.has(itemId)) return false;
      return !this.mayRead(itemId) || (direct && Boolean(this.device.records.row(itemId)?.head));
    });
    if (urls.length > 0) this.emit({ type: 'withdrawn', urls });
  }

  /** Returns a function that takes the closer back. */
  onClose(closer: () => unknown): Stop {
    this.closers.add(closer);
    return () => void this.closers.delete(closer);
  }

  async close(): Promise<void> {
    this.listeners.clear();
    this.access.revoke();
    for (const closer of this.closers) await closer();
    this.holds.dropWhere(() => true);
    await this.publications.withdrawWhere(() => true);
  }

  private mayRead(itemId: string | null): boolean {
    const row = this.device.records.row(itemId);
    return !this.access.appLocked && (!row || this.access.canOpen(row));
  }
}
