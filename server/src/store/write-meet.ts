import { findById, meetProgress } from '@tfr/rules';
import { dequal } from 'dequal';
import { sql } from 'kysely';
import type { StoredEdit } from '../meets/edits';
import type { MeetState } from '../meets/meet-state';
import { invalid } from '../refusal';
import type { ChangesTable, Db, MeetsTable } from './schema';
import { writeSearchTerms } from './write-search-terms';

// Well inside both engines' limits on parameters.
const LINES_PER_STATEMENT = 500;

/** The first statement of a write: it makes other processes wait their turn. Undefined if the meet is gone. */
export async function raiseVersion(trx: Db, meetId: string, ownerId: string): Promise<number | undefined> {
  const raised = await trx
    .updateTable('meets')
    .set((column) => ({ version: column('version', '+', 1) }))
    .where('id', '=', meetId)
    .where('owner_id', '=', ownerId)
    .returning('version')
    .executeTakeFirst();
  return raised?.version;
}

/** False when the id is taken. */
export async function insertMeet(trx: Db, state: MeetState): Promise<boolean> {
  const inserted = await trx
    .insertInto('meets')
    .values({ id: state.id, owner_id: state.ownerId, version: state.version, ...summaryOf(state) })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** False unless it was a draft. */
export async function deleteDraft(db: Db, meetId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('meets')
    .where('id', '=', meetId)
    .where('published', '=', 0)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Writes one version: its items, its lines in the change log and the search index, and the meet's summary. */
export async function writeVersion(
  trx: Db,
  before: MeetState,
  after: MeetState,
  edits: StoredEdit[],
): Promise<void> {
  for (let start = 0; start < edits.length; start += LINES_PER_STATEMENT) {
    const batch = edits.slice(start, start + LINES_PER_STATEMENT);
    await trx
      .insertInto('changes')
      .values(batch.map((edit) => toLine(before, after, edit)))
      .execute();
  }
  await copyToItems(trx, after, edits.length);
  await writeSearchTerms(trx, before.entered, after.entered, edits);
  const summary = summaryOf(after);
  if (!dequal(summary, summaryOf(before))) {
    await trx.updateTable('meets').set(summary).where('id', '=', after.id).execute();
  }
}

/** Clients choose ids, so one that is already another meet's or event's must never be overwritten. */
async function copyToItems(trx: Db, { id, version }: MeetState, lineCount: number): Promise<void> {
  const lines = trx
    .selectFrom('changes')
    .where('changes.meet_id', '=', id)
    .where('changes.version', '=', version);
  const holder = sql`case when kind <> 'events' then event_id end`.as('event_id');
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('items')
    .columns(['kind', 'id', 'meet_id', 'version', 'data', 'event_id'])
    .expression(lines.select(['kind', 'id', 'meet_id', 'version', 'data', holder]))
    .onConflict((clash) =>
      clash
        .columns(['kind', 'id'])
        .doUpdateSet(({ ref }) => ({ version: ref('excluded.version'), data: ref('excluded.data') }))
        .whereRef('items.meet_id', '=', 'excluded.meet_id')
        .whereRef('items.event_id', 'is not distinct from', 'excluded.event_id'),
    )
    .executeTakeFirstOrThrow();
  if (Number(numInsertedOrUpdatedRows) === lineCount) return;

  const taken = await lines
    .innerJoin('items', (join) =>
      join.onRef('items.kind', '=', 'changes.kind').onRef('items.id', '=', 'changes.id'),
    )
    .where((item) => item('items.meet_id', '<>', id).or('items.version', '<>', version))
    .select(['items.id', 'items.event_id'])
    .executeTakeFirstOrThrow();
  throw invalid('id', `The id ${taken.id} belongs to another ${taken.event_id ? 'event' : 'meet'}`);
}

const toJson = (value: object | null | undefined): string | null => (value ? JSON.stringify(value) : null);

/** Every column is given: Kysely builds a statement several times slower once one is missing. */
function toLine({ entered }: MeetState, after: MeetState, edit: StoredEdit): ChangesTable {
  const { kind, id, eventId, version, value } = edit;
  const status = edit.kind === 'events' ? edit.value?.status : undefined;
  const hasMoved = status && status !== (findById(entered.events, id)?.status ?? 'scheduled');
  return {
    kind,
    id,
    meet_id: after.id,
    event_id: hasMoved ? id : eventId,
    version,
    data: toJson(value),
    at: after.entered.meet.updatedAt,
    previous: kind === 'rows' ? toJson(findById(entered.rows[eventId ?? ''] ?? [], id)) : null,
    new_status: hasMoved ? status : null,
  };
}

const summaryOf = ({ view }: MeetState): Omit<MeetsTable, 'id' | 'owner_id' | 'version'> => ({
  published: view.meet.published ? 1 : 0,
  progress: meetProgress(view),
  name: view.meet.name,
  level: view.meet.level,
  venue: view.meet.venue,
  lat: view.meet.lat,
  lng: view.meet.lng,
  time_zone: view.meet.timeZone,
  start_date: view.meet.startDate,
  end_date: view.meet.endDate,
});
