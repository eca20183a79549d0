import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import type { Dialect, MigrationLockOptions } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { migrations } from './migrations';
import type { Db, Tables } from './schema';

/** The first that is given wins. */
export interface StoreLocation {
  inMemory?: boolean;
  databaseUrl?: string;
  dataDir?: string;
}

export const SQLITE_FILE = 'results.sqlite';
const POSTGRES_TIMEOUT_MS = 5_000;

/** Opens the store and brings its tables up to date. */
export async function openStore(location: StoreLocation): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: dialectFor(location) });
  const provider = { getMigrations: async (): Promise<typeof migrations> => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}

/** Whether the store failed, as on a full disk or a lost connection, rather than our own code. */
export const isStoreFailure = (error: Error): boolean =>
  error instanceof Sqlite.SqliteError ||
  error instanceof pg.DatabaseError ||
  // Sockets fail with system errors, and pg reports a lost connection as a plain Error.
  error instanceof AggregateError ||
  'syscall' in error ||
  (error.name === 'Error' && /connect/i.test(error.message));

function dialectFor({ inMemory, databaseUrl, dataDir }: StoreLocation): Dialect {
  if (inMemory) return sqlite(':memory:');
  if (databaseUrl) return postgres(databaseUrl);
  if (!dataDir) throw new Error('The store needs a dataDir, a databaseUrl or inMemory');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return sqlite(join(dataDir, SQLITE_FILE));
}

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

function sqlite(file: string): Dialect {
  const database = new Sqlite(file);
  switchToWal(database);
  // WAL's default lets a power cut take back an acknowledged save.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return Object.assign(new SqliteDialect({ database }), { createAdapter: () => new AtomicSqliteAdapter() });
}

/** When two processes open a new file at once, SQLite turns one away without the usual wait. */
function switchToWal(database: Sqlite.Database, retries = 3): void {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (!retries || !(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    switchToWal(database, retries - 1);
  }
}

function postgres(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
  });
  // A dropped connection fails its query and leaves the pool; unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
