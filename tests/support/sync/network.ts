import type { Address, Network, Service, Socket } from '@/core/ports';

/** Sees the bytes that one side writes, and returns what arrives instead. Null cuts the link. */
export type Tap = (bytes: Uint8Array, from: 'caller' | 'callee') => Uint8Array | null;

class PipeEnd implements Socket {
  other!: PipeEnd;
  private readonly unread: Uint8Array[] = [];
  private wake = () => {};
  private ended = false;

  constructor(
    readonly remoteHost: string,
    private readonly carry: (bytes: Uint8Array) => Uint8Array | null,
  ) {}

  async read() {
    while (this.unread.length === 0 && !this.ended) await new Promise<void>((wake) => (this.wake = wake));
    return this.unread.shift() ?? null;
  }

  async write(bytes: Uint8Array) {
    if (this.ended) throw new Error('The link has ended');
    const arriving = this.carry(bytes);
    if (arriving?.length) this.other.unread.push(arriving);
    this.other.wake();
    if (!arriving || arriving.length < bytes.length) this.close();
  }

  close() {
    for (const end of [this, this.other]) {
      end.ended = true;
      end.wake();
    }
  }
}

/** A local network in memory. A tap that shortens a write cuts the link after those bytes. */
export class MemoryNetwork {
  tap: Tap = (bytes) => bytes;
  discovery = true;
  readonly dialled: Address[] = [];
  readonly adverts = new Map<Service, string>();
  readonly listeners = new Map<string, (socket: Socket) => void>();
  private readonly browsers = new Set<(service: Service, hosts: string[]) => void>();
  private lastPort = 40_000;

  /** Cuts the link once this many more bytes have crossed it, in either direction. */
  cutAfter(budget: number) {
    this.tap = (bytes) => bytes.subarray(0, Math.max(0, (budget -= bytes.length) + bytes.length));
  }

  mend() {
    this.tap = (bytes) => bytes;
  }

  /** Everything written from now on. */
  capture() {
    const writes: { from: 'caller' | 'callee'; bytes: Uint8Array }[] = [];
    this.tap = (bytes, from) => (writes.push({ from, bytes }), bytes);
    return {
      writes,
      bytes: (side?: 'caller' | 'callee') =>
        Buffer.concat(writes.filter(({ from }) => !side || from === side).map(({ bytes }) => bytes)),
    };
  }

  join(host: string): Network {
    return {
      listen: async (preferredPort, onSocket) => {
        const port = preferredPort || ++this.lastPort;
        this.listeners.set(`${host}:${port}`, onSocket);
        return { port, stop: () => void this.listeners.delete(`${host}:${port}`) };
      },
      connect: async (address) => {
        this.dialled.push(address);
        const onSocket = this.listeners.get(`${address.host}:${address.port}`);
        if (!onSocket) throw new Error('ECONNREFUSED');
        const caller = new PipeEnd(address.host, (bytes) => this.tap(bytes, 'caller'));
        const callee = new PipeEnd(host, (bytes) => this.tap(bytes, 'callee'));
        [caller.other, callee.other] = [callee, caller];
        onSocket(callee);
        return caller;
      },
      advertise: (service) => {
        this.adverts.set(service, host);
        if (this.discovery) for (const onFound of this.browsers) onFound(service, [host]);
        return () => void this.adverts.delete(service);
      },
      browse: (onFound) => {
        if (this.discovery) for (const [service, at] of this.adverts) onFound(service, [at]);
        this.browsers.add(onFound);
        return () => void this.browsers.delete(onFound);
      },
      localHosts: async () => [host],
    };
  }
}
