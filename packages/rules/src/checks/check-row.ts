import { measureOf } from '../marks/discipline';
import { isUnreadable, type Mark } from '../marks/mark';
import { readMark } from '../marks/read-mark';
import type { MeetEvent, TypedRow } from '../model/entered';
import type { RowProblem } from './problem';

type Race = Pick<MeetEvent, 'name' | 'kind' | 'relay'>;

/** What is wrong with one row on its own. */
export function checkRow(event: Race, row: TypedRow): RowProblem[] {
  const mark = readMark(row.markText, measureOf(event));
  const messages: [keyof TypedRow, string | undefined][] = [
    [event.relay ? 'relay' : 'athleteId', competitorProblem(event, row)],
    ['markText', isUnreadable(mark) ? mark.problem : emptyMarkProblem(row, mark)],
    ['splits', splitsProblem(event, row, isUnreadable(mark) ? null : mark.official)],
  ];
  return messages.flatMap(([field, message]) => (message ? [{ rowId: row.id, field, message }] : []));
}

function competitorProblem(event: Race, { athleteId, relay }: TypedRow): string | undefined {
  if (!event.relay)
    return athleteId && !relay ? undefined : 'This event is no relay, so the row needs one athlete';
  if (!relay || athleteId) return 'This event is a relay, so the row needs a school and a letter';
  return new Set(relay.athleteIds).size < relay.athleteIds.length ? 'A runner is listed twice' : undefined;
}

const emptyMarkProblem = (row: TypedRow, mark: Mark): string | undefined =>
  mark.status === 'pending' && !row.splits?.length && !row.attempts?.length
    ? 'The mark is empty; type one, or a status such as DNS'
    : undefined;

function splitsProblem(event: Race, { splits = [] }: TypedRow, finish: number | null): string | undefined {
  if (splits.length && measureOf(event) !== 'time') return 'Only a race has splits';
  let previous = { mile: 0, elapsed: 0 };
  for (const { mile, elapsedText } of [...splits].sort((a, b) => a.mile - b.mile)) {
    const split = readMark(elapsedText, 'time');
    if (isUnreadable(split)) return `The split at mile ${mile}: ${split.problem}`;
    if (split.official === null) return `The split at mile ${mile} needs a time; leave out a missed split`;
    if (mile === previous.mile) return `Mile ${mile} has two splits`;
    // A course marked in kilometres has no mile 1.553.
    const named = Number.isInteger(mile) ? `${split.text} at mile ${mile}` : split.text;
    if (split.official <= previous.elapsed) {
      return `Splits must increase: ${named} is not after the split before it`;
    }
    if (finish !== null && split.official > finish) {
      return `Splits must increase: ${named} is after the finish`;
    }
    previous = { mile, elapsed: split.official };
  }
  return undefined;
}
