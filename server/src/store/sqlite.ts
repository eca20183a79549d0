import Sqlite from 'better-sqlite3';
import { sql, SqliteAdapter, SqliteDialect } from 'kysely';
import type { Dialect, Kysely, MigrationLockOptions, SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './schema';

const KEPT_SQL_LENGTH = 100_000;

/** Kysely assumes that SQLite cannot roll back a migration, and would leave a failed one half applied. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }

  /** Writing first makes a second process that starts at the same moment wait, rather than fail. */
  override async acquireMigrationLock(
    db: Kysely<unknown>,
    { lockTable }: MigrationLockOptions,
  ): Promise<void> {
    await sql`update ${sql.table(lockTable)} set is_locked = 0`.execute(db);
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file);
  switchToWal(database);
  // WAL's default lets a power cut take back an acknowledged save.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const dialect = new SqliteDialect({ database: reusingStatements(database) });
  return Object.assign(dialect, { createAdapter: () => new AtomicSqliteAdapter() });
}

/** Kysely compiles a statement anew for each query. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: KEPT_SQL_LENGTH,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => database.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => database.close() };
}

/** When two processes open a new file at once, SQLite turns one away without the usual wait. */
function switchToWal(database: Sqlite.Database, retries = 3): void {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (!retries || !isBusy(error)) throw error;
    switchToWal(database, retries - 1);
  }
}

/** Keeps every other process out until the store is closed. False if one has it open. */
export async function claimAlone(db: Db): Promise<boolean> {
  try {
    for (const step of [
      'pragma busy_timeout = 0',
      'pragma locking_mode = exclusive',
      'begin exclusive',
      'commit',
    ]) {
      await sql.raw(step).execute(db);
    }
    return true;
  } catch (error) {
    if (isBusy(error)) return false;
    throw error;
  }
}

const isBusy = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
