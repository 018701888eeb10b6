import { Directory, File, FileMode } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import type { FileHandle, Files } from '@/core/ports';
import { pathSegments } from '../shared/paths';

export function fileIn(folder: Directory, path: string): File {
  return new File(folder, ...pathSegments(path));
}

export function createFiles(folder: Directory): Files {
  return {
    async open(path, mode) {
      const file = fileIn(folder, path);
      if (mode === 'write' && !file.exists) file.create({ intermediates: true });
      return openHandle(file, mode === 'write' ? FileMode.ReadWrite : FileMode.ReadOnly);
    },
    async size(path) {
      const file = fileIn(folder, path);
      return file.exists ? file.size : null;
    },
    async rename(from, to) {
      const target = fileIn(folder, to);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await fileIn(folder, from).move(target);
    },
    async remove(path) {
      const file = fileIn(folder, path);
      if (file.exists) file.delete();
    },
    async list(path) {
      const listed = new Directory(folder, ...pathSegments(path));
      return (listed.exists ? listed.list() : [])
        .filter((entry) => entry instanceof File)
        .map(({ name }) => name);
    },
    // On Android, `Paths.availableDiskSpace` also counts blocks that only the system may use.
    freeBytes: getFreeDiskStorageAsync,
  };
}

function openHandle(file: File, mode: FileMode): FileHandle {
  const handle = file.open(mode);
  return {
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async write(offset, bytes) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
    // Writes are unbuffered and so survive a kill. The library has no fsync for a loss of power.
    flush: async () => undefined,
    close: async () => handle.close(),
  };
}
