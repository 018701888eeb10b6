import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors';
import type { Crypto } from '../ports';
import type { PlainContent, SealedContent, StoredAttachment } from '../records/types';
import type { Vault } from './vaults';

const KEY_LENGTH = 32;

/** Every key here encrypts a numbered series once, so the number is a safe nonce. */
export function nonceOf(index: number): Uint8Array {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(8, index);
  return nonce;
}

function contentKey(crypto: Crypto, secret: Uint8Array, ephemeralKey: Uint8Array): Uint8Array {
  return crypto.hkdfSha256(secret, ephemeralKey, 'creative-notes vault 1', KEY_LENGTH);
}

/** Encrypts to a public key. The first part carries the ephemeral key that all parts need. */
function sealParts(
  crypto: Crypto,
  vault: Vault,
  first: Uint8Array,
  second: Uint8Array,
): [Uint8Array, Uint8Array] {
  const { publicKey, privateKey } = crypto.keyPair();
  const key = contentKey(crypto, crypto.sharedSecret(privateKey, hexToBytes(vault.publicKey)), publicKey);
  return [
    concatBytes(publicKey, crypto.encrypt(key, nonceOf(0), first)),
    crypto.encrypt(key, nonceOf(1), second),
  ];
}

function openParts(
  crypto: Crypto,
  privateKey: Uint8Array,
  first: Uint8Array,
  second?: Uint8Array,
): Uint8Array[] {
  try {
    const ephemeralKey = first.subarray(0, KEY_LENGTH);
    const key = contentKey(crypto, crypto.sharedSecret(privateKey, ephemeralKey), ephemeralKey);
    const parts = [first.subarray(KEY_LENGTH), ...(second ? [second] : [])];
    return parts.map((part, index) => crypto.decrypt(key, nonceOf(index), part));
  } catch {
    throw new AppError('core.damagedItem');
  }
}

export function sealKey(crypto: Crypto, vault: Vault, key: Uint8Array): Uint8Array {
  return sealParts(crypto, vault, key, new Uint8Array())[0];
}

export function openKey(crypto: Crypto, privateKey: Uint8Array, sealed: Uint8Array): Uint8Array {
  return openParts(crypto, privateKey, sealed)[0] as Uint8Array;
}

export interface Head {
  title: string;
  preview: unknown;
  attachments: StoredAttachment[];
}

export function sealContent(
  crypto: Crypto,
  vault: Vault,
  { title, payload, attachments }: PlainContent,
  preview: unknown,
  showTitle: boolean,
): SealedContent {
  const headText = JSON.stringify({ title, preview, attachments } satisfies Head);
  const [head, body] = sealParts(crypto, vault, utf8ToBytes(headText), utf8ToBytes(payload));
  const blobs = attachments.map(({ blob }) => blob);
  return { form: 'sealed', vaultId: vault.id, title: showTitle ? title : null, head, body, blobs };
}

export function openHead(crypto: Crypto, privateKey: Uint8Array, head: Uint8Array): Head {
  return JSON.parse(new TextDecoder().decode(openParts(crypto, privateKey, head)[0])) as Head;
}

export function openContent(crypto: Crypto, privateKey: Uint8Array, sealed: SealedContent): PlainContent {
  const [head = '', payload = ''] = openParts(crypto, privateKey, sealed.head, sealed.body).map((part) =>
    new TextDecoder().decode(part),
  );
  const { title, attachments } = JSON.parse(head) as Head;
  return { form: 'plain', title, payload, attachments };
}
