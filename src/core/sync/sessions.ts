import { AppError, toAppError } from '../errors';
import type { Address, Stop } from '../ports';
import { isAdvertOf } from './advert';
import { Cancellation } from './cancellation';
import { failureOf, type SyncContext } from './context';
import { findDevice } from './finder';
import { receiveHello, sendHello, type Introduction } from './hello';
import type { Channel } from './link/channel';
import { answerSession, dialSession } from './link/handshakes';
import type { Wire } from './link/wire';
import type { Peer } from './peers';
import { exchange } from './transfer/exchange';
import type { Inventory } from './transfer/inventory';
import { Tally } from './transfer/tally';
import type { SyncProgress, SyncResult } from './types';

const PROGRESS_MS = 100;

interface Meeting {
  channel: Channel;
  introduction: Introduction;
  calling: boolean;
}

/** Runs one sync at a time, whichever device started it. */
export class Sessions {
  results: SyncResult[] = [];
  private current: { cancellation: Cancellation; peerId?: string; tally?: Tally } | null = null;
  private ended: Promise<unknown> = Promise.resolve();
  private stopProgressTimer: Stop | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly inventory: Inventory,
  ) {}

  get progress(): SyncProgress | null {
    return this.current?.tally?.progress ?? null;
  }

  /** Only ever called because the user asked. */
  call(peers: Peer[], typed?: Address): Promise<SyncResult[]> {
    if (peers.length === 0) throw new AppError('sync.nothingPaired');
    return this.run(peers, (peer, cancellation) => this.dial(peer, typed, cancellation));
  }

  /** `onKnown` runs once the caller has proved that it is a paired device, and not a recording of one. */
  async answer(wire: Wire, onKnown: () => void): Promise<void> {
    const { device, ports, identity, peers, presence } = this.context;
    const { channel, peerId } = await answerSession({ crypto: ports.crypto, identity, wire }, peers.ids());
    await channel.guard(async () => {
      const introduction = await receiveHello(channel);
      onKnown();
      const peer = peers.find(peerId);
      if (!peer) throw new AppError('sync.unknownKey');
      if (device.isAppLocked()) throw new AppError('sync.locked');
      await this.run([peer], async () => {
        await sendHello(channel, ports.deviceName, presence.port);
        return { channel, introduction, calling: false };
      });
    });
  }

  /** Settles when the sync has ended. */
  async cancel(): Promise<void> {
    this.current?.cancellation.cancel();
    await this.ended;
  }

  async forget(peerId: string): Promise<void> {
    if (peerId === this.current?.peerId) await this.cancel();
    this.results = this.results.filter(({ deviceId }) => deviceId !== peerId);
  }

  private run(
    peers: Peer[],
    meet: (peer: Peer, cancellation: Cancellation) => Promise<Meeting>,
  ): Promise<SyncResult[]> {
    if (this.current) throw new AppError('sync.busy');
    const cancellation = new Cancellation();
    this.current = { cancellation };
    this.results = [];
    const running = (async () => {
      try {
        for (const { id } of peers) {
          const peer = this.context.peers.find(id);
          if (!peer || cancellation.cancelled) continue;
          const tally = new Tally(peer.name, () => this.announceSoon());
          this.current = { cancellation, peerId: id, tally };
          this.context.announce();
          const failure = await this.syncWith(peer, meet(peer, cancellation), tally, cancellation);
          this.results = [...this.results, resultOf(peer, tally, failure)];
        }
        return this.results;
      } finally {
        this.current = null;
        this.stopProgressTimer?.();
        this.stopProgressTimer = null;
        this.context.announce();
      }
    })();
    this.ended = Promise.allSettled([running]);
    return running;
  }

  private async syncWith(
    { id }: Peer,
    meeting: Promise<Meeting>,
    tally: Tally,
    cancellation: Cancellation,
  ): Promise<AppError | null> {
    const { device, ports, peers } = this.context;
    let release: Stop = () => {};
    try {
      const { channel, introduction, calling } = await meeting;
      release = cancellation.onCancel((cause) => void channel.stop(cause));
      await channel.guard(async () => {
        peers.update(id, introduction);
        await exchange({ device, channel, tally, inventory: this.inventory }, calling);
      });
      peers.update(id, { lastSyncAt: ports.clock.now() });
      return null;
    } catch (error) {
      return toAppError(error);
    } finally {
      release();
    }
  }

  private dial(peer: Peer, typed: Address | undefined, cancellation: Cancellation): Promise<Meeting> {
    const { ports, identity, presence } = this.context;
    return findDevice(
      ports,
      {
        typed,
        remembered: { host: peer.host, port: peer.port },
        matches: (service) => isAdvertOf(ports.crypto, identity, peer.id, service),
        isWrongDevice: ({ code }) => ['sync.unknownKey', 'sync.badMessage', 'sync.silent'].includes(code),
        open: async (wire) => {
          const { channel } = await dialSession({ crypto: ports.crypto, identity, wire }, peer.id);
          await sendHello(channel, ports.deviceName, presence.port);
          return { channel, introduction: await receiveHello(channel), calling: true };
        },
      },
      cancellation,
    );
  }

  private announceSoon(): void {
    this.stopProgressTimer ??= this.context.ports.scheduler.after(PROGRESS_MS, () => {
      this.stopProgressTimer = null;
      this.context.announce();
    });
  }
}

function resultOf({ id, name }: Peer, tally: Tally, failure: AppError | null): SyncResult {
  return {
    deviceId: id,
    deviceName: name,
    received: tally.received.size,
    sent: tally.sent.size,
    conflictIds: [...tally.conflictIds],
    skipped: [...tally.skipped.values()].filter(
      (item) => !tally.received.has(item.id) && !tally.sent.has(item.id),
    ),
    failure: failure && failureOf(failure),
  };
}
