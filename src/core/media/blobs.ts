import { bytesToHex } from '@noble/hashes/utils.js';
import { AppError } from '../errors';
import { createQueue } from '../jobs/queue';
import type { Ports, Stop } from '../ports';
import { randomId } from '../records/ids';
import type { BlobReader } from './types';
import { piecesOf, type ByteSource } from './upload';

export const BLOB_NAME = /^[0-9a-f]{64}(\.[a-z0-9]{1,16})?$/;
export const UPLOADS_FOLDER = 'uploads';
/** A recording stops, and sync skips media, rather than leave the device with less. */
export const MIN_FREE_BYTES = 200_000_000;
/** Left free, so that the database can still save. */
const SPARE_BYTES = 16 * 1024 * 1024;

export function blobPath(name: string): string {
  if (!BLOB_NAME.test(name)) throw new AppError('core.damagedItem');
  return `blobs/${name}`;
}

function blobName(hash: string, extension: string): string {
  return extension ? `${hash}.${extension}` : hash;
}

export async function sha256Of({ crypto, scheduler }: Ports, source: ByteSource): Promise<string> {
  const hasher = crypto.createSha256();
  for await (const piece of piecesOf(source)) {
    hasher.update(piece);
    await scheduler.breathe();
  }
  return bytesToHex(hasher.digest());
}

export interface StoredBlob {
  name: string;
  /** Until this is called, the blob stays though no record names it. */
  release: Stop;
}

export interface BlobWriter {
  /** Await each before the next. */
  append(bytes: Uint8Array): Promise<void>;
  flush(): Promise<void>;
  /** `onNamed` runs before the blob is filed, and may throw to refuse it. */
  commit(extension: string, onNamed?: (name: string) => void): Promise<StoredBlob>;
  /** Closes the file, and removes it unless it is to be recovered. */
  abandon(keep?: boolean): Promise<void>;
}

/** Immutable files named by their hash. Only blobs marked loose, and held by nothing, are ever removed. */
export class BlobStore {
  private readonly pins = new Map<string, number>();
  private readonly inTurn = createQueue();

  constructor(private readonly ports: Ports) {}

  /** Null when the blob is not here. */
  size(name: string): Promise<number | null> {
    return this.inTurn(() => this.ports.files.size(blobPath(name)));
  }

  /** Pin a blob before asking whether it is here, or it may go before a record names it. */
  pin(name: string): Stop {
    this.pins.set(name, (this.pins.get(name) ?? 0) + 1);
    let released = false;
    return () => {
      if (released) return;
      released = true;
      const left = (this.pins.get(name) ?? 1) - 1;
      if (left > 0) this.pins.set(name, left);
      else this.pins.delete(name);
    };
  }

  /** The bytes as stored, ciphertext included. */
  open(name: string): Promise<BlobReader> {
    return this.openPath(blobPath(name));
  }

  async openPath(path: string): Promise<BlobReader> {
    const size = await this.ports.files.size(path);
    if (size === null) throw new AppError('core.missingMedia');
    const file = await this.ports.files.open(path, 'read');
    return {
      size,
      read: (offset, length) => file.read(offset, Math.max(0, Math.min(length, size - offset))),
      close: () => file.close(),
    };
  }

  async requireRoom(size: number): Promise<void> {
    if (size + SPARE_BYTES > (await this.ports.files.freeBytes())) throw new AppError('core.diskFull');
  }

  async create(uploadId = randomId(this.ports.crypto)): Promise<BlobWriter> {
    const { files, crypto } = this.ports;
    const path = `${UPLOADS_FOLDER}/${uploadId}`;
    const file = await files.open(path, 'write');
    const hasher = crypto.createSha256();
    let size = 0;
    let torn = false;
    let closing: Promise<void> | undefined;
    let hash: string | undefined;
    const close = (): Promise<void> => (closing ??= file.close());
    return {
      append: async (bytes) => {
        torn = true;
        await file.write(size, bytes);
        torn = false;
        hasher.update(bytes);
        size += bytes.length;
      },
      flush: () => file.flush(),
      commit: async (extension, onNamed) => {
        if (!closing) await file.flush();
        await close();
        // A write that failed part-way left bytes that the running hash has not seen.
        if (torn) return this.adopt(path, extension, onNamed);
        hash ??= bytesToHex(hasher.digest());
        const name = blobName(hash, extension);
        onNamed?.(name);
        return this.file(path, name, size);
      },
      abandon: async (keep) => {
        await close();
        if (!keep) await files.remove(path);
      },
    };
  }

  /** Files what an interrupted upload left behind. */
  async adopt(path: string, extension: string, onNamed?: (name: string) => void): Promise<StoredBlob> {
    const reader = await this.openPath(path);
    const hash = await sha256Of(this.ports, reader).finally(reader.close);
    const name = blobName(hash, extension);
    onNamed?.(name);
    return this.file(path, name, reader.size);
  }

  private file(path: string, name: string, size: number): Promise<StoredBlob> {
    const { files, database } = this.ports;
    const target = blobPath(name);
    return this.inTurn(async () => {
      database.run('INSERT OR REPLACE INTO blobs VALUES (?, ?, 1)', [name, size]);
      const existing = await files.size(target);
      if (existing === size) {
        await files.remove(path);
      } else {
        if (existing !== null) await files.remove(target);
        await files.rename(path, target);
      }
      return { name, release: this.pin(name) };
    });
  }

  /** Removes the blobs that nothing refers to any more. */
  collect(): Promise<void> {
    const { files, database } = this.ports;
    const named = 'EXISTS (SELECT 1 FROM record_blobs WHERE blob = name)';
    return this.inTurn(async () => {
      database.run(`UPDATE blobs SET loose = 0 WHERE loose AND ${named}`);
      const removed: string[] = [];
      for (const { name } of database.all<{ name: string }>('SELECT name FROM blobs WHERE loose')) {
        const needed = `SELECT 1 FROM blobs WHERE name = ? AND (${named} OR name IN (SELECT blob FROM uploads))`;
        if (this.pins.has(name) || database.get(needed, [name])) continue;
        await files.remove(blobPath(name));
        removed.push(name);
      }
      if (removed.length === 0) return;
      database.run('DELETE FROM blobs WHERE name IN (SELECT value FROM json_each(?))', [
        JSON.stringify(removed),
      ]);
    });
  }
}
