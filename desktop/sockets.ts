import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import type { Connection, Core } from '@/core/workspace/types';
import { type CoreFunctions, rpcOptions, type WindowFunctions } from '@/platform/shared/rpc';
import { callWorkspace } from '@/platform/shared/workspaceProxy';

/** Tidying up can fail, as on a full disk. No window is left to tell, and the others must go on. */
export function disconnect(connection: Connection): Promise<void> {
  return connection
    .close()
    .catch((error: unknown) => console.error('Tidying up after a window failed:', error));
}

/** Gives one window its own connection to the core. Settles once the window has gone and its work is done. */
export async function serveWindow(socket: WebSocket, core: Core): Promise<void> {
  const connection = core.connect();
  const call: CoreFunctions['call'] = (topic, method, args) =>
    callWorkspace(connection.workspace, topic, method, Object.assign([], args));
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
  // A closing window's last save arrives with the end of its socket, and must start while its grants hold.
  await new Promise((resolve) => setImmediate(resolve));
  unsubscribe();
  await disconnect(connection);
}
