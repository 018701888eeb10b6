import { bytesToHex } from '@noble/hashes/utils.js';
import { sealContent } from '../lock/sealing';
import type { Vaults } from '../lock/vaults';
import type { Ports } from '../ports';
import { metaValue, type MetaValue } from '../storage/meta';
import { transact } from '../storage/transaction';
import { describe, NO_DESCRIPTION, parsePayload, type Description } from './describe';
import { metaOf, type RecordRow } from './rows';
import { RecordTable } from './table';
import type { RecordMeta, StoredRecord } from './types';
import { isProtected, withProtection } from './versions';

interface PutOptions {
  /** The vault to encrypt to, when the record has none of its own yet. */
  vaultId?: string | null;
  /** Saves parsing a payload that the caller has just validated. */
  description?: Description;
}

/**
 * The one way to write records. Protection is enforced when the outermost write ends, so that a batch
 * may arrive in any order. Protected content is sealed at once when it can be; content with plain
 * blobs is queued in `unsettled` for the `Settler`, and is out of every window's reach meanwhile.
 */
export class RecordStore extends RecordTable {
  deviceId: string;
  /** Each hears the ids of every transaction, once it has committed. */
  readonly watchers = new Set<(ids: string[]) => void>();
  private readonly storedDeviceId: MetaValue<string>;
  private touched: Set<string> | null = null;
  private lastTime = 0;

  constructor(
    private readonly ports: Ports,
    private readonly vaults: Vaults,
    onWritten: (ids: string[]) => void,
  ) {
    super(ports.database);
    this.watchers.add(onWritten);
    this.storedDeviceId = metaValue(ports.database, 'device-id', '');
    this.deviceId = this.storedDeviceId.get() || this.takeNewIdentity();
  }

  /** For data that may have been copied from elsewhere: two devices must never count under one id. */
  takeNewIdentity(): string {
    const deviceId = bytesToHex(this.ports.crypto.randomBytes(8));
    this.storedDeviceId.set(deviceId);
    this.deviceId = deviceId;
    return deviceId;
  }

  /** Never the same twice running, so that changes keep their order and each trashing its own time. */
  now(): number {
    const now = this.ports.clock.now();
    const justBehind = now <= this.lastTime && now > this.lastTime - 60_000;
    this.lastTime = justBehind ? this.lastTime + 1 : now;
    return this.lastTime;
  }

  /** One transaction. It may be nested. */
  write<Result>(work: () => Result): Result {
    if (this.touched) return work();
    const touched = new Set<string>();
    this.touched = touched;
    let result: Result;
    try {
      result = transact(this.database, () => {
        const value = work();
        for (const id of touched) this.enforceProtection(id, touched);
        return value;
      });
    } finally {
      this.touched = null;
    }
    if (touched.size > 0) for (const watcher of this.watchers) watcher([...touched]);
    return result;
  }

  /** Stores the record as given, versions included. Its blobs must be in the blob store already. */
  put(record: StoredRecord, options: PutOptions = {}): void {
    this.write(() => {
      const before = this.row(record.id);
      const seq = this.writeMeta(record);
      const guarded = isProtected(record);
      let { content } = record;
      let description = NO_DESCRIPTION;
      if (content?.form === 'plain') {
        description =
          options.description ?? describe(record.kind, parsePayload(record.kind, content.payload));
        const keyed = content.attachments.filter(({ key }) => key).length;
        const vault =
          guarded && this.vaults.choose(before?.vault_id, options.vaultId, this.vaultNear(record));
        if (vault && keyed === content.attachments.length) {
          content = sealContent(
            this.ports.crypto,
            vault,
            content,
            description.preview,
            this.showsTitle(record),
          );
        } else if (guarded || keyed > 0) {
          this.database.run('INSERT OR IGNORE INTO unsettled VALUES (?)', [seq]);
        }
        if (content.form === 'plain') {
          this.database.run('UPDATE records SET vault_id = ? WHERE seq = ?', [vault ? vault.id : null, seq]);
        }
      }
      if (guarded && before && !before.head) this.needsScrub.set(true);
      this.writeContent(seq, content, description);
      this.touched?.add(record.id);
    });
  }

  /** Changes everything but the content, which it leaves unread. */
  putMeta(meta: RecordMeta): void {
    this.write(() => {
      this.writeMeta(meta);
      this.touched?.add(meta.id);
    });
  }

  /** Whether a protected record's title stays readable: only outside protected folders. */
  showsTitle({ parentId }: Pick<RecordMeta, 'parentId'>): boolean {
    return parentId === null || this.row(parentId)?.protected === 0;
  }

  /** What is locked together opens with one password. */
  private vaultNear({ parentId, copyOf }: RecordMeta): string | undefined {
    return [this.row(parentId), this.row(copyOf)].find((row) => row?.protected)?.vault_id ?? undefined;
  }

  private enforceProtection(id: string, touched: Set<string>): void {
    const row = this.row(id);
    if (!row) return;
    if (!row.protected) {
      if (!this.mustBeProtected(row)) return;
      this.writeMeta(withProtection(metaOf(row), this.deviceId));
    }
    if (row.title !== null && !row.head) {
      const vault = this.vaults.choose(row.vault_id, this.vaultNear(metaOf(row)));
      this.database.run('UPDATE records SET vault_id = ? WHERE seq = ?', [vault?.id ?? null, row.seq]);
      this.database.run('INSERT OR IGNORE INTO unsettled VALUES (?)', [row.seq]);
    } else if (row.title !== null && !this.showsTitle({ parentId: row.parent_id })) {
      this.database.run('UPDATE records SET title = NULL WHERE seq = ?', [row.seq]);
      this.needsScrub.set(true);
    }
    const dependants = this.database.all<RecordRow>(
      `SELECT * FROM records WHERE parent_id = ? AND (NOT protected OR (head IS NOT NULL AND title IS NOT NULL))
       UNION ALL SELECT * FROM records WHERE copy_of = ? AND NOT protected`,
      [id, id],
    );
    for (const dependant of dependants) {
      if (dependant.id === id || (!dependant.protected && !this.mustBeProtected(dependant))) continue;
      // Moving it to the set's end has the running loop visit it again.
      touched.delete(dependant.id);
      touched.add(dependant.id);
    }
  }

  private mustBeProtected(row: RecordRow): boolean {
    if (row.head || this.row(row.parent_id)?.protected) return true;
    return Boolean(this.row(row.copy_of)?.protected) && Object.keys(metaOf(row).unlocks).length === 0;
  }
}
