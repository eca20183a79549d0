import { findById, GENDERS } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components';
import { useMeet } from '../../hooks/useMeet';
import type { ScreenPropsOf } from '../../navigation/types';
import { dotted, eventTitle } from '../../utils/wording';
import { RaceTeamDetail } from '../cross-country/RaceTeamDetail';
import { MeetPending } from '../meet/MeetPending';
import { PointsDetail } from './PointsDetail';

/** The frame of one team's score. The body beneath it depends on the kind of meet. */
export function TeamScoreDetailScreen({ route, navigation }: ScreenPropsOf<'TeamScoreDetail'>): ReactElement {
  const { t } = useTranslation();
  const { meetId, schoolId, gender, division = null, eventId } = route.params;
  const { snapshot: view, error, refetch } = useMeet(meetId);
  const school = view && findById(view.schools, schoolId);
  if (!view || !school || !GENDERS.includes(gender)) {
    return <MeetPending title={t('scores.title')} missing={!!view} error={error} onRetry={refetch} />;
  }

  const race = findById(view.events, eventId);
  const scope = race ? eventTitle(race, t) : dotted(t(`common.gender.${gender}`), division);
  const share = (): void => navigation.navigate('Share', { ...route.params, card: 'team' });
  return (
    <Screen
      title={school.name}
      subtitle={dotted(scope, view.meet.name)}
      actions={
        <>
          <IconButton
            icon="school-outline"
            label={t('schools.open')}
            onPress={() => navigation.navigate('School', { meetId, schoolId })}
          />
          <IconButton icon="share-outline" label={t('common.share')} onPress={share} />
        </>
      }
    >
      {race ? (
        <RaceTeamDetail view={view} race={race} school={school} />
      ) : (
        <PointsDetail view={view} school={school} gender={gender} division={division} />
      )}
    </Screen>
  );
}
