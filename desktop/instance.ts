import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { OWNER_ONLY_FILE, OWNER_ONLY_FOLDER, unlessMissing } from '@/platform/node/files';

export interface Claim {
  /** Tells later starts where this run is. */
  announce(url: string): void;
  /** Later starts now wait for this process to end. */
  withdraw(): void;
}

const RETRY_MS = 100;

/** SQLite's lock is the system's own, so it ends with its process however that ends. */
function tryLock(file: string): boolean {
  const lock = new Sqlite(file, { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return false;
    throw error;
  }
  process.once('exit', () => lock.close());
  return true;
}

/** Claims the data folder for this process, or finds the URL of the run that holds it. */
export async function claimDataFolder(dataDir: string): Promise<Claim | { runningAt: string }> {
  const urlFile = path.join(dataDir, 'run.url');
  fs.mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY_FOLDER });
  while (!tryLock(path.join(dataDir, 'run.lock'))) {
    const runningAt = await unlessMissing(fs.promises.readFile(urlFile, 'utf8'));
    if (runningAt) return { runningAt };
    await sleep(RETRY_MS);
  }
  const withdraw = (): void => fs.rmSync(urlFile, { force: true });
  withdraw();
  return { announce: (url) => fs.writeFileSync(urlFile, url, { mode: OWNER_ONLY_FILE }), withdraw };
}
