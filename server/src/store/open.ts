import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, type Dialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { migrations } from './migrations';
import { isPostgres, postgresDialect } from './postgres';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** The first that is given wins. */
export interface StoreLocation {
  inMemory?: boolean;
  databaseUrl?: string;
  dataDir?: string;
}

export const SQLITE_FILE = 'results.sqlite';
const POSTGRES_DISK_FULL = '53100';

/** Opens the store and brings its tables up to date. With `silenceMs`, no query waits longer for PostgreSQL. */
export async function openStore(location: StoreLocation, silenceMs?: number): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: dialectFor(location) });
  const provider = { getMigrations: async (): Promise<typeof migrations> => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error && !(silenceMs && isPostgres(db))) return db;
  await db.destroy();
  if (error) throw error;
  // The limit starts only now, since a migration may rightly take long.
  return new Kysely<Tables>({ dialect: dialectFor(location, silenceMs) });
}

/** Whether the store failed, as on a full disk or a lost connection, rather than our own code. */
export const isStoreFailure = (error: Error): boolean =>
  error instanceof Sqlite.SqliteError ||
  error instanceof pg.DatabaseError ||
  // Sockets fail with system errors, and pg reports a lost connection as a plain Error.
  error instanceof AggregateError ||
  'syscall' in error ||
  (error.name === 'Error' && /connect/i.test(error.message));

export const isDiskFull = (error: Error): boolean =>
  'code' in error && (error.code === 'SQLITE_FULL' || error.code === POSTGRES_DISK_FULL);

function dialectFor({ inMemory, databaseUrl, dataDir }: StoreLocation, silenceMs?: number): Dialect {
  if (inMemory) return sqliteDialect(':memory:');
  if (databaseUrl) return postgresDialect(databaseUrl, silenceMs);
  if (!dataDir) throw new Error('The store needs a dataDir, a databaseUrl or inMemory');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return sqliteDialect(join(dataDir, SQLITE_FILE));
}
