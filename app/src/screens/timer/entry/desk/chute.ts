// Cross country: finishers in the order of the chute, and splits called from the course.
import {
  athleteName,
  disciplineOf,
  markOf,
  METRES_PER_MILE,
  oncePer,
  type Athlete,
  type EnteredRow,
  type TypedSplit,
} from '@tfr/rules';
import { shiftedPlaces } from '@tfr/rules/entry';
import { checkRow } from '@tfr/rules/scoring';
import { t } from 'i18next';
import { dotted, ordinal } from '../../../../utils/wording';
import { NO_TIME, type Desk } from './desk';
import { blankRow, type EntrySheet } from './entrySheet';

export const nextPlace = oncePer(({ lines }: EntrySheet): number => {
  const places = lines.flatMap(({ result }) => result?.place ?? []);
  return Math.max(places.length, ...places) + 1;
});

const rowOf = ({ lineByKey }: EntrySheet, athlete: Athlete): EnteredRow =>
  lineByKey.get(athlete.id)?.row ?? blankRow({ athleteId: athlete.id });

/** Why this runner cannot come through the chute now. */
export function finishedAlready({ lineByKey }: EntrySheet, athlete: Athlete): string | undefined {
  const result = lineByKey.get(athlete.id)?.result;
  if (!result || result.status === 'pending') return undefined;
  const as = result.place ? ordinal(result.place, t) : result.markText;
  return t('entry.chute.already', { name: athleteName(athlete), as });
}

/** A place that is taken makes this a missed runner: the rest move down. Gives the reason if it cannot be. */
export function recordFinish(
  desk: Desk,
  athlete: Athlete,
  time: string,
  place = nextPlace(desk.sheet),
): string | undefined {
  const { sheet } = desk;
  const mark = markOf(time || NO_TIME, 'time');
  // A DNF or DQ typed as the time takes no place, and moves nobody.
  const finishes = mark.status === 'ok';
  const row = { ...rowOf(sheet, athlete), markText: time || NO_TIME, place: finishes ? place : undefined };
  const problem = finishedAlready(sheet, athlete) ?? checkRow(sheet.event, row)[0]?.message;
  if (problem) return problem;

  const others = sheet.rows.filter(({ id }) => id !== row.id);
  const isTaken = finishes && sheet.lines.some(({ result }) => result?.place === place);
  const pushedDown = isTaken ? shiftedPlaces(others, place, 1) : [];
  const moved = pushedDown.length > 0 && t('entry.steps.moved', { count: pushedDown.length });
  const label = dotted(finishes && ordinal(place, t), athleteName(athlete), mark.text, moved);
  // The server makes room only for a new row, and a runner with splits has one already.
  if (moved && !row.id) desk.apply(label, [{ row, insert: { pushedDown } }]);
  else
    desk.apply(
      label,
      [row, ...pushedDown].map((each) => ({ row: each })),
    );
  return undefined;
}

export function recordSplit(desk: Desk, athlete: Athlete, split: TypedSplit): string | undefined {
  const before = rowOf(desk.sheet, athlete);
  const others = before.splits?.filter(({ mile }) => mile !== split.mile) ?? [];
  const row = { ...before, splits: [...others, split].sort((a, b) => a.mile - b.mile) };
  const [problem] = checkRow(desk.sheet.event, row);
  if (!problem) desk.apply(dotted(athleteName(athlete), split.elapsedText), [{ row }]);
  return problem?.message;
}

/** Where splits are taken: where some runner has one or the timer added one, and otherwise at each mile. */
export function splitPoints({ event, rows }: EntrySheet, added: number[]): number[] {
  const inUse = [...rows.flatMap(({ splits = [] }) => splits.map(({ mile }) => mile)), ...added];
  const miles =
    event.distanceMiles ?? (event.kind === 'xc' ? 3.1 : (disciplineOf(event).metres ?? 0) / METRES_PER_MILE);
  // A mile mark within sight of the finish is not timed.
  const wholeMiles = Array.from({ length: Math.floor(miles - 0.25) }, (_, index) => index + 1);
  return [...new Set(inUse.every(Number.isInteger) ? [...inUse, ...wholeMiles] : inUse)].sort(
    (a, b) => a - b,
  );
}
