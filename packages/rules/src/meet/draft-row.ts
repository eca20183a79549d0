import { dequal } from 'dequal/lite';
import { schoolIdOf, type Roster } from '../model/competitor';
import type { ResultRow } from '../model/view';
import type { Contender } from '../places/contender';
import { definedFields } from '../util/collections';
import type { Reading } from './read-row';

/** The fields of a public row that depend on other rows, or on the roster. */
type Outcome = Pick<
  ResultRow,
  'schoolId' | 'place' | 'teamPlace' | 'points' | 'tied' | 'undecided' | 'award' | 'ineligible' | 'splits'
>;

/** A row while its event is being derived. All have one shape, which keeps passes over thousands quick. */
export interface DraftRow extends Contender, Outcome, Pick<ResultRow, 'markValue' | 'nonScoring'> {
  reading: Reading;
}

export function draftRow(reading: Reading, roster: Roster): DraftRow {
  const { row, mark, latest } = reading;
  return {
    reading,
    row,
    mark,
    markValue: latest.markValue,
    nonScoring: row.nonScoring,
    schoolId: schoolIdOf(row, roster),
    place: null,
    teamPlace: null,
    points: 0,
    tied: undefined,
    undecided: undefined,
    award: undefined,
    ineligible: undefined,
    splits: latest.splits,
  };
}

/** The row as last derived if nothing in it has changed, so that the feed finds what did by identity alone. */
export function settle(draft: DraftRow): ResultRow {
  const { reading, schoolId, place, teamPlace, points, tied, undecided, award, ineligible, splits } = draft;
  if (!sameOutcome(reading.latest, draft)) {
    const outcome = { schoolId, place, teamPlace, points, tied, undecided, award, ineligible, splits };
    // A spread would give each row a hidden class of its own on Node 20, and slow every later pass.
    reading.latest = Object.assign({}, reading.unranked, definedFields(outcome));
  }
  return reading.latest;
}

const sameOutcome = (a: Outcome, b: Outcome): boolean =>
  a.schoolId === b.schoolId &&
  a.place === b.place &&
  a.teamPlace === b.teamPlace &&
  a.points === b.points &&
  a.tied === b.tied &&
  a.undecided === b.undecided &&
  a.ineligible === b.ineligible &&
  a.splits === b.splits &&
  dequal(a.award, b.award);
