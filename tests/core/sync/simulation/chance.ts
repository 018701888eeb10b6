import { createCipheriv, createHash } from 'node:crypto';
import type { Crypto } from '@/core/ports';
import { quickCrypto } from '../../../support/sync/fleet';

/** Everything random in one history, ids and keys included, follows from its seed. */
export class Chance {
  private readonly stream;

  constructor(seed: number) {
    const key = createHash('sha256').update(String(seed)).digest();
    this.stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  }

  bytes = (length: number) => new Uint8Array(this.stream.update(Buffer.alloc(length)));

  below(limit: number) {
    return Buffer.from(this.bytes(4)).readUInt32LE() % limit;
  }

  pick<Value>(values: Value[]): Value | undefined {
    return values.length > 0 ? values[this.below(values.length)] : undefined;
  }

  /** X25519 would take most of the run's time, and has tests of its own. Any agreement serves here. */
  crypto(): Crypto {
    return {
      ...quickCrypto,
      randomBytes: this.bytes,
      scrypt: async (password, salt, length) => quickCrypto.hkdfSha256(password, salt, 'password', length),
      keyPair: (privateKey = this.bytes(32)) => ({ privateKey, publicKey: privateKey.map((byte) => ~byte) }),
      sharedSecret: (privateKey, publicKey) => privateKey.map((byte, index) => byte ^ publicKey[index]!),
    };
  }
}
