import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors';
import { nonceOf } from '../lock/sealing';
import type { Crypto } from '../ports';
import type { StoredAttachment } from '../records/types';
import type { BlobStore, BlobWriter, StoredBlob } from './blobs';
import type { BlobReader } from './types';

/** Under a second of audio, which is all that a kill can take from an encrypted recording. */
const CHUNK = 64 * 1024;
const TAG = 16;
const STORED_CHUNK = CHUNK + TAG;

export interface HeldAttachment {
  attachment: StoredAttachment;
  release: StoredBlob['release'];
}

export interface AttachmentSink extends Pick<BlobWriter, 'append' | 'flush' | 'abandon'> {
  commit(id: string, extension: string, onNamed?: (name: string) => void): Promise<HeldAttachment>;
}

/** Takes plain bytes, and stores them as they are or, given a key, in authenticated chunks. */
export function attachmentSink(crypto: Crypto, blob: BlobWriter, key: Uint8Array | null): AttachmentSink {
  const plainHasher = crypto.createSha256();
  let rest = new Uint8Array();
  let size = 0;
  let chunksWritten = 0;
  let failed = false;

  async function writeChunks(secret: Uint8Array, bytes: Uint8Array, all: boolean): Promise<void> {
    const count = (all ? Math.ceil : Math.floor)(bytes.length / CHUNK);
    const chunks = Array.from({ length: count }, (_, index) =>
      crypto.encrypt(
        secret,
        nonceOf(chunksWritten + index),
        bytes.subarray(index * CHUNK, (index + 1) * CHUNK),
      ),
    );
    failed = true;
    if (count > 0) await blob.append(concatBytes(...chunks));
    failed = false;
    plainHasher.update(bytes.subarray(0, count * CHUNK));
    chunksWritten += count;
    rest = Uint8Array.from(bytes.subarray(count * CHUNK));
  }

  return {
    flush: blob.flush,
    abandon: blob.abandon,
    async append(bytes) {
      if (key) {
        await writeChunks(key, rest.length > 0 ? concatBytes(rest, bytes) : bytes, false);
      } else {
        await blob.append(bytes);
      }
      size += bytes.length;
    },
    async commit(id, extension, onNamed) {
      // After a failed write, only whole chunks are sure, and a last one would reuse that write's nonce.
      if (key && failed) size = chunksWritten * CHUNK;
      else if (key) await writeChunks(key, rest, true);
      const { name, release } = await blob.commit(key ? 'enc' : extension, onNamed);
      const sha256 = key ? bytesToHex(plainHasher.digest()) : name.slice(0, 64);
      return {
        attachment: { id, extension, size, sha256, blob: name, ...(key && { key: bytesToHex(key) }) },
        release,
      };
    },
  };
}

/** The plain length of a stored blob; `whole` leaves out a last chunk that a kill may have torn. */
export function plainSize(storedSize: number, whole: boolean): number {
  const tail = whole ? 0 : Math.max(0, (storedSize % STORED_CHUNK) - TAG);
  return Math.floor(storedSize / STORED_CHUNK) * CHUNK + tail;
}

export function decryptingReader(
  crypto: Crypto,
  stored: BlobReader,
  key: Uint8Array,
  size: number,
): BlobReader {
  return {
    size,
    close: stored.close,
    async read(offset, length) {
      const end = Math.min(offset + length, size);
      if (end <= offset) return new Uint8Array();
      const first = Math.floor(offset / CHUNK);
      const count = Math.ceil(end / CHUNK) - first;
      const sealed = await stored.read(first * STORED_CHUNK, count * STORED_CHUNK);
      try {
        const chunks = Array.from({ length: count }, (_, index) =>
          crypto.decrypt(
            key,
            nonceOf(first + index),
            sealed.subarray(index * STORED_CHUNK, (index + 1) * STORED_CHUNK),
          ),
        );
        return concatBytes(...chunks).subarray(offset - first * CHUNK, end - first * CHUNK);
      } catch {
        throw new AppError('core.damagedMedia');
      }
    },
  };
}

export async function openStored(
  crypto: Crypto,
  blobs: BlobStore,
  attachment: StoredAttachment,
): Promise<BlobReader> {
  const stored = await blobs.open(attachment.blob);
  return attachment.key
    ? decryptingReader(crypto, stored, hexToBytes(attachment.key), attachment.size)
    : stored;
}
