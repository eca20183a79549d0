import type { PreviewLine } from '@tfr/contract';
import { competitorKey, competitorName, definedFields, findById, markOf, measureOf } from '@tfr/rules';
import type { MeetEvent, Roster } from '@tfr/rules';
import { checkPlaces, checkRow } from '@tfr/rules/scoring';
import {
  baselineOf,
  deletionKey,
  describeFields,
  differingFields,
  keepHandEdits,
  withUnsaid,
} from './hand-edits';
import type { HeldRow, Imported, Planning } from './planning';

export interface MergedRows {
  /** Rows that are new, changed, or have a new baseline. */
  rows: HeldRow[];
  deleteIds: string[];
  lines: Pick<PreviewLine, 'kind' | 'text'>[];
  /** What to remember once these rows are saved. */
  memory: [key: string, value: string][];
}

export interface Replacement {
  rows: Imported[];
  /** Whether the file speaks for this heat, so that a row which it lacks has gone. */
  covers: (heat: number | undefined) => boolean;
  /** Why nothing may be removed, if so. */
  keepReason?: string;
}

/** Replaces the file's heats in an event, and keeps what the timer changed by hand. */
export function mergeRows(
  planning: Planning,
  event: MeetEvent,
  file: Replacement,
  roster: Roster,
): MergedRows {
  const {
    meet,
    overwrite,
    newId,
    file: { format },
  } = planning.input;
  const held: HeldRow[] = meet.rows[event.id] ?? [];
  const measure = measureOf(event);
  const byCompetitor = new Map(held.map((row) => [competitorKey(row), row]));
  const byBaseline = new Map(held.map((row) => [competitorKey(baselineOf(row) ?? {}), row]));
  const next = new Map(held.map((row) => [row.id, row]));
  const unmatched = new Set(held);
  const lines: MergedRows['lines'] = [];
  const memory: MergedRows['memory'] = [];
  const tell = (kind: PreviewLine['kind'], row: Imported, text: string): void =>
    void lines.push({ kind, text: `${competitorName(row, roster)}: ${text}` });
  const shown = ({ markText }: Imported): string => markOf(markText, measure).text || 'splits so far';
  let nextSeq = held.reduce((highest, { seq }) => Math.max(highest, seq + 1), 0);

  for (const given of file.rows) {
    // The timer may have given the row to another athlete since.
    const former = byBaseline.get(competitorKey(given));
    const old = [byCompetitor.get(competitorKey(given)), former].find((row) => row && unmatched.has(row));
    if (!old) {
      // Emptying an event is how a timer starts it again.
      const lostId =
        held.length && !overwrite && (former?.id ?? planning.recall(deletionKey(event.id, given)));
      if (lostId) {
        memory.push([deletionKey(event.id, given), lostId]);
        tell('kept', given, `deleted by hand; the file has ${shown(given)}`);
        continue;
      }
      const id = newId();
      next.set(id, { id, seq: nextSeq++, ...given, imported: given });
      continue;
    }
    unmatched.delete(old);
    const hasRunElsewhere =
      !file.covers(old.heat) && old.heat !== undefined && markOf(given.markText, measure).status === 'dns';
    const wouldLoseMark = file.keepReason && old.markText && !given.markText;
    if (hasRunElsewhere || wouldLoseMark) {
      tell(
        'kept',
        old,
        `${shown(old)} stays; ${hasRunElsewhere ? `it is from heat ${old.heat}` : file.keepReason}`,
      );
      continue;
    }
    const imported = withUnsaid(given, old, format, measure);
    const { row, kept } = overwrite
      ? { row: { ...imported, ...given }, kept: [] }
      : keepHandEdits(imported, old, measure);
    const merged = { ...row, id: old.id, seq: old.seq, imported };
    // The file's splits may not fit a time that was typed by hand.
    if (checkRow(event, merged).length) merged.splits = imported.splits = undefined;
    next.set(old.id, definedFields(merged));
    if (kept.length)
      tell('kept', old, `${describeFields(old, kept)} by hand; the file has ${describeFields(given, kept)}`);
  }

  for (const old of unmatched) {
    const baseline = baselineOf(old);
    if (!baseline || !file.covers(baseline.heat)) continue;
    const isEdited = !overwrite && differingFields(old, baseline).length > 0;
    const keepReason = isEdited ? 'it was changed by hand' : file.keepReason;
    tell(
      keepReason ? 'kept' : 'removed',
      old,
      `${shown(old)} is no longer in the file${keepReason ? `, but ${keepReason}` : ''}`,
    );
    if (keepReason) continue;
    next.delete(old.id);
    memory.push([deletionKey(event.id, baseline), '']);
  }

  const { rows: settled, firstClash } = settlePlaces(event, [...next.values()]);
  if (firstClash)
    lines.push({
      kind: 'note',
      text: `Places clash from ${firstClash} down, so those rows are ranked by mark`,
    });
  const rows = settled.filter((row) => {
    const old = findById(held, row.id);
    const fields = old ? differingFields(row, old) : [];
    if (!old) tell('added', row, shown(row));
    else if (fields.length)
      tell('changed', row, `${describeFields(old, fields)} → ${describeFields(row, fields)}`);
    return !old || fields.length > 0 || differingFields(baselineOf(row), baselineOf(old)).length > 0;
  });
  return { rows, deleteIds: held.flatMap(({ id }) => (next.has(id) ? [] : id)), lines, memory };
}

/** Where places cannot all hold, a file's give way from the first clash down. Typed ones stand. */
export function settlePlaces(event: MeetEvent, rows: HeldRow[]): { rows: HeldRow[]; firstClash?: number } {
  const clashes = checkPlaces(event, rows);
  if (!clashes.length) return { rows };
  const clashPlace = Math.min(...clashes.map(({ rowId }) => findById(rows, rowId)?.place ?? Infinity));
  const withoutPlace = <Row extends Imported>({ place, tied, ...rest }: Row): Omit<Row, 'place' | 'tied'> =>
    rest;
  const from = (firstClash: number): HeldRow[] =>
    rows.map((row) => {
      const baseline = baselineOf(row);
      const givesWay = baseline?.place === row.place && (row.place ?? 0) >= firstClash;
      return baseline && givesWay ? { ...withoutPlace(row), imported: withoutPlace(baseline) } : row;
    });
  // A tie further up may reach down to a typed place.
  const firstClash = checkPlaces(event, from(clashPlace)).length ? 1 : clashPlace;
  return { rows: from(firstClash), firstClash };
}
