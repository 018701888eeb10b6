import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { Crypto, Database } from '../ports';
import { metaValue, type MetaValue } from '../storage/meta';
import { openKey, sealKey } from './sealing';

function hex(bytes: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`));
}

/** A key pair whose private half is wrapped under a password. It travels with what it protects. */
export const vaultSchema = z.object({
  id: hex(16),
  publicKey: hex(32),
  wrappedKey: hex(48),
  salt: hex(16),
  // Bounded, so that a foreign vault cannot exhaust memory.
  cost: z.object({
    N: z.literal([2 ** 14, 2 ** 15, 2 ** 16, 2 ** 17]),
    r: z.literal(8),
    p: z.int().min(1).max(8),
  }),
});
export type Vault = z.infer<typeof vaultSchema>;

/** One vault's private key, sealed to another vault, so that one password opens both. */
export const adoptionSchema = z.object({ vaultId: hex(16), underId: hex(16), sealedKey: hex(80) });
export type Adoption = z.infer<typeof adoptionSchema>;

/** Private keys by vault id. */
export type Keys = Map<string, Uint8Array>;

export class Vaults {
  /** The vault of this device's password. */
  readonly ownId: MetaValue<string | null>;

  constructor(
    private readonly database: Database,
    private readonly crypto: Crypto,
  ) {
    this.ownId = metaValue<string | null>(database, 'own-vault', null);
  }

  get(id: string | null | undefined): Vault | undefined {
    const row = id && this.database.get<{ vault: string }>('SELECT vault FROM vaults WHERE id = ?', [id]);
    return row ? (JSON.parse(row.vault) as Vault) : undefined;
  }

  all(): Vault[] {
    const rows = this.database.all<{ vault: string }>('SELECT vault FROM vaults ORDER BY rowid');
    return rows.map(({ vault }) => JSON.parse(vault) as Vault);
  }

  own(): Vault | undefined {
    return this.get(this.ownId.get());
  }

  /** The first of these that is known; failing that this device's own, or else any. */
  choose(...ids: (string | null | undefined)[]): Vault | undefined {
    return this.get(ids.find((id) => this.get(id))) ?? this.own() ?? this.all()[0];
  }

  /** Takes a vault from elsewhere. One that is already here keeps its wrapping. */
  add(vault: Vault): void {
    this.database.run('INSERT OR IGNORE INTO vaults VALUES (?, ?)', [vault.id, JSON.stringify(vault)]);
  }

  replace(vault: Vault): void {
    this.database.run('INSERT OR REPLACE INTO vaults VALUES (?, ?)', [vault.id, JSON.stringify(vault)]);
  }

  adoptions(): Adoption[] {
    return this.database.all<Adoption>(
      'SELECT vault_id AS vaultId, under_id AS underId, sealed_key AS sealedKey FROM adopted_keys',
    );
  }

  /** The vault, and those that hold its key: the password of any of them opens it. */
  openersOf(id: string): Vault[] {
    const ids = new Set([id]);
    const adoptions = this.adoptions();
    for (const each of ids)
      for (const { vaultId, underId } of adoptions) if (vaultId === each) ids.add(underId);
    return [...ids].flatMap((each) => this.get(each) ?? []);
  }

  addAdoption({ vaultId, underId, sealedKey }: Adoption): void {
    this.database.run('INSERT OR IGNORE INTO adopted_keys VALUES (?, ?, ?)', [vaultId, underId, sealedKey]);
  }

  adopt(vaultId: string, privateKey: Uint8Array, under: Vault): void {
    this.addAdoption({
      vaultId,
      underId: under.id,
      sealedKey: bytesToHex(sealKey(this.crypto, under, privateKey)),
    });
  }

  /** This key, and every key that it opens in turn. */
  keysFrom(vaultId: string, privateKey: Uint8Array): Keys {
    const keys: Keys = new Map([[vaultId, privateKey]]);
    const adoptions = this.adoptions();
    for (const [id, key] of keys) {
      for (const adoption of adoptions.filter(({ underId }) => underId === id)) {
        if (!keys.has(adoption.vaultId)) {
          keys.set(adoption.vaultId, openKey(this.crypto, key, hexToBytes(adoption.sealedKey)));
        }
      }
    }
    return keys;
  }
}
