import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A bundled file's bytes, in base64. */
export async function assetBase64(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).base64();
}
