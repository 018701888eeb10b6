import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import Sqlite from 'better-sqlite3';
import { version } from '../../package.json';
import { expect, test } from './harness';
import { CLI, connectWindow } from './support/desktop';

const SAFE_FLAGS = ['--loopback', '--no-keyring'];

function command(...args: string[]) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, [CLI, ...SAFE_FLAGS, ...args], (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

test('--help and --version answer, and a wrong option is named', async () => {
  expect(await command('--version')).toMatchObject({ code: 0, stdout: `${version}\n` });
  expect(await command('--help')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('--data-dir DIR'),
  });
  expect(await command('--colour')).toMatchObject({ code: 1, stderr: expect.stringContaining("'--colour'") });
  expect(await command('--port', '70000')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('0 to 65535'),
  });
});

test('a second start finds the first, and only the owner can read the data', async ({ launch }) => {
  const app = await launch({ path: null });
  const { stdout } = await command('--data-dir', app.dataDir, '--no-window');
  expect(stdout).toBe(`Creative Notes is already running at ${app.url}\n`);
  test.skip(process.platform === 'win32', 'Windows has no file modes');
  const readable = (name: string) => fs.statSync(path.join(app.dataDir, name)).mode & 0o077;
  expect(['.', 'library.db', 'library.db-wal', 'run.url'].filter(readable)).toEqual([]);
});

test('a port in use is reported', async ({ launch }, testInfo) => {
  const { port } = new URL((await launch({ path: null })).url);
  const result = await command('--data-dir', testInfo.outputPath('data'), '--no-window', '--port', port);
  expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('address already in use') });
});

test('a library from a newer version is refused untouched', async ({}, testInfo) => {
  const file = testInfo.outputPath('library.db');
  new Sqlite(file).exec('PRAGMA user_version = 9999').close();
  const before = fs.readFileSync(file);
  const result = await command('--data-dir', path.dirname(file), '--no-window');
  expect(result).toMatchObject({ code: 1, stderr: expect.stringMatching(/newer version/) });
  expect(fs.readFileSync(file)).toEqual(before);
});

test('it opens a private app window for each start, and ends after the last has closed', async ({}, testInfo) => {
  test.skip(process.platform === 'win32', 'The stand-in browser is a shell script');
  const [dataDir, browser, calls] = ['data', 'browser', 'calls'].map((name) => testInfo.outputPath(name)) as [
    string,
    string,
    string,
  ];
  fs.writeFileSync(browser, `#!/bin/sh\necho "$@" >> '${calls}'\n`, { mode: 0o700 });
  fs.writeFileSync(calls, '');
  const windows = () => fs.readFileSync(calls, 'utf8').split('\n').filter(Boolean);

  const child = spawn(process.execPath, [CLI, ...SAFE_FLAGS, '--data-dir', dataDir], {
    env: { ...process.env, CHROME_PATH: browser },
  });
  try {
    const [line] = await once(createInterface(child.stdout), 'line');
    await command('--data-dir', dataDir);
    await expect.poll(windows).toHaveLength(2);
    expect(windows()[0]).toContain(`--user-data-dir=${path.join(dataDir, 'window')} --incognito`);
    expect(windows().join()).not.toContain(line.split('=').at(-1));

    const { workspace, socket } = await connectWindow(/--app=(\S+)/.exec(windows()[0]!)![1]!);
    await workspace.settings.get();
    socket.close();
    expect(await once(child, 'exit')).toEqual([0, null]);
  } finally {
    child.kill();
  }
});
