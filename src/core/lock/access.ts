import { AppError } from '../errors';
import type { Crypto } from '../ports';
import type { RecordRow } from '../records/rows';
import type { RecordStore } from '../records/store';
import type { PlainContent, StoredAttachment } from '../records/types';
import { LIVE, stateOf, TOMBSTONE } from '../records/versions';
import { openContent, openHead, type Head } from './sealing';
import type { Keys } from './vaults';

/** What one window may read. Private keys live here only while it has a grant. */
export class Access {
  private readonly grants = new Set<string>();
  private readonly keys: Keys = new Map();

  constructor(
    private readonly records: RecordStore,
    private readonly crypto: Crypto,
    public appLocked: boolean,
  ) {}

  /** The record whose lock covers a protected one: the nearest that is locked, or the outermost protected. */
  gateOf(row: RecordRow): RecordRow {
    const seen = new Set<string>();
    let gate = row;
    while (!gate.locked && !seen.has(gate.id)) {
      seen.add(gate.id);
      const parent = this.records.row(stateOf(gate) === LIVE ? gate.shown_in : gate.parent_id);
      if (!parent?.protected || stateOf(parent) === TOMBSTONE) break;
      gate = parent;
    }
    return gate;
  }

  keyFor(vaultId: string | null): Uint8Array | undefined {
    return vaultId === null ? undefined : this.keys.get(vaultId);
  }

  canOpen(row: RecordRow): boolean {
    if (!row.protected) return true;
    return this.grants.has(this.gateOf(row).id) && (!row.head || this.keyFor(row.vault_id) !== undefined);
  }

  require(row: RecordRow): void {
    if (!this.canOpen(row)) throw new AppError('lock.needsGrant', { id: row.id });
  }

  /** The row of a record that exists and that this window may open. */
  open(id: string): RecordRow {
    const row = this.records.row(id);
    if (!row || stateOf(row) === TOMBSTONE) throw new AppError('core.gone');
    this.require(row);
    return row;
  }

  /** For a caller that has checked the right to it. */
  head(row: RecordRow): Head | undefined {
    const key = this.keyFor(row.vault_id);
    return row.head && key ? openHead(this.crypto, key, row.head) : undefined;
  }

  content(row: RecordRow): PlainContent {
    this.require(row);
    const content = this.records.content(row);
    if (!content) throw new AppError('core.gone');
    if (content.form === 'plain') return content;
    return openContent(this.crypto, this.keyFor(content.vaultId) as Uint8Array, content);
  }

  /** Without opening the payload. */
  attachments(row: RecordRow): StoredAttachment[] {
    this.require(row);
    return this.head(row)?.attachments ?? this.content(row).attachments;
  }

  grant(gateId: string, keys: Keys): void {
    this.grants.add(gateId);
    for (const [vaultId, key] of keys) this.keys.set(vaultId, key);
  }

  /** With no ids, every grant. */
  revoke(gateIds: Iterable<string> = [...this.grants]): void {
    for (const id of gateIds) this.grants.delete(id);
    if (this.grants.size === 0) this.keys.clear();
  }
}
