import {
  competitorName,
  findById,
  isDeciding,
  markLabel,
  recordsBrokenBy,
  type MeetEvent,
  type ResultRow,
} from '@tfr/rules';
import type { CardPlace, CardRow, CardSource } from './cardContent';
import { cardPlace, schoolName } from './common';

export const placeOf = ({ t }: CardSource, event: MeetEvent, row: ResultRow): CardPlace | undefined =>
  cardPlace(row.place, { tied: !!(row.tied || row.undecided), medal: isDeciding(event) }, t);

/** One result as a line of a podium or a list. */
export function resultRow(source: CardSource, event: MeetEvent, row: ResultRow): CardRow {
  const { view, t } = source;
  const athlete = findById(view.athletes, row.athleteId);
  const [broken] = recordsBrokenBy(view, row.id);
  return {
    // A school's first relay team goes by the school's name alone.
    name: row.relay?.letter === 'A' ? schoolName(view, row.schoolId) : competitorName(row, view),
    parts: athlete?.last ? { first: athlete.first, last: athlete.last } : undefined,
    place: placeOf(source, event, row),
    school: athlete && schoolName(view, row.schoolId),
    value: markLabel(row),
    record: broken && t(`common.recordScope.${broken.scope}`),
  };
}
