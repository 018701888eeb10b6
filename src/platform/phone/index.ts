import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import QuickCrypto from 'react-native-quick-crypto';
import type { Ports } from '@/core/ports';
import { createCrypto, type CryptoLibrary } from '../shared/crypto';
import { openDatabase } from './database';
import { createFiles } from './files';
import { createMediaHost } from './mediaHost';
import { createNetwork } from './network';
import { scheduler } from './scheduler';
import { secrets } from './secrets';

const MEDIA_COPIES = 'Media';
/** Cache folders that hold plain copies of the user's content for a moment, or longer after a kill. */
const COPY_FOLDERS = [MEDIA_COPIES, 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Shared'];

export async function createPhonePorts(): Promise<Ports> {
  const library = new Directory(Paths.document, 'library');
  library.create({ idempotent: true });
  // Android's backup is turned off in the app's configuration.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(library.uri.replace('file://', ''));

  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }

  // Hermes has no source of randomness, and the PDF library asks the global one.
  globalThis.crypto ??= { getRandomValues: QuickCrypto.getRandomValues } as typeof globalThis.crypto;
  // The same calls as Node's, typed with its own `Buffer`.
  const crypto = createCrypto(QuickCrypto as unknown as CryptoLibrary);
  return {
    database: openDatabase(library.uri),
    files: createFiles(library),
    secrets,
    crypto,
    network: createNetwork(),
    clock: { now: () => Date.now() },
    scheduler,
    mediaHost: createMediaHost(library, new Directory(Paths.cache, MEDIA_COPIES), { crypto, scheduler }),
    deviceName: Constants.deviceName ?? Platform.OS,
  };
}
