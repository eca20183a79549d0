import type { MeetView } from '../model/view';
import { isScoring, pointsTableFor } from '../points/scoring-events';
import { scoringRows } from '../points/standings';
import { sum } from '../util/collections';
import { officialFinals, passesFilter, type ReportFilter, type ResultLine } from './filter';

/** Every result that won points, in schedule order. */
export const scoringLines = (view: MeetView, filter: ReportFilter): ResultLine[] =>
  officialFinals(view, filter).flatMap((event) => {
    const results = view.results[event.id];
    return results ? scoringRows(results).map((row) => ({ event, row })) : [];
  });

/** The result behind every point of one school's score. */
export const teamScoreLines = (view: MeetView, schoolId: string, filter: ReportFilter): ResultLine[] =>
  scoringLines(view, filter).filter(({ row }) => row.schoolId === schoolId);

export interface ScoringProgress {
  scoredEvents: number;
  scoringEvents: number;
  /** The most that the remaining events can award, to all teams together. */
  pointsRemaining: number;
}

export function scoringProgress(view: MeetView, filter: ReportFilter): ScoringProgress {
  const events = view.events.filter((event) => isScoring(event) && passesFilter(event, filter));
  const remaining = events.filter((event) => event.status !== 'official');
  return {
    scoredEvents: events.length - remaining.length,
    scoringEvents: events.length,
    pointsRemaining: sum(remaining.map((event) => sum(pointsTableFor(event, view.meet)))),
  };
}
