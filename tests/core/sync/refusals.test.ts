import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Socket } from '@/core/ports';
import { HANDSHAKE_MS } from '@/core/sync/doorman';
import { loadIdentity } from '@/core/sync/identity';
import { dialSession } from '@/core/sync/link/handshakes';
import { SILENT_TICKS, TICK_MS, Wire } from '@/core/sync/link/wire';
import { PROTOCOL_VERSION } from '@/core/sync/messages';
import { Peers } from '@/core/sync/peers';
import { queueItem } from '@/core/sync/transfer/items';
import { parseAddress } from '@/core/sync/typed';
import { openFleet, type Member } from '../../support/sync/fleet';
import { addNote } from '../../support/library';
import { noteTexts, shownCode } from '../../support/sync/steps';

const statusOf = ({ workspace }: Member) => workspace.sync.status();
const failureAt = async (member: Member) => (await statusOf(member)).results[0]?.failure?.code;

async function connect(from: Member, to: Member) {
  return from.ports.network.connect(parseAddress((await statusOf(to)).addresses[0]!), 1_000);
}

async function answerOn(socket: Socket) {
  const pieces = [];
  for (let bytes = await socket.read(); bytes; bytes = await socket.read()) pieces.push(bytes);
  return Buffer.concat(pieces);
}

/** The phone's keys, in hands that may say anything. */
async function openByHand(version = PROTOCOL_VERSION) {
  const opened = await openFleet();
  const { phone, laptop } = opened;
  const peers = new Peers(phone.ports.database);
  const identity = await loadIdentity(phone.device, peers);
  const wire = new Wire(await connect(phone, laptop), phone.ports.scheduler);
  const { channel } = await dialSession({ crypto: phone.ports.crypto, identity, wire }, peers.ids()[0]!);
  await channel.send({ type: 'hello', version, name: 'phone', port: 1 });
  return { ...opened, channel, wire };
}

test('an unknown key gets no answer', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  await fleet.pair(laptop, await fleet.add('tablet'));
  const { devices } = await statusOf(laptop);
  await laptop.workspace.sync.unpair(devices.find(({ name }) => name === 'phone')!.id);
  const capture = network.capture();

  expect(await fleet.sync(phone, laptop)).toMatchObject({
    received: 0,
    failure: { code: 'sync.unknownKey' },
  });
  expect(capture.bytes('callee')).toHaveLength(0);
  expect((await statusOf(laptop)).results).toEqual([]);
});

test('a capture of pairing and syncing holds no plaintext, code, name, id or key', async () => {
  const { fleet, network, phone, laptop } = await openFleet({ paired: false });
  const capture = network.capture();
  const { code } = await shownCode(laptop.workspace);
  const { id: key } = await phone.workspace.sync.pair(code);
  const { id } = await phone.addPicture('Harbour song', Buffer.from('picture bytes '.repeat(500)));
  expect(await fleet.sync(phone, laptop)).toMatchObject({ sent: 1 });

  for (const secret of [
    'Harbour',
    'picture',
    'manifest',
    'phone',
    'laptop',
    code,
    id,
    key,
    Buffer.from(key, 'hex'),
  ]) {
    expect(capture.bytes().includes(secret), String(secret)).toBe(false);
  }
});

test('a bit flipped anywhere in a session is refused, and the next session works', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  const capture = network.capture();
  await fleet.sync(phone, laptop);
  const flips = fc.record({ at: fc.nat(capture.bytes().length - 1), bit: fc.nat(7) });

  for (const { at, bit } of fc.sample(flips, { seed: 1, numRuns: 30 })) {
    let offset = 0;
    network.tap = (bytes) => {
      const start = (offset += bytes.length) - bytes.length;
      return bytes.map((byte, index) => (start + index === at ? byte ^ (1 << bit) : byte));
    };
    // A longer length leaves both sides waiting, until they give up.
    const [result] = await fleet.after(600_000, phone.workspace.sync.run());
    expect(result?.failure ?? (await failureAt(laptop)), `bit ${bit} of byte ${at}`).toBeTruthy();
  }
  network.mend();
  expect(await fleet.sync(phone, laptop)).toMatchObject({ failure: null });
});

test('a frame sent twice ends the session', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  await addNote(phone.workspace, 'Verse');
  let writes = 0;
  network.tap = (bytes, from) =>
    from === 'caller' && ++writes === 3 ? Buffer.concat([bytes, bytes]) : bytes;

  await fleet.sync(phone, laptop);
  expect(await failureAt(laptop)).toBe('sync.badMessage');
  expect(await noteTexts(laptop.workspace)).toEqual([]);
});

test('a recorded session, played again, starts nothing', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  await addNote(phone.workspace, 'Verse');
  const capture = network.capture();
  await fleet.sync(phone, laptop);
  const [recording, before] = [capture.bytes('caller'), await statusOf(laptop)];
  laptop.clock.time += 1_000;

  const socket = await connect(phone, laptop);
  await socket.write(recording);
  await fleet.after(5_000, answerOn(socket));
  expect(await statusOf(laptop)).toEqual(before);
});

