// Turns one event's rows in a file into rows as a timer would have typed them.
import { typedRow } from '@tfr/contract';
import {
  definedFields,
  disciplineOf,
  groupBy,
  markOf,
  measureOf,
  windCounts,
  type MeetEvent,
} from '@tfr/rules';
import { checkRow, partPoints } from '@tfr/rules/scoring';
import type { FileEvent, FileRow } from '../model';
import { readEach, Unreadable } from '../text/problems';
import type { Named } from './competitors';
import { checked, type Imported, type Planning } from './planning';
import { splitPlacer } from './splits';

export interface Incoming {
  row: Imported;
  /** The team points that a report prints for it. */
  points?: number;
}

export const hasResult = ({ mark, splits }: FileRow): boolean => Boolean(mark || splits?.length);

export function incomingRows(
  planning: Planning,
  event: MeetEvent,
  source: FileEvent,
  named: Named[],
): Incoming[] {
  const rows = named.map((each) => each.source);
  const splitsOf = splitPlacer(event, rows);
  const placing = placer(event, source, rows);
  return readEach(
    named.filter((each) => hasResult(each.source)),
    planning.problems,
    ({ line, source: from, competitor }) => {
      const { mark, heat, lane, exhibition, nonScoring, attempts, note, points } = from;
      const splits = splitsOf(from);
      const row: Imported = definedFields({
        markText: mark,
        ...competitor,
        heat,
        lane,
        exhibition,
        nonScoring,
        attempts,
        note,
        ...placing(from),
        wind: windCounts(event) ? from.wind : undefined,
        splits: splits.length ? splits : undefined,
        multiPoints: event.kind === 'multi_part' ? handPoints(event, from) : undefined,
      });
      const [problem] = checkRow(event, { id: '', ...row });
      if (problem && (problem.field !== 'splits' || !mark)) throw new Unreadable(problem.message);
      if (problem || (!splits.length && (from.splits?.length ?? 0) > 1)) {
        const cause = problem?.message ?? 'They fit no lap, mile or kilometre marks';
        planning.problems.push({ line, message: `The splits were left out. ${cause}` });
        delete row.splits;
      }
      return { row: checked(typedRow, row), points };
    },
  );
}

type Placing = Pick<Imported, 'place' | 'tied' | 'heatPlace'>;

function placer(
  event: MeetEvent,
  { placesAre, heat = 1 }: FileEvent,
  rows: FileRow[],
): (row: FileRow) => Placing {
  const officialOf = ({ mark }: FileRow): number | null => markOf(mark, measureOf(event)).official;
  const byPlace = groupBy(rows, ({ place }) => place);
  if (placesAre === 'stale') {
    // Flights are ranked from their attempts, which show everything but a jump-off for first.
    const [[winner, sharer] = [], [second] = []] = [byPlace.get(1), byPlace.get(2)];
    const isVertical = disciplineOf(event).family === 'vertical_jump';
    const isJumpOff = isVertical && winner && !sharer && second && officialOf(winner) === officialOf(second);
    return (row) => (isJumpOff && row === winner ? { place: 1 } : {});
  }
  // A cross country race is one heat, and its order comes from place, never from time.
  if (placesAre === 'in_heat' && !(event.kind === 'xc' && heat === 1))
    return ({ place }) => ({ heatPlace: place });

  // A report edited by hand may read 4, 4, 5. Its order stands, and later places make room for the tie.
  const placings = new Map<FileRow, Placing>();
  let next = 1;
  for (const [printed = 0, sharers] of [...byPlace]
    .filter(([place]) => place)
    .sort(([a = 0], [b = 0]) => a - b)) {
    const isTie = sharers.every(
      (row) =>
        officialOf(row) === officialOf(sharers[0] ?? row) ||
        row.tied ||
        (row.points && row.points === sharers[0]?.points),
    );
    // Equal places with unequal marks are left to clash, and so to be ranked by mark.
    const place = isTie ? Math.max(printed, next) : printed;
    for (const row of sharers)
      placings.set(row, { place, tied: (isTie && (sharers.length > 1 || row.tied)) || undefined });
    next =
      place +
      sharers.filter((row) => !row.exhibition && markOf(row.mark, measureOf(event)).status === 'ok').length;
  }
  return (row) => placings.get(row) ?? {};
}

/** A report's points for a part count only where the standard table would give others, or none. */
function handPoints(part: MeetEvent, { mark, points }: FileRow): number | undefined {
  const reading = markOf(mark, measureOf(part));
  return reading.status !== 'ok' || partPoints(part, reading) === (points ?? 0) ? undefined : points;
}
