import { AppError } from '../errors';
import type { Address, Database } from '../ports';
import type { PairedDevice } from './types';

/** Each one costs a tag in the advertisement, which has to fit one packet. */
const MAX_PAIRED_DEVICES = 16;

/** A paired device, with the address at which it was last reached. */
export interface Peer extends PairedDevice, Address {}

export class Peers {
  constructor(private readonly database: Database) {}

  all(): Peer[] {
    return this.database.all<Peer>(
      `SELECT public_key AS id, name, paired_at AS pairedAt, last_sync_at AS lastSyncAt, host, port
       FROM paired_devices ORDER BY paired_at, public_key`,
    );
  }

  ids(): string[] {
    return this.all().map(({ id }) => id);
  }

  find(id: string): Peer | undefined {
    return this.all().find((peer) => peer.id === id);
  }

  assertRoom(): void {
    if (this.all().length >= MAX_PAIRED_DEVICES) {
      throw new AppError('sync.tooManyDevices', { limit: MAX_PAIRED_DEVICES });
    }
  }

  save({ id, name, pairedAt, lastSyncAt, host, port }: Peer): void {
    this.database.run('INSERT OR REPLACE INTO paired_devices VALUES (?, ?, ?, ?, ?, ?)', [
      id,
      name,
      pairedAt,
      lastSyncAt,
      host,
      port,
    ]);
  }

  /** Does nothing for a device that was unpaired meanwhile. */
  update(id: string, changes: Partial<Peer>): void {
    const peer = this.find(id);
    if (peer) this.save({ ...peer, ...changes });
  }

  clear(): void {
    this.database.run('DELETE FROM paired_devices');
  }

  remove(id: string): void {
    this.database.run('DELETE FROM paired_devices WHERE public_key = ?', [id]);
  }
}
