import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors';
import { createQueue } from '../jobs/queue';
import type { KeyPair, Ports } from '../ports';
import { metaValue, type MetaValue } from '../storage/meta';
import { transact } from '../storage/transaction';
import { nonceOf } from './sealing';
import { MIN_PASSWORD_LENGTH, type Credential } from './types';
import type { Keys, Vault, Vaults } from './vaults';

/** As costly to attack as N = 2^17, in the 32 MB that a phone can spare. */
const COST: Vault['cost'] = { N: 2 ** 15, r: 8, p: 3 };
const TRIES = 5;
const WAIT_MS = 30_000;

/** This device's password, and the opening of vaults with it or with another device's. */
export class Password {
  readonly appLock: MetaValue<boolean>;
  /** The own vault's private key, wrapped under the biometric key. */
  readonly biometricWrap: MetaValue<string | null>;
  private readonly failures: MetaValue<{ count: number; at: number }>;
  private readonly inTurn = createQueue();

  constructor(
    private readonly ports: Ports,
    private readonly vaults: Vaults,
  ) {
    this.appLock = metaValue(ports.database, 'app-lock', false);
    this.biometricWrap = metaValue<string | null>(ports.database, 'biometric-wrap', null);
    this.failures = metaValue(ports.database, 'password-failures', { count: 0, at: 0 });
  }

  waitMs(): number {
    const { count, at } = this.failures.get();
    if (count < TRIES) return 0;
    const now = this.ports.clock.now();
    // A clock that was set back must not stretch the wait.
    if (now < at) this.failures.set({ count, at: now });
    return Math.max(0, Math.min(at, now) + WAIT_MS - now);
  }

  /**
   * The keys that a credential opens: this device's, or those of a `wanted` vault from elsewhere.
   * That vault is then adopted, and only this device's password opens it here from then on.
   */
  open(credential: Credential, wanted?: string | null): Promise<Keys> {
    return this.inTurn(async () => {
      if ('biometricKey' in credential) return this.openWithBiometrics(credential.biometricKey);
      const seconds = Math.ceil(this.waitMs() / 1000);
      if (seconds > 0) throw new AppError('lock.wait', { seconds });
      // Counted first, so that killing the app during the check earns no extra try.
      this.failures.set({ count: (this.failures.get().count % TRIES) + 1, at: this.ports.clock.now() });
      const keys = await this.openWithPassword(credential.password, wanted);
      if (keys.size === 0) throw new AppError('lock.wrongPassword');
      // This device's password must not buy more guesses at another's.
      if (!wanted || keys.has(wanted)) this.failures.set({ count: 0, at: 0 });
      return keys;
    });
  }

  async ownKey(password: string): Promise<{ vault: Vault; privateKey: Uint8Array }> {
    const vault = this.vaults.own();
    if (!vault) throw new AppError('lock.noPassword');
    return { vault, privateKey: (await this.open({ password })).get(vault.id) as Uint8Array };
  }

  set(password: string): Promise<Vault> {
    return this.inTurn(() => this.create(password));
  }

  async change(current: string, next: string): Promise<void> {
    requireLength(next);
    const { vault, privateKey } = await this.ownKey(current);
    await this.store(vault.id, this.ports.crypto.keyPair(privateKey), next);
  }

  /** The vault stays as a foreign one: another device may yet send what was encrypted to it. */
  async remove(): Promise<void> {
    const vaultId = this.vaults.ownId.get();
    transact(this.ports.database, () => {
      this.vaults.ownId.set(null);
      this.appLock.set(false);
      this.biometricWrap.set(null);
    });
    await this.ports.secrets.remove(`password.${vaultId}`);
  }

  async enableBiometrics(current: string): Promise<string> {
    const { crypto } = this.ports;
    const key = crypto.randomBytes(32);
    this.biometricWrap.set(
      bytesToHex(crypto.encrypt(key, nonceOf(0), (await this.ownKey(current)).privateKey)),
    );
    return bytesToHex(key);
  }

  private openWithBiometrics(biometricKey: string): Keys {
    const privateKey = this.unwrap(hexToBytes(biometricKey), this.biometricWrap.get() ?? '');
    const ownId = this.vaults.ownId.get();
    if (!privateKey || !ownId) throw new AppError('lock.biometricsGone');
    return this.vaults.keysFrom(ownId, privateKey);
  }

  private async openWithPassword(password: string, wanted?: string | null): Promise<Keys> {
    const keys: Keys = new Map();
    const own = this.vaults.own();
    const openers = wanted ? this.vaults.openersOf(wanted) : [];
    const foreign = openers.some(({ id }) => id === own?.id) ? [] : openers;
    for (const vault of [...(own ? [own] : []), ...foreign]) {
      const privateKey = this.unwrap((await this.derive(password, vault)).wrappingKey, vault.wrappedKey);
      if (!privateKey) continue;
      if (vault !== own)
        this.vaults.adopt(vault.id, privateKey, this.vaults.own() ?? (await this.create(password)));
      for (const [id, key] of this.vaults.keysFrom(vault.id, privateKey)) keys.set(id, key);
    }
    return keys;
  }

  private async create(password: string): Promise<Vault> {
    if (this.vaults.own()) throw new AppError('lock.hasPassword');
    requireLength(password);
    const { crypto } = this.ports;
    return this.store(bytesToHex(crypto.randomBytes(16)), crypto.keyPair(), password);
  }

  /** The wrapped key decides what opens. The secure store's hash follows it, so a kill between them harms nothing. */
  private async store(id: string, { publicKey, privateKey }: KeyPair, password: string): Promise<Vault> {
    const { crypto, database, secrets } = this.ports;
    const salt = bytesToHex(crypto.randomBytes(16));
    const { hash, wrappingKey } = await this.derive(password, { salt, cost: COST });
    const wrappedKey = bytesToHex(crypto.encrypt(wrappingKey, nonceOf(0), privateKey));
    const vault: Vault = { id, publicKey: bytesToHex(publicKey), wrappedKey, salt, cost: COST };
    transact(database, () => {
      this.vaults.replace(vault);
      this.vaults.ownId.set(id);
    });
    // The log still holds the key as the old password wrapped it.
    database.get('PRAGMA wal_checkpoint(TRUNCATE)');
    await secrets.set(`password.${id}`, `${salt}:${bytesToHex(hash)}`);
    return vault;
  }

  private async derive(
    password: string,
    { salt, cost }: Pick<Vault, 'salt' | 'cost'>,
  ): Promise<{ hash: Uint8Array; wrappingKey: Uint8Array }> {
    const output = await this.ports.crypto.scrypt(
      utf8ToBytes(password.normalize('NFKC')),
      hexToBytes(salt),
      64,
      cost,
    );
    return { hash: output.subarray(0, 32), wrappingKey: output.subarray(32) };
  }

  private unwrap(wrappingKey: Uint8Array, wrapped: string): Uint8Array | null {
    try {
      return this.ports.crypto.decrypt(wrappingKey, nonceOf(0), hexToBytes(wrapped));
    } catch {
      return null;
    }
  }
}

function requireLength(password: string): void {
  if ([...password.normalize('NFC')].length < MIN_PASSWORD_LENGTH) {
    throw new AppError('lock.tooShort', { min: MIN_PASSWORD_LENGTH });
  }
}
