import type { MeetEvent, MeetView } from '@tfr/rules';
import type { ScheduleFilter } from '@tfr/rules/schedule';
import { Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState, List, LoadingState, Sheet, Text } from '../../components';
import { lazyComponent } from '../../navigation/lazyComponent';
import { column, spacing, useTheme } from '../../theme';
import { useMeetChoice } from '../meet/useMeetChoice';
import { useOpenEvent } from '../meet/useOpenEvent';
import { DayHeading } from './DayHeading';
import { EventSlot } from './EventSlot';
import { NowAndNext } from './NowAndNext';
import { indexOfEvent, type ScheduleItem } from './scheduleItems';
import { ScheduleToolbar } from './ScheduleToolbar';
import { useDaysInView } from './useDaysInView';
import { useSchedule } from './useSchedule';

const AddToCalendar = lazyComponent('AddToCalendar');

const NO_FILTER: ScheduleFilter = {};
/** In points at the usual text size. A shorter window would have no room left for the list. */
const PINS_FROM_HEIGHT = 540;

export function ScheduleTab({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  return view.events.length > 0 ? (
    <Schedule view={view} />
  ) : (
    <EmptyState icon="time-outline" title={t('schedule.emptyTitle')} message={t('schedule.emptyHint')} />
  );
}

function Schedule({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openEvent = useOpenEvent();
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= PINS_FROM_HEIGHT;
  const [filter = NO_FILTER, setFilter] = useMeetChoice<ScheduleFilter>(view.meet.id, 'schedule filter');
  const [toCalendar, setToCalendar] = useState<MeetEvent | 'meet'>();

  const schedule = useSchedule(view, filter);
  const { items, late } = schedule;
  const current = schedule.running[0] ?? schedule.next?.event;
  const nowIndex = indexOfEvent(items, current);
  // Where Now and Up next scroll with the list, it opens at them.
  const openingIndex = isPinned ? nowIndex : 0;
  const { list, topDay, chosenDay, look, goToDay, goToIndex } = useDaysInView(items, openingIndex);

  const top = (
    <>
      <NowAndNext schedule={schedule} timeZone={view.meet.timeZone} compact={isPinned} />
      <ScheduleToolbar
        view={view}
        days={schedule.days}
        day={chosenDay}
        filter={filter}
        compact={isPinned}
        onDay={goToDay}
        onNow={current && (() => goToIndex(nowIndex))}
        onFilter={setFilter}
        onCalendar={() => setToCalendar('meet')}
      />
    </>
  );

  function renderItem({ item }: { item: ScheduleItem }): ReactElement {
    if (item.type === 'day') return <DayHeading day={item.day} late={late} />;
    if (item.type === 'session') return <SessionHeading name={item.name} count={item.count} />;
    return (
      <EventSlot
        view={view}
        event={item.event}
        type={item.type}
        day={item.day}
        expectedAt={schedule.expected.get(item.event.id)}
        schoolId={filter.schoolId}
        onOpen={openEvent}
        onCalendar={setToCalendar}
      />
    );
  }

  return (
    <>
      <View style={[styles.pinned, { borderColor: colors.border }]}>
        {isPinned && <View style={styles.top}>{top}</View>}
        {topDay && items.length > 0 && <DayHeading day={topDay} late={late} />}
      </View>
      <List
        // Another filter is another list, which opens at its own now.
        key={isPinned ? JSON.stringify(filter) : 'scrolling'}
        ref={list}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        initialScrollIndex={openingIndex || undefined}
        renderItem={renderItem}
        onScroll={look}
        onCommitLayoutEffect={look}
        header={!isPinned && top}
        empty={
          <EmptyState
            icon="options-outline"
            title={t('schedule.noMatchTitle')}
            message={filter.schoolId && t('schedule.noMatchHint')}
            action={{ label: t('schedule.clearFilters'), onPress: () => setFilter(undefined) }}
          />
        }
      />
      {toCalendar && (
        <Sheet visible title={t('schedule.calendar.title')} onClose={() => setToCalendar(undefined)}>
          <Suspense fallback={<LoadingState />}>
            <AddToCalendar
              view={view}
              eventId={toCalendar === 'meet' ? undefined : toCalendar.id}
              shown={schedule.contests}
            />
          </Suspense>
        </Sheet>
      )}
    </>
  );
}

function SessionHeading({ name, count }: { name: string; count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.session}>
      <Text role="heading" aria-level={3} variant="label" tone="secondary" style={styles.sessionName}>
        {name}
      </Text>
      <Text variant="caption" tone="secondary">
        {t('schedule.eventCount', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { ...column, paddingHorizontal: spacing.md, borderBottomWidth: 1 },
  top: { gap: 2, paddingTop: spacing.sm, marginBottom: -spacing.xs },
  session: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  sessionName: { flexShrink: 1 },
});
