import { athleteName } from '../model/competitor';
import type { MeetView } from '../model/view';
import { shareOf, sumShares, type Share } from '../points/exact-sum';
import { findById, groupBy } from '../util/collections';
import { ascending, ranked } from '../util/compare';
import type { ReportFilter, ResultLine } from './filter';
import { scoringLines } from './team-score';

export const MVP_SORTS = ['total', 'trackPoints', 'fieldPoints'] as const;
const MVP_RANKS = 20;
const RELAY_LEGS = 4;

export interface MvpOptions extends ReportFilter {
  sort?: (typeof MVP_SORTS)[number];
  schoolId?: string;
  /** Count a quarter of a relay's points for each of its four runners. */
  relayLegs?: boolean;
  /** The last rank listed. */
  ranks?: number;
}

export interface MvpRow {
  athleteId: string;
  schoolId: string;
  rank: number;
  trackPoints: number;
  fieldPoints: number;
  total: number;
}

export interface MvpLine extends ResultLine {
  athleteId: string;
  share: Share;
}

/** Each athlete's part in each scoring result, in schedule order. */
export function mvpLines(view: MeetView, options: MvpOptions = {}): MvpLine[] {
  return scoringLines(view, options).flatMap(({ event, row }): MvpLine[] => {
    if (!row.award || (options.schoolId && row.schoolId !== options.schoolId)) return [];
    const share = shareOf(row.award);
    if (row.athleteId) return [{ event, row, athleteId: row.athleteId, share }];
    const runners = options.relayLegs ? (row.relay?.athleteIds.slice(0, RELAY_LEGS) ?? []) : [];
    return runners.map((athleteId) => ({
      event,
      row,
      athleteId,
      share: { ...share, ways: share.ways * RELAY_LEGS },
    }));
  });
}

/** Filters apply before the cut. Everyone tied at the last rank is listed, and nobody without points. */
export function mvpReport(view: MeetView, options: MvpOptions = {}): MvpRow[] {
  const { sort = 'total', ranks = MVP_RANKS } = options;
  const pointsOf = (lines: MvpLine[]): number => sumShares(lines.map(({ share }) => share));
  const isTrack = ({ event }: MvpLine): boolean => event.kind === 'track' || event.kind === 'xc';
  const nameOf = (athleteId: string): string =>
    athleteName(findById(view.athletes, athleteId) ?? { first: '', last: '' });

  const totals = [...groupBy(mvpLines(view, options), (line) => line.athleteId)]
    .map(([athleteId, lines]) => ({
      athleteId,
      schoolId: lines[0]?.row.schoolId ?? '',
      trackPoints: pointsOf(lines.filter(isTrack)),
      fieldPoints: pointsOf(lines.filter((line) => !isTrack(line))),
      total: pointsOf(lines),
    }))
    .filter((row) => row[sort] > 0);
  return ranked(totals, (a, b) => b[sort] - a[sort])
    .filter(([, rank]) => rank <= ranks)
    .map(([row, rank]) => ({ ...row, rank }))
    .sort((a, b) => a.rank - b.rank || ascending(nameOf(a.athleteId), nameOf(b.athleteId)));
}
