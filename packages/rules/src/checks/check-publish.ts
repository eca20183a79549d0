import { measureOf } from '../marks/discipline';
import { betterFirst } from '../marks/mark';
import type { MeetEvent } from '../model/entered';
import type { EventResults, ResultRow } from '../model/view';
import type { RowProblem } from './problem';

/** What the timer must settle first. `results` is the event derived as if it were official. */
export function checkPublish(event: MeetEvent, results: EventResults): RowProblem[] {
  return results.rows.flatMap((row): RowProblem[] => {
    const ask = (field: RowProblem['field'], message: string): RowProblem[] => [
      { rowId: row.id, field, message },
    ];
    if (row.status === 'pending') return ask('markText', 'No mark yet; type one, or a status such as DNF');
    if (row.undecided && row.points > 0) {
      return ask(
        'place',
        `Equal marks of ${row.markText} with points at stake; type the order, or mark a tie`,
      );
    }
    if (event.kind === 'multi_part' && row.status === 'ok' && row.multiPoints === null) {
      return ask(
        'multiPoints',
        `The standard table has no points for this mark in ${event.name}; enter them by hand`,
      );
    }
    return [];
  });
}

/** Pairs of neighbours where a typed place puts the worse mark ahead. Allowed, but worth a second look. */
export function placesAgainstMarks(
  event: MeetEvent,
  results: EventResults,
): [ahead: ResultRow, behind: ResultRow][] {
  const marked = results.rows.filter((row) => row.place !== null && row.markValue !== null);
  return marked.flatMap((behind, index): [ResultRow, ResultRow][] => {
    const ahead = marked[index - 1];
    const disagrees = ahead && betterFirst(measureOf(event), ahead.markValue ?? 0, behind.markValue ?? 0) > 0;
    return disagrees ? [[ahead, behind]] : [];
  });
}
