import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { chromium } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { version } from '../../package.json';
import { filesHolding } from '../support/library';
import { expect, test } from './harness';
import { browserOptions } from './support/browser';
import { CLI, connectWindow } from './support/desktop';

const SAFE_FLAGS = ['--loopback', '--no-keyring'];
const started: ChildProcess[] = [];
test.afterEach(() => started.splice(0).forEach((child) => child.kill()));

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

test('a port in use is reported', async ({ launch }) => {
  const { port } = new URL((await launch({ path: null })).url);
  const result = await command('--data-dir', test.info().outputPath('data'), '--no-window', '--port', port);
  expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('address already in use') });
});

test('a library from a newer version is refused untouched', async () => {
  const file = test.info().outputPath('library.db');
  new Sqlite(file).exec('PRAGMA user_version = 9999').close();
  const before = fs.readFileSync(file);
  const result = await command('--data-dir', path.dirname(file), '--no-window');
  expect(result).toMatchObject({ code: 1, stderr: expect.stringMatching(/newer version/) });
  expect(fs.readFileSync(file)).toEqual(before);
});

/** Starts the command with a shell script as its browser. */
async function startWithBrowser(script: string) {
  test.skip(process.platform === 'win32', 'The browser is started through a shell script');
  const [dataDir, browser] = [test.info().outputPath('data'), test.info().outputPath('browser')];
  fs.writeFileSync(browser, `#!/bin/sh\n${script}\n`, { mode: 0o700 });
  const env = { ...process.env, CHROME_PATH: browser };
  const child = spawn(process.execPath, [CLI, ...SAFE_FLAGS, '--data-dir', dataDir], { env });
  started.push(child);
  const [line] = await once(createInterface(child.stdout), 'line');
  return { child, dataDir, url: line.split(' ').at(-1) as string };
}

test('each start opens a window, without putting the run’s token on a command line', async () => {
  const calls = test.info().outputPath('calls');
  fs.writeFileSync(calls, '');
  const { dataDir, url } = await startWithBrowser(`echo "$1" >> '${calls}'`);
  await command('--data-dir', dataDir);
  await expect.poll(() => fs.readFileSync(calls, 'utf8').match(/^--app=http/gm)).toHaveLength(2);
  expect(fs.readFileSync(calls, 'utf8')).not.toContain(new URL(url).search);
});

test('the real window saves as it closes, leaves nothing typed in its profile, and ends the process', async () => {
  const { executablePath = chromium.executablePath(), args } = browserOptions();
  const flags = ['--headless', '--no-sandbox', '--remote-debugging-port=0', ...args!].map(
    (flag) => `'${flag}'`,
  );
  const { child, dataDir, url } = await startWithBrowser(`exec '${executablePath}' "$@" ${flags.join(' ')}`);
  const portFile = path.join(dataDir, 'window/DevToolsActivePort');
  const debuggingPort = () => (fs.existsSync(portFile) ? parseInt(fs.readFileSync(portFile, 'utf8')) : 0);
  await expect.poll(debuggingPort, { timeout: 60_000 }).toBeGreaterThan(0);
  const browser = await chromium.connectOverCDP(`http://127.0.0.1:${debuggingPort()}`);
  const session = await browser.newBrowserCDPSession();
  try {
    const [context] = browser.contexts();
    const page = context!.pages()[0] ?? (await context!.waitForEvent('page'));
    await page.getByRole('button', { name: 'Skip' }).waitFor();
    const { workspace, socket } = await connectWindow(url);
    await workspace.settings.update({ firstLaunchDone: true });
    socket.close();

    await page.goto(new URL('/library/notes', url).href);
    await page.getByRole('button', { name: 'New note' }).first().click();
    await page.frameLocator('iframe').getByRole('textbox').pressSequentially('quincebody');
    await page.getByRole('textbox', { name: 'Title' }).pressSequentially('quincetitle');
    const exited = once(child, 'exit');
    page.on('dialog', (dialog) => void dialog.accept());
    await page.close({ runBeforeUnload: true });
    expect(await exited).toEqual([0, null]);
  } finally {
    // With its last window gone, it may have ended already.
    await session.send('Browser.close').catch(() => {});
  }

  await expect.poll(() => fs.readdirSync(path.join(dataDir, 'window'))).not.toContain('SingletonLock');
  for (const typed of ['quincebody', 'quincetitle']) {
    // The browser's last temporary files may vanish during a scan.
    await expect(() => expect(filesHolding(dataDir, typed)).toEqual(['library.db'])).toPass({
      timeout: 15_000,
    });
  }
});
