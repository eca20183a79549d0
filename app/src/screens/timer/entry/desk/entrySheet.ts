import type { MeetSnapshot } from '@tfr/contract/feed';
import {
  asTyped,
  competitorKey,
  definedFields,
  measureOf,
  nullsLast,
  oncePer,
  resultOrder,
  type EnteredRow,
  type Entry,
  type MeetEvent,
  type ResultRow,
  type Roster,
  type TypedRow,
} from '@tfr/rules';
import { unitInUse, type KeyedUnit } from '@tfr/rules/entry';
import { checkPlaces, deriveEvent } from '@tfr/rules/scoring';
import { lineOf } from '../../../../services/outbox/changes';
import { isUnsent, type Save } from '../../../../services/outbox/model';
import { rosterWithSaves, rowsWithChanges } from './overlay';

/** One competitor on the sheet, with or without a result. */
export interface Line {
  key: string;
  /** Its id is empty until it has something to save. */
  row: EnteredRow;
  /** A preview, by the same rules that the server will apply. */
  result?: ResultRow;
  unsent?: Save;
  placeProblem?: string;
}

/** An event as its timer sees it: entries, stored rows and unsent work together. */
export interface EntrySheet {
  event: MeetEvent;
  roster: Roster;
  rows: EnteredRow[];
  lines: Line[];
  lineByKey: Map<string, Line>;
  /** This event's saves that the phone's copy of the meet does not show yet. */
  saves: Save[];
  unit: KeyedUnit | undefined;
}

// The rules remember how they read a row by its identity.
const typedOf = oncePer(asTyped);

export const blankRow = ({ athleteId, relay, heat, lane }: Omit<Entry, 'id'>): EnteredRow =>
  definedFields({ id: '', seq: 0, markText: '', athleteId: athleteId ?? undefined, relay, heat, lane });

/** A part with no start list of its own takes those in its multi. */
function expectedIn({ entries, results }: MeetSnapshot, event: MeetEvent): EnteredRow[] {
  const own = entries[event.id] ?? [];
  if (own.length || !event.parentMultiId) return own.map(blankRow);
  const inMulti = [...(entries[event.parentMultiId] ?? []), ...(results[event.parentMultiId]?.rows ?? [])];
  return inMulti.map(({ athleteId }) => blankRow({ athleteId }));
}

// Lines hold still while marks are typed. Only a race in a chute is listed as it finishes.
const byHeatAndLane = (a: Line, b: Line): number =>
  nullsLast(a.row.heat, b.row.heat) || nullsLast(a.row.lane, b.row.lane);
const byFinish = (a: Line, b: Line): number =>
  a.result && b.result ? resultOrder(a.result, b.result) : Number(!a.result) - Number(!b.result);

/** `ofMeet` are the saves that `snapshot` does not show yet. */
export function buildSheet(
  snapshot: MeetSnapshot,
  event: MeetEvent,
  ofMeet: Save[],
  blanks: TypedRow[],
): EntrySheet {
  const saves = ofMeet.filter((save) => save.eventId === event.id);
  const roster = rosterWithSaves(snapshot, ofMeet);
  const stored = snapshot.results[event.id]?.rows.map(typedOf) ?? [];
  const changes = saves.flatMap((save) => save.changes);
  const rows = rowsWithChanges(stored, changes).sort((a, b) => a.seq - b.seq);

  const results = new Map(deriveEvent(event, rows, snapshot.meet, roster).rows.map((row) => [row.id, row]));
  const problems = new Map(checkPlaces(event, rows).map(({ rowId, message }) => [rowId, message]));
  const unsent = new Map(
    saves.filter(isUnsent).flatMap((save) => save.changes.map((change) => [lineOf(change), save] as const)),
  );

  const lineByKey = new Map<string, Line>();
  const put = (row: EnteredRow): void => {
    const key = competitorKey(row);
    const [result, placeProblem] = [results.get(row.id), problems.get(row.id)];
    lineByKey.set(key, { key, row, result, placeProblem, unsent: unsent.get(key) });
  };
  expectedIn(snapshot, event).forEach(put);
  rows.forEach(put);
  for (const blank of blanks) if (!lineByKey.get(competitorKey(blank))?.result) put({ ...blank, seq: 0 });

  const lines = [...lineByKey.values()].sort(event.kind === 'xc' ? byFinish : byHeatAndLane);
  const unit = measureOf(event) === 'distance' ? unitInUse(rows) : undefined;
  return { event, roster, rows, lines, lineByKey, saves, unit };
}

export const resultsInOrder = ({ lines }: EntrySheet): ResultRow[] =>
  lines.flatMap(({ result }) => result ?? []).sort(resultOrder);
