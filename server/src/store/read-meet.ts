import type { ItemKind, StoredEdit } from '../meets/edits';
import type { Db, ItemsTable } from './schema';

const ITEM_COLUMNS = ['kind', 'id', 'event_id', 'version', 'data'] as const;

const toEdit = ({ kind, id, event_id, version, data }: Omit<ItemsTable, 'meet_id'>): StoredEdit => ({
  kind,
  id,
  eventId: event_id,
  version,
  value: data === null ? null : JSON.parse(data),
});

export interface MeetHead {
  ownerId: string;
  version: number;
}

/** One statement, so that the items and the version agree while another process writes. */
export async function readMeet(
  db: Db,
  meetId: string,
): Promise<(MeetHead & { items: StoredEdit[] }) | undefined> {
  const items = await db
    .selectFrom('items')
    .innerJoin('meets', 'meets.id', 'items.meet_id')
    .select(ITEM_COLUMNS.map((column) => `items.${column}` as const))
    .select(['meets.owner_id', 'meets.version as meet_version'])
    .where('items.meet_id', '=', meetId)
    .execute();
  const [first] = items;
  return first && { ownerId: first.owner_id, version: first.meet_version, items: items.map(toEdit) };
}

/** The edits of the versions after `from`, up to and including `to`, oldest first. */
export async function readChanges(db: Db, meetId: string, from: number, to: number): Promise<StoredEdit[]> {
  const lines = await db
    .selectFrom('changes')
    .select(ITEM_COLUMNS)
    .where('meet_id', '=', meetId)
    .where('version', '>', from)
    .where('version', '<=', to)
    .orderBy('version')
    .execute();
  return lines.map(toEdit);
}

/** The edits that take a meet from the end of `edits` back to `version`, where they start. */
export async function readUndoing(
  db: Db,
  meetId: string,
  version: number,
  edits: StoredEdit[],
): Promise<StoredEdit[]> {
  const log = db.selectFrom('changes').where('meet_id', '=', meetId);
  const earlier = await log
    .select(ITEM_COLUMNS)
    .where('version', '<=', version)
    .where('id', 'in', log.select('id').where('version', '>', version))
    .orderBy('version')
    .execute();
  const byItem = <Line extends { kind: string; id: string }>(lines: Line[]): Map<string, Line> =>
    new Map(lines.map((line) => [`${line.kind} ${line.id}`, line]));
  const lastLines = byItem(earlier);
  return [...byItem(edits)].map(([item, edit]) => {
    const line = lastLines.get(item);
    return line ? toEdit(line) : { ...edit, value: null };
  });
}

export async function readVersions(db: Db, meetIds: string[]): Promise<Map<string, number>> {
  if (!meetIds.length) return new Map();
  const meets = await db.selectFrom('meets').select(['id', 'version']).where('id', 'in', meetIds).execute();
  return new Map(meets.map(({ id, version }) => [id, version]));
}

export interface ItemHome {
  meetId: string;
  eventId: string | null;
}

/** Finds deleted items too, so that deleting one again can succeed. */
export const locateItem = (db: Db, kind: ItemKind, id: string): Promise<ItemHome | undefined> =>
  db
    .selectFrom('items')
    .select(['meet_id as meetId', 'event_id as eventId'])
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
