import { sessionReport, type MeetEvent, type SessionProgramme } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, EventStatusBadge, List, ListRow, Screen, SectionHeading } from '../../components';
import { formatDay, formatVenueTime } from '../../utils/dates';
import { dotted, eventTitle } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { withMeet } from '../meet/withMeet';

type Item = SessionProgramme | MeetEvent;

export const SessionReportScreen = withMeet(function SessionReport({ view }) {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const items = sessionReport(view).flatMap((session): Item[] => [session, ...session.events]);

  const renderItem = ({ item }: { item: Item }): ReactElement =>
    'day' in item ? (
      <SectionHeading
        title={item.name}
        detail={dotted(formatDay(item.day), t('reports.sessions.count', { count: item.events.length }))}
      />
    ) : (
      <ListRow
        title={eventTitle(item, t)}
        detail={formatVenueTime(item.scheduledAt, view.meet.timeZone)}
        trailing={<EventStatusBadge status={item.status} />}
        onPress={() => openEvent(item)}
      />
    );

  return (
    <Screen title={t('reports.SessionReport.title')} subtitle={view.meet.name}>
      <List
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={(item) => ('day' in item ? 'session' : 'event')}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('schedule.emptyTitle')}
            message={t('schedule.emptyHint')}
          />
        }
      />
    </Screen>
  );
});
