import { markOf, nullsLast, sum, tiers } from '@tfr/rules';
import { SCORING_PRESETS, type PointsTables } from '@tfr/rules/programme';
import type { FileEvent, FileRow } from '../model';
import { measureOfTitle } from '../text/marks';
import { placesRestartInHeats } from '../text/places';

const USUAL_TABLES: PointsTables[] = [
  ...Object.values(SCORING_PRESETS),
  { scoringPlaces: [10, 8, 6, 4, 3, 2, 1], relayScoringPlaces: null },
  { scoringPlaces: [8, 6, 4, 2, 1], relayScoringPlaces: null },
  { scoringPlaces: [6, 4, 3, 2, 1], relayScoringPlaces: [6, 4, 2] },
];

/**
 * What each row scored where a report hides its points, by the usual table that comes nearest to the teams' total.
 * It is an estimate for telling schools apart, and no score comes from it.
 */
export function impliedPoints(events: FileEvent[], total: number): Map<FileRow, number> {
  const finals = events.filter(({ round }) => round === 'final').map(scorersInOrder);
  const miss = (points: Map<FileRow, number>): number => Math.abs(sum([...points.values()]) - total);
  return USUAL_TABLES.map((tables) => new Map(finals.flatMap((order) => award(order, tables)))).reduce(
    (best, points) => (miss(points) < miss(best) ? points : best),
  );
}

function scorersInOrder({ name, rows }: FileEvent): FileRow[][] {
  const scorers = rows.filter(
    ({ place, exhibition, nonScoring, relay }) =>
      place && !exhibition && !nonScoring && (relay?.letter || 'A') === 'A',
  );
  if (!placesRestartInHeats(rows)) return tiers(scorers, (a, b) => nullsLast(a.place, b.place));
  const measure = measureOfTitle(name);
  const byMark = tiers(scorers, (a, b) =>
    nullsLast(markOf(a.mark, measure).exact, markOf(b.mark, measure).exact),
  );
  return measure === 'time' ? byMark : byMark.reverse();
}

function award(order: FileRow[][], tables: PointsTables): [FileRow, number][] {
  const left = [...((order[0]?.[0]?.relay && tables.relayScoringPlaces) || tables.scoringPlaces)];
  return order.slice(0, left.length).flatMap((tied) => {
    const share = sum(left.splice(0, tied.length)) / tied.length;
    return tied.map((row): [FileRow, number] => [row, share]);
  });
}
