import type { Listener } from '@/core/workspace/events';
import { callOverSocket, RPC_PATH } from '@/platform/shared/rpc';
import { type Call, createWorkspaceProxy } from '@/platform/shared/workspaceProxy';
import type * as Phone from './connection';

const listeners = new Set<Listener>();
const emit: Listener = (event) => listeners.forEach((listener) => listener(event));
let call: Call | undefined;

/** A link that has ended is dialled again by the next call. */
function connect(): Call {
  const socket = new WebSocket(`ws://${location.host}${RPC_PATH}`);
  socket.addEventListener('close', () => (call = undefined));
  return callOverSocket(socket, emit);
}

export const workspace: typeof Phone.workspace = createWorkspaceProxy((...request) =>
  (call ??= connect())(...request),
);

export const subscribe: typeof Phone.subscribe = (listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};
