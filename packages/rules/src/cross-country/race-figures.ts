// Groupings of a race's published figures, for screens and cards.
import type { EventResults, ResultRow } from '../model/view';
import { groupBy, oncePer } from '../util/collections';

export const XC_SCORERS = 5;
export const XC_TEAM_SIZE = 7;

/** Every distance at which some runner has a split, in course order. */
export const splitMiles = oncePer(({ rows }: EventResults): number[] => {
  const miles = new Set<number>();
  for (const { splits } of rows) splits?.forEach(({ mile }) => miles.add(mile));
  return [...miles].sort((a, b) => a - b);
});

/** The split that place changes are counted from: the one nearest to the first mile. */
export const firstMileOf = (miles: number[]): number | undefined =>
  [...miles].sort((a, b) => Math.abs(a - 1) - Math.abs(b - 1))[0];

/** Places gained (positive) or lost since `mile`. Null for a runner with no place there or at the finish. */
export function placesGained(row: ResultRow, mile: number | undefined): number | null {
  const earlier = row.splits?.find((split) => split.mile === mile)?.placeAtSplit;
  return earlier == null || row.place === null ? null : earlier - row.place;
}

export interface LegPace {
  toMile: number;
  secondsPerMile: number;
}

/** The pace over each stretch between a runner's splits, and from the last of them to the finish. */
export function legPaces(row: ResultRow, distanceMiles: number | null): LegPace[] {
  const passes: { mile: number; elapsedSec: number }[] = [...(row.splits ?? [])];
  if (row.markValue !== null && distanceMiles !== null && distanceMiles > (passes.at(-1)?.mile ?? 0)) {
    passes.push({ mile: distanceMiles, elapsedSec: row.markValue });
  }
  return passes.map(({ mile, elapsedSec }, index) => {
    const from = passes[index - 1] ?? { mile: 0, elapsedSec: 0 };
    return { toMile: mile, secondsPerMile: (elapsedSec - from.elapsedSec) / (mile - from.mile) };
  });
}

/** The finishers who can count for each school, in finish order. */
export const finishersBySchool = <T extends Pick<ResultRow, 'place' | 'nonScoring' | 'schoolId'>>(
  rows: T[],
): Map<string, T[]> =>
  groupBy(
    rows.filter((row) => row.place !== null && !row.nonScoring),
    (row) => row.schoolId,
  );

const squads = oncePer(({ rows }: EventResults) => finishersBySchool(rows));

/** A school's first seven finishers: five scorers, then two who displace. */
export const topSeven = (results: EventResults, schoolId: string): ResultRow[] =>
  squads(results).get(schoolId)?.slice(0, XC_TEAM_SIZE) ?? [];
