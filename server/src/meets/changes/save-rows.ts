import type { ParsedBody } from '@tfr/contract';
import { competitorKey, definedFields, findById, partsOf, type MeetEvent } from '@tfr/rules';
import { checkPlaces, checkRow, withFirstMark } from '@tfr/rules/scoring';
import { deletionNotes } from '@tfr/timing-files';
import { dequal } from 'dequal';
import { conflict, invalid, notFound, refuseFaults, type Fault } from '../../refusal';
import { existing, type Change } from '../change';
import { dropFrom, editList, put, putIn, type Edit, type StoredMeet, type StoredRow } from '../edits';
import { checkCompetitor } from './competitors';
import { remember } from './import-notes';
import { repeatedIds } from './repeated-ids';
import { refuseClashes, rowFault, type ChangedRow } from './row-clashes';

type SaveBody = ParsedBody<'POST /events/:id/results'>;

/** `seq` and `imported` come only from the server's own code. Left out, they keep their stored values. */
export type RowInput = SaveBody['rows'][number] & Partial<Pick<StoredRow, 'seq' | 'imported'>>;

export interface RowsToSave extends Omit<SaveBody, 'rows'> {
  rows: RowInput[];
}

/** A timer's own save. What they delete is noted, so that importing its file again does not bring it back. */
export const saveRows =
  (eventId: string, save: RowsToSave): Change =>
  (stored, context) => {
    const deleted = (save.deleteIds ?? []).flatMap((id) => findById(stored.rows[eventId] ?? [], id) ?? []);
    return [...putRows(eventId, save)(stored, context), ...remember(deletionNotes(eventId, deleted))(stored)];
  };

export const putRows =
  (eventId: string, { rows: inputs, deleteIds = [], baseVersion }: RowsToSave): Change =>
  (stored, { now, itemVersions, newId }) => {
    const event = existing(stored, 'events', eventId);
    const held = stored.rows[eventId] ?? [];
    const rows = asStored(inputs, held, newId);
    const doomed = new Set(deleteIds);
    refuseFaults(repeatedIds(rows, 'rows'));
    if (rows.some(({ id }) => doomed.has(id)))
      throw invalid('deleteIds', 'A row cannot be both saved and deleted');

    const changed = rows
      .map((row, index) => ({ index, row, baseVersion: inputs[index]?.baseVersion ?? baseVersion }))
      .filter(({ row }) => !sameTyping(row, findById(held, row.id)));
    const deleted = deleteIds.flatMap((id, index) => {
      const row = findById(held, id);
      return row ? [{ index, row, baseVersion }] : [];
    });
    // A repeat succeeds, even if the event has become official since the first try.
    if (!changed.length && !deleted.length && event.status === 'official') return [];
    if (changed.length || deleted.length) refuseClosedEvent(stored, event);
    refuseFaults(changed.flatMap((line) => rowFaults(stored, event, line)));

    const inserted = changed.filter(({ index, row }) => inputs[index]?.insert && !findById(held, row.id));
    const bystanders = inserted.length ? held.filter(({ id }) => !findById(rows, id) && !doomed.has(id)) : [];
    const edits = [
      ...[...rows, ...makeRoom(bystanders, inserted)].map((row) => putIn('rows', eventId, row)),
      ...deleted.map(({ row }) => dropFrom('rows', eventId, row.id)),
    ];
    const next = editList(held, edits);
    refuseClashes(stored, event, { changed, deleted, next }, itemVersions.rows[eventId]);
    refuseFaults(placeFaults(stored, event, changed, next));
    return [...edits, ...(changed.length ? started(stored, event, now) : [])];
  };

export const editRow =
  (eventId: string, id: string, fields: ParsedBody<'PUT /results/:id'>): Change =>
  (stored, context) => {
    const row = findById(stored.rows[eventId] ?? [], id);
    if (!row) throw notFound('result');
    const edited = { ...row, ...fields, id };
    return saveRows(eventId, { rows: [{ ...edited, athleteId: edited.athleteId ?? undefined }] })(
      stored,
      context,
    );
  };

export const restoreRows =
  (eventId: string, past: StoredRow[]): Change =>
  (stored, context) => {
    const held = stored.rows[eventId] ?? [];
    const rows = past.map((row) => ({
      ...row,
      athleteId: row.athleteId ?? undefined,
      imported: findById(held, row.id)?.imported ?? row.imported,
    }));
    const deleteIds = held.filter(({ id }) => !findById(past, id)).map(({ id }) => id);
    return saveRows(eventId, { rows, deleteIds })(stored, context);
  };

