import { sum, type Day, type MeetEvent } from '@tfr/rules';
import type { ScheduleDay, Slot } from '@tfr/rules/schedule';

export type ScheduleItem = { key: string; day: Day } & (
  | { type: 'day' }
  | { type: 'session'; name: string; count: number }
  | { type: 'event' | 'multi' | 'part'; event: MeetEvent }
);

function slotItems({ event, parts }: Slot, sessionId: string, day: Day): ScheduleItem[] {
  if (parts.length === 0) return [{ type: 'event', key: event.id, day, event }];
  return [
    { type: 'multi', key: `${sessionId} ${event.id}`, day, event },
    ...parts.map((part): ScheduleItem => ({ type: 'part', key: part.id, day, event: part })),
  ];
}

export const scheduleItems = (days: ScheduleDay[]): ScheduleItem[] =>
  days.flatMap(({ day, sessions }): ScheduleItem[] => [
    { type: 'day', key: day, day },
    ...sessions.flatMap(({ id, name, slots }): ScheduleItem[] => [
      { type: 'session', key: id, day, name, count: sum(slots.map(({ parts }) => parts.length || 1)) },
      ...slots.flatMap((slot) => slotItems(slot, id, day)),
    ]),
  ]);

/** Where to scroll to for an event: its row, or the headings directly over it. */
export function indexOfEvent(items: ScheduleItem[], event: MeetEvent | undefined): number {
  let index = items.findIndex(({ key }) => key === event?.id);
  if (items[index - 1]?.type === 'multi') index--;
  if (items[index - 1]?.type === 'session') index--;
  return Math.max(0, index);
}

export const indexOfDay = (items: ScheduleItem[], day: Day): number =>
  items.findIndex((item) => item.type === 'session' && item.day === day);
