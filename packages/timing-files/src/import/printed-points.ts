// A report prints each row's team points. They are never stored, but they check ours.
import { competitorName, definedFields, groupBy, isScoring, isTeam, ranked } from '@tfr/rules';
import type { MeetEvent, ResultRow, Roster } from '@tfr/rules';
import { deriveEvent } from '@tfr/rules/scoring';
import { eventLabel } from './event-traits';
import type { Incoming } from './incoming-rows';
import { settlePlaces } from './merge-rows';
import type { Planning } from './planning';

/** Reports cut thirds to one or two decimals. */
const ROUNDING = 0.07;
/** More rows than this below the last scorer are not passed over: the report scores fewer places. */
const MOST_TRAILING = 2;

type PrintedPoints = (row: ResultRow) => number;

export interface Reading {
  incoming: Incoming[];
  /** With the points that publishing will give. Empty where the file has nothing to check them against. */
  derived: ResultRow[];
}

/** Where our points differ from the report's, it says so, and takes a reading of the rows that makes them agree. */
export function followPrintedPoints(
  planning: Planning,
  event: MeetEvent,
  incoming: Incoming[],
  roster: Roster,
): Reading {
  const { file, meet } = planning.input;
  const hasPoints = incoming.some(({ points }) => points);
  if (!isScoring(event) || event.kind === 'xc' || !(hasPoints || file.teamTables?.length))
    return { incoming, derived: [] };
  const printed = ({ seq }: ResultRow): number => incoming[seq]?.points ?? 0;
  const read = (rows: Incoming[]): Reading => {
    const entered = rows.map(({ row }, seq) => ({ id: String(seq), seq, ...row, imported: row }));
    const { rows: settled } = settlePlaces(event, entered);
    const { rows: derived } = deriveEvent({ ...event, status: 'official' }, settled, meet.meet, roster);
    return { incoming: rows, derived };
  };
  const firstDiffering = ({ derived }: Reading): ResultRow | undefined =>
    derived.find((row) => isTeam(row.schoolId, roster) && Math.abs(row.points - printed(row)) > ROUNDING);

  const plain = read(incoming);
  const first = hasPoints && firstDiffering(plain);
  if (!first) return plain;

  const agreeing = [withNonScorers, withoutGaps, withTiesByPoints]
    .map((reread) => read(reread(plain, printed)))
    .find((reading) => !firstDiffering(reading));
  const scores = `The report gives ${competitorName(first, roster)} ${printed(first)} points, and this meet's scoring gives ${Math.round(first.points * 100) / 100}`;
  const outcome = agreeing ? 'The report is followed' : 'Check the scoring in Meet Setup';
  planning.tell('note', 'event', `${scores}. ${outcome}`, eventLabel(event));
  return agreeing ?? plain;
}

/** Some reports pass over a placed athlete with no x to show it. */
function withNonScorers({ incoming, derived }: Reading, printed: PrintedPoints): Incoming[] {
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
function withoutGaps({ incoming, derived }: Reading): Incoming[] {
  const placed = derived.filter(({ place }) => place);
  return withPlaces(
    incoming,
    ranked(placed, (a, b) => (a.place ?? 0) - (b.place ?? 0)),
  );
}

/** The judges may tie or part equal marks in the points alone. */
function withTiesByPoints({ incoming, derived }: Reading, printed: PrintedPoints): Incoming[] {
  const equalMarks = groupBy(derived.filter(printed), ({ markText }) => markText);
  const places = [...equalMarks.values()].flatMap((equals) =>
    ranked(equals, (a, b) => printed(b) - printed(a)).map(([row, rank]): [ResultRow, number] => [
      row,
      (equals[0]?.place ?? 1) + rank - 1,
    ]),
  );
  return withPlaces(incoming, places);
}

function withPlaces(incoming: Incoming[], places: [ResultRow, number][]): Incoming[] {
  const placed = [...incoming];
  for (const [place, sharers] of groupBy(places, ([, each]) => each)) {
    for (const [{ seq }] of sharers) {
      const each = incoming[seq];
      const tied = sharers.length > 1 || undefined;
      if (each) placed[seq] = { ...each, row: definedFields({ ...each.row, place, tied }) };
    }
  }
  return placed;
}
