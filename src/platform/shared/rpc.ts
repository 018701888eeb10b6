import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';
import { createBirpc } from 'birpc';
import { AppError, toAppError } from '@/core/errors';
import type { Listener } from '@/core/workspace/events';
import type { Call } from './workspaceProxy';

export const RPC_PATH = '/rpc';

export interface CoreFunctions {
  /** Arguments go by position in an object, where one that is `undefined` stays so. */
  call(topic: string, method: string, args: Record<number, unknown>): Promise<unknown>;
}

export interface WindowFunctions {
  emit: Listener;
}

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode(value) {
    if (!(value instanceof Error)) return null;
    const { code, details } = toAppError(value);
    return encode([code, details]);
  },
  decode: (bytes) => new AppError(...(decode(bytes) as ConstructorParameters<typeof AppError>)),
});
// Copied out of the message, so that bytes start at offset 0 and can be viewed as samples.
extensionCodec.register({
  type: 1,
  encode: (value) => (value instanceof Uint8Array ? value : null),
  decode: (bytes) => new Uint8Array(bytes),
});

/** What both ends give birpc. Calls have no time limit, since an export may take minutes. */
export const rpcOptions = {
  serialize: (message: unknown): Uint8Array =>
    encode(message, { extensionCodec, ignoreUndefined: true, maxDepth: 1000 }),
  deserialize: (bytes: ArrayBuffer | Uint8Array): unknown => decode(bytes, { extensionCodec }),
  timeout: -1,
};

/** The window's end of a socket that may still be connecting. Calls fail with `core.disconnected` once it ends. */
export function callOverSocket(socket: WebSocket, emit: Listener): Call {
  socket.binaryType = 'arraybuffer';
  const settled = new Promise((resolve) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', resolve);
  });
  const core = createBirpc<CoreFunctions, WindowFunctions>(
    { emit },
    {
      ...rpcOptions,
      post: (bytes) => socket.send(bytes),
      on: (receive) => socket.addEventListener('message', (event) => receive(event.data)),
    },
  );
  const disconnected = (): AppError => new AppError('core.disconnected');
  socket.addEventListener('close', () => core.$close(disconnected()));

  return async (topic, method, args) => {
    await settled;
    if (socket.readyState !== socket.OPEN) throw disconnected();
    return core.call(topic, method, { ...args }).catch((error: unknown) => Promise.reject(toAppError(error)));
  };
}
