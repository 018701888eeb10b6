import { concatBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors';
import { piecesOf } from '../media/upload';
import type { BlobReader } from '../media/types';
import { blobsNeeded, mergeRecords } from '../merge/merge';
import { inMergeOrder } from '../merge/order';
import type { Stop } from '../ports';
import { blobsOf, metaOf } from '../records/rows';
import type { RecordStore } from '../records/store';
import type { RecordMeta, StoredRecord } from '../records/types';
import { changed, LIVE, stateOf, TRASHED } from '../records/versions';
import type { Device } from '../workspace/service';
import { parseRecordLine, type Manifest } from './format';
import { gapsFor } from './gaps';
import type { RestoreResult } from './types';

const NEWLINE = 10;
const BATCH = 200;
/** A record at the largest payload, escaped and encoded. */
const MAX_LINE = 128 * 1024 * 1024;

type Line = Pick<RecordMeta, 'id' | 'kind' | 'copyOf'> & { offset: number; length: number };

export interface Survey {
  /** Where each record lies, so that a large backup is never in memory whole. */
  lines: Line[];
  missingBlobs: string[];
  deletedSince: number;
  /** The backup has seen changes of this device that the device itself has not. */
  rolledBack: boolean;
}

async function* linesOf(reader: BlobReader): AsyncGenerator<{ bytes: Uint8Array; offset: number }> {
  let rest: Uint8Array = new Uint8Array();
  let offset = 0;
  for await (const piece of piecesOf(reader)) {
    rest = concatBytes(rest, piece);
    for (let end = rest.indexOf(NEWLINE); end >= 0; end = rest.indexOf(NEWLINE)) {
      yield { bytes: rest.subarray(0, end), offset };
      offset += end + 1;
      rest = rest.subarray(end + 1);
    }
    if (rest.length > MAX_LINE) break;
  }
  if (rest.length > 0) throw new AppError('backup.damaged');
}

/** Checks every record. The blobs that are needed and here already stay until `pins` are released. */
export async function survey(
  device: Device,
  reader: BlobReader,
  manifest: Manifest,
  reviving: boolean,
  pins: Stop[],
): Promise<Survey> {
  const { records, blobs, vaults, deviceId } = device;
  const found: Survey = { lines: [], missingBlobs: [], deletedSince: 0, rolledBack: false };
  const needed = new Set<string>();
  const vaultIds = new Set([...manifest.vaults, ...vaults.all()].map(({ id }) => id));
  for await (const { bytes, offset } of linesOf(reader)) {
    const record = parseRecordLine(bytes);
    const { id, kind, copyOf, content } = record;
    const local = records.row(id);
    const clashes = local && (local.kind !== kind || local.area !== record.area);
    if (clashes || (content?.form === 'sealed' && !vaultIds.has(content.vaultId)))
      throw new AppError('backup.damaged');
    const deleted = local && stateOf(local) !== LIVE && stateOf(record) === LIVE;
    if (deleted) found.deletedSince += 1;
    if ((record.vector[deviceId] ?? 0) > ((local && metaOf(local).vector[deviceId]) ?? 0))
      found.rolledBack = true;
    for (const name of deleted && reviving ? blobsOf(content) : blobsNeeded(records, record))
      needed.add(name);
    found.lines.push({ id, kind, copyOf, offset, length: bytes.length });
    await device.ports.scheduler.breathe();
  }
  for (const name of manifest.unreadable) needed.delete(name);
  for (const name of needed) {
    pins.push(blobs.pin(name));
    if ((await blobs.size(name)) === null) found.missingBlobs.push(name);
  }
  return found;
}

/** Coming back is a change of this device's, so that it syncs like any other. */
function revive(records: RecordStore, saved: StoredRecord): boolean {
  const row = records.row(saved.id);
  if (!row || stateOf(row) === LIVE || stateOf(saved) !== LIVE) return false;
  const meta = { ...metaOf(row), deletedAt: null };
  if (stateOf(row) === TRASHED) records.putMeta({ ...changed(meta, records.deviceId), trash: row.trash + 2 });
  else
    records.put({ ...changed(meta, records.deviceId, 'contentStamp'), trash: LIVE, content: saved.content });
  return true;
}

export async function mergeBackup(
  device: Device,
  reader: BlobReader,
  manifest: Manifest,
  { lines, rolledBack }: Survey,
  reviving: boolean,
): Promise<RestoreResult> {
  const { records, vaults } = device;
  if (rolledBack) records.takeNewIdentity();
  records.write(() => {
    for (const vault of manifest.vaults) vaults.add(vault);
    for (const adoption of manifest.adoptions) vaults.addAdoption(adoption);
  });
  const ordered = inMergeOrder(lines);
  const folders = ordered.filter(({ kind }) => kind === 'folder').length;
  const restored = new Set<string>();
  let conflicts = 0;
  for (let start = 0; start < ordered.length;) {
    const end = start < folders ? folders : start + BATCH;
    const batch: StoredRecord[] = [];
    for (const { offset, length } of ordered.slice(start, end))
      batch.push(parseRecordLine(await reader.read(offset, length)));
    records.write(() => {
      const { written, conflictIds } = mergeRecords(records, batch);
      const changedIds = new Set(written);
      for (const record of batch) {
        const brought = (reviving && revive(records, record)) || changedIds.has(record.id);
        if (brought && stateOf(record) === LIVE && record.kind !== 'folder') restored.add(record.id);
      }
      conflicts += conflictIds.filter((id) => !changedIds.has(id)).length;
    });
    start = end;
    await device.ports.scheduler.breathe();
  }
  const absent: string[] = [];
  for (const name of manifest.unreadable) if ((await device.blobs.size(name)) === null) absent.push(name);
  const gaps = gapsFor(device.ports.database, absent);
  await device.settler.settle();
  return { restored: restored.size, conflicts, gaps };
}
