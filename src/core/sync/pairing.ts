import { bytesToNumberLE } from '@noble/curves/utils.js';
import { AppError, hasCode, toAppError } from '../errors';
import type { Address, Stop } from '../ports';
import { offersPairing } from './advert';
import { Cancellation } from './cancellation';
import { failureOf, type SyncContext } from './context';
import { findDevice } from './finder';
import { receiveHello, sendHello, type Introduction } from './hello';
import { answerPairing, dialPairing } from './link/handshakes';
import type { Wire } from './link/wire';
import type { Audience } from './presence';
import { CODE_LENGTH, type PairedDevice, type PairingOffer } from './types';

export const CODE_LIFETIME_MS = 120_000;

/** Both halves of pairing: showing a code, and typing the one that another device shows. */
export class Pairing {
  offer: PairingOffer | null = null;
  private stopExpiry: Stop = () => {};
  private attempt = new Cancellation();
  private joining = 0;

  constructor(private readonly context: SyncContext) {}

  /** Both sides listen, since each tells the other its port. */
  get part(): Audience['pairing'] {
    if (this.offer?.state === 'open') return 'offering';
    return this.offer?.state === 'checking' || this.joining > 0 ? 'under way' : null;
  }

  offerCode(): Promise<void> {
    const { ports, peers } = this.context;
    peers.assertRoom();
    const number = bytesToNumberLE(ports.crypto.randomBytes(16)) % BigInt(10 ** CODE_LENGTH);
    const code = String(number).padStart(CODE_LENGTH, '0');
    const shown = this.setOffer({ state: 'open', code, expiresAt: ports.clock.now() + CODE_LIFETIME_MS });
    this.stopExpiry = ports.scheduler.after(CODE_LIFETIME_MS, () => void this.expire());
    return shown;
  }

  withdraw(): Promise<void> {
    this.attempt.cancel();
    this.attempt = new Cancellation();
    return this.setOffer(null);
  }

  async join(code: string, typed?: Address): Promise<PairedDevice> {
    const { ports, identity, peers, presence } = this.context;
    peers.assertRoom();
    if (this.offer?.state === 'open' && this.offer.code === code) throw new AppError('sync.ownCode');
    const { attempt } = this;
    this.joining++;
    try {
      await this.context.refresh();
      return await findDevice(
        ports,
        {
          typed,
          matches: (service) => offersPairing(service) && !presence.ownNames.has(service.name),
          isWrongDevice: (error) => error.code === 'sync.noCode',
          open: async (wire) => {
            const { channel, peerId } = await dialPairing({ crypto: ports.crypto, identity, wire }, code);
            await sendHello(channel, ports.deviceName, presence.port);
            const device = this.remember(peerId, await receiveHello(channel));
            channel.close();
            return device;
          },
        },
        attempt,
      );
    } catch (error) {
      // After a wrong code the other side can only hang up: it shares no key with this one.
      throw hasCode(error, 'sync.dropped') ? new AppError('sync.wrongCode') : error;
    } finally {
      this.joining--;
      await this.context.refresh();
    }
  }

  async answer(wire: Wire): Promise<void> {
    const { ports, identity, presence } = this.context;
    const release = this.attempt.onCancel((cause) => wire.close(cause));
    let mine: PairingOffer | undefined;
    let outcome: PairingOffer;
    try {
      const { channel, peerId } = await answerPairing({ crypto: ports.crypto, identity, wire }, () => {
        const code = this.openCode();
        void this.setOffer((mine = { state: 'checking' }));
        return code;
      });
      const { name } = await channel.guard(async () => {
        const device = this.remember(peerId, await receiveHello(channel));
        await sendHello(channel, ports.deviceName, presence.port);
        return device;
      });
      await channel.finish();
      outcome = { state: 'paired', name };
    } catch (error) {
      outcome = { state: 'failed', failure: failureOf(toAppError(error)) };
    }
    release();
    wire.close();
    if (this.offer === mine) await this.setOffer(outcome);
  }

  /** Timers stop on a sleeping device, so the clock is asked too. */
  private openCode(): string {
    const { offer, context } = this;
    if (offer?.state !== 'open' || context.device.isAppLocked()) throw new AppError('sync.noCode');
    if (context.ports.clock.now() < offer.expiresAt) return offer.code;
    void this.expire();
    throw new AppError('sync.noCode');
  }

  private expire(): Promise<void> {
    return this.setOffer({ state: 'failed', failure: { code: 'sync.codeExpired', details: {} } });
  }

  private setOffer(offer: PairingOffer | null): Promise<void> {
    this.stopExpiry();
    this.offer = offer;
    return this.context.refresh();
  }

  private remember(id: string, { name, host, port }: Introduction): PairedDevice {
    const { peers, ports } = this.context;
    const lastSyncAt = peers.find(id)?.lastSyncAt ?? null;
    const device = { id, name, pairedAt: ports.clock.now(), lastSyncAt };
    peers.save({ ...device, host, port });
    return device;
  }
}
