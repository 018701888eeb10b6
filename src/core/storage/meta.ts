import type { Database } from '../ports';

/** One JSON value of this device's own. */
export interface MetaValue<Value> {
  get(): Value;
  set(value: Value): void;
}

export function metaValue<Value>(database: Database, key: string, initial: Value): MetaValue<Value> {
  return {
    get() {
      const row = database.get<{ value: string }>('SELECT value FROM meta WHERE key = ?', [key]);
      return row ? (JSON.parse(row.value) as Value) : initial;
    },
    set(value) {
      database.run('INSERT OR REPLACE INTO meta VALUES (?, ?)', [key, JSON.stringify(value)]);
    },
  };
}
