import { getIpAddressAsync } from 'expo-network';
import TcpSocket from 'react-native-tcp-socket';
import type { Address, Network, Socket, Stop } from '@/core/ports';
import { wrapSocket } from '../shared/socket';
import { createDiscovery } from './discovery';

const NO_ADDRESS = '0.0.0.0';

function bind(port: number, onSocket: (socket: Socket) => void): Promise<{ port: number; stop: Stop }> {
  return new Promise((resolve, reject) => {
    const server = TcpSocket.createServer((socket) => onSocket(wrapSocket(socket)));
    server.on('error', (error) => reject(new Error(String(error))));
    server.listen({ port, host: NO_ADDRESS, reuseAddress: true }, () =>
      // Closing a server twice throws on Android, and the library closes it by itself on an error.
      resolve({
        port: server.address()?.port ?? port,
        stop: () => void (server.listening && server.close()),
      }),
    );
  });
}

/** The library's own time limit ends the attempt, since destroying a socket that is connecting can crash. */
function dial({ host, port }: Address, timeoutMs: number): Promise<Socket> {
  return new Promise((resolve, reject) => {
    // iOS rounds the limit down to whole seconds.
    const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000;
    const socket = TcpSocket.createConnection({ host, port, connectTimeout }, () =>
      resolve(wrapSocket(socket)),
    );
    socket.on('error', (error) => reject(new Error(String(error))));
    socket.on('close', () => reject(new Error('The connection was refused')));
  });
}

export function createNetwork(): Network {
  let lastDial: Promise<unknown> = Promise.resolve();
  return {
    ...createDiscovery(),
    listen: (preferredPort, onSocket) => bind(preferredPort, onSocket).catch(() => bind(0, onSocket)),
    connect(address, timeoutMs) {
      // Android dials, listens and closes on two threads, so dials in parallel would stall every socket.
      const socket = lastDial.then(() => dial(address, timeoutMs));
      lastDial = Promise.allSettled([socket]);
      return socket;
    },
    localHosts: async () => [await getIpAddressAsync()].filter((host) => host !== NO_ADDRESS),
  };
}
