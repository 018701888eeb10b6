// expo-sqlite's native module, on better-sqlite3 in memory. As there, running a statement takes its first
// step only, and a statement that is not read to its end keeps the connection busy.
import Sqlite from 'better-sqlite3';

const toNative = (row: unknown[]) =>
  row.map((value) => (ArrayBuffer.isView(value) ? new Uint8Array(value as Uint8Array).buffer : value));

class NativeStatement {
  statement!: Sqlite.Statement;
  private rows: IterableIterator<unknown> = [].values();

  runSync(_database: unknown, primitives: object, blobs: object) {
    this.resetSync();
    const params = Object.assign([], primitives, blobs);
    if (!this.statement.reader) return { ...this.statement.run(params), firstRowValues: [] };
    this.rows = this.statement.raw().iterate(params);
    return { firstRowValues: toNative(this.rows.next().value ?? []) };
  }

  getAllSync() {
    return [...this.rows].map((row) => toNative(row as unknown[]));
  }

  getColumnNamesSync() {
    return this.statement.columns().map(({ name }) => name);
  }

  resetSync() {
    this.rows.return?.();
  }

  finalizeSync() {
    this.resetSync();
  }
}

class NativeDatabase {
  private sqlite = new Sqlite(':memory:');

  initSync() {}

  execSync(script: string) {
    this.sqlite.exec(script);
  }

  prepareSync(target: NativeStatement, sql: string) {
    target.statement = this.sqlite.prepare(sql);
  }

  closeSync() {
    this.sqlite.close();
  }
}

export default { NativeDatabase, NativeStatement, ensureDatabasePathExistsSync() {} };
