// A report prints each row's team points. They are never stored, but they check ours.
import { competitorName, isScoring, isTeam, type MeetEvent, type ResultRow, type Roster } from '@tfr/rules';
import { deriveEvent } from '@tfr/rules/scoring';
import { eventLabel } from './event-traits';
import type { Incoming } from './incoming-rows';
import type { Planning } from './planning';

/** Reports cut thirds to one or two decimals. */
const ROUNDING = 0.07;
/** More rows than this below the last scorer are not passed over: the report scores fewer places. */
const MOST_TRAILING = 2;

/** Where our points differ from the report's, it says so, and takes a reading of the rows that makes them agree. */
export function followPrintedPoints(
  planning: Planning,
  event: MeetEvent,
  incoming: Incoming[],
  roster: Roster,
): Incoming[] {
  if (!isScoring(event) || event.kind === 'xc' || !incoming.some(({ points }) => points)) return incoming;
  const printed = ({ seq }: ResultRow): number => incoming[seq]?.points ?? 0;
  const derive = (rows: Incoming[]): ResultRow[] => {
    const entered = rows.map(({ row }, seq) => ({ id: String(seq), seq, ...row }));
    return deriveEvent({ ...event, status: 'official' }, entered, planning.input.meet.meet, roster).rows;
  };
  const differing = (rows: ResultRow[]): ResultRow[] =>
    rows.filter((row) => isTeam(row.schoolId, roster) && Math.abs(row.points - printed(row)) > ROUNDING);

  const derived = derive(incoming);
  const [first] = differing(derived);
  if (!first) return incoming;

  const readings = [incoming, withNonScorers(incoming, derived, printed), withoutGaps(incoming)];
  const misses = readings.map((rows) => differing(derive(rows)).length);
  const fewest = Math.min(...misses);
  const scores = `The report gives ${competitorName(first, roster)} ${printed(first)} points, and this meet's scoring gives ${Math.round(first.points * 100) / 100}`;
  const outcome = fewest ? 'Check the scoring in Meet Setup' : 'The report is followed';
  planning.tell('note', 'event', `${scores}. ${outcome}`, eventLabel(event));
  return fewest ? incoming : (readings[misses.indexOf(0)] ?? incoming);
}

/** Some reports pass over a placed athlete with no x to show it. */
function withNonScorers(
  incoming: Incoming[],
  derived: ResultRow[],
  printed: (row: ResultRow) => number,
): Incoming[] {
  const lastScoringPlace = derived.findLast(printed)?.place ?? 0;
  const pointless = derived.filter((row) => row.place && !printed(row) && !row.ineligible);
  const ahead = pointless.filter(({ place }) => (place ?? 0) <= lastScoringPlace);
  const passedOver = new Set(
    (pointless.length - ahead.length > MOST_TRAILING ? ahead : pointless).map(({ seq }) => seq),
  );
  return incoming.map((each, seq) =>
    passedOver.has(seq) ? { ...each, row: { ...each.row, nonScoring: true } } : each,
  );
}

/** A row that was struck from a report leaves a gap in its places, and none in its points. */
function withoutGaps(incoming: Incoming[]): Incoming[] {
  const places = incoming
    .flatMap(({ row }) => (row.exhibition ? [] : (row.place ?? [])))
    .sort((a, b) => a - b);
  const closed = new Map(places.map((place, index) => [place, index + 1] as const).reverse());
  return incoming.map((each) =>
    each.row.place ? { ...each, row: { ...each.row, place: closed.get(each.row.place) } } : each,
  );
}
