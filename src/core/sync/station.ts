import type { KeyPair, Ports } from '../ports';
import type { Device } from '../workspace/service';
import { failureOf, type SyncContext } from './context';
import { Doorman } from './doorman';
import { Pairing } from './pairing';
import type { Peers } from './peers';
import { Presence } from './presence';
import { Sessions } from './sessions';
import { Inventory } from './transfer/inventory';
import { formatAddress } from './typed';
import type { SkippedItem, SyncStatus } from './types';

/** This device on the network: it ties listening, pairing and sessions together. */
export class Station implements SyncContext {
  readonly ports: Ports;
  readonly presence: Presence;
  readonly pairing = new Pairing(this);
  readonly sessions: Sessions;
  private readonly doorman: Doorman;

  constructor(
    readonly device: Device,
    readonly identity: KeyPair,
    readonly peers: Peers,
    private readonly isAppOpen: () => boolean,
  ) {
    this.ports = device.ports;
    this.sessions = new Sessions(this, new Inventory(device));
    this.doorman = new Doorman(this.ports.scheduler, this.pairing, this.sessions);
    this.presence = new Presence(this.ports, identity, (socket) => void this.doorman.admit(socket));
  }

  async status(): Promise<SyncStatus> {
    const { port, failure } = this.presence;
    const addresses = port
      ? (await this.ports.network.localHosts()).map((host) => formatAddress({ host, port }))
      : [];
    // It may have been locked away since.
    const retitled = (item: SkippedItem): SkippedItem => {
      const row = this.device.records.row(item.id);
      return row ? { ...item, title: row.title } : item;
    };
    return {
      deviceName: this.ports.deviceName,
      addresses,
      listenFailure: failure && failureOf(failure),
      devices: this.peers
        .all()
        .map(({ id, name, pairedAt, lastSyncAt }) => ({ id, name, pairedAt, lastSyncAt })),
      offer: this.pairing.offer,
      progress: this.sessions.progress,
      results: this.sessions.results.map((result) => ({ ...result, skipped: result.skipped.map(retitled) })),
    };
  }

  announce(): void {
    this.device.emit({ type: 'sync', running: this.sessions.progress !== null });
  }

  listen(): Promise<void> {
    const open = this.isAppOpen();
    return this.presence.serve({
      peerIds: open ? this.peers.ids() : [],
      pairing: open ? this.pairing.part : null,
    });
  }

  async refresh(): Promise<void> {
    await this.listen();
    this.announce();
  }

  async close(): Promise<void> {
    await this.pairing.withdraw();
    this.doorman.close();
    await this.sessions.cancel();
  }
}
