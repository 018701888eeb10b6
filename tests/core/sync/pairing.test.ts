import { expect, test } from 'vitest';
import { SEARCH_MS } from '@/core/sync/finder';
import { CODE_LIFETIME_MS } from '@/core/sync/pairing';
import { parseAddress, parseCode } from '@/core/sync/typed';
import { openFleet, type Member } from '../../support/sync/fleet';
import { addNote } from '../../support/library';
import { noteTexts, shownCode } from '../../support/sync/steps';

const pairedWith = async ({ workspace }: Member) =>
  (await workspace.sync.status()).devices.map(({ name }) => name);
const offerOf = async ({ workspace }: Member) => (await workspace.sync.status()).offer;
const otherThan = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('the code alone pairs two devices that both show one, and syncs nothing', async () => {
  const { fleet, phone, laptop } = await openFleet({ paired: false });
  await addNote(laptop.workspace, 'Chorus');
  await shownCode(phone.workspace);
  const { code } = await shownCode(laptop.workspace);

  expect(await phone.workspace.sync.pair(code)).toMatchObject({ name: 'laptop', lastSyncAt: null });
  await fleet.idle();
  expect(await offerOf(laptop)).toEqual({ state: 'paired', name: 'phone' });
  expect([await pairedWith(phone), await pairedWith(laptop)]).toEqual([['laptop'], ['phone']]);
  expect(await noteTexts(phone.workspace)).toEqual([]);
});

test('a wrong code pairs nothing and spends the right one', async () => {
  const { fleet, phone, laptop } = await openFleet({ paired: false });
  const { code, address } = await shownCode(laptop.workspace);

  await expect(phone.workspace.sync.pair(otherThan(code))).rejects.toThrow('sync.wrongCode');
  await fleet.idle();
  expect(await offerOf(laptop)).toMatchObject({ failure: { code: 'sync.wrongCode' } });
  await expect(phone.workspace.sync.pair(code, address)).rejects.toThrow('sync.refused');
  expect([await pairedWith(phone), await pairedWith(laptop)]).toEqual([[], []]);
});

test('a code that has been used is refused', async () => {
  const { fleet, phone, laptop } = await openFleet({ paired: false });
  const tablet = await fleet.add('tablet');
  const { code, address } = await shownCode(laptop.workspace);
  await phone.workspace.sync.pair(code);

  await expect(tablet.workspace.sync.pair(code, address)).rejects.toThrow('sync.noCode');
  expect(await pairedWith(laptop)).toEqual(['phone']);
});

test.each(['its timer', 'the clock of a device that slept'])('a code expires by %s', async (way) => {
  const { fleet, laptop } = await openFleet();
  const tablet = await fleet.add('tablet');
  const { code, address } = await shownCode(laptop.workspace);
  if (way === 'its timer') await fleet.scheduler.advance(CODE_LIFETIME_MS);
  else laptop.clock.time += CODE_LIFETIME_MS;

  await expect(tablet.workspace.sync.pair(code, address)).rejects.toThrow('sync.noCode');
  expect(await offerOf(laptop)).toMatchObject({ failure: { code: 'sync.codeExpired' } });
});

test('a typed code is tried on one device only, however many offer to pair', async () => {
  const { fleet, network, phone, laptop } = await openFleet({ paired: false });
  await shownCode((await fleet.add('neighbour')).workspace);
  const { code } = await shownCode(laptop.workspace);

  await expect(phone.workspace.sync.pair(code)).rejects.toThrow('sync.wrongCode');
  expect(network.dialled.map(({ host }) => host)).toEqual(['neighbour']);
});

test('a device refuses its own code', async () => {
  const { phone } = await openFleet({ paired: false });
  const { code, address } = await shownCode(phone.workspace);
  await expect(phone.workspace.sync.pair(code, address)).rejects.toThrow('sync.ownCode');
});

test('where discovery is blocked the search ends, and the same code works with an address', async () => {
  const { fleet, network, phone, laptop } = await openFleet({ paired: false });
  network.discovery = false;
  const { code, address } = await shownCode(laptop.workspace);

  await expect(fleet.after(SEARCH_MS, phone.workspace.sync.pair(code))).rejects.toThrow('sync.notFound');
  await phone.workspace.sync.pair(code, address);
  await laptop.workspace.sync.withdrawCode();
  expect(await laptop.workspace.sync.run()).toMatchObject([{ failure: null }]);
});

test('a device listens only while it is open and has someone to listen for', async () => {
  const { fleet, network, phone, laptop } = await openFleet({ paired: false });
  const onAir = () => [network.listeners.size, network.adverts.size];
  expect(onAir()).toEqual([0, 0]);
  await fleet.pair(laptop, phone);
  expect(onAir()).toEqual([2, 2]);

  await phone.workspace.sync.setAway(true);
  expect(onAir()).toEqual([1, 1]);
  await phone.workspace.sync.setAway(false);
  await laptop.connection.close();
  expect(onAir()).toEqual([1, 1]);
  await phone.workspace.sync.unpair((await phone.workspace.sync.status()).devices[0]!.id);
  expect(onAir()).toEqual([0, 0]);
});

test('an advertisement holds no name, and nothing that its next one repeats', async () => {
  const { network, phone } = await openFleet();
  const advertised = () => {
    const [service] = [...network.adverts].find(([, host]) => host === 'phone')!;
    return [service.name, ...Object.values(service.txt)];
  };
  const first = advertised();
  await phone.workspace.sync.setAway(true);
  await phone.workspace.sync.setAway(false);

  expect(first.join()).toMatch(/^[0-9a-f]{24},[0-9a-f]{16}$/);
  expect(advertised().filter((value) => first.includes(value))).toEqual([]);
});

test('a device that has moved is found by its tag, and strangers are never dialled @check-9', async () => {
  const { fleet, network, phone, laptop } = await openFleet();
  const [stranger, friend] = [await fleet.add('stranger'), await fleet.add('friend')];
  await expect(stranger.workspace.sync.run()).rejects.toThrow('sync.nothingPaired');
  await fleet.pair(stranger, friend);
  await laptop.workspace.sync.setAway(true);
  laptop.ports.network = network.join('elsewhere');
  await laptop.workspace.sync.setAway(false);
  network.dialled.length = 0;

  expect(await phone.workspace.sync.run()).toMatchObject([{ failure: null }]);
  expect(network.dialled.map(({ host }) => host)).toEqual(['laptop', 'elsewhere']);
});

test.each([
  '042917',
  ' 042 917 ',
  '٠٤٢٩١٧',
  '۰۴۲۹۱۷',
  '०४२९१७',
  '๐๔๒๙๑๗',
  '০৪২৯১৭',
  '０４２９１７',
  '\u200f042-917',
])('reads the code %s', (typed) => expect(parseCode(typed)).toBe('042917'));

test.each(['', '04291', '0429170', '04291x'])('refuses the code "%s"', (typed) => {
  expect(() => parseCode(typed)).toThrow('sync.badCode');
});

test('reads an address, and refuses what is none', () => {
  expect(parseAddress(' ١٩٢.١٦٨.١.٢٠:٥١٢٣٤ ')).toEqual({ host: '192.168.1.20', port: 51234 });
  expect(parseAddress('[fe80::1%en0]:9')).toEqual({ host: 'fe80::1%en0', port: 9 });
  for (const typed of ['192.168.1.20', 'host:0', 'host:65536', 'http://host:80', ':80']) {
    expect(() => parseAddress(typed), typed).toThrow('sync.badAddress');
  }
});
