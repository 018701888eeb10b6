import type { Socket } from '@/core/ports';

/** The part of `net.Socket` that react-native-tcp-socket also implements. */
export interface StreamSocket {
  remoteAddress?: string;
  on(event: 'data', listener: (bytes: Uint8Array) => void): unknown;
  on(event: 'close' | 'error', listener: () => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, done: (error?: Error | null) => void): unknown;
  setNoDelay(noDelay: boolean): unknown;
  pause(): unknown;
  resume(): unknown;
  destroy(): unknown;
}

const MAX_UNREAD_BYTES = 4 * 1024 * 1024;

/** Turns a connected socket's events into reads and writes that can be awaited. */
export function wrapSocket(stream: StreamSocket): Socket {
  const unread: Uint8Array[] = [];
  const readers: ((bytes: Uint8Array | null) => void)[] = [];
  const writers = new Set<(error: Error) => void>();
  const linkEnded = (): Error => new Error('The link has ended');
  let unreadBytes = 0;
  let paused = false;
  let ended = false;

  function end(): void {
    if (ended) return;
    ended = true;
    // The phone's socket holds back what came while it was paused, even past its close.
    if (paused) stream.resume();
    for (const reader of readers.splice(0)) reader(null);
    for (const fail of writers) fail(linkEnded());
  }

  stream.setNoDelay(true);
  stream.on('close', end);
  stream.on('error', end);
  stream.on('data', (chunk) => {
    const bytes = new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.byteLength);
    const reader = readers.shift();
    if (reader) return reader(bytes);
    unread.push(bytes);
    unreadBytes += bytes.length;
    if (unreadBytes < MAX_UNREAD_BYTES || ended) return;
    paused = true;
    stream.pause();
  });

  return {
    remoteHost: (stream.remoteAddress ?? '').replace(/^::ffff:/, ''),
    read() {
      const bytes = unread.shift();
      if (!bytes) return ended ? Promise.resolve(null) : new Promise((resolve) => readers.push(resolve));
      unreadBytes -= bytes.length;
      if (paused && !ended && unreadBytes < MAX_UNREAD_BYTES / 2) {
        paused = false;
        stream.resume();
      }
      return Promise.resolve(bytes);
    },
    write: (bytes) =>
      new Promise((resolve, reject) => {
        if (ended) throw linkEnded();
        stream.write(bytes, undefined, (error) => {
          writers.delete(reject);
          if (error) reject(error);
          else resolve();
        });
        writers.add(reject);
      }),
    close() {
      if (ended) return;
      end();
      stream.destroy();
    },
  };
}
