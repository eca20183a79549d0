// No file says where a split was taken, so the marks on the course are worked out from how many there are.
import { disciplineOf, markOf, METRES_PER_MILE, type MeetEvent, type TypedSplit } from '@tfr/rules';
import { milesOf } from '@tfr/rules/programme';
import type { FileRow } from '../model';

const LAPS = [400, 200, 100];
const COURSE_MARKS = [METRES_PER_MILE, 1_000];
/** A mark this close to either end of the race is the start or the finish. */
const MARGIN_METRES = 50;
/** For a course of unknown length. */
const LONGEST_COURSE_METRES = 50_000;

const timeOf = (text: string): number => markOf(text, 'time').exact ?? 0;

/** Without the finish, and without crossings after it. */
function crossings({ mark, splits = [] }: FileRow): string[] {
  const finish = markOf(mark, 'time').official ?? Infinity;
  return splits.filter((split) => timeOf(split) > 0 && (markOf(split, 'time').official ?? 0) < finish);
}

/** Gives each of a race's rows its splits. */
export function splitPlacer(event: MeetEvent, rows: FileRow[]): (row: FileRow) => TypedSplit[] {
  const isCourse = event.kind === 'xc';
  const length = event.distanceMiles ? event.distanceMiles * METRES_PER_MILE : disciplineOf(event).metres;
  const counts = rows
    .map((row) => crossings(row).length)
    .filter(Boolean)
    .sort((a, b) => a - b);
  const usualCount = counts[Math.floor(counts.length / 2)] ?? 0;
  const span = length ?? (isCourse ? LONGEST_COURSE_METRES : 0);
  const marks =
    (isCourse ? COURSE_MARKS : LAPS)
      .map((step) => marksEvery(step, span, isCourse))
      .find((each) => each.length >= usualCount) ?? [];

  return (row) => {
    const times = crossings(row);
    const finish = timeOf(row.mark);
    // With a crossing missed or one too many, the runner's pace shows which mark each time belongs to.
    const isByPace = length && finish && times.length !== marks.length;
    const placed = new Map<number, string>();
    times.forEach((time, index) => {
      const metres = isByPace ? nearest(marks, (length * timeOf(time)) / finish) : marks[index];
      if (metres !== undefined && !placed.has(metres)) placed.set(metres, time);
    });
    return [...placed].map(([metres, elapsedText]) => ({ mile: milesOf(metres), elapsedText }));
  };
}

/** A course is marked from its start. On a track, runners cross the finish line, so laps count back from it. */
function marksEvery(step: number, length: number, fromStart: boolean): number[] {
  const count = Math.min(100, Math.max(0, Math.floor((length - MARGIN_METRES) / step)));
  return Array.from({ length: count }, (_, index) =>
    fromStart ? (index + 1) * step : length - (count - index) * step,
  );
}

const nearest = (marks: number[], metres: number): number | undefined =>
  marks.toSorted((a, b) => Math.abs(a - metres) - Math.abs(b - metres))[0];
