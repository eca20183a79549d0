import { formatPoints, type Gender, type School, type Standing } from '@tfr/rules';
import { memo, type ReactElement } from 'react';
import { Meter, RankingRow } from '../../components';
import { useIsFollowed } from '../../hooks/useFollows';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/types';
import { pointsText, sentence } from '../../utils/wording';
import { placeWording } from '../results/competitorWording';

interface StandingLineProps extends Standing {
  meetId: string;
  gender: Gender;
  school: School | undefined;
  tied: boolean;
  medal: boolean;
  /** To the leader, in words. */
  gap: string;
  mostPoints: number;
}

export const StandingLine = memo(function StandingLine(props: StandingLineProps): ReactElement {
  const { meetId, gender, division, schoolId, school, place, tied, medal, points, gap, mostPoints } = props;
  const navigation = useAppNavigation();
  const followed = useIsFollowed(school);
  return (
    <RankingRow
      label={sentence(
        placeWording({ place, tied }, t),
        school?.name,
        pointsText(points, t),
        gap,
        followed && t('schools.followed'),
      )}
      followed={followed}
      place={place}
      tied={tied}
      medal={medal}
      title={school?.name ?? ''}
      detail={gap}
      figure={formatPoints(points)}
      onPress={() => navigation.navigate('TeamScoreDetail', { meetId, gender, division, schoolId })}
    >
      {points > 0 && <Meter share={points / mostPoints} colour={school?.colour} />}
    </RankingRow>
  );
});
