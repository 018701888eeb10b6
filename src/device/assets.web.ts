import { Asset } from 'expo-asset';
import type * as Phone from './assets';

export const readAsset: typeof Phone.readAsset = async (module) => {
  const response = await fetch(Asset.fromModule(module).uri);
  return new Uint8Array(await response.arrayBuffer());
};
