// Stand-ins for native code. Where a library has JavaScript of its own, that runs, and only the module
// beneath it is replaced. expo-file-system and the audio engine bring their own.
import { NativeModules } from 'react-native';
import './views';
import { RNZeroconf, TcpSockets } from './sockets';

Object.assign(NativeModules, { RNZeroconf, TcpSockets });
// React Native's runs once nothing else waits, whatever the timers do.
Object.assign(globalThis, { requestIdleCallback: jest.requireActual('node:timers').setImmediate });

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => jest.requireActual('./sqlite'));
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 8e9 }));
jest.mock('expo-network', () => ({ getIpAddressAsync: async () => '127.0.0.1' }));
jest.mock('../../../node_modules/expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void values.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void values.delete(key),
    canUseBiometricAuthentication: () => false,
  };
});
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('react-native-quick-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  // Node's gives an ArrayBuffer.
  return { ...crypto, hkdfSync: (...args: unknown[]) => Buffer.from(crypto.hkdfSync(...args)) };
});
