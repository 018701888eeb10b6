import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { restoreBackup } from '@/core/backup/restore';
import { bytesSource } from '@/core/media/upload';
import { createCrypto } from '@/platform/shared/crypto';
import { openTestDevice, PASSWORD } from '../support/core';
import { expectEveryKind } from '../support/everyKind';
import { titlesFound } from '../support/library';

/** Each holds a data folder and a backup as a released version wrote them, and the items that it put there. */
const FIXTURES = path.resolve(__dirname, '../fixtures');

const withRealScrypt = () => ({ crypto: createCrypto(crypto) });

describe.each(fs.readdirSync(FIXTURES))('%s', (name) => {
  const fixture = path.join(FIXTURES, name);
  const { open, locked, folderId, inFolder } = JSON.parse(
    fs.readFileSync(path.join(fixture, 'items.json'), 'utf8'),
  );

  async function expectWhole({ workspace }) {
    await expectEveryKind(workspace, open);
    await expectEveryKind(workspace, locked, PASSWORD);
    await expectEveryKind(workspace, [inFolder], PASSWORD);
    expect(await workspace.library.entry(inFolder.id)).toMatchObject({ folderId });
    expect(await titlesFound(workspace, 'quokka')).toContain('A note');
  }

  test('opens whole', async () => {
    const device = await openTestDevice(withRealScrypt);
    await device.core.close();
    fs.cpSync(path.join(fixture, 'data'), device.dataDir, { recursive: true });
    await device.restart();
    await expectWhole(device);
  });

  test('restores whole', async () => {
    const device = await openTestDevice(withRealScrypt);
    const zip = bytesSource(fs.readFileSync(path.join(fixture, 'backup.zip')));
    await restoreBackup(device.workspace, zip, { shouldRevive: async () => false, onProgress() {} });
    await expectWhole(device);
  });
});
