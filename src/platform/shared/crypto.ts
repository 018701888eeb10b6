import type * as NodeCrypto from 'node:crypto';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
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
// Both libraries take a lone X25519 private key only as DER: this header, then the raw key (RFC 8410).
const PRIVATE_KEY_HEADER = hexToBytes('302e020100300506032b656e04220420');

/** A `Buffer`'s `slice` and `toJSON` differ from a plain array's, so none is handed to the core. */
function plain(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function createCrypto(library: CryptoLibrary): Crypto {
  // Decoding DER costs ten key agreements, and one vault key opens thousands of records.
  const imported = new WeakMap<Uint8Array, NodeCrypto.KeyObject>();
  function importPrivate(key: Uint8Array): NodeCrypto.KeyObject {
    const der = concatBytes(PRIVATE_KEY_HEADER, key) as Buffer;
    const object = imported.get(key) ?? library.createPrivateKey({ key: der, format: 'der', type: 'pkcs8' });
    imported.set(key, object);
    return object;
  }
  const importPublic = (key: Uint8Array): NodeCrypto.KeyObject =>
    library.createPublicKey({
      key: { kty: 'OKP', crv: 'X25519', x: base64urlnopad.encode(key) },
      format: 'jwk',
    });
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
      const { x = '' } = importPrivate(privateKey).export({ format: 'jwk' });
      return { privateKey, publicKey: base64urlnopad.decode(x) };
    },
    sharedSecret: (privateKey, publicKey) =>
      plain(
        library.diffieHellman({ privateKey: importPrivate(privateKey), publicKey: importPublic(publicKey) }),
      ),
  };
}
