import { toAppError } from '@/core/errors';
import type { Listener } from '@/core/workspace/events';
import { openCore } from '@/core/workspace/open';
import type { Connection, Workspace } from '@/core/workspace/types';
import { createPhonePorts } from '@/platform/phone';
import { callWorkspace, createWorkspaceProxy } from '@/platform/shared/workspaceProxy';

const listeners = new Set<Listener>();
let opening: Promise<Connection> | undefined;

async function open(): Promise<Connection> {
  const connection = (await openCore(await createPhonePorts())).connect();
  connection.subscribe((event) => listeners.forEach((listener) => listener(event)));
  return connection;
}

/** The core opens on the first call. If that fails, the next call tries again. */
function connect(): Promise<Connection> {
  opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

export const workspace: Workspace = createWorkspaceProxy(async (topic, method, args) => {
  try {
    return await callWorkspace((await connect()).workspace, topic, method, args);
  } catch (error) {
    throw toAppError(error);
  }
});

export function subscribe(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
