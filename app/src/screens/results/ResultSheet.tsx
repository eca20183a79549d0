import { CommonActions } from '@react-navigation/native';
import {
  awardsMedals,
  findById,
  isCrossCountryMeet,
  recordsBrokenBy,
  type MeetEvent,
  type MeetView,
  type ResultRow,
} from '@tfr/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Sheet, Text } from '../../components';
import { useAppNavigation, type RouteName, type RouteParams } from '../../navigation/types';
import { eventTitle, pointsText } from '../../utils/wording';
import { awardWording } from '../scores/awardWording';
import { ResultLine } from './ResultLine';

interface ResultSheetProps {
  view: MeetView;
  event: MeetEvent;
  row: ResultRow;
  onClose: () => void;
  /** More about the result, beneath it. */
  children?: ReactNode;
}

/** Where a reader can go from one result. */
export function ResultSheet({ view, event, row, onClose, children }: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { meetId, gender, division } = event;
  const { athleteId, schoolId } = row;
  const school = findById(view.schools, schoolId);
  const standing =
    gender !== 'mixed' &&
    view.standings[gender].find((team) => team.schoolId === schoolId && (team.division ?? null) === division);
  const hidesPoints = isCrossCountryMeet(view.events);
  const award = !hidesPoints && awardWording({ event, row }, view.meet, t);

  function leaveFor<Name extends RouteName>(name: Name, params: RouteParams[Name]): void {
    onClose();
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <Sheet visible title={eventTitle(event, t)} onClose={onClose}>
      <ResultLine
        row={row}
        roster={view}
        breaks={recordsBrokenBy(view, row.id)}
        medal={awardsMedals(event)}
        isPart={event.kind === 'multi_part'}
        hidesPoints={hidesPoints}
      />
      {children}
      {!!award && <Text tone="secondary">{award}</Text>}
      {!!athleteId && (
        <ListRow
          icon="person-outline"
          title={t('schools.athlete.open')}
          onPress={() => leaveFor('Athlete', { meetId, athleteId })}
        />
      )}
      <ListRow
        icon="school-outline"
        title={t('schools.open')}
        detail={school?.name}
        onPress={() => leaveFor('School', { meetId, schoolId })}
      />
      {standing && (
        <ListRow
          icon="trophy-outline"
          title={t('results.actions.teamScore')}
          detail={`${school?.name} · ${pointsText(standing.points, t)}`}
          onPress={() =>
            leaveFor('TeamScoreDetail', {
              meetId,
              schoolId,
              gender,
              division: standing.division,
            })
          }
        />
      )}
      {row.status === 'ok' && (
        <Button
          icon="share-outline"
          label={t('results.actions.share')}
          onPress={() => leaveFor('Share', { meetId, card: 'result', eventId: event.id, resultId: row.id })}
        />
      )}
    </Sheet>
  );
}
