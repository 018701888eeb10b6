import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../../errors';
import type { Crypto, KeyPair } from '../../ports';
import { Cipher, TAG_BYTES, type CipherPair } from './cipher';

type Exchange = 'ee' | 'es' | 'se' | 'ss';
type Token = 'e' | 's' | 'psk' | Exchange;

const KEY_BYTES = 32;
const EMPTY = new Uint8Array(0);

const PATTERNS: Record<HandshakeOptions['pattern'], Token[][]> = {
  KK: [
    ['e', 'es', 'ss'],
    ['e', 'ee', 'se'],
  ],
  XXpsk3: [['e'], ['e', 'ee', 's', 'es'], ['s', 'se', 'psk']],
};

export type Pattern = { pattern: 'KK'; remoteStatic: Uint8Array } | { pattern: 'XXpsk3'; psk: Uint8Array };

type HandshakeOptions = {
  initiator: boolean;
  prologue: Uint8Array;
  staticKeys: KeyPair;
  ephemeralKeys: KeyPair;
} & Pattern;

/** `Noise_<pattern>_25519_AESGCM_SHA256`, as in revision 34 of the Noise Protocol Framework. */
export class Handshake {
  /** Covers everything sent and received so far. */
  hash: Uint8Array = new Uint8Array(KEY_BYTES);
  remoteStatic: Uint8Array = EMPTY;
  private remoteEphemeral: Uint8Array = EMPTY;
  private chainingKey: Uint8Array;
  private cipher: Cipher | null = null;
  private readonly messages: Token[][];

  constructor(
    private readonly crypto: Crypto,
    private readonly options: HandshakeOptions,
  ) {
    this.messages = [...PATTERNS[options.pattern]];
    // Both names fit in a hash's length, so they are padded rather than hashed.
    this.hash.set(utf8ToBytes(`Noise_${options.pattern}_25519_AESGCM_SHA256`));
    this.chainingKey = this.hash;
    this.mixHash(options.prologue);
    if (options.pattern === 'KK') {
      this.remoteStatic = options.remoteStatic;
      for (const key of this.initiatorFirst(options.staticKeys.publicKey, options.remoteStatic)) {
        this.mixHash(key);
      }
    }
  }

  write(payload: Uint8Array = EMPTY): Uint8Array {
    const { ephemeralKeys, staticKeys } = this.options;
    const parts: Uint8Array[] = [];
    for (const token of this.messages.shift() ?? []) {
      if (token === 'e') parts.push(this.mixEphemeral(ephemeralKeys.publicKey));
      else if (token === 's') parts.push(this.encryptAndHash(staticKeys.publicKey));
      else this.mixSecret(token);
    }
    return concatBytes(...parts, this.encryptAndHash(payload));
  }

  /** Returns the payload. After a failure the handshake is of no further use. */
  read(message: Uint8Array): Uint8Array {
    let offset = 0;
    const take = (length: number): Uint8Array => {
      if (offset + length > message.length) throw new AppError('sync.badMessage');
      return message.subarray(offset, (offset += length));
    };
    for (const token of this.messages.shift() ?? []) {
      if (token === 'e') this.remoteEphemeral = this.mixEphemeral(take(KEY_BYTES));
      else if (token === 's') this.remoteStatic = this.decryptAndHash(take(KEY_BYTES + TAG_BYTES));
      else this.mixSecret(token);
    }
    return this.decryptAndHash(message.subarray(offset));
  }

  split(): CipherPair {
    const [first, second] = this.derive(EMPTY);
    const [sending, receiving] = this.initiatorFirst(first, second);
    return { sending: new Cipher(this.crypto, sending), receiving: new Cipher(this.crypto, receiving) };
  }

  private initiatorFirst<Value>(own: Value, other: Value): [Value, Value] {
    return this.options.initiator ? [own, other] : [other, own];
  }

  private mixEphemeral(publicKey: Uint8Array): Uint8Array {
    this.mixHash(publicKey);
    if ('psk' in this.options) this.mixKey(publicKey);
    return publicKey;
  }

  private mixSecret(token: Exchange | 'psk'): void {
    if (token !== 'psk') {
      this.mixKey(this.agree(token));
    } else if ('psk' in this.options) {
      const [chainingKey, hashed, key] = this.derive(this.options.psk);
      this.chainingKey = chainingKey;
      this.mixHash(hashed);
      this.cipher = new Cipher(this.crypto, key);
    }
  }

  private agree(exchange: Exchange): Uint8Array {
    const [own, other] = this.initiatorFirst(exchange[0], exchange[1]);
    const { privateKey } = own === 'e' ? this.options.ephemeralKeys : this.options.staticKeys;
    try {
      return this.crypto.sharedSecret(privateKey, other === 'e' ? this.remoteEphemeral : this.remoteStatic);
    } catch {
      throw new AppError('sync.badMessage');
    }
  }

  private mixKey(material: Uint8Array): void {
    const [chainingKey, key] = this.derive(material);
    this.chainingKey = chainingKey;
    this.cipher = new Cipher(this.crypto, key);
  }

  private mixHash(data: Uint8Array): void {
    const hasher = this.crypto.createSha256();
    hasher.update(concatBytes(this.hash, data));
    this.hash = hasher.digest();
  }

  /** Noise's HKDF, written over HMAC because its input may be empty, which native HKDFs may refuse. */
  private derive(material: Uint8Array): [Uint8Array, Uint8Array, Uint8Array] {
    const key = this.crypto.hmacSha256(this.chainingKey, material);
    const expand = (previous: Uint8Array, index: number): Uint8Array =>
      this.crypto.hmacSha256(key, Uint8Array.of(...previous, index));
    const first = expand(EMPTY, 1);
    const second = expand(first, 2);
    return [first, second, expand(second, 3)];
  }

  private encryptAndHash(plain: Uint8Array): Uint8Array {
    const sealed = this.cipher?.encrypt(plain, this.hash) ?? plain;
    this.mixHash(sealed);
    return sealed;
  }

  private decryptAndHash(sealed: Uint8Array): Uint8Array {
    const plain = this.cipher?.decrypt(sealed, this.hash) ?? sealed;
    this.mixHash(sealed);
    return plain;
  }
}
