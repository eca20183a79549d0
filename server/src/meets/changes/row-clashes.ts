import { competitorKey, findById, type MeetEvent } from '@tfr/rules';
import { deriveEvent, repeatedCompetitors } from '@tfr/rules/scoring';
import { describeFaults, Refusal, type Fault } from '../../refusal';
import type { StoredMeet, StoredRow } from '../edits';
import { lineName } from './competitors';

/** A row of a request that differs from what is stored. */
export interface ChangedRow {
  index: number;
  row: StoredRow;
  baseVersion: number | undefined;
}

export interface RowChanges {
  changed: ChangedRow[];
  deleted: { index: number; row: StoredRow; baseVersion: number | undefined }[];
  /** The whole event as it would be stored. */
  next: StoredRow[];
}

export const rowFault = (
  stored: StoredMeet,
  { index, row }: ChangedRow,
  field: string,
  message: string,
): Fault => ({
  path: `rows.${index}.${field}`,
  subject: lineName('Row', index, row, stored),
  message,
});

/** Refuses a save that would overwrite what its timer has not seen, or give one competitor two rows. */
export function refuseClashes(
  stored: StoredMeet,
  event: MeetEvent,
  { changed, deleted, next }: RowChanges,
  rowVersions: ReadonlyMap<string, number> | undefined,
): void {
  const held = stored.rows[event.id] ?? [];
  const isBehind = ({ row, baseVersion }: ChangedRow): boolean =>
    baseVersion !== undefined && (rowVersions?.get(row.id) ?? 0) > baseVersion;
  const faults: Fault[] = [];
  const runInto = new Set<string>();
  const deletedIds: string[] = [];

  for (const line of changed.filter(isBehind)) {
    const isGone = !findById(held, line.row.id);
    if (isGone) deletedIds.push(line.row.id);
    else runInto.add(line.row.id);
    faults.push(
      rowFault(stored, line, 'id', `This row was ${isGone ? 'deleted' : 'changed'} on another device`),
    );
  }
  for (const { index, row } of deleted.filter(isBehind)) {
    runInto.add(row.id);
    faults.push({ path: `deleteIds.${index}`, message: 'A row to be deleted was changed on another device' });
  }
  const changedById = new Map(changed.map((line) => [line.row.id, line]));
  const bringsSomeone = changed.some(
    ({ row }) => competitorKey(row) !== competitorKey(findById(held, row.id) ?? {}),
  );
  for (const { id } of bringsSomeone ? repeatedCompetitors(next).flat() : []) {
    const line = changedById.get(id);
    const field = event.relay ? 'relay' : 'athleteId';
    if (line) faults.push(rowFault(stored, line, field, `There is already a row for them in ${event.name}`));
    else runInto.add(id);
  }
  if (!faults.length) return;

  const rows = deriveEvent(event, held, stored.meet, stored).rows.filter(({ id }) => runInto.has(id));
  throw new Refusal(409, {
    ...describeFaults(faults),
    code: 'clash',
    rows,
    deletedIds,
    version: event.version,
  });
}
