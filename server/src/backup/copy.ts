// The one way that a store's contents travel: out of a store or a file, into a file or a store.
import { newEpochVersion } from '@tfr/contract/feed';
import { groupBy } from '@tfr/rules';
import { sql } from 'kysely';
import { isPostgres } from '../store/postgres';
import type { Db, Tables } from '../store/schema';

export type TableName = keyof Tables;

/** Every table, each after those that it refers to. One that is left out is a type error. */
export const TABLES = Object.keys({
  timers: true,
  tokens: true,
  meets: true,
  items: true,
  changes: true,
  search_terms: true,
} satisfies Record<TableName, true>) as [TableName, ...TableName[]];

export type Batch = { [Table in TableName]: { table: Table; rows: Tables[Table][] } }[TableName];
export type Contents = AsyncIterable<Batch>;

// Well inside both engines' limits on parameters.
const ROWS_PER_BATCH = 500;

/** Hands `job` the whole store as it was at one instant. Servers go on writing meanwhile. */
export const withContents = <T>(db: Db, job: (contents: Contents) => Promise<T>): Promise<T> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((trx) => job(batchesOf(trx)));

async function* batchesOf(trx: Db): Contents {
  for (const table of TABLES) {
    const rows: unknown[] = [];
    for await (const row of trx.selectFrom(table).selectAll().stream(ROWS_PER_BATCH)) {
      if (rows.push(row) === ROWS_PER_BATCH) yield { table, rows: rows.splice(0) } as Batch;
    }
    if (rows.length) yield { table, rows } as Batch;
  }
}

/** All or nothing. Every meet starts a new epoch, which makes servers and phones load it again. */
export const replaceContents = (db: Db, contents: Contents, nowMs = Date.now()): Promise<void> =>
  db.transaction().execute(async (trx) => {
    await holdOffWriters(trx);
    const timers = await trx.selectFrom('timers').selectAll().execute();
    const tokens = await trx.selectFrom('tokens').selectAll().execute();
    const meets = await trx.selectFrom('meets').select(['id', 'version']).execute();
    const versions = new Map(meets.map(({ id, version }) => [id, version]));

    for (const table of TABLES.toReversed()) await trx.deleteFrom(table).execute();
    for await (const batch of contents) {
      startEpoch(batch, versions, nowMs);
      await trx.insertInto(batch.table).values(batch.rows).execute();
    }
    await keepCredentials(trx, timers, tokens);
  });

async function holdOffWriters(trx: Db): Promise<void> {
  const tables = sql.join(TABLES.map((table) => sql.table(table)));
  // SQLite locks the whole store at a transaction's first write.
  if (isPostgres(trx)) await sql`lock table ${tables} in share row exclusive mode`.execute(trx);
  else await sql`delete from timers where false`.execute(trx);
}

/**
 * Every item counts as changed in the new epoch. A save that was based on any earlier version, even one that
 * the backup never saw, then clashes rather than overwrites.
 */
function startEpoch({ table, rows }: Batch, versions: Map<string, number>, nowMs: number): void {
  if (table === 'meets') {
    for (const meet of rows) {
      meet.version = newEpochVersion(nowMs, Math.max(meet.version, versions.get(meet.id) ?? 0));
      versions.set(meet.id, meet.version);
    }
  } else if (table === 'items') {
    for (const item of rows) {
      const version = (item.version = versions.get(item.meet_id) ?? item.version);
      if (item.kind === 'events' && item.data)
        item.data = JSON.stringify({ ...JSON.parse(item.data), version });
    }
  }
}

/** Going back in time must not bring back a changed password or an ended sign-in, nor end one in use. */
async function keepCredentials(
  trx: Db,
  timers: Tables['timers'][],
  tokens: Tables['tokens'][],
): Promise<void> {
  const tokensOf = groupBy(tokens, (token) => token.timer_id);
  for (const { id, password_hash } of timers) {
    const kept = await trx
      .updateTable('timers')
      .set({ password_hash })
      .where('id', '=', id)
      .executeTakeFirst();
    if (!kept.numUpdatedRows) continue;
    await trx.deleteFrom('tokens').where('timer_id', '=', id).execute();
    for (const token of tokensOf.get(id) ?? []) await trx.insertInto('tokens').values(token).execute();
  }
}