test('random and oversized frames get no answer', async () => {
  const { fleet, phone, laptop } = await openFleet();
  const framed = (bytes: Uint8Array) => Buffer.from([bytes.length >> 8, bytes.length, ...bytes]);
  const noise = fc.sample(fc.uint8Array({ maxLength: 120, size: 'max' }), { seed: 1, numRuns: 40 });
  const openings = ['CNS', 'CNP'].map((greeting) => framed(Buffer.from(greeting)));
  const inputs = [
    Buffer.from('GET / HTTP/1.1\r\n\r\n'),
    ...noise.map(framed),
    ...openings.flatMap((opening) =>
      [...noise, new Uint8Array(48), randomBytes(60_000)].map((bytes) =>
        Buffer.concat([opening, framed(bytes)]),
      ),
    ),
  ];

  for (const input of inputs) {
    const socket = await connect(phone, laptop);
    await socket.write(input);
    expect(await fleet.after(HANDSHAKE_MS, answerOn(socket))).toHaveLength(0);
  }
  expect(await fleet.sync(phone, laptop)).toMatchObject({ failure: null });
});

test('silent callers are dropped, and cannot crowd out a paired device', async () => {
  const { fleet, phone, laptop } = await openFleet();
  const sockets = await Promise.all(Array.from({ length: 50 }, () => connect(phone, laptop)));
  expect(await fleet.sync(phone, laptop)).toMatchObject({ failure: null });
  expect(await fleet.after(HANDSHAKE_MS, Promise.all(sockets.map((socket) => socket.read())))).toEqual(
    sockets.map(() => null),
  );
});

test('a busy peer is waited for, and a silent one is not', async () => {
  const { fleet, laptop, wire } = await openByHand();
  await fleet.scheduler.advance(10 * SILENT_TICKS * TICK_MS);
  expect((await statusOf(laptop)).progress).not.toBeNull();

  wire.onTick = () => {};
  await fleet.scheduler.advance((SILENT_TICKS + 2) * TICK_MS);
  expect(await failureAt(laptop)).toBe('sync.silent');
});

test('another protocol version is told so', async () => {
  const { channel } = await openByHand(PROTOCOL_VERSION + 1);
  await expect(channel.receive('hello')).rejects.toThrow('sync.otherVersion');
});

test('a message past the limit is refused from its header', async () => {
  const { channel, fleet, network, laptop } = await openByHand();
  await channel.receive('hello');
  await channel.receive('digest');
  network.cutAfter(100);
  await channel.sendChunk(new Uint8Array((64 << 20) + 1)).catch(() => {});
  await fleet.idle();
  expect(await failureAt(laptop)).toBe('sync.badMessage');
});

const hash = 'a'.repeat(64);
const withBlob = (record: any, blob: string) => ({
  content: {
    ...record.content,
    attachments: [{ id: record.id, extension: '', size: 1, sha256: hash, blob }],
  },
});

test.each<[string, (record: any) => object]>([
  ['nothing wrong', () => ({})],
  ['an id that is a path', () => ({ id: '../../library.db' })],
  ['an id that was not asked for', () => ({ id: '00000000-0000-4000-8000-000000000000' })],
  ['a blob name that is a path', (record) => withBlob(record, `${hash}./../../x`)],
  ['a blob that is not named by its hash', (record) => withBlob(record, 'b'.repeat(64))],
  ['an unknown area', () => ({ area: 'elsewhere' })],
  ['itself as its folder', ({ id }) => ({ parentId: id })],
  ['no content though it is live', () => ({ content: null })],
  ['a stamp beyond its vector', ({ contentStamp }) => ({ contentStamp: [9, contentStamp[1], 9] })],
  ['a count that is negative', ({ contentStamp }) => ({ vector: { [contentStamp[1]]: -1 } })],
  ['more unlocks than locks', ({ vector }) => ({ unlocks: vector })],
  [
    'a vault that was never sent',
    () => ({
      content: {
        form: 'sealed',
        vaultId: 'c'.repeat(32),
        title: null,
        head: randomBytes(9),
        body: randomBytes(9),
        blobs: [],
      },
    }),
  ],
])('a record with %s', async (fault, spoil) => {
  const { channel, fleet, phone, laptop } = await openByHand();
  const record = phone.device.records.get((await addNote(phone.workspace, 'Verse')).id)!;
  const { id, updatedAt, deletedAt, vector } = record;
  channel.queue({ type: 'manifest', items: [{ id, rev: 1, updatedAt, deletedAt, vector }] });
  channel.queue({ type: 'end' });
  channel.queue({ type: 'offer', weight: 1, vaults: [] });
  queueItem(channel, { record: { ...record, ...spoil(record) }, sizes: new Map() });
  await channel.send({ type: 'end' });
  await fleet.scheduler.advance(5_000);

  const sound = fault === 'nothing wrong';
  expect(await failureAt(laptop)).toBe(sound ? undefined : 'sync.badMessage');
  expect(laptop.device.records.all()).toHaveLength(Number(sound));
});
