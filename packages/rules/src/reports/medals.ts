import { isTeam } from '../model/competitor';
import type { MeetView } from '../model/view';
import { groupBy } from '../util/collections';
import { ranked } from '../util/compare';
import type { ReportFilter } from './filter';
import { podiumReport } from './podium';

export interface MedalRow {
  schoolId: string;
  rank: number;
  gold: number;
  silver: number;
  bronze: number;
}

/** Medals follow official places, so 1, 2, 2, 4 is two silvers and no bronze. A relay is one medal. */
export function medalReport(view: MeetView, filter: ReportFilter = {}): MedalRow[] {
  const medallists = groupBy(
    podiumReport(view, 3, filter).flatMap(({ rows }) => rows),
    (row) => row.schoolId,
  );
  const counts = view.schools.flatMap(({ id: schoolId }) => {
    const rows = medallists.get(schoolId);
    if (!rows || !isTeam(schoolId, view)) return [];
    const inPlace = (place: number): number => rows.filter((row) => row.place === place).length;
    return [{ schoolId, gold: inPlace(1), silver: inPlace(2), bronze: inPlace(3) }];
  });
  return ranked(counts, (a, b) => b.gold - a.gold || b.silver - a.silver || b.bronze - a.bronze).map(
    ([count, rank]) => ({ ...count, rank }),
  );
}
