import type { MeetSnapshot } from '@tfr/contract/feed';
import { findById, groupBy, partsOf, type EventResults, type MeetEvent, type ResultRow } from '@tfr/rules';
import { checkPublish, deriveEvent, placesAgainstMarks } from '@tfr/rules/scoring';
import type { EntrySheet } from '../desk/entrySheet';

/** What publishing would make official, and what stands in its way. */
export interface PublishPreview {
  results: EventResults;
  /** Equal field marks with points at stake, a group for each place. */
  undecided: ResultRow[][];
  unfinished: { row: ResultRow; message: string }[];
  againstMarks: [ahead: ResultRow, behind: ResultRow][];
  openParts: MeetEvent[];
  unmarkedEntries: number;
  isBlocked: boolean;
}

export function previewPublish(
  { event, rows, roster, lines }: EntrySheet,
  snapshot: MeetSnapshot,
): PublishPreview {
  const official = { ...event, status: 'official' } as const;
  const results = deriveEvent(official, rows, snapshot.meet, roster);
  const problems = checkPublish(official, results).flatMap(({ rowId, field, message }) => {
    const row = findById(results.rows, rowId);
    return row ? { row, field, message } : [];
  });
  const placesAtStake = new Set(
    problems.filter(({ field }) => field === 'place').map(({ row }) => row.place),
  );
  const level = results.rows.filter(({ place }) => placesAtStake.has(place));
  const openParts = partsOf(event, snapshot.events).filter(({ status }) => status !== 'official');
  return {
    results,
    undecided: [...groupBy(level, ({ place }) => place).values()],
    unfinished: problems.filter(({ field }) => field !== 'place'),
    againstMarks: placesAgainstMarks(official, results),
    openParts,
    unmarkedEntries: lines.filter(({ result }) => !result).length,
    isBlocked: problems.length + openParts.length > 0,
  };
}
