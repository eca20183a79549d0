import { schoolIdOf, type Entry, type ResultRow, type Roster } from '@tfr/rules';
import { overallItems, type OverallItem } from '../results/resultItems';

export type RaceItem = OverallItem | { key: string; type: 'finishers' | 'onCourse'; count: number };

/** A race's list, for one school or for all, with a heading over its finishers and over those still running. */
export function raceItems(
  allRows: ResultRow[],
  allEntries: Entry[],
  schoolId: string | undefined,
  roster: Roster,
): RaceItem[] {
  const rows = schoolId ? allRows.filter((row) => row.schoolId === schoolId) : allRows;
  const entries = schoolId
    ? allEntries.filter((entry) => schoolIdOf(entry, roster) === schoolId)
    : allEntries;
  const items: RaceItem[] = overallItems(rows, entries);

  // The later heading goes in first, so that the earlier one's position still holds.
  for (const [type, status] of [
    ['onCourse', 'pending'],
    ['finishers', 'ok'],
  ] as const) {
    const count = rows.filter((row) => row.status === status).length;
    if (count)
      items.splice(
        rows.findIndex((row) => row.status === status),
        0,
        { key: type, type, count },
      );
  }
  return items;
}
