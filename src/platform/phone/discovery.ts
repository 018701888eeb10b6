import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import { AppError } from '@/core/errors';
import type { Network } from '@/core/ports';
import { SERVICE_TYPE } from '../shared/names';

// Android's own discovery resolves one service at a time and drops the rest. iOS ignores the choice.
const BACKEND = 'DNSSD';
/** How iOS says that the local network was refused: kDNSServiceErr_PolicyDenied, or NSNetServices' own code. */
const REFUSED = /-65570|-72008/;

export function createDiscovery(): Pick<Network, 'advertise' | 'browse'> {
  const zeroconf = new Zeroconf();
  const browsers = new Set<Zeroconf>();
  return {
    advertise({ name, port, txt }) {
      zeroconf.publishService(SERVICE_TYPE, 'tcp', 'local.', name, port, { ...txt }, BACKEND);
      return () => zeroconf.unpublishService(name, BACKEND);
    },
    browse(onFound, onError) {
      const events = new Zeroconf();
      events.on('resolved', ({ name, port, txt = {}, addresses = [] }) => {
        const hosts = addresses.filter(TcpSocket.isIPv4);
        if (hosts.length > 0) onFound({ name, port, txt }, hosts);
      });
      events.on('error', (error) =>
        onError(REFUSED.test(error.message) ? new AppError('sync.localNetwork') : error),
      );
      // The phone runs one scan, which every listener shares; scanning again reports all services afresh.
      browsers.add(events);
      zeroconf.scan(SERVICE_TYPE, 'tcp', 'local.', BACKEND);
      return () => {
        events.removeDeviceListeners();
        if (browsers.delete(events) && browsers.size === 0) zeroconf.stop(BACKEND);
      };
    },
  };
}
