import { schoolIdOf, type Entry, type ResultRow, type Roster } from '@tfr/rules';
import { overallItems, type OverallItem } from '../results/resultItems';

export type RaceItem = OverallItem | { key: string; type: 'finishers' | 'onCourse'; count: number };

/** A race's list, for one school or for all, with a heading over its finishers and over those still running. */
export function raceItems(
  allRows: ResultRow[],
  allEntries: Entry[],
  schoolId: string | undefined,
  roster: Roster,
  mostRows: number,
): RaceItem[] {
  const rows = schoolId ? allRows.filter((row) => row.schoolId === schoolId) : allRows;
  const entries = schoolId
    ? allEntries.filter((entry) => schoolIdOf(entry, roster) === schoolId)
    : allEntries;
  const items: RaceItem[] = overallItems(rows.slice(0, mostRows), entries);

  for (const [type, status] of [
    ['finishers', 'ok'],
    ['onCourse', 'pending'],
  ] as const) {
    const first = items.findIndex((item) => item.type === 'result' && item.row.status === status);
    if (first >= 0)
      items.splice(first, 0, { key: type, type, count: rows.filter((row) => row.status === status).length });
  }
  return items;
}
