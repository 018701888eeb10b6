import { toAppError, type AppError } from '../errors';
import type { KeyPair, Ports, Socket, Stop } from '../ports';
import { metaValue } from '../storage/meta';
import { createAdvert } from './advert';

export interface Audience {
  peerIds: string[];
  pairing: 'offering' | 'under way' | null;
}

/** Listens and advertises while there is someone to do it for. */
export class Presence {
  failure: AppError | null = null;
  /** Discovery also finds this device itself, under any name that it has had. */
  readonly ownNames = new Set<string>();
  private listener: { port: number; stop: Stop } | null = null;
  private stopAdvert: Stop = () => {};
  private served = '';
  private settled: Promise<void> = Promise.resolve();

  constructor(
    private readonly ports: Ports,
    private readonly identity: KeyPair,
    private readonly onSocket: (socket: Socket) => void,
  ) {}

  get port(): number | null {
    return this.listener?.port ?? null;
  }

  /** Calls take effect in order. A failure is kept for the screen to show. */
  serve(audience: Audience): Promise<void> {
    this.settled = this.settled.then(async () => {
      try {
        await this.apply(audience);
        this.failure = null;
      } catch (error) {
        this.failure = toAppError(error);
      }
    });
    return this.settled;
  }

  private async apply(audience: Audience): Promise<void> {
    const wish = JSON.stringify(audience);
    if (wish === this.served && !this.failure) return;
    this.served = wish;
    this.stopAdvert();
    this.stopAdvert = () => {};
    if (audience.peerIds.length === 0 && !audience.pairing) {
      this.listener?.stop();
      this.listener = null;
      return;
    }
    const port = this.port ?? (await this.listen());
    const advert = createAdvert(this.ports.crypto, this.identity, {
      port,
      peerIds: audience.peerIds,
      pairing: audience.pairing === 'offering',
    });
    this.ownNames.add(advert.name);
    this.stopAdvert = this.ports.network.advertise(advert);
  }

  /** The port is kept across launches, so that the address that others remember stays good. */
  private async listen(): Promise<number> {
    const { database, network } = this.ports;
    const lastPort = metaValue(database, 'sync-port', 0);
    this.listener = await network.listen(lastPort.get(), this.onSocket);
    const { port } = this.listener;
    if (port !== lastPort.get()) lastPort.set(port);
    return port;
  }
}
