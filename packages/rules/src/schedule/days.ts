import { measureOf } from '../marks/discipline';
import type { Day, Gender, MeetEvent, Session } from '../model/entered';
import type { MeetView } from '../model/view';
import { sessionReport } from '../reports/sessions';
import { findById, groupBy, oncePer } from '../util/collections';
import { schoolEntrants } from './entrants';

export const ARENAS = ['track', 'field'] as const;
export type Arena = (typeof ARENAS)[number];

export interface ScheduleFilter {
  gender?: Gender;
  arena?: Arena;
  schoolId?: string;
}

/** An event, or a multi with those of its parts that fall in one session. */
export interface Slot {
  event: MeetEvent;
  parts: MeetEvent[];
}

export interface ScheduleDay {
  day: Day;
  sessions: (Session & { slots: Slot[] })[];
}

export const isRace = (event: MeetEvent): boolean => measureOf(event) === 'time';

/** What takes place at a time of its own: every event but a multi that has parts. */
export const contestsIn = oncePer((events: MeetEvent[]): MeetEvent[] => {
  const multis = new Set(events.map((event) => event.parentMultiId));
  return events.filter((event) => !multis.has(event.id));
});

/** A mixed event is both genders', and a multi with no parts is in both arenas. */
export const filterContests = (view: MeetView, { gender, arena, schoolId }: ScheduleFilter): MeetEvent[] =>
  contestsIn(view.events).filter(
    (event) =>
      (!gender || event.gender === gender || event.gender === 'mixed') &&
      (!arena || event.kind === 'multi' || isRace(event) === (arena === 'track')) &&
      (!schoolId || schoolEntrants(view, event, schoolId).length > 0),
  );

/** Each contest under its session's day, whatever the hour. A multi heads its parts in each session that has some. */
export function scheduleDays(
  view: Pick<MeetView, 'sessions' | 'events'>,
  contests: MeetEvent[],
): ScheduleDay[] {
  const headOf = (event: MeetEvent): MeetEvent => findById(view.events, event.parentMultiId) ?? event;
  const sessions = sessionReport({ sessions: view.sessions, events: contests })
    .filter(({ events }) => events.length > 0)
    .map(({ events, ...session }) => ({
      ...session,
      slots: [...groupBy(events, headOf)].map(([event, members]) => ({
        event,
        parts: members.filter((member) => member !== event),
      })),
    }));
  return [...groupBy(sessions, ({ day }) => day)].map(([day, sessions]) => ({ day, sessions }));
}
