import type * as NodeCrypto from 'node:crypto';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Crypto } from '@/core/ports';

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export type CryptoLibrary = Pick<
  typeof NodeCrypto,
  | 'randomBytes'
  | 'createHash'
  | 'createHmac'
  | 'hkdfSync'
  | 'scrypt'
  | 'createCipheriv'
  | 'createDecipheriv'
  | 'createPrivateKey'
  | 'createPublicKey'
  | 'diffieHellman'
>;

const KEY_BYTES = 32;
const TAG_BYTES = 16;
// Both libraries take X25519 keys as DER, which is a fixed header before the raw key (RFC 8410).
const PRIVATE_KEY_HEADER = hexToBytes('302e020100300506032b656e04220420');
const PUBLIC_KEY_HEADER = hexToBytes('302a300506032b656e032100');

/** A `Buffer`'s `slice` and `toJSON` differ from a plain array's, so none is handed to the core. */
function plain(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function createCrypto(library: CryptoLibrary): Crypto {
  const der = (header: Uint8Array, key: Uint8Array): Buffer => concatBytes(header, key) as Buffer;
  const importPrivate = (key: Uint8Array): NodeCrypto.KeyObject =>
    library.createPrivateKey({ key: der(PRIVATE_KEY_HEADER, key), format: 'der', type: 'pkcs8' });
  const importPublic = (key: Uint8Array): NodeCrypto.KeyObject =>
    library.createPublicKey({ key: der(PUBLIC_KEY_HEADER, key), format: 'der', type: 'spki' });
  const randomBytes = (length: number): Uint8Array => plain(library.randomBytes(length));

  return {
    randomBytes,
    createSha256() {
      const hash = library.createHash('sha256');
      return { update: (bytes) => void hash.update(bytes), digest: () => plain(hash.digest()) };
    },
    hmacSha256: (key, data) => plain(library.createHmac('sha256', key).update(data).digest()),
    hkdfSha256: (secret, salt, info, length) =>
      new Uint8Array(library.hkdfSync('sha256', secret, salt, utf8ToBytes(info), length)),
    scrypt: (password, salt, length, cost) =>
      new Promise((resolve, reject) => {
        const maxmem = 256 * cost.r * (cost.N + cost.p);
        library.scrypt(password, salt, length, { ...cost, maxmem }, (error, key) =>
          error ? reject(error) : resolve(plain(key)),
        );
      }),
    encrypt(key, nonce, message, associated) {
      const cipher = library.createCipheriv('aes-256-gcm', key, nonce);
      if (associated?.length) cipher.setAAD(associated);
      return concatBytes(cipher.update(message), cipher.final(), cipher.getAuthTag());
    },
    decrypt(key, nonce, sealed, associated) {
      // GCM accepts a shorter tag, which would be easier to forge.
      if (sealed.length < TAG_BYTES) throw new Error('The ciphertext is shorter than its tag');
      const decipher = library.createDecipheriv('aes-256-gcm', key, nonce);
      if (associated?.length) decipher.setAAD(associated);
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const message = decipher.update(sealed.subarray(0, -TAG_BYTES));
      decipher.final();
      return plain(message);
    },
    keyPair(privateKey = randomBytes(KEY_BYTES)) {
      const spki = library.createPublicKey(importPrivate(privateKey)).export({ format: 'der', type: 'spki' });
      return { privateKey, publicKey: plain(spki).slice(-KEY_BYTES) };
    },
    sharedSecret: (privateKey, publicKey) =>
      plain(
        library.diffieHellman({ privateKey: importPrivate(privateKey), publicKey: importPublic(publicKey) }),
      ),
  };
}
