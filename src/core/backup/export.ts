import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors';
import type { BlobReader } from '../media/types';
import { piecesOf } from '../media/upload';
import type { Stop } from '../ports';
import { blobsOf } from '../records/rows';
import type { StoredRecord } from '../records/types';
import { isProtected } from '../records/versions';
import type { Device } from '../workspace/service';
import {
  FORMAT,
  MANIFEST_ENTRY,
  MEDIA_FOLDER,
  recordLine,
  RECORDS_ENTRY,
  VERSION,
  type Manifest,
} from './format';
import { gapsFor } from './gaps';
import type { BackupGaps } from './types';
import { writeZip, type ZipInput } from './zip/write';

const LINES_PER_PIECE = 50;

function isExposed(record: StoredRecord): boolean {
  return isProtected(record) && record.content?.form === 'plain';
}

/** The library may change meanwhile: each record goes in whole, and its blobs are pinned until they have followed. */
export async function* exportBackup(
  device: Device,
  report: (done: number, total: number) => void,
  onEnd: (gaps: BackupGaps | undefined) => void,
): AsyncGenerator<Uint8Array> {
  const { records, blobs, vaults, settler, ports } = device;
  const pinned = new Map<string, Stop>();
  const unreadable: string[] = [];
  const total = ports.database.get<{ size: number }>('SELECT total(size) AS size FROM blobs')?.size ?? 0;
  let done = 0;

  async function lineOf(id: string): Promise<string> {
    let record = records.get(id) as StoredRecord;
    if (isExposed(record)) {
      await settler.settle();
      record = records.get(id) as StoredRecord;
      if (isExposed(record)) throw new AppError('core.damagedItem');
    }
    for (const name of blobsOf(record.content)) if (!pinned.has(name)) pinned.set(name, blobs.pin(name));
    return recordLine(record);
  }

  async function* lines(): AsyncGenerator<Uint8Array> {
    const ids = ports.database.all<{ id: string }>('SELECT id FROM records ORDER BY seq');
    for (let start = 0; start < ids.length; start += LINES_PER_PIECE) {
      let text = '';
      for (const { id } of ids.slice(start, start + LINES_PER_PIECE)) text += await lineOf(id);
      yield utf8ToBytes(text);
      await ports.scheduler.breathe();
    }
  }

  async function* media(name: string): AsyncGenerator<Uint8Array> {
    const hasher = ports.crypto.createSha256();
    let reader: BlobReader | undefined;
    try {
      reader = await blobs.open(name);
      for await (const piece of piecesOf(reader)) {
        hasher.update(piece);
        yield piece;
        report(Math.min((done += piece.length), total), total);
        await ports.scheduler.breathe();
      }
    } catch {
      // A file that the disk will not give must not cost the rest. Its hash fails below.
    } finally {
      await reader?.close();
    }
    if (!name.startsWith(bytesToHex(hasher.digest()))) unreadable.push(name);
  }

  async function* inputs(): AsyncGenerator<ZipInput> {
    yield { name: RECORDS_ENTRY, pieces: lines() };
    for (const name of pinned.keys()) {
      if ((await blobs.size(name)) === null) unreadable.push(name);
      else yield { name: MEDIA_FOLDER + name, pieces: media(name) };
    }
    const manifest: Manifest = {
      format: FORMAT,
      version: VERSION,
      vaults: vaults.all(),
      adoptions: vaults.adoptions(),
      unreadable,
    };
    yield { name: MANIFEST_ENTRY, pieces: [utf8ToBytes(JSON.stringify(manifest, null, 2))] };
  }

  try {
    yield* writeZip(inputs(), new Date(ports.clock.now()));
    onEnd(gapsFor(ports.database, unreadable));
  } finally {
    for (const release of pinned.values()) release();
    // What was locked meanwhile has kept its plain files for this backup alone.
    await blobs.collect();
  }
}
