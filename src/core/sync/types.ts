import type { AppError } from '../errors';

export const CODE_LENGTH = 6;

export interface PairedDevice {
  /** Its public key, in hex. */
  id: string;
  name: string;
  pairedAt: number;
  lastSyncAt: number | null;
}

export type Failure = Pick<AppError, 'code' | 'details'>;

/** The code that this device shows, or what became of it. */
export type PairingOffer =
  | { state: 'open'; code: string; expiresAt: number }
  | { state: 'checking' }
  | { state: 'paired'; name: string }
  | { state: 'failed'; failure: Failure };

export interface SyncProgress {
  deviceName: string;
  stage: 'finding' | 'receiving' | 'sending';
  /** Records written so far, here and there. */
  received: number;
  sent: number;
  /** Of the current stage, from 0 to 1. */
  fraction: number;
}

export interface SkippedItem {
  id: string;
  /** Null when it is locked away. */
  title: string | null;
  /** Its media did not fit on the receiving device, or is damaged on the sending one. */
  reason: 'space' | 'damaged';
}

export interface SyncResult {
  deviceId: string;
  deviceName: string;
  received: number;
  sent: number;
  /** The conflict copies that appeared on this device. */
  conflictIds: string[];
  skipped: SkippedItem[];
  /** Why it stopped early. What was written before that stays. */
  failure: Failure | null;
}

export interface SyncStatus {
  deviceName: string;
  /** Where this device listens, as typed on another. Empty while it does not. */
  addresses: string[];
  /** Why it does not listen although it should. */
  listenFailure: Failure | null;
  devices: PairedDevice[];
  offer: PairingOffer | null;
  progress: SyncProgress | null;
  /** Of the latest sync, whichever device started it. */
  results: SyncResult[];
}

export interface SyncApi {
  status(): Promise<SyncStatus>;
  /** Replaces the offer with a new code, good for one attempt and two minutes. */
  offerCode(): Promise<void>;
  withdrawCode(): Promise<void>;
  /** Takes the code that another device shows, in any script's digits. */
  pair(code: string, address?: string): Promise<PairedDevice>;
  unpair(deviceId: string): Promise<void>;
  /** With every paired device in turn, or with one, perhaps at a typed address. */
  run(only?: { deviceId: string; address?: string }): Promise<SyncResult[]>;
  cancel(): Promise<void>;
  /** A phone in the background stops listening. */
  setAway(away: boolean): Promise<void>;
}

/** The status changed. */
export type SyncEvent = { type: 'sync'; running: boolean };
