import type { Device, Service, Session } from '../workspace/service';
import { loadIdentity } from './identity';
import { Peers } from './peers';
import { Station } from './station';
import { parseAddress, parseCode } from './typed';
import type { SyncApi } from './types';

export function createSyncService(device: Device): Service<SyncApi> {
  const peers = new Peers(device.ports.database);
  /** The windows that are open and, on a phone, in the foreground. */
  const present = new Set<Session>();
  /** The window that shows a code. */
  let offering: Session | null = null;
  let closed = false;
  let starting: Promise<Station> | null = null;

  /** A secure store that cannot be read now is asked again by the next call, which reports the failure. */
  function station(): Promise<Station> {
    starting ??= loadIdentity(device, peers).then(
      (identity) => new Station(device, identity, peers, () => present.size > 0 && !closed),
      (error: unknown) => {
        starting = null;
        throw error;
      },
    );
    return starting;
  }

  async function ifStarted(work: (started: Station) => Promise<void>): Promise<void> {
    const started = await starting?.catch(() => null);
    if (started) await work(started);
  }

  function setPresent(session: Session, isPresent: boolean): Promise<void> {
    if (isPresent) present.add(session);
    else present.delete(session);
    return ifStarted((started) => started.refresh());
  }

  // At launch, so that copied data takes its new identity before it is edited.
  void Promise.allSettled([station()]);

  return {
    openWhileLocked: ['setAway', 'withdrawCode'],
    connect(session) {
      void setPresent(session, true);
      return {
        async status() {
          const started = await station();
          await started.listen();
          return started.status();
        },
        async offerCode() {
          offering = session;
          await (await station()).pairing.offerCode();
        },
        withdrawCode: () => ifStarted(({ pairing }) => pairing.withdraw()),
        async pair(code, address) {
          return (await station()).pairing.join(parseCode(code), address ? parseAddress(address) : undefined);
        },
        async unpair(deviceId) {
          const started = await station();
          peers.remove(deviceId);
          await started.sessions.forget(deviceId);
          await started.refresh();
        },
        async run(only) {
          const typed = only?.address ? parseAddress(only.address) : undefined;
          const started = await station();
          await started.listen();
          return started.sessions.call(
            peers.all().filter(({ id }) => !only || id === only.deviceId),
            typed,
          );
        },
        cancel: () => ifStarted(({ sessions }) => sessions.cancel()),
        setAway: (away) => setPresent(session, !away),
      };
    },
    async disconnect(session) {
      if (offering === session) await ifStarted(({ pairing }) => pairing.withdraw());
      await setPresent(session, false);
    },
    async close() {
      closed = true;
      await ifStarted((started) => started.close());
    },
  };
}
