/** Sync's tables, as the first migration makes them. */
export const SYNC_TABLES = '';
