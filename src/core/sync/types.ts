export interface SyncApi {}

export type SyncEvent = { type: 'sync' };
