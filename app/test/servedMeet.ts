import { deriveMeet } from '@tfr/rules/scoring';
import { enter, TODAY } from '../../packages/rules/test/build-meet';
import { latestRows } from '../../server/src/demo/generate';
import { V0 } from './scriptedServer';

/** Has a scripted server answer for a generated meet, whose last two events are under way and yet to start. */
export function serveMeet(server, { meet, sessions, schools, athletes, records, contests }) {
  const statusOf = (index) => ['scheduled', 'in_progress'][contests.length - 1 - index] ?? 'official';
  const events = contests.map(({ event }, index) => ({ ...event, meetId: meet.id, status: statusOf(index) }));
  const byEvent = (listOf) =>
    Object.fromEntries(
      contests.map((contest, index) => [contest.event.id, listOf(contest, statusOf(index))]),
    );
  const numbered = (items) => items.map((item, seq) => ({ id: `item-${seq}`, seq, ...item }));
  const { view } = deriveMeet(
    {
      ...enter(events, { ...meet, records }),
      sessions: sessions.map((session, order) => ({ order, ...session })),
      schools: schools.map((school) => ({
        abbrev: school.name.slice(0, 3),
        colour: '#336699',
        unattached: false,
        ...school,
      })),
      athletes: athletes.map((athlete) => ({ bib: null, grade: null, ...athlete })),
      entries: byEvent(({ entries }) => numbered(entries)),
      rows: byEvent(({ arrivals }, status) => (status === 'scheduled' ? [] : numbered(latestRows(arrivals)))),
    },
    TODAY,
  );

  server.answers[`GET /meets/${meet.id}/snapshot`] = { ...view, version: V0 };
  for (const event of view.events) {
    server.answers[`GET /events/${event.id}`] = event;
    server.answers[`GET /events/${event.id}/history`] = { steps: [], more: false };
  }
  return view;
}
