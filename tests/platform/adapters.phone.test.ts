import { Directory, File, Paths } from 'expo-file-system';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Media, Ports } from '@/core/ports';
import { setAppSwitcherCovered } from '@/device/appSwitcher';
import { workspace } from '@/device/connection';
import { onBackground, onForeground } from '@/device/lifecycle';
import { followSync } from '@/device/syncLifecycle';
import { createPhonePorts } from '@/platform/phone';
import { RNZeroconf } from './fakes/sockets';

jest.mock('@/device/connection', () => ({
  subscribe: () => () => {},
  workspace: { sync: { setAway: jest.fn(async () => {}) } },
}));

const mockWindow = { covered: false };
jest.mock('../../node_modules/expo-screen-capture/build/ExpoScreenCapture', () => {
  const setTo = (covered: boolean) => async () => void (mockWindow.covered = covered);
  return {
    preventScreenCapture: setTo(true),
    allowScreenCapture: setTo(false),
    enableAppSwitcherProtection: setTo(true),
    disableAppSwitcherProtection: setTo(false),
  };
});

let ports: Ports;
beforeEach(async () => {
  jest.clearAllMocks();
  ports = await createPhonePorts();
});
afterEach(() => ports.database.close());

const memo: Media = {
  name: 'Private idea.wav',
  mime: 'audio/wav',
  size: 3,
  async *stream() {
    yield new Uint8Array([1, 2]);
    yield new Uint8Array([3]);
  },
};

it('keeps the library out of iCloud', () => {
  const excluded = jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls;
  expect(excluded).toEqual(Platform.OS === 'ios' ? [['/mock/document/library']] : []);
});

it('copies decrypted media under a name without user text, until it is withdrawn', async () => {
  const url = await ports.mediaHost.publish(memo);
  expect(url).toMatch(/\/[0-9a-f]+\.wav$/);
  expect([...new File(url).bytesSync()]).toEqual([1, 2, 3]);
  await ports.mediaHost.withdraw(url);
  expect(new File(url).exists).toBe(false);
});

it('wipes copies that a kill left behind at the next launch', async () => {
  const url = await ports.mediaHost.publish(memo);
  (await createPhonePorts()).database.close();
  expect(new File(url).exists).toBe(false);
});

it('leaves no part of a copy that failed', async () => {
  async function* stream() {
    yield new Uint8Array([1]);
    throw new Error('Damaged');
  }
  await expect(ports.mediaHost.publish({ ...memo, stream })).rejects.toThrow('Damaged');
  expect(new Directory(Paths.cache, 'Media').list()).toEqual([]);
});

it('plays a stored file in place, and never removes it', async () => {
  await (await ports.files.open('blobs/take.wav', 'write')).close();
  const url = await ports.mediaHost.publish({ ...memo, path: 'blobs/take.wav' });
  await ports.mediaHost.withdraw(url);
  expect(url).toBe('file:///mock/document/library/blobs/take.wav');
  expect(new File(url).exists).toBe(true);
});

it('finds a service by its IPv4 addresses, and scans until the last browser stops', () => {
  const service = { name: 'random', port: 4000, txt: { tag: 'abc' } };
  const stopAdvertising = ports.network.advertise(service);
  const onFound = jest.fn();
  const stopFirst = ports.network.browse(onFound, jest.fn());
  const stopSecond = ports.network.browse(jest.fn(), jest.fn());
  expect(onFound).toHaveBeenCalledWith(service, ['127.0.0.1']);
  stopFirst();
  expect(RNZeroconf.stop).not.toHaveBeenCalled();
  stopSecond();
  expect(RNZeroconf.stop).toHaveBeenCalledTimes(1);
  stopAdvertising();
});

it('names a refused local network', () => {
  const onError = jest.fn();
  const stop = ports.network.browse(jest.fn(), onError);
  DeviceEventEmitter.emit('RNZeroconfError', '{ NSNetServicesErrorCode = "-72008"; }');
  stop();
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'sync.localNetwork' }));
});

it('goes on with long work while no timer runs, as in Android’s background', async () => {
  jest.useFakeTimers({ doNotFake: ['requestIdleCallback'] });
  jest.spyOn(performance, 'now').mockReturnValue(Number.MAX_SAFE_INTEGER);
  const order: string[] = [];
  requestIdleCallback(() => order.push('waiting'));
  await ports.scheduler.breathe();
  order.push('resumed');
  jest.useRealTimers();
  expect(order).toEqual(['waiting', 'resumed']);
});

it('covers the app switcher’s picture, also of a window that the system has replaced', async () => {
  await setAppSwitcherCovered(true);
  mockWindow.covered = false;
  await setAppSwitcherCovered(true);
  expect(mockWindow.covered).toBe(true);
  await setAppSwitcherCovered(false);
  expect(mockWindow.covered).toBe(false);
});

it('is on the network from each mounting of the interface, until the background', () => {
  const stop = followSync(jest.fn());
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background'));
  stop();
  followSync(jest.fn())();
  expect(jest.mocked(workspace.sync.setAway).mock.calls).toEqual([[false], [true], [false]]);
});

it('counts a system prompt as neither leaving the app nor coming back', () => {
  const seen: string[] = [];
  onBackground(() => seen.push('left'));
  onForeground(() => seen.push('back'));
  for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'] as const) {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  }
  expect(seen).toEqual(['left', 'back']);
});
