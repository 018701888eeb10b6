import Sqlite from 'better-sqlite3';
import type { Database, SqlValue } from '@/core/ports';
import { memoize } from '../shared/memoize';

export function openDatabase(file: string): Database {
  const sqlite = new Sqlite(file);
  const prepared = memoize((sql) => sqlite.prepare(sql));
  return {
    exec: (script) => void sqlite.exec(script),
    run: (sql, params = []) => void prepared(sql).run(params),
    get: <Row>(sql: string, params: SqlValue[] = []) => prepared(sql).get(params) as Row | undefined,
    all: <Row>(sql: string, params: SqlValue[] = []) => prepared(sql).all(params) as Row[],
    close: () => void sqlite.close(),
  };
}
