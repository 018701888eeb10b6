/*
 * How two devices' records become one, without asking a clock.
 *
 * A record carries a version vector. A descendant replaces its ancestor. Two concurrent versions combine field
 * by field: content, parent and `locked` each go to the higher stamp, trash travels with the content, and the
 * lock vectors merge by maximum. Combining adds no change of its own, so devices that have seen the same
 * changes hold the same record, in whatever order they met.
 *
 * Content that loses without having been seen by the winner is kept as a copy. Whatever else a merge has to
 * repair (a folder cycle, a record that must be protected) is an ordinary local change, and syncs as one.
 */
import { AppError } from '../errors';
import { blobsOf, metaOf } from '../records/rows';
import type { RecordStore } from '../records/store';
import type { StoredRecord } from '../records/types';
import { changed, isProtected, LIVE, stateOf, withProtection } from '../records/versions';
import { combine } from './combine';
import { copyFor } from './copies';
import { covers } from './order';

export interface MergeResult {
  /** The incoming records that brought something new. */
  written: string[];
  /** The live conflict copies that are new to this device, whether made here or elsewhere. */
  conflictIds: string[];
}

/**
 * Merges records that have passed `recordSchema`, as one transaction. Give them in merge order, with all
 * folders in one call. Their vaults, and the blobs that `blobsNeeded` names, must be here already.
 */
export function mergeRecords(records: RecordStore, incoming: StoredRecord[]): MergeResult {
  const result: MergeResult = { written: [], conflictIds: [] };
  records.write(() => {
    for (const record of incoming) mergeRecord(records, record, result);
    for (const { id, kind } of incoming) if (kind === 'folder') breakCycleAbove(records, id);
  });
  return result;
}

/** The blobs of an incoming record that merging it right now could keep. */
export function blobsNeeded(records: RecordStore, incoming: StoredRecord): string[] {
  const blobs = blobsOf(incoming.content);
  const local = blobs.length > 0 ? records.get(incoming.id) : undefined;
  if (!local) return blobs;
  if (covers(local.vector, incoming.vector)) return [];
  const { record, rivals } = combine(local, incoming);
  return record.content === incoming.content || rivals?.loser === incoming ? blobs : [];
}

function mergeRecord(records: RecordStore, incoming: StoredRecord, result: MergeResult): void {
  const local = records.get(incoming.id);
  if (local && (local.kind !== incoming.kind || local.area !== incoming.area)) {
    throw new AppError('core.damagedItem');
  }
  if (local && covers(local.vector, incoming.vector)) return;

  const { record, rivals } = local ? combine(local, incoming) : { record: incoming, rivals: undefined };
  const copy = rivals && copyFor(records, rivals.winner, rivals.loser);
  // Either text may descend from locked text. Protecting the record has the store protect its copies too.
  const exposes = copy && !isProtected(record) && [rivals.winner, rivals.loser].some(isProtected);
  const vaultId = incoming.content?.form === 'sealed' ? incoming.content.vaultId : null;
  const put = (next: StoredRecord): void => {
    if (next.copyOf && stateOf(next) === LIVE && !records.row(next.id)) result.conflictIds.push(next.id);
    records.put(next, { vaultId });
  };
  put(exposes ? withProtection(record, records.deviceId) : record);
  if (copy) put(copy);
  result.written.push(incoming.id);
}

/** Two devices may each have moved one folder into the other. The lowest id of the ring goes to the root. */
function breakCycleAbove(records: RecordStore, folderId: string): void {
  const path = new Set<string>();
  let row = records.row(folderId);
  for (; row && !path.has(row.id); row = records.row(row.parent_id)) path.add(row.id);
  if (!row) return;
  const ids = [...path];
  const lowest = records.row(ids.slice(ids.indexOf(row.id)).sort()[0]) ?? row;
  records.putMeta({ ...changed(metaOf(lowest), records.deviceId, 'parentStamp'), parentId: null });
}
