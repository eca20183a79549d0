import { PostgresAdapter, PostgresDialect, type Dialect, type QueryExecutorProvider } from 'kysely';
import { Socket } from 'node:net';
import pg from 'pg';
import Cursor from 'pg-cursor';

const CONNECT_MS = 5_000;

export const isPostgres = (db: QueryExecutorProvider): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** With `silenceMs`, both ends give up on a connection that has gone quiet, as when a cable is pulled. */
export const connectionSettings = (connectionString: string, silenceMs = 0): pg.ClientConfig => ({
  connectionString,
  application_name: 'track-field-results',
  keepAlive: true,
  connectionTimeoutMillis: CONNECT_MS,
  // Otherwise a process that vanished in mid-save would keep its meet locked.
  idle_in_transaction_session_timeout: silenceMs,
  stream() {
    const socket = new Socket();
    return socket.setTimeout(silenceMs, () => socket.destroy());
  },
});

export function postgresDialect(connectionString: string, silenceMs?: number): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...connectionSettings(connectionString, silenceMs), types });
  // A dropped connection fails its query and leaves the pool; unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool, cursor: Cursor });
}
