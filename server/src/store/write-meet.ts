import { findById, meetProgress } from '@tfr/rules';
import { dequal } from 'dequal';
import type { StoredEdit } from '../meets/edits';
import type { MeetState } from '../meets/meet-state';
import { invalid } from '../refusal';
import type { ChangesTable, Db, ItemsTable, MeetsTable } from './schema';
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
    const lines = batch.map((edit) => ({ edit, item: toItem(after.id, edit) }));
    await upsertItems(
      trx,
      lines.map(({ item }) => item),
    );
    const at = after.entered.meet.updatedAt;
    await trx
      .insertInto('changes')
      .values(lines.map(({ edit, item }) => ({ at, ...item, ...historyColumns(before, edit) })))
      .execute();
  }
  await writeSearchTerms(trx, before.entered, after.entered, edits);
  const summary = summaryOf(after);
  if (!dequal(summary, summaryOf(before))) {
    await trx.updateTable('meets').set(summary).where('id', '=', after.id).execute();
  }
}

/** Clients choose ids, so one that is already another meet's or event's must never be overwritten. */
async function upsertItems(trx: Db, items: ItemsTable[]): Promise<void> {
  const written = await trx
    .insertInto('items')
    .values(items)
    .onConflict((clash) =>
      clash
        .columns(['kind', 'id'])
        .doUpdateSet(({ ref }) => ({ version: ref('excluded.version'), data: ref('excluded.data') }))
        .whereRef('items.meet_id', '=', 'excluded.meet_id')
        .whereRef('items.event_id', 'is not distinct from', 'excluded.event_id'),
    )
    .returning(['kind', 'id'])
    .execute();
  if (written.length === items.length) return;
  const taken = items.find(({ kind, id }) => !written.some((item) => item.kind === kind && item.id === id));
  throw invalid('id', `The id ${taken?.id} belongs to another ${taken?.event_id ? 'event' : 'meet'}`);
}

const toJson = (value: object | null | undefined): string | null => (value ? JSON.stringify(value) : null);

const toItem = (meetId: string, { kind, id, eventId, version, value }: StoredEdit): ItemsTable => ({
  kind,
  id,
  meet_id: meetId,
  event_id: eventId,
  version,
  data: toJson(value),
});

function historyColumns({ entered }: MeetState, edit: StoredEdit): Partial<ChangesTable> {
  if (edit.kind === 'rows')
    return { previous: toJson(findById(entered.rows[edit.eventId ?? ''] ?? [], edit.id)) };
  if (edit.kind !== 'events' || !edit.value) return {};
  const oldStatus = findById(entered.events, edit.id)?.status ?? 'scheduled';
  return oldStatus === edit.value.status ? {} : { event_id: edit.id, new_status: edit.value.status };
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
