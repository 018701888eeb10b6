// react-native-tcp-socket's native module, on Node's sockets and loopback only. Like the Android one, it
// throws on an id that it does not know.
import net from 'node:net';
import { DeviceEventEmitter } from 'react-native';

const clients = new Map<number, net.Socket>();
const servers = new Map<number, net.Server>();
let nextAcceptedId = 5000;

const emit = (event: string, body: object) => void DeviceEventEmitter.emit(event, body);

function known<Value>(map: Map<number, Value>, id: number): Value {
  if (!map.has(id)) throw new Error(`No socket with id ${id}`);
  return map.get(id)!;
}

function track(id: number, socket: net.Socket) {
  clients.set(id, socket);
  socket.on('data', (bytes) => emit('data', { id, data: bytes.toString('base64') }));
  socket.on('error', ({ message }) => emit('error', { id, error: message }));
  socket.on('close', () => emit('close', { id }));
  return socket;
}

const endpoints = ({ localAddress, localPort, remoteAddress, remotePort }: net.Socket) => ({
  localAddress,
  localPort,
  remoteAddress,
  remotePort,
});

export const TcpSockets = {
  addListener() {},
  removeListeners() {},
  listen(id: number, { port }: { port: number }) {
    const server = net.createServer((socket) => {
      const acceptedId = nextAcceptedId++;
      emit('connection', { id, info: { id: acceptedId, connection: endpoints(track(acceptedId, socket)) } });
    });
    server.on('error', ({ message }) => emit('error', { id, error: message }));
    server.listen(port, '127.0.0.1', () => {
      servers.set(id, server);
      emit('listening', {
        id,
        connection: { localAddress: '0.0.0.0', localPort: (server.address() as net.AddressInfo).port },
      });
    });
  },
  close(id: number) {
    known(servers, id).close();
    servers.delete(id);
  },
  connect(id: number, host: string, port: number) {
    if (host !== '127.0.0.1') throw new Error('Tests dial loopback only');
    const socket = track(id, net.connect(port, host));
    socket.on('connect', () => emit('connect', { id, connection: endpoints(socket) }));
  },
  write: (id: number, base64: string, msgId: number) =>
    known(clients, id).write(Buffer.from(base64, 'base64'), (error) =>
      emit('written', { id, msgId, err: error?.message }),
    ),
  setNoDelay: (id: number, noDelay: boolean) => known(clients, id).setNoDelay(noDelay),
  pause: (id: number) => known(clients, id).pause(),
  resume: (id: number) => known(clients, id).resume(),
  end: (id: number) => known(clients, id).destroy(),
  destroy: (id: number) => known(clients, id).destroy(),
};

// react-native-zeroconf's native module, on a network where only this phone advertises.
const services = new Map<string, { type: string; service: object }>();

export const RNZeroconf = {
  registerService(type: string, _protocol: string, _domain: string, name: string, port: number, txt: object) {
    services.set(name, { type, service: { name, port, txt, addresses: ['fe80::1', '127.0.0.1'] } });
  },
  unregisterService: (name: string) => services.delete(name),
  scan(wanted: string) {
    for (const { type, service } of services.values())
      if (type === wanted) emit('RNZeroconfResolved', service);
  },
  stop: jest.fn(),
};
