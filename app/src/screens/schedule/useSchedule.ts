import { findById, type Day, type Instant, type MeetEvent, type MeetView } from '@tfr/rules';
import {
  filterContests,
  forecast,
  onNow,
  scheduleDays,
  upNext,
  type ScheduleFilter,
  type UpNext,
} from '@tfr/rules/schedule';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { scheduleItems, type ScheduleItem } from './scheduleItems';

export interface Schedule {
  now: Instant;
  contests: MeetEvent[];
  days: Day[];
  items: ScheduleItem[];
  running: MeetEvent[];
  next: UpNext | undefined;
  expected: Map<string, Instant>;
  late: { day: Day | undefined; minutes: number } | undefined;
}

/** The filtered schedule as it stands this minute. */
export function useSchedule(view: MeetView, filter: ScheduleFilter): Schedule {
  const now = useNow();
  const programme = useMemo(() => {
    const contests = filterContests(view, filter);
    const days = scheduleDays(view, contests);
    return { contests, days: days.map(({ day }) => day), items: scheduleItems(days) };
  }, [view, filter]);
  const ahead = useMemo(() => forecast(view.events, now), [view.events, now]);
  const { expected, late } = ahead;
  return {
    ...programme,
    now,
    running: onNow(programme.contests, now),
    next: upNext(programme.contests, ahead, now),
    expected,
    late: late && { day: findById(view.sessions, late.sessionId)?.day, minutes: late.minutes },
  };
}
