import { AppError } from '../errors';
import type { Address } from '../ports';
import type { Channel } from './link/channel';
import { MAX_NAME_LENGTH, PROTOCOL_VERSION } from './messages';

export interface Introduction extends Address {
  name: string;
}

export function sendHello(channel: Channel, name: string, port: number | null): Promise<void> {
  return channel.send({
    type: 'hello',
    version: PROTOCOL_VERSION,
    name: name.slice(0, MAX_NAME_LENGTH),
    port: port ?? 0,
  });
}

export async function receiveHello(channel: Channel): Promise<Introduction> {
  const { version, name, port } = await channel.receive('hello');
  if (version !== PROTOCOL_VERSION) throw new AppError('sync.otherVersion');
  return { name, host: channel.remoteHost, port };
}
