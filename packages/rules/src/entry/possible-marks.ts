import { disciplineOf, measureOf, METRES_PER_MILE } from '../marks/discipline';
import type { MeetEvent } from '../model/entered';

export type Contest = Pick<MeetEvent, 'name' | 'kind' | 'distanceMiles'>;

/** In seconds, metres or points: from a small child's mark to just beyond the world record. */
export type MarkRange = [least: number, most: number];

const ANY_MARK: MarkRange = [0, Infinity];
const MULTI_TOTALS: MarkRange = [0, 9_500];

const FIELD_METRES = new Map<string, MarkRange>([
  ['high jump', [0.8, 2.5]],
  ['pole vault', [1.2, 6.5]],
  ['long jump', [1, 9.1]],
  ['triple jump', [4, 18.6]],
  ['shot put', [1.5, 24]],
  ['discus', [4, 78]],
  ['javelin', [4, 100]],
  ['hammer', [5, 88]],
  ['weight throw', [2, 27]],
]);

// Medleys come in several lengths, so their names give none.
const MEDLEY_SECONDS = new Map<string, MarkRange>([
  ['distance medley', [540, 1_800]],
  ['sprint medley', [85, 480]],
  ['shuttle hurdles', [26, 150]],
]);

const TOP_SPEEDS: [upToMetres: number, metresPerSecond: number][] = [
  [200, 10.6],
  [400, 9.8],
  [800, 8.5],
  [1_700, 7.6],
  [5_000, 7],
  [Infinity, 6.7],
];
const FLYING_START = 1.05;
const RELAY_LEGS = 4;
// Narrow enough that one string of digits seldom fits twice, as hundredths and as tenths.
const SLOWEST_OVER_FASTEST = 5;

export function possibleMarks(contest: Contest): MarkRange {
  const measure = measureOf(contest);
  const { key, family, metres } = disciplineOf(contest);
  if (measure === 'points') return MULTI_TOTALS;
  if (measure === 'distance') return FIELD_METRES.get(key) ?? ANY_MARK;
  if (contest.distanceMiles) return possibleTimes(contest.distanceMiles * METRES_PER_MILE);
  if (!metres) return MEDLEY_SECONDS.get(key) ?? ANY_MARK;
  return possibleTimes(metres, family === 'relay' ? topSpeed(metres / RELAY_LEGS) * FLYING_START : undefined);
}

export function possibleTimes(metres: number, speed = topSpeed(metres)): MarkRange {
  return [metres / speed, (metres / speed) * SLOWEST_OVER_FASTEST];
}

const topSpeed = (metres: number): number => TOP_SPEEDS.find(([upTo]) => metres <= upTo)?.[1] ?? Infinity;
