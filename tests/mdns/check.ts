import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createBirpc } from 'birpc';
import { rpcOptions } from '@/platform/shared/rpc';
import { createWorkspaceProxy, type Call } from '@/platform/shared/workspaceProxy';
import { addNote } from '../support/library';
import { noteTexts, shownCode } from '../support/sync/steps';

const [one, two] = process.argv.slice(2) as [string, string];
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'creative-notes-'));
process.on('exit', () => fs.rmSync(folder, { recursive: true, force: true }));

function start(namespace: string) {
  const command = [
    process.execPath,
    '--import',
    'tsx',
    path.join(__dirname, 'device.ts'),
    path.join(folder, namespace),
  ];
  const child = spawn('ip', ['netns', 'exec', namespace, ...command], {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    serialization: 'advanced',
  });
  const core = createBirpc<{ call: Call }>(
    {},
    { ...rpcOptions, post: (bytes) => child.send(bytes), on: (receive) => void child.on('message', receive) },
  );
  child.on('exit', () => core.$close());
  return {
    workspace: createWorkspaceProxy((topic, method, args) => core.call(topic, method, args)),
    stop: () => (child.kill(), once(child, 'exit')),
  };
}

async function main() {
  const phone = start(one);
  let laptop = start(two);
  await addNote(phone.workspace, '', 'from the phone');
  await addNote(laptop.workspace, '', 'from the laptop');

  // Both show a code, as they do when Pair new is open on both.
  await shownCode(phone.workspace);
  await phone.workspace.sync.pair((await shownCode(laptop.workspace)).code);
  await phone.workspace.sync.withdrawCode();
  console.log('mDNS test: paired by the code alone');

  // With the remembered address gone, only the tag in its advertisement can find the laptop.
  await laptop.stop();
  for (const change of [
    'address flush dev lan',
    'address add 192.0.2.77/24 dev lan',
    'route replace 224.0.0.0/4 dev lan',
  ]) {
    execFileSync('ip', ['-n', two, ...change.split(' ')]);
  }
  laptop = start(two);
  assert.match((await laptop.workspace.sync.status()).addresses.join(), /^192\.0\.2\.77:\d+$/);

  const [result] = await phone.workspace.sync.run();
  assert.deepEqual([result?.failure, result?.sent, result?.received], [null, 1, 1]);
  for (const { workspace } of [phone, laptop]) {
    assert.deepEqual(await noteTexts(workspace), ['from the laptop', 'from the phone']);
  }
  console.log('mDNS test: found at a new address, and synced');
  await Promise.all([phone.stop(), laptop.stop()]);
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
