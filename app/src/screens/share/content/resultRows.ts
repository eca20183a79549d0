import {
  competitorName,
  findById,
  isDeciding,
  markLabel,
  RECORD_SCOPES,
  recordsBrokenBy,
  type MeetEvent,
  type RecordBreak,
  type ResultRow,
} from '@tfr/rules';
import type { CardPlace, CardRow, CardSource } from './cardContent';
import { cardPlace, schoolName } from './common';

export const placeOf = ({ t }: CardSource, event: MeetEvent, row: ResultRow): CardPlace | undefined =>
  cardPlace(row.place, { tied: !!(row.tied || row.undecided), medal: isDeciding(event) }, t);

/** The records that a result broke, the widest first. */
export const breaksOf = ({ view }: CardSource, row: ResultRow): RecordBreak[] =>
  [...recordsBrokenBy(view, row.id)].sort(
    (a, b) => RECORD_SCOPES.indexOf(b.scope) - RECORD_SCOPES.indexOf(a.scope),
  );

/** One result as a line of a podium or a list. */
export function resultRow(source: CardSource, event: MeetEvent, row: ResultRow): CardRow {
  const { view, t } = source;
  const athlete = findById(view.athletes, row.athleteId);
  const [broken] = breaksOf(source, row);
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
