import { readRows } from '../meet/read-row';
import { competitorKey } from '../model/competitor';
import type { EnteredRow, MeetEvent, TypedRow } from '../model/entered';
import { typedPlacings } from '../places/assign-places';
import { canPlace } from '../places/contender';
import { groupBy } from '../util/collections';
import type { RowProblem } from './problem';

/** Typed places that cannot all hold. `rows` is the whole event as it would be stored. */
export function checkPlaces(event: MeetEvent, rows: EnteredRow[]): RowProblem[] {
  const typed = rows.map(({ place }) => place).filter((place) => place !== undefined);
  if (new Set(typed).size === typed.length) return [];

  const placings = typedPlacings(readRows(event, rows).filter(canPlace)).sort((a, b) => a.place - b.place);
  const problems: RowProblem[] = [];
  let tie = { place: 0, last: 0 };

  for (const { place, span, contenders } of placings) {
    const blame = (message: string): void =>
      contenders.forEach(({ row }) => problems.push({ rowId: row.id, field: 'place', message }));
    if (contenders.length > 1 && !contenders.every(({ row }) => row.tied)) {
      blame(`Place ${place} is used more than once; mark each of those rows as tied, or change a place`);
    } else if (place <= tie.last) {
      blame(
        `Place ${place} is used up by the tie for place ${tie.place}; the next free place is ${tie.last + 1}`,
      );
    } else {
      tie = { place, last: place + span.length - 1 };
    }
  }
  return problems;
}

/** The rows of each athlete or relay letter that has more than one. */
export const repeatedCompetitors = <T extends TypedRow>(rows: T[]): T[][] =>
  new Set(rows.map(competitorKey)).size === rows.length
    ? []
    : [...groupBy(rows, competitorKey).values()].filter((group) => group.length > 1);
