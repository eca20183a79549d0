import { athleteEntries, athleteName, athleteResults, findById, type EnteredIn } from '@tfr/rules';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, SchoolMark, Screen, SectionHeading } from '../../components';
import { useAppNavigation, type RouteParams } from '../../navigation/types';
import { formatVenueDayAndTime } from '../../utils/dates';
import { dotted, eventTitle } from '../../utils/wording';
import { MeetPending } from '../meet/MeetPending';
import { useOpenEvent } from '../meet/useOpenEvent';
import { withMeet } from '../meet/withMeet';
import { positionWording } from '../results/competitorWording';
import { ResultsByEvent } from '../results/ResultsByEvent';
import { athleteFacts } from './athleteFacts';

export const AthleteScreen = withMeet<RouteParams['Athlete']>(function AthletePage({
  view,
  meetId,
  athleteId,
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEvent = useOpenEvent();
  const lines = useMemo(() => athleteResults(view, athleteId), [view, athleteId]);
  const toCome = useMemo(() => athleteEntries(view, athleteId), [view, athleteId]);
  const athlete = findById(view.athletes, athleteId);
  const school = findById(view.schools, athlete?.schoolId);
  if (!athlete || !school) return <MeetPending title={t('schools.athlete.title')} missing />;

  function entryRow({ event, entry }: EnteredIn): ReactElement {
    const detail = dotted(
      formatVenueDayAndTime(event.scheduledAt, view.meet.timeZone),
      positionWording(entry, event, t),
    );
    return (
      <ListRow key={entry.id} title={eventTitle(event, t)} detail={detail} onPress={() => openEvent(event)} />
    );
  }

  return (
    <Screen title={athleteName(athlete)} subtitle={view.meet.name}>
      <ResultsByEvent
        view={view}
        lines={lines}
        header={
          <ListRow
            leading={<SchoolMark colour={school.colour} shape="bar" />}
            title={school.name}
            detail={athleteFacts(athlete, t)}
            onPress={() => navigation.navigate('School', { meetId, schoolId: school.id })}
          />
        }
        footer={
          toCome.length > 0 && (
            <>
              <SectionHeading title={t('results.toCome')} />
              {toCome.map(entryRow)}
            </>
          )
        }
        empty={
          toCome.length > 0 ? undefined : (
            <EmptyState
              icon="stopwatch-outline"
              title={t('common.noResults')}
              message={t('schools.athlete.noResultsHint')}
            />
          )
        }
      />
    </Screen>
  );
});
