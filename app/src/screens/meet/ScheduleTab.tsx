import { sessionReport, type MeetEvent, type MeetView, type SessionProgramme } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, EventStatusBadge, List, ListRow, SectionHeading } from '../../components';
import { formatDay, formatVenueTime } from '../../utils/dates';
import { eventTitle } from '../../utils/wording';
import { useOpenEvent } from './useOpenEvent';

export function ScheduleTab({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const items = sessionReport(view).flatMap((session): (SessionProgramme | MeetEvent)[] =>
    session.events.length ? [session, ...session.events] : [],
  );
  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => ('day' in item ? 'session' : 'event')}
      empty={
        <EmptyState
          icon="time-outline"
          title={t('meet.schedule.emptyTitle')}
          message={t('meet.schedule.emptyHint')}
        />
      }
      renderItem={({ item }) =>
        'day' in item ? (
          <SectionHeading title={formatDay(item.day)} detail={item.name} />
        ) : (
          <ListRow
            title={eventTitle(item, t)}
            detail={formatVenueTime(item.scheduledAt, view.meet.timeZone)}
            trailing={<EventStatusBadge status={item.status} />}
            onPress={() => openEvent(item)}
          />
        )
      }
    />
  );
}
