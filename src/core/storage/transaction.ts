import type { Database } from '../ports';

/** Runs synchronous work atomically. It may be nested. */
export function transact<Result>(database: Database, work: () => Result): Result {
  database.run('SAVEPOINT work');
  try {
    const result = work();
    database.run('RELEASE work');
    return result;
  } catch (error) {
    try {
      database.exec('ROLLBACK TO work; RELEASE work;');
    } catch {
      // On a full disk SQLite has rolled back already, and the first error is the one to tell.
    }
    throw error;
  }
}