/** One spelling for each row, so that a repeated save equals the stored one. */
function asStored(inputs: RowInput[], held: StoredRow[], newId: () => string): StoredRow[] {
  let nextSeq = held.reduce((highest, { seq }) => Math.max(highest, seq + 1), 0);
  const needsIds = inputs.some(({ id }) => !id);
  const byCompetitor = new Map(needsIds ? held.map((row) => [competitorKey(row), row]) : []);

  return inputs.map((input) => {
    const typed = typedFields(input);
    // A row sent again with no id is known by being the same in every field.
    const twin = byCompetitor.get(competitorKey(input));
    const id = input.id ?? (twin && dequal(typed, typedFields(twin)) ? twin.id : newId());
    const old = findById(held, id);
    const seq = input.seq ?? old?.seq ?? nextSeq++;
    return definedFields({ id, seq, ...typed, imported: input.imported ?? old?.imported });
  });
}

function typedFields(row: Omit<StoredRow, 'id' | 'seq'>): Omit<StoredRow, 'id' | 'seq' | 'imported'> {
  const { athleteId, relay, markText, place, wind, heat, lane, heatPlace, multiPoints } = row;
  return definedFields({
    athleteId,
    relay,
    markText,
    place,
    wind,
    heat,
    lane,
    heatPlace,
    multiPoints,
    tied: row.tied || undefined,
    exhibition: row.exhibition || undefined,
    nonScoring: row.nonScoring || undefined,
    note: row.note || undefined,
    attempts: row.attempts?.length ? row.attempts.map(definedFields) : undefined,
    splits: row.splits?.length ? row.splits.toSorted((a, b) => a.mile - b.mile) : undefined,
  });
}

const sameTyping = (row: StoredRow, old: StoredRow | undefined): boolean =>
  old !== undefined && row.seq === old.seq && dequal(typedFields(row), typedFields(old));

function refuseClosedEvent(stored: StoredMeet, event: MeetEvent): void {
  if (event.status === 'official') {
    throw conflict('official', `${event.name} is official; reopen it to change its results`);
  }
  if (event.kind === 'multi' && partsOf(event, stored.events).length) {
    throw invalid('rows', `${event.name} takes its totals from its parts; enter the marks there`);
  }
}

const rowFaults = (stored: StoredMeet, event: MeetEvent, line: ChangedRow): Fault[] =>
  [...checkCompetitor(line.row, stored), ...checkRow(event, line.row)].map(({ field, message }) =>
    rowFault(stored, line, field, message),
  );

/** The request's rows hold their places as sent; the event's other rows move down around the inserted ones. */
function makeRoom(bystanders: StoredRow[], inserted: ChangedRow[]): StoredRow[] {
  const taken = inserted.flatMap(({ row }) => row.place ?? []).sort((a, b) => a - b);
  return bystanders.flatMap((row) => {
    if (row.place === undefined) return [];
    const place = taken.reduce((moved, from) => (moved >= from ? moved + 1 : moved), row.place);
    return place === row.place ? [] : [{ ...row, place }];
  });
}

function placeFaults(
  stored: StoredMeet,
  event: MeetEvent,
  changed: ChangedRow[],
  next: StoredRow[],
): Fault[] {
  const problems = checkPlaces(event, next);
  const changedById = new Map(changed.map((line) => [line.row.id, line]));
  const ofRequest = problems.flatMap(({ rowId, field, message }) => {
    const line = changedById.get(rowId);
    return line ? [rowFault(stored, line, field, message)] : [];
  });
  if (ofRequest.length) return ofRequest;
  // A new tie can use up the place of a row that the request does not name.
  const culprit = changed.find(({ row }) => row.tied) ?? changed[0];
  return problems
    .slice(0, 1)
    .map(({ field, message }) =>
      culprit ? rowFault(stored, culprit, field, message) : { path: 'rows', message },
    );
}

function started(stored: StoredMeet, event: MeetEvent, now: string): Edit[] {
  const multi = findById(stored.events, event.parentMultiId);
  return [event, ...(multi ? [multi] : [])]
    .filter(({ status }) => status === 'scheduled')
    .map((each) => put('events', withFirstMark(each, now)));
}
