import { findById, partsOf, type MeetEvent, type MeetView } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, Text } from '../../components';
import { useServerAddress } from '../../hooks/useServerAddress';
import { shareFile, type ShareOutcome } from '../../services/device/shareFile';
import { formatDays, formatVenueDayAndTime } from '../../utils/dates';
import { dotted, eventTitle } from '../../utils/wording';
import { eventsCalendar, meetCalendar, type CalendarSource } from './calendarFile';

interface AddToCalendarProps {
  view: MeetView;
  /** Left out for the meet. */
  eventId: string | undefined;
  /** The events that pass the schedule's filters. */
  shown: MeetEvent[];
}

/** A multi goes into a calendar as its parts. */
function contestsOf(event: MeetEvent, events: MeetEvent[]): MeetEvent[] {
  const parts = partsOf(event, events);
  return parts.length > 0 ? parts : [event];
}

export function AddToCalendar({ view, eventId, shown }: AddToCalendarProps): ReactElement {
  const { t } = useTranslation();
  const address = useServerAddress().address ?? '';
  const [outcome, setOutcome] = useState<ShareOutcome | 'failed'>();
  const { meet } = view;
  const event = findById(view.events, eventId);
  const events = event ? contestsOf(event, view.events) : shown;
  const title = event ? eventTitle(event, t) : meet.name;
  const when = event
    ? formatVenueDayAndTime(event.scheduledAt, meet.timeZone)
    : formatDays(meet.startDate, meet.endDate);

  function share(write: (source: CalendarSource) => string): void {
    setOutcome(undefined);
    const content = write({ meet, address, now: new Date().toISOString(), t });
    shareFile({ title, extension: 'ics', mimeType: 'text/calendar', content }).then(setOutcome, () =>
      setOutcome('failed'),
    );
  }

  return (
    <>
      <ListRow icon="calendar-outline" title={title} detail={dotted(when, meet.venue)} />
      <Text tone="secondary">{t('schedule.calendar.hint')}</Text>
      {outcome === 'downloaded' && <Notice tint="success" message={t('schedule.calendar.downloaded')} />}
      {outcome === 'failed' && <Notice tint="error" message={t('schedule.calendar.failed')} />}
      {events.length > 0 && (
        <Button
          label={t('schedule.calendar.events', { count: events.length })}
          onPress={() => share((source) => eventsCalendar(source, events))}
        />
      )}
      {!event && (
        <Button variant="secondary" label={t('schedule.calendar.meet')} onPress={() => share(meetCalendar)} />
      )}
    </>
  );
}
