import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Crypto, KeyPair, Service } from '../ports';

const TAG_BYTES = 8;

/** A fresh random name, and for each paired device a tag that only that device can tie to this one. */
export function createAdvert(
  crypto: Crypto,
  identity: KeyPair,
  { port, peerIds, pairing }: { port: number; peerIds: string[]; pairing: boolean },
): Service {
  const name = bytesToHex(crypto.randomBytes(12));
  const tags = peerIds.map((peerId, index) => {
    const secret = crypto.sharedSecret(identity.privateKey, hexToBytes(peerId));
    return [`t${index}`, tagOf(crypto, secret, identity.publicKey, name)];
  });
  return { name, port, txt: Object.fromEntries(pairing ? [...tags, ['pair', '1']] : tags) };
}

export function isAdvertOf(crypto: Crypto, identity: KeyPair, peerId: string, service: Service): boolean {
  const peerKey = hexToBytes(peerId);
  const secret = crypto.sharedSecret(identity.privateKey, peerKey);
  return Object.values(service.txt).includes(tagOf(crypto, secret, peerKey, service.name));
}

export function offersPairing(service: Service): boolean {
  return service.txt.pair === '1';
}

function tagOf(crypto: Crypto, secret: Uint8Array, advertiser: Uint8Array, name: string): string {
  const data = concatBytes(utf8ToBytes('creative-notes advert'), advertiser, utf8ToBytes(name));
  return bytesToHex(crypto.hmacSha256(secret, data).subarray(0, TAG_BYTES));
}
