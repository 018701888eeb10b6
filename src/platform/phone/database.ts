import { openDatabaseSync, type SQLiteStatement } from 'expo-sqlite';
import type { Database, SqlValue } from '@/core/ports';
import { memoize } from '../shared/memoize';
import { DATABASE_FILE } from '../shared/names';

export function openDatabase(folderUri: string): Database {
  // The library's own clean-up also finalises FTS5's internal statements, which crashes on closing.
  const sqlite = openDatabaseSync(DATABASE_FILE, { finalizeUnusedStatementsBeforeClosing: false }, folderUri);
  const statements = new Map<string, SQLiteStatement>();
  const prepared = memoize((sql) => sqlite.prepareSync(sql), statements);

  // Always read to the end: a statement left part-way would hold its transaction open.
  function all<Row>(sql: string, params: SqlValue[] = []): Row[] {
    return prepared(sql).executeSync<Row>(params).getAllSync();
  }

  return {
    exec: (script) => sqlite.execSync(script),
    run: (sql, params) => void all(sql, params),
    get: <Row>(sql: string, params?: SqlValue[]) => all<Row>(sql, params)[0],
    all,
    close() {
      statements.forEach((statement) => statement.finalizeSync());
      sqlite.closeSync();
    },
  };
}
