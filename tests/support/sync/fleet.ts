import nodeCrypto from 'node:crypto';
import { onTestFinished } from 'vitest';
import { bytesSource, uploadAttachment } from '@/core/media/upload';
import type { Crypto, Ports } from '@/core/ports';
import { openDevice } from '@/core/workspace/open';
import { openDatabase } from '@/platform/node/database';
import { createCrypto } from '@/platform/shared/crypto';
import { ManualScheduler, memoryFiles, memorySecrets } from './memory';
import { MemoryNetwork } from './network';
import { notePayload } from '../library';
import { pair } from './steps';

const real = createCrypto(nodeCrypto);
export const quickCrypto: Crypto = {
  ...real,
  scrypt: (password, salt, length) => real.scrypt(password, salt, length, { N: 16, r: 8, p: 1 }),
};

/** Whole cores on in-memory SQLite and files, joined by the in-memory network. Time moves only when told to. */
export class Fleet {
  readonly network = new MemoryNetwork();
  readonly scheduler = new ManualScheduler();
  readonly members: Member[] = [];

  constructor(private readonly crypto = quickCrypto) {}

  async add(name: string, overrides: Partial<Ports> = {}) {
    const member = await openMember(name, {
      crypto: this.crypto,
      scheduler: this.scheduler,
      network: this.network.join(name),
      ...overrides,
    });
    this.members.push(member);
    return member;
  }

  /** Until no device is syncing: the one that was called ends a moment after the caller. */
  async idle() {
    do await this.scheduler.advance(0);
    while (this.members.some(({ syncing }) => syncing));
  }

  async pair(showing: Member, typing: Member) {
    await pair(showing.workspace, typing.workspace);
  }

  async sync(caller: Member, callee: Member) {
    const { devices } = await caller.workspace.sync.status();
    const { addresses } = await callee.workspace.sync.status();
    const deviceId = devices.find(({ name }) => name === callee.name)!.id;
    const [result] = await caller.workspace.sync.run({ deviceId, address: addresses[0] });
    await this.idle();
    return result!;
  }

  /** For a call that ends only when a time-out does. */
  async after<Result>(ms: number, call: Promise<Result>) {
    const [result] = await Promise.all([call, this.scheduler.advance(ms)]);
    return result;
  }

  async close() {
    const closing = Promise.all(this.members.map(({ core }) => core.close()));
    await this.after(5_000, closing);
  }
}

async function openMember(name: string, given: Pick<Ports, 'crypto' | 'scheduler' | 'network'>) {
  const clock = { time: Date.UTC(2027, 0, 1), now: () => clock.time };
  const ports: Ports = {
    database: openDatabase(':memory:'),
    files: memoryFiles(),
    secrets: memorySecrets(),
    clock,
    mediaHost: { publish: async () => 'media:', withdraw: async () => {} },
    deviceName: name,
    ...given,
  };
  const { core, device } = await openDevice(ports);
  const connection = core.connect();
  const { workspace } = connection;
  const member = {
    ...{ name, ports, clock, core, device, connection, workspace },
    syncing: false,
    async addPicture(title: string, bytes: Uint8Array, folderId: string | null = null) {
      const { id } = await uploadAttachment(workspace.media, bytesSource(bytes), {
        extension: 'png',
        folderId,
      });
      const note = await workspace.items.create({
        kind: 'note',
        folderId,
        title,
        payload: notePayload(title, [id]),
      });
      return { id: note.id, attachmentId: id };
    },
  };
  connection.subscribe((event) => {
    if (event.type === 'sync') member.syncing = event.running;
  });
  await workspace.sync.status();
  return member;
}

export type Member = Awaited<ReturnType<typeof openMember>>;

/** A phone and a laptop, closed after the test. */
export async function openFleet({ paired = true } = {}) {
  const fleet = new Fleet();
  onTestFinished(() => fleet.close());
  const phone = await fleet.add('phone');
  const laptop = await fleet.add('laptop');
  if (paired) await fleet.pair(laptop, phone);
  return { fleet, network: fleet.network, phone, laptop };
}
