import { AppError } from '../errors';
import type { Database } from '../ports';
import { SYNC_TABLES } from '../sync/schema';
import { transact } from './transaction';

const LIBRARY_TABLES = `
  CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE records (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    area TEXT NOT NULL,
    parent_id TEXT,
    locked INTEGER NOT NULL,
    trash INTEGER NOT NULL,
    copy_of TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    versions TEXT NOT NULL,
    -- The next three follow from the columns above. shown_in is '' at the root.
    shown_in TEXT NOT NULL,
    listed INTEGER NOT NULL,
    protected INTEGER NOT NULL,
    title TEXT,
    preview TEXT,
    vault_id TEXT,
    head BLOB
  );
  CREATE INDEX records_by_folder ON records (area, shown_in, updated_at) WHERE listed;
  CREATE INDEX records_by_area ON records (area, updated_at) WHERE listed;
  CREATE INDEX records_by_time ON records (updated_at) WHERE listed;
  CREATE INDEX records_by_kind ON records (kind, area);
  CREATE INDEX records_by_parent ON records (parent_id) WHERE parent_id IS NOT NULL;
  CREATE INDEX records_by_original ON records (copy_of) WHERE copy_of IS NOT NULL;
  CREATE INDEX records_in_trash ON records (deleted_at) WHERE trash % 3 = 1;

  CREATE TABLE contents (seq INTEGER PRIMARY KEY, attachments TEXT NOT NULL, payload TEXT, body BLOB);
  CREATE TABLE album_members (album_id TEXT, seq INTEGER, PRIMARY KEY (seq, album_id)) WITHOUT ROWID;
  CREATE INDEX members_by_album ON album_members (album_id);

  CREATE TABLE blobs (name TEXT PRIMARY KEY, size INTEGER NOT NULL, loose INTEGER NOT NULL) WITHOUT ROWID;
  CREATE INDEX blobs_loose ON blobs (name) WHERE loose;
  CREATE TABLE record_blobs (seq INTEGER, blob TEXT, PRIMARY KEY (seq, blob)) WITHOUT ROWID;
  CREATE INDEX record_blobs_by_blob ON record_blobs (blob);
  CREATE TABLE uploads (
    id TEXT PRIMARY KEY, note TEXT NOT NULL, destination TEXT NOT NULL, vault_id TEXT, sealed_key BLOB, blob TEXT
  );

  CREATE TABLE vaults (id TEXT PRIMARY KEY, vault TEXT NOT NULL);
  CREATE TABLE adopted_keys (vault_id TEXT, under_id TEXT, sealed_key TEXT NOT NULL, PRIMARY KEY (vault_id, under_id));

  -- Work that a write leaves for later, kept here so that it resumes after a kill.
  CREATE TABLE unindexed (seq INTEGER PRIMARY KEY);
  CREATE TABLE unsettled (seq INTEGER PRIMARY KEY);

  CREATE VIRTUAL TABLE search USING fts5 (title, body, tokenize = 'ascii');
  INSERT INTO search (search, rank) VALUES ('secure-delete', 1);
`;

/** Append only: a database's `user_version` is the number of these that it has had. */
const MIGRATIONS = [LIBRARY_TABLES + SYNC_TABLES];

export function prepareDatabase(database: Database): void {
  const version = database.get<{ user_version: number }>('PRAGMA user_version')?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new AppError('core.newerData');
  database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;');
  MIGRATIONS.slice(version).forEach((script, index) =>
    transact(database, () => database.exec(`${script}; PRAGMA user_version = ${version + index + 1};`)),
  );
}
