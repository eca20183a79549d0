import type { EnteredRow, MeetEvent } from '../model/entered';
import type { EventResults, ResultRow } from '../model/view';
import { definedFields, groupBy, sum } from '../util/collections';

export interface PartResults {
  part: MeetEvent;
  results: EventResults;
}

/** A multi's own rows: each athlete's total over `parts`, which are in schedule order. */
export function multiTotals(multi: MeetEvent, parts: PartResults[]): EnteredRow[] {
  const closedParts = parts
    .filter(({ part, results }) => part.status === 'official' && results.rows.length > 0)
    .map(({ results }) => new Set(results.rows.map((row) => row.athleteId)));
  const byAthlete = groupBy(
    parts.flatMap(({ results }) => results.rows),
    (row) => row.athleteId,
  );

  return [...byAthlete].map(([athleteId, rows], seq) => {
    const skippedPart = closedParts.some((starters) => !starters.has(athleteId));
    return definedFields({
      id: `${multi.id}:${athleteId}`,
      seq,
      athleteId,
      markText: totalText(rows, skippedPart),
      exhibition: rows.some((row) => row.exhibition) || undefined,
      nonScoring: rows.some((row) => row.nonScoring) || undefined,
    });
  });
}

/** Not starting a part ends the contest; no mark in a part only scores nothing. */
function totalText(rows: ResultRow[], skippedPart: boolean): string {
  const started = rows.filter((row) => row.status !== 'dns');
  if (started.length === 0) return 'DNS';
  if (skippedPart || started.length < rows.length) return 'DNF';
  return String(sum(rows.map((row) => row.multiPoints ?? 0)));
}
