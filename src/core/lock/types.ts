import type { ItemSummary } from '../library/types';

export const MIN_PASSWORD_LENGTH = 6;
export const RELOCK_AFTER_MS = 60_000;

/** The biometric key is what the system's secure store releases after a face or fingerprint. */
export type Credential = { password: string } | { biometricKey: string };

export interface LockState {
  hasPassword: boolean;
  appLock: boolean;
  biometrics: boolean;
  /** This window is behind the app lock. */
  locked: boolean;
  /** How long until another password may be tried. */
  waitMs: number;
}

export interface Gate {
  /** The item or folder whose lock covers the one asked about. */
  id: string;
  open: boolean;
}

export interface LockApi {
  state(): Promise<LockState>;
  unlockApp(credential: Credential): Promise<void>;
  /** The window went to the background. After 60 s it re-locks and loses its grants. */
  away(): Promise<void>;
  /** Compares times, since a phone's timers stop in the background. */
  back(): Promise<void>;

  setPassword(password: string): Promise<void>;
  changePassword(current: string, next: string): Promise<void>;
  removePassword(current: string): Promise<void>;
  setAppLock(on: boolean, current: string): Promise<void>;
  /** Returns the key to keep behind biometrics. */
  enableBiometrics(current: string): Promise<string>;
  disableBiometrics(): Promise<void>;

  /** Null for what is not protected. */
  gate(id: string): Promise<Gate | null>;
  /** Opens the gate over `id` for this window, and returns the gate's id. */
  grant(id: string, credential: Credential): Promise<string>;
  release(gateId: string): Promise<void>;

  /** Returns the unlocked items that still hold the same media. */
  lock(ids: string[], jobId?: string): Promise<ItemSummary[]>;
  unlock(ids: string[], jobId?: string): Promise<void>;
}
