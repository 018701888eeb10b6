import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { extensionOf } from '@/core/files/names';
import { safeFileName } from '@/core/media/names';
import { workspace } from './connection';
import { inFront } from './systemScreens';

export interface SharedAs {
  name: string;
  mime: string;
}

/** On Android the receiving app may open the file only after the sheet has closed. */
const LINGER_MS = 60_000;
let removal: ReturnType<typeof setTimeout> | undefined;

/** The sheet is given a copy that has the right name, which may be of locked content and so must not stay. */
async function shareCopy({ name, mime }: SharedAs, write: (copy: File) => Promise<void> | void) {
  const folder = new Directory(Paths.cache, 'Shared');
  function remove(): void {
    clearTimeout(removal);
    if (folder.exists) folder.delete();
  }
  remove();
  folder.create();
  try {
    const copy = new File(folder, safeFileName(name, extensionOf(name)));
    await write(copy);
    await inFront(shareAsync(copy.uri, { mimeType: mime }));
  } finally {
    if (Platform.OS === 'ios') remove();
    else removal = setTimeout(remove, LINGER_MS);
  }
}

/** Opens the share sheet, or saves the file on a desktop. It releases the URL: the caller must not. */
export async function shareUrl(url: string, as: SharedAs): Promise<void> {
  try {
    // What lies in the cache was written out for this URL alone, and may be too large to hold twice.
    await shareCopy(as, (copy) => new File(url)[url.startsWith(Paths.cache.uri) ? 'move' : 'copy'](copy));
  } finally {
    await workspace.media.release(url);
  }
}

export function shareBytes(bytes: Uint8Array, as: SharedAs): Promise<void> {
  return shareCopy(as, (copy) => copy.write(bytes));
}
