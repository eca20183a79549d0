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

/**
 * A row while its event is being derived. All have one shape, which keeps passes over thousands quick. It is a
 * class because Node 20 took ten times as long to build the same object from a literal.
 */
export class DraftRow implements Contender, Outcome {
  readonly row: Contender['row'];
  readonly mark: Contender['mark'];
  readonly markValue: ResultRow['markValue'];
  readonly nonScoring: ResultRow['nonScoring'];
  readonly schoolId: string;
  place: Outcome['place'] = null;
  teamPlace: Outcome['teamPlace'] = null;
  points = 0;
  tied: Outcome['tied'] = undefined;
  undecided: Outcome['undecided'] = undefined;
  award: Outcome['award'] = undefined;
  ineligible: Outcome['ineligible'] = undefined;
  splits: Outcome['splits'];

  constructor(
    readonly reading: Reading,
    roster: Roster,
  ) {
    this.row = reading.row;
    this.mark = reading.mark;
    this.markValue = reading.latest.markValue;
    this.nonScoring = reading.row.nonScoring;
    this.schoolId = schoolIdOf(reading.row, roster);
    this.splits = reading.latest.splits;
  }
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
