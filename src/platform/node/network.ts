import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import type { Network } from '@/core/ports';
import { wrapSocket } from '../shared/socket';
import { multicastDiscovery, noDiscovery } from './discovery';

export const LOOPBACK_HOST = '127.0.0.1';

/** With `loopback`, nothing is heard from or sent to another machine. */
export function createNetwork(loopback: boolean): Network {
  return {
    ...(loopback ? noDiscovery : multicastDiscovery),
    async listen(preferredPort, onSocket) {
      const server = net.createServer((socket) => onSocket(wrapSocket(socket)));
      const bind = (port: number): Promise<unknown> =>
        once(server.listen(port, loopback ? LOOPBACK_HOST : '0.0.0.0'), 'listening');
      await bind(preferredPort).catch(() => bind(0));
      return { port: (server.address() as net.AddressInfo).port, stop: () => void server.close() };
    },
    async connect({ host, port }, timeoutMs) {
      if (loopback && host !== LOOPBACK_HOST)
        throw new Error(`Only ${LOOPBACK_HOST} can be reached under --loopback`);
      const socket = net.connect({ host, port });
      const timer = setTimeout(() => socket.destroy(new Error('No answer in time')), timeoutMs);
      await once(socket, 'connect').finally(() => clearTimeout(timer));
      return wrapSocket(socket);
    },
    async localHosts() {
      if (loopback) return [LOOPBACK_HOST];
      return Object.values(os.networkInterfaces())
        .flatMap((addresses) => addresses ?? [])
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
    },
  };
}
