import { create } from 'zustand';
import type { Credential, LockState } from '@/core/lock/types';

export type LockPrompt =
  | { type: 'grant'; id: string; answer(granted: { gateId: string; credential: Credential } | null): void }
  | { type: 'newPassword'; answer(wasSet: boolean): void };

interface LockStore {
  /** Null until the core has answered. */
  state: LockState | null;
  prompt: LockPrompt | null;
  /** Locking or unlocking that is under way. */
  work: { locking: boolean; progress: number } | null;
  /** How many screens and actions hold each gate's grant. */
  holders: Record<string, number>;
}

export const useLock = create<LockStore>(() => ({ state: null, prompt: null, work: null, holders: {} }));
