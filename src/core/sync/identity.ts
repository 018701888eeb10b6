import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { KeyPair } from '../ports';
import { metaValue } from '../storage/meta';
import { transact } from '../storage/transaction';
import type { Device } from '../workspace/service';
import type { Peers } from './peers';

const SECRET_NAME = 'sync-key';

/**
 * The private key lives in the secure store, and the public key in the database. Data without its key was
 * copied from another device, or outlived its keychain, so it starts again under a new identity.
 */
export async function loadIdentity({ ports, records }: Device, peers: Peers): Promise<KeyPair> {
  const { crypto, database, secrets } = ports;
  const publicKey = metaValue<string | null>(database, 'sync-public-key', null);
  const secret = await secrets.get(SECRET_NAME);
  const stored = secret && /^[0-9a-f]{64}$/.test(secret) ? crypto.keyPair(hexToBytes(secret)) : null;
  if (stored && bytesToHex(stored.publicKey) === publicKey.get()) return stored;

  const fresh = crypto.keyPair();
  await secrets.set(SECRET_NAME, bytesToHex(fresh.privateKey));
  transact(database, () => {
    if (publicKey.get() !== null) records.takeNewIdentity();
    peers.clear();
    publicKey.set(bytesToHex(fresh.publicKey));
  });
  return fresh;
}
