import crypto from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { MediaHost, Ports } from '@/core/ports';
import { createCrypto } from '../shared/crypto';
import { DATABASE_FILE } from '../shared/names';
import { createScheduler } from '../shared/scheduler';
import { openDatabase } from './database';
import { createFiles, OWNER_ONLY_FILE, OWNER_ONLY_FOLDER } from './files';
import { createNetwork } from './network';
import { createFileSecrets, createKeyringSecrets } from './secrets';

export interface NodePortOptions {
  dataDir: string;
  /** Binds sync to 127.0.0.1 and turns discovery off. */
  loopback: boolean;
  mediaHost: MediaHost;
  /** Keeps secrets in the system's keyring. Off unless asked for, so that no test touches it. */
  keyring?: boolean;
}

export function createNodePorts({ dataDir, loopback, mediaHost, keyring = false }: NodePortOptions): Ports {
  const databaseFile = path.join(dataDir, DATABASE_FILE);
  fs.mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY_FOLDER });
  // SQLite would make it readable by all, and gives its journal the same mode.
  if (!fs.existsSync(databaseFile)) fs.writeFileSync(databaseFile, '', { mode: OWNER_ONLY_FILE });
  return {
    database: openDatabase(databaseFile),
    files: createFiles(dataDir),
    secrets: keyring ? createKeyringSecrets(dataDir) : createFileSecrets(dataDir),
    crypto: createCrypto(crypto),
    network: createNetwork(loopback),
    clock: { now: () => Date.now() },
    scheduler: createScheduler((resume) => setImmediate(resume)),
    mediaHost,
    deviceName: os.hostname().replace(/\.local$/, ''),
  };
}
