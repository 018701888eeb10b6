/** Sync's tables, as the first migration makes them. */
export const SYNC_TABLES = `
  CREATE TABLE paired_devices (
    public_key TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    paired_at INTEGER NOT NULL,
    last_sync_at INTEGER,
    host TEXT NOT NULL,
    port INTEGER NOT NULL
  ) STRICT;
`;
