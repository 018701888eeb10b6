import type { AppError } from '../errors';
import type { KeyPair, Ports } from '../ports';
import type { Device } from '../workspace/service';
import type { Peers } from './peers';
import type { Presence } from './presence';
import type { Failure } from './types';

/** What pairing and sessions share. */
export interface SyncContext {
  device: Device;
  ports: Ports;
  identity: KeyPair;
  peers: Peers;
  presence: Presence;
  /** Tells the windows that the status has changed. */
  announce(): void;
  /** Listens and advertises as the status now requires, and announces it. */
  refresh(): Promise<void>;
}

export function failureOf({ code, details }: AppError): Failure {
  return { code, details };
}
