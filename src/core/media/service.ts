import { concatBytes } from '@noble/hashes/utils.js';
import mime from 'mime';
import { AppError } from '../errors';
import { infoOf } from '../library/items';
import { randomId } from '../records/ids';
import type { AppWindow } from '../workspace/appWindow';
import type { AttachmentWriter } from '../workspace/service';
import { blobPath } from './blobs';
import { safeFileName } from './names';
import { unstage } from './staging';
import type { MediaApi } from './types';
import { piecesOf } from './upload';

export const MEDIA_METHODS_OPEN_WHILE_LOCKED: (keyof MediaApi)[] = [
  'begin',
  'append',
  'finish',
  'abort',
  'endBatch',
  'release',
];

export function createMediaApi(window: AppWindow): MediaApi {
  const { blobs, ports } = window.device;

  function writer(attachmentId: string): AttachmentWriter {
    const found = window.writers.get(attachmentId);
    if (!found) throw new AppError('core.missingMedia');
    return found;
  }

  /** Looks the attachment up on each read, as locking replaces its blob. */
  async function* stream(
    itemId: string,
    attachmentId: string,
    start?: number,
    end?: number,
  ): AsyncGenerator<Uint8Array> {
    const reader = await window.openAttachment(itemId, attachmentId);
    try {
      yield* piecesOf(reader, start, end);
    } finally {
      await reader.close();
    }
  }

  return {
    async begin({ folderId, itemId, extension, size }) {
      window.requireUnlockedOrBatch();
      return (await window.stage({ folderId, itemId, extension, size })).id;
    },
    append: async (attachmentId, bytes) => writer(attachmentId).append(bytes),
    finish: async (attachmentId) => writer(attachmentId).finish(),
    async abort(attachmentId) {
      if (window.writers.has(attachmentId)) await writer(attachmentId).abort();
      else if (window.holds.find(null, attachmentId)) await unstage(window, attachmentId);
    },
    beginBatch: async () => void (window.batches += 1),
    endBatch: async () => void (window.batches = Math.max(0, window.batches - 1)),
    async copy(sourceItemId, attachmentId) {
      const attachment = { ...window.attachment(sourceItemId, attachmentId), id: randomId(ports.crypto) };
      window.holds.add({ attachment, itemId: null, staged: true, release: blobs.pin(attachment.blob) });
      return infoOf(attachment);
    },
    async read(itemId, attachmentId, start, end) {
      const pieces: Uint8Array[] = [];
      for await (const piece of stream(itemId, attachmentId, start, end)) pieces.push(piece);
      return concatBytes(...pieces);
    },
    async url(itemId, attachmentId, name) {
      const { extension, blob, key, size } = window.attachment(itemId, attachmentId);
      return window.publish(itemId, {
        name: safeFileName(name ?? attachmentId, extension),
        mime: mime.getType(extension) ?? 'application/octet-stream',
        size: key ? size : ((await ports.files.size(blobPath(blob))) ?? size),
        path: key ? undefined : blobPath(blob),
        stream: (start, end) => stream(itemId, attachmentId, start, end),
      });
    },
    release: (url) => window.publications.withdraw(url),
  };
}
