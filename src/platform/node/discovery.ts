import { randomUUID } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import { isIPv4 } from 'node:net';
import Bonjour from 'bonjour-service';
import type { Network } from '@/core/ports';
import { SERVICE_TYPE } from '../shared/names';

export type Discovery = Pick<Network, 'advertise' | 'browse'>;

const QUERY_INTERVAL_MS = 1000;

function openBonjour(onError: (error: unknown) => void): Bonjour {
  const bonjour = new Bonjour({}, onError);
  // The library leaves its socket's errors (port 5353 taken) unhandled, which would end the process.
  (bonjour as unknown as { server: { mdns: EventEmitter } }).server.mdns.on('error', onError);
  return bonjour;
}

export const multicastDiscovery: Discovery = {
  advertise({ name, port, txt }) {
    // Where multicast fails, `browse` fails too and reports it; the device stays reachable by address.
    const bonjour = openBonjour(() => undefined);
    // Without a `host` the computer's name would be broadcast.
    const host = `${randomUUID()}.local`;
    bonjour.publish({ name, port, txt, host, type: SERVICE_TYPE, probe: false, disableIPv6: true });
    return () => bonjour.unpublishAll(() => bonjour.destroy());
  },
  browse(onFound, onError) {
    const bonjour = openBonjour(onError);
    const browser = bonjour.find({ type: SERVICE_TYPE }, ({ name, port, txt, addresses = [], referer }) => {
      const hosts = new Set([...(referer ? [referer.address] : []), ...addresses]);
      onFound({ name, port, txt: { ...txt } }, [...hosts].filter(isIPv4));
    });
    // The library asks once, and Wi-Fi drops multicast packets.
    const timer = setInterval(() => browser.update(), QUERY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      browser.stop();
      bonjour.destroy();
    };
  },
};

export const noDiscovery: Discovery = {
  advertise: () => () => undefined,
  browse: () => () => undefined,
};
