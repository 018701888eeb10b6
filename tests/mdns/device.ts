// One device's core with real discovery, inside a namespace. Its parent drives it over IPC.
import assert from 'node:assert/strict';
import os from 'node:os';
import { createBirpc } from 'birpc';
import { openCore } from '@/core/workspace/open';
import { createNodePorts } from '@/platform/node';
import { rpcOptions } from '@/platform/shared/rpc';
import { callWorkspace } from '@/platform/shared/workspaceProxy';

const interfaces = Object.keys(os.networkInterfaces());
assert(
  interfaces.every((name) => ['lo', 'lan'].includes(name)),
  'This runs only in the namespaces of run.sh',
);

const mediaHost = { publish: async () => 'media:', withdraw: async () => {} };
const connection = openCore(createNodePorts({ dataDir: process.argv[2]!, loopback: false, mediaHost })).then(
  (core) => core.connect(),
);

createBirpc(
  {
    call: async (topic: string, method: string, args: unknown[]) =>
      callWorkspace((await connection).workspace, topic, method, args),
  },
  {
    ...rpcOptions,
    post: (bytes) => process.send!(bytes),
    on: (receive) => void process.on('message', receive),
  },
);
process.on('disconnect', () => process.exit());
