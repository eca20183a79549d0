import {
  findById,
  GENDERS,
  isCrossCountryMeet,
  type Gender,
  type MeetEvent,
  type MeetView,
} from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components';
import { useAppNavigation, type RouteParams } from '../../navigation/types';
import { dotted, eventTitle } from '../../utils/wording';
import { RaceTeamDetail } from '../cross-country/RaceTeamDetail';
import { MeetPending } from '../meet/MeetPending';
import { withMeet } from '../meet/withMeet';
import { PointsDetail } from './PointsDetail';

type Params = RouteParams['TeamScoreDetail'];

export const TeamScoreDetailScreen = withMeet<Params>(TeamScoreDetail);

const firstRaceOf = (view: MeetView, schoolId: string, gender: Gender): MeetEvent | undefined =>
  view.events.find(
    (race) =>
      race.gender === gender && view.results[race.id]?.teams?.some((team) => team.schoolId === schoolId),
  );

/** The frame of one team's score. The body beneath it depends on the kind of meet. */
function TeamScoreDetail({ view, ...params }: Params & { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { meetId, schoolId, gender, division = null, eventId } = params;
  const school = findById(view.schools, schoolId);
  if (!school || !GENDERS.includes(gender)) return <MeetPending title={t('scores.title')} missing />;

  // Cross country has no points table, so there a link that names no race means the first that the school ran.
  const race =
    findById(view.events, eventId) ??
    (isCrossCountryMeet(view.events) ? firstRaceOf(view, schoolId, gender) : undefined);
  const scope = race ? eventTitle(race, t) : dotted(t(`common.gender.${gender}`), division);
  const share = (): void => navigation.navigate('Share', { ...params, eventId: race?.id, card: 'team' });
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
