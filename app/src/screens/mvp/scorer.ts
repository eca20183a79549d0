import { findById, formatPoints, type MvpOptions, type MvpRow, type Roster, type School } from '@tfr/rules';
import type { TFunction } from 'i18next';
import { dotted, pointsText, sentence } from '../../utils/wording';
import { competitorWording, placeWording } from '../results/competitorWording';

export type MvpSort = NonNullable<MvpOptions['sort']>;

/** A row of the report, with its words. */
export interface Scorer extends MvpRow {
  tied: boolean;
  name: string;
  detail: string;
  school: School | undefined;
  /** The row as one sentence. */
  label: string;
}

export interface ScorerProps {
  scorer: Scorer;
  sort: MvpSort;
  /** The highest total listed, which fills the bar. */
  most: number;
  onPress: () => void;
}

export function scorerOf(row: MvpRow, tied: boolean, roster: Roster, t: TFunction): Scorer {
  const { name, school, grade } = competitorWording(row, roster);
  return {
    ...row,
    tied,
    name,
    detail: dotted(school, grade),
    school: findById(roster.schools, row.schoolId),
    label: sentence(
      placeWording({ place: row.rank, tied }, t),
      name,
      school,
      pointsText(row.total, t),
      `${t('mvp.sort.trackPoints')} ${formatPoints(row.trackPoints)}`,
      `${t('mvp.sort.fieldPoints')} ${formatPoints(row.fieldPoints)}`,
    ),
  };
}
