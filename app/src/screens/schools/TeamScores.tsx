import { GENDERS, type MeetView, type Standing } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { dotted, eventTitle, pointsText } from '../../utils/wording';
import { teamPlaceWording } from '../cross-country/raceWording';
import { placeWording } from '../results/competitorWording';
import { sharesPlace } from '../scores/teamTable';

/** Where a school stands in each team table and each cross country race in which it has a score. */
export function TeamScores({ view, schoolId }: { view: MeetView; schoolId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const meetId = view.meet.id;

  const inTables = GENDERS.flatMap((gender) => {
    function line(standing: Standing): ReactElement {
      const { division, place, points } = standing;
      const table = view.standings[gender].filter((team) => team.division === division);
      return (
        <ListRow
          key={`${gender} ${division}`}
          icon="trophy-outline"
          title={dotted(t(`common.gender.${gender}`), division)}
          detail={dotted(
            placeWording({ place, tied: sharesPlace(standing, table) }, t),
            pointsText(points, t),
          )}
          onPress={() => navigation.navigate('TeamScoreDetail', { meetId, schoolId, gender, division })}
        />
      );
    }
    return view.standings[gender].filter((team) => team.schoolId === schoolId && team.points > 0).map(line);
  });

  const inRaces = view.events.flatMap((race) => {
    const { id: eventId, gender } = race;
    const team = view.results[eventId]?.teams?.find((each) => each.schoolId === schoolId);
    if (!team || team.score === null || gender === 'mixed') return [];
    return (
      <ListRow
        key={eventId}
        icon="trophy-outline"
        title={eventTitle(race, t)}
        detail={dotted(
          teamPlaceWording(team, t),
          pointsText(team.score, t),
          race.status !== 'official' && t('race.provisional'),
        )}
        onPress={() => navigation.navigate('TeamScoreDetail', { meetId, schoolId, gender, eventId })}
      />
    );
  });

  return <>{[...inTables, ...inRaces]}</>;
}
