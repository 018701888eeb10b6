import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import WebSocket from 'ws';
import type { Listener } from '@/core/workspace/events';
import type { Workspace } from '@/core/workspace/types';
import { callOverSocket, RPC_PATH } from '@/platform/shared/rpc';
import { createWorkspaceProxy } from '@/platform/shared/workspaceProxy';

export const CLI = process.env.INSTALLED_CLI ?? path.resolve(__dirname, '../../../dist/cli.mjs');

/** What the desktop process believes about its machine. */
export interface Conditions {
  clockOffsetMs: number;
  /** Null is the real figure. At 0 every write fails. */
  freeBytes: number | null;
}

export async function sessionCookie(url: string) {
  const response = await fetch(url, { redirect: 'manual' });
  return response.headers.get('set-cookie')!.split(';')[0]!;
}

/** Connects as one more window would, with grants of its own. */
export async function connectWindow(url: string, listener: Listener = () => {}) {
  const socket = new WebSocket(`ws://${new URL(url).host}${RPC_PATH}`, {
    headers: { cookie: await sessionCookie(url) },
  });
  const workspace: Workspace = createWorkspaceProxy(callOverSocket(socket as never, listener));
  return { workspace, socket };
}

/** Runs the built desktop command without a window. */
export async function startDesktop(
  dataDir: string,
  conditions: Conditions,
  onProblem: (problem: string) => void,
) {
  const flags = ['--data-dir', dataDir, '--no-window', '--loopback', '--no-keyring'];
  const child = spawn(process.execPath, ['--require', path.join(__dirname, 'preload.cjs'), CLI, ...flags], {
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    env: { ...process.env, TEST_CONDITIONS: JSON.stringify(conditions) },
  });
  let errors = '';
  child.stderr!.on('data', (text) => (errors += text));
  child.on('message', ({ problem }: { problem?: string }) => problem && onProblem(problem));
  const exited = once(child, 'close').then(([code]) => {
    if (code) onProblem(`The desktop process ended with code ${code}: ${errors}`);
  });
  const [line] = await Promise.race([
    once(createInterface(child.stdout!), 'line'),
    exited.then(() => Promise.reject(new Error(`The desktop process did not start: ${errors}`))),
  ]);
  const url: string = line.split(' ').at(-1);

  return {
    url,
    pid: child.pid!,
    workspace: (await connectWindow(url)).workspace,
    async apply(changes: Partial<Conditions>) {
      child.send(changes);
      await once(child, 'message');
    },
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}

export type Desktop = Awaited<ReturnType<typeof startDesktop>>;
