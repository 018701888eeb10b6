import fs from 'node:fs/promises';
import path from 'node:path';
import type { FileHandle, Files } from '@/core/ports';
import { pathSegments } from '../shared/paths';

export const OWNER_ONLY_FOLDER = 0o700;
export const OWNER_ONLY_FILE = 0o600;

export function createFiles(dataDir: string): Files {
  const resolve = (relative: string): string => path.join(dataDir, ...pathSegments(relative));

  async function withParent(relative: string): Promise<string> {
    const file = resolve(relative);
    await fs.mkdir(path.dirname(file), { recursive: true, mode: OWNER_ONLY_FOLDER });
    return file;
  }

  return {
    async open(relative, mode) {
      if (mode === 'read') return wrapHandle(await fs.open(resolve(relative), 'r'));
      const flags = fs.constants.O_RDWR | fs.constants.O_CREAT;
      return wrapHandle(await fs.open(await withParent(relative), flags, OWNER_ONLY_FILE));
    },
    size: async (relative) => (await unlessMissing(fs.stat(resolve(relative))))?.size ?? null,
    async rename(from, to) {
      const target = await withParent(to);
      await fs.rename(resolve(from), target);
      await flushFolder(path.dirname(target));
    },
    remove: async (relative) => fs.rm(resolve(relative), { force: true }),
    async list(folder) {
      const entries = await unlessMissing(fs.readdir(resolve(folder), { withFileTypes: true }));
      return (entries ?? []).filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(dataDir);
      return bavail * bsize;
    },
  };
}

function wrapHandle(handle: fs.FileHandle): FileHandle {
  return {
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      let filled = 0;
      while (filled < length) {
        const { bytesRead } = await handle.read(bytes, filled, length - filled, offset + filled);
        if (bytesRead === 0) break;
        filled += bytesRead;
      }
      return bytes.subarray(0, filled);
    },
    async write(offset, bytes) {
      // A filling disk takes part of a write, and reports the error only on the next.
      for (let written = 0; written < bytes.length;) {
        written += (await handle.write(bytes, written, bytes.length - written, offset + written))
          .bytesWritten;
      }
    },
    flush: () => handle.datasync(),
    close: () => handle.close(),
  };
}

/** A rename is durable only once its folder is flushed. Windows cannot open a folder, and journals renames. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export function unlessMissing<Result>(attempt: Promise<Result>): Promise<Result | null> {
  return attempt.catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? null : Promise.reject(error),
  );
}
