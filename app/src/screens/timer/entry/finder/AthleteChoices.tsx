import { athleteName, findById, type Athlete, type Roster } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SchoolMark } from '../../../../components';
import { dotted } from '../../../../utils/wording';
import { whoIs } from '../wording';

export const CHOICES_SHOWN = 5;

interface AthleteChoicesProps {
  athletes: Athlete[];
  roster: Roster;
  /** The one that Enter would pick. */
  certain?: Athlete;
  onPick: (athlete: Athlete) => void;
}

export function AthleteChoices({ athletes, roster, certain, onPick }: AthleteChoicesProps): ReactElement[] {
  const { t } = useTranslation();
  return athletes
    .slice(0, CHOICES_SHOWN)
    .map((athlete) => (
      <ListRow
        key={athlete.id}
        title={athleteName(athlete)}
        detail={dotted(whoIs({ athleteId: athlete.id }, roster, t), t(`common.gender.${athlete.gender}`))}
        leading={<SchoolMark colour={findById(roster.schools, athlete.schoolId)?.colour ?? ''} shape="bar" />}
        highlighted={athlete === certain}
        onPress={() => onPick(athlete)}
      />
    ));
}
