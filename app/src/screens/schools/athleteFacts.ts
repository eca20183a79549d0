import type { Athlete } from '@tfr/rules';
import type { TFunction } from 'i18next';
import { dotted } from '../../utils/wording';

/** "Women · Grade 11", or "Men · JR" for a year that names itself. */
export const athleteFacts = ({ gender, grade }: Athlete, t: TFunction): string =>
  dotted(
    t(`common.gender.${gender}`),
    grade && (/^\d{1,2}$/.test(grade) ? t('schools.grade', { grade }) : grade),
  );
