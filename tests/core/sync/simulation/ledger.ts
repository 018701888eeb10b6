import assert from 'node:assert/strict';
import { openContent } from '@/core/lock/sealing';
import type { PlainContent, StoredRecord } from '@/core/records/types';
import { isProtected, LIVE, stateOf, TRASHED } from '@/core/records/versions';
import type { Member } from '../../../support/sync/fleet';

export interface Seen extends StoredRecord {
  /** Its content in the clear. Every save writes a title that no other has, which names that edit. */
  plain?: PlainContent;
}

interface Edit {
  isNote: boolean;
  superseded: boolean;
  trashings: number;
  restored: boolean;
  /** Written inside a lock, or put under one later. */
  secret?: 'born' | 'later';
  unlocked: boolean;
}

/** What the users did, as each device showed it to them. It knows nothing of vectors, stamps or merging. */
export class Ledger {
  readonly keys = new Map<string, Uint8Array>();
  private readonly edits = new Map<string, Edit>();
  private readonly unlockedRecords = new Set<string>();

  look({ device, ports }: Member): Map<string, Seen> {
    const seen = device.records.all().map(({ id }): [string, Seen] => {
      const record = device.records.get(id)!;
      const { content } = record;
      const plain =
        content?.form === 'sealed'
          ? openContent(ports.crypto, this.keys.get(content.vaultId)!, content)
          : content;
      return [id, { ...record, plain: plain ?? undefined }];
    });
    return new Map(seen);
  }

  note(before: Map<string, Seen>, after: Map<string, Seen>) {
    for (const now of after.values()) {
      const was = before.get(now.id);
      if (was && isProtected(was) && !isProtected(now)) this.unlockedRecords.add(now.id);
      if (!now.plain) continue;
      const edit = this.edits.get(now.plain.title);
      if (was?.plain && was.plain.title !== now.plain.title)
        this.edits.get(was.plain.title)!.superseded = true;
      if (!edit) {
        const secret = isProtected(now) ? 'born' : undefined;
        const isNote = now.kind === 'note';
        const fresh = { superseded: false, trashings: 0, restored: false, unlocked: false };
        this.edits.set(now.plain.title, { ...fresh, isNote, secret });
      } else if (was) {
        if (stateOf(was) === LIVE && stateOf(now) === TRASHED) edit.trashings++;
        if (stateOf(was) === TRASHED && stateOf(now) === LIVE) edit.restored = true;
        if (!isProtected(was) && isProtected(now)) edit.secret ??= 'later';
        if (isProtected(was) && !isProtected(now)) edit.unlocked = true;
      }
    }
  }

  /** Holds on every device at every moment, after a cut link too. */
  assertSecretsKept(seen: Map<string, Seen>) {
    for (const record of seen.values()) {
      const edit = record.plain && this.edits.get(record.plain.title);
      if (edit?.secret !== 'born' || edit.unlocked) continue;
      assert(isProtected(record), `${record.plain?.title} was written under a lock, and lies unprotected`);
    }
  }

  /** Holds once every device has heard everything. */
  assertOutcome(seen: Map<string, Seen>) {
    const records = [...seen.values()];
    for (const [title, edit] of this.edits) {
      const holders = records.filter(({ plain }) => plain?.title === title);
      const live = holders.some((record) => stateOf(record) === LIVE);
      assert(holders.length <= 1, `${title} exists ${holders.length} times`);
      if (edit.isNote && !edit.superseded && edit.trashings === Number(edit.restored)) {
        assert(live, `${title} was lost`);
      }
      if (edit.trashings > 0 && !edit.restored && !edit.superseded) assert(!live, `${title} came back`);
      for (const holder of holders) {
        if (edit.secret && !this.wasUnlocked(holder, seen))
          assert(isProtected(holder), `${title} lost its lock`);
      }
    }
  }

  private wasUnlocked({ id, copyOf }: Seen, seen: Map<string, Seen>): boolean {
    return this.unlockedRecords.has(id) || (copyOf !== null && this.wasUnlocked(seen.get(copyOf)!, seen));
  }
}
