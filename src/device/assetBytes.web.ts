import { Asset } from 'expo-asset';
import type * as Phone from './assetBytes';

export const assetBase64: typeof Phone.assetBase64 = async (module) => {
  const blob = await (await fetch(Asset.fromModule(module).uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
};
