import { bytesToHex } from '@noble/hashes/utils.js';
import type { Directory } from 'expo-file-system';
import type { Media, MediaHost, Ports } from '@/core/ports';
import { createFiles, fileIn } from './files';

/** Players read files only, so media that is encrypted or computed is written out to `copies` first. */
export function createMediaHost(
  library: Directory,
  copies: Directory,
  { crypto, scheduler }: Pick<Ports, 'crypto' | 'scheduler'>,
): MediaHost {
  const files = createFiles(copies);
  const copyNames = new Map<string, string>();

  async function writeCopy(name: string, media: Media): Promise<void> {
    const handle = await files.open(name, 'write');
    try {
      let offset = 0;
      for await (const bytes of media.stream()) {
        await handle.write(offset, bytes);
        offset += bytes.length;
        await scheduler.breathe();
      }
    } finally {
      await handle.close();
    }
  }

  return {
    async publish(media) {
      if (media.path) return fileIn(library, media.path).uri;
      // iOS picks a decoder by the extension.
      const name = bytesToHex(crypto.randomBytes(16)) + (/\.\w+$/.exec(media.name)?.[0] ?? '');
      await writeCopy(name, media).catch(async (error: unknown) => {
        await files.remove(name);
        throw error;
      });
      const { uri } = fileIn(copies, name);
      copyNames.set(uri, name);
      return uri;
    },
    async withdraw(url) {
      const name = copyNames.get(url);
      copyNames.delete(url);
      if (name) await files.remove(name);
    },
  };
}
