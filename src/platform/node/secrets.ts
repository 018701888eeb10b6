import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { AsyncEntry } from '@napi-rs/keyring';
import type { Secrets } from '@/core/ports';
import { OWNER_ONLY_FILE, OWNER_ONLY_FOLDER, unlessMissing } from './files';

/** One owner-only file for each secret. */
export function createFileSecrets(dataDir: string): Secrets {
  const folder = path.join(dataDir, 'secrets');
  const fileOf = (key: string): string => path.join(folder, `${encodeURIComponent(key)}.secret`);
  return {
    get: (key) => unlessMissing(fs.readFile(fileOf(key), 'utf8')),
    async set(key, value) {
      const draft = path.join(folder, randomUUID());
      await fs.mkdir(folder, { recursive: true, mode: OWNER_ONLY_FOLDER });
      await fs.writeFile(draft, value, { mode: OWNER_ONLY_FILE, flush: true });
      await fs.rename(draft, fileOf(key));
    },
    remove: (key) => fs.rm(fileOf(key), { force: true }),
  };
}

/** The system's keyring, and the files wherever it is missing or refuses. A file is always the newer value. */
export function createKeyringSecrets(dataDir: string): Secrets {
  const files = createFileSecrets(dataDir);

  async function tryKeyring<Result>(
    key: string,
    act: (entry: AsyncEntry) => Promise<Result>,
  ): Promise<Result | null> {
    try {
      const keyring = await import('@napi-rs/keyring');
      // Linux's default would fall back to the kernel's keyring, which is emptied at a reboot.
      const options = { linux: { store: 'secret-service' } } as const;
      return await act(new keyring.AsyncEntry('Creative Notes', `${key} ${dataDir}`, options));
    } catch {
      return null;
    }
  }

  return {
    get: async (key) =>
      (await files.get(key)) ?? (await tryKeyring(key, (entry) => entry.getPassword())) ?? null,
    async set(key, value) {
      const stored = await tryKeyring(key, (entry) => entry.setPassword(value).then(() => true));
      await (stored ? files.remove(key) : files.set(key, value));
    },
    async remove(key) {
      await tryKeyring(key, (entry) => entry.deleteCredential());
      await files.remove(key);
    },
  };
}
