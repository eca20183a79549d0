import type { Day, MeetEvent, MeetView } from '@tfr/rules';
import type { ScheduleFilter } from '@tfr/rules/schedule';
import { Suspense, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box, EmptyState, List, LoadingState, Sheet } from '../../components';
import { lazyComponent } from '../../navigation/lazyComponent';
import { column, spacing, useTheme } from '../../theme';
import { useMeetChoice } from '../meet/useMeetChoice';
import { useOpenEvent } from '../meet/useOpenEvent';
import { DayHeading } from './DayHeading';
import { EventSlot } from './EventSlot';
import { NowAndNext } from './NowAndNext';
import { indexOfDay, indexOfEvent, type ScheduleItem } from './scheduleItems';
import { ScheduleToolbar } from './ScheduleToolbar';
import { SessionHeading } from './SessionHeading';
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
  const { days, late } = schedule;
  // The day in view is always named above the list, so with nothing between them the first needs no heading.
  const items = useMemo(() => schedule.items.slice(isPinned ? 1 : 0), [schedule.items, isPinned]);
  const current = schedule.running[0] ?? schedule.next?.event;
  const nowIndex = indexOfEvent(items, current);

  // A jump opens the list afresh, since scrolling over rows that were never measured misses its mark.
  const [jump, setJump] = useState<{ count: number; to?: Day | 'now' }>({ count: 0 });
  const goTo = (to: Day | 'now'): void => setJump({ count: jump.count + 1, to });
  // Where Now and Up next scroll with the list, it first opens at them.
  const { to = isPinned ? 'now' : undefined } = jump;
  const opensAt = to === 'now' ? nowIndex : to ? indexOfDay(items, to) : undefined;

  const [topDay, setTopDay] = useState<Day>();
  const [bottomDay, setBottomDay] = useState<Day>();
  const day = days.find((each) => each === topDay) ?? items[nowIndex]?.day;

  function changeFilter(next: ScheduleFilter | undefined): void {
    setFilter(next);
    if (isPinned) goTo('now');
  }

  const top = (
    <>
      <NowAndNext schedule={schedule} timeZone={view.meet.timeZone} compact={isPinned} />
      <ScheduleToolbar
        view={view}
        days={days}
        // A short last day cannot reach the top.
        day={to && to === bottomDay ? to : day}
        filter={filter}
        compact={isPinned}
        onDay={goTo}
        onNow={current && (() => goTo('now'))}
        onFilter={changeFilter}
        onCalendar={() => setToCalendar('meet')}
      />
    </>
  );

  function rowOf(item: ScheduleItem): ReactElement {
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
      <Box style={[styles.pinned, { borderColor: colors.border }]}>
        {isPinned && <Box style={styles.top}>{top}</Box>}
        {day && <DayHeading day={day} late={late} />}
      </Box>
      <List
        key={jump.count}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        opensAt={opensAt}
        onRowsInView={(first = isPinned ? 0 : -1, last) => {
          setTopDay(items[first]?.day);
          setBottomDay(items[last]?.day);
        }}
        renderItem={({ item }) => <Box style={styles.row}>{rowOf(item)}</Box>}
        gap={spacing.xs}
        header={!isPinned && top}
        empty={
          <EmptyState
            icon="options-outline"
            title={t('schedule.noMatchTitle')}
            message={filter.schoolId && t('schedule.noMatchHint')}
            action={{ label: t('schedule.clearFilters'), onPress: () => changeFilter(undefined) }}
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

const styles = StyleSheet.create({
  pinned: { ...column, paddingHorizontal: spacing.md, borderBottomWidth: 1 },
  row: { paddingTop: spacing.xs },
  top: { gap: 2, paddingTop: spacing.sm, marginBottom: -spacing.xs },
});
