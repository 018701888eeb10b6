import { toAppError, type AppError } from '../errors';
import type { KeyPair, Ports, Socket, Stop } from '../ports';
import { createAdvert } from './advert';

export interface Audience {
  peerIds: string[];
  pairing: boolean;
}

/** Listens and advertises while there is someone to do it for. */
export class Presence {
  failure: AppError | null = null;
  advertName: string | null = null;
  private listener: { port: number; stop: Stop } | null = null;
  private stopAdvert: Stop = () => {};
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
    this.stopAdvert();
    this.stopAdvert = () => {};
    this.advertName = null;
    if (audience.peerIds.length === 0 && !audience.pairing) {
      this.listener?.stop();
      this.listener = null;
      return;
    }
    const port = this.port ?? (await this.listen());
    const advert = createAdvert(this.ports.crypto, this.identity, { port, ...audience });
    this.advertName = advert.name;
    this.stopAdvert = this.ports.network.advertise(advert);
  }

  /** The port is kept across launches, so that the address that others remember stays good. */
  private async listen(): Promise<number> {
    const { database, network } = this.ports;
    const lastPort = database.get<{ port: number }>('SELECT port FROM sync_port')?.port ?? 0;
    this.listener = await network.listen(lastPort, this.onSocket);
    const { port } = this.listener;
    if (port !== lastPort) database.run('INSERT OR REPLACE INTO sync_port VALUES (1, ?)', [port]);
    return port;
  }
}
