import { AppError } from '../../errors';
import type { Crypto } from '../../ports';

export const TAG_BYTES = 16;

/** Noise's CipherState for AES-GCM. The counting nonce is what refuses a replayed or reordered frame. */
export class Cipher {
  private count = 0;

  constructor(
    private readonly crypto: Crypto,
    private readonly key: Uint8Array,
  ) {}

  encrypt(plain: Uint8Array, associated?: Uint8Array): Uint8Array {
    return this.crypto.encrypt(this.key, this.nextNonce(), plain, associated);
  }

  decrypt(sealed: Uint8Array, associated?: Uint8Array): Uint8Array {
    try {
      return this.crypto.decrypt(this.key, this.nextNonce(), sealed, associated);
    } catch {
      throw new AppError('sync.badMessage');
    }
  }

  private nextNonce(): Uint8Array {
    const nonce = new Uint8Array(12);
    new DataView(nonce.buffer).setBigUint64(4, BigInt(this.count++));
    return nonce;
  }
}

export interface CipherPair {
  sending: Cipher;
  receiving: Cipher;
}
