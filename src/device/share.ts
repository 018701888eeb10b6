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

/**
 * The sheet is given a copy that has the right name. On Android the receiving app may read it after the
 * sheet has closed, so there it stays until the next share or launch.
 */
async function shareCopy({ name, mime }: SharedAs, write: (copy: File) => Promise<void> | void) {
  const folder = new Directory(Paths.cache, 'Shared');
  if (folder.exists) folder.delete();
  folder.create();
  try {
    const copy = new File(folder, safeFileName(name, extensionOf(name)));
    await write(copy);
    await inFront(shareAsync(copy.uri, { mimeType: mime }));
  } finally {
    if (Platform.OS === 'ios') folder.delete();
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
