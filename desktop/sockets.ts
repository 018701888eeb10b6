import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import type { Core } from '@/core/workspace/types';
import { type CoreFunctions, rpcOptions, type WindowFunctions } from '@/platform/shared/rpc';
import { callWorkspace } from '@/platform/shared/workspaceProxy';

/** Gives one window its own connection to the core. Settles once the window has gone and its work is done. */
export async function serveWindow(socket: WebSocket, core: Core): Promise<void> {
  const connection = core.connect();
  const underWay = new Set<Promise<unknown>>();

  function call(topic: string, method: string, args: Record<number, unknown>): Promise<unknown> {
    const result = callWorkspace(connection.workspace, topic, method, Object.assign([], args));
    const settled: Promise<unknown> = Promise.allSettled([result]).then(() => underWay.delete(settled));
    underWay.add(settled);
    return result;
  }

  const window = createBirpc<WindowFunctions, CoreFunctions>(
    { call },
    {
      ...rpcOptions,
      eventNames: ['emit'],
      post: (bytes) => socket.send(bytes),
      // A message that cannot be read has no caller to answer: ending the link fails that window's calls.
      on: (receive) =>
        socket.on('message', (bytes) => Promise.resolve(receive(bytes)).catch(() => socket.terminate())),
    },
  );
  const unsubscribe = connection.subscribe((event) => void window.emit(event));
  socket.on('error', () => socket.terminate());

  await new Promise((resolve) => socket.once('close', resolve));
  // A closing window's last save arrives just before its socket ends, and needs the window's grants.
  await new Promise((resolve) => setImmediate(resolve));
  await Promise.all(underWay);
  unsubscribe();
  await connection.close();
}
