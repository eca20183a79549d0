import { randomUUID } from 'node:crypto';
import { venueInstant } from '@tfr/rules/venue-time';
import { createSmallMeet, startStandIn } from '../../server/test/support';
import { test as base } from './fixtures';

const ZONE = 'America/Los_Angeles';
export const [FRIDAY, SATURDAY] = ['2027-05-14', '2027-05-15'];
export const at = (time: string, day = FRIDAY) => venueInstant(day, time, ZONE);

/** A small meet in Los Angeles with no events yet, on a server whose clock is set together with the page's. */
async function createTimedMeet(api, firstDay = FRIDAY, lastDay = SATURDAY) {
  const meet = await createSmallMeet(api, { timeZone: ZONE, startDate: firstDay, endDate: lastDay });
  await api('DELETE /events/:id', { id: meet.eventId });
  const secondDay = randomUUID();
  await api('POST /meets/:id/sessions', {
    id: meet.id,
    body: { id: secondDay, day: lastDay, name: 'Finals Day' },
  });
  return { ...meet, secondDay, link: `/meets/${meet.id}?tab=schedule` };
}

export const test = base.extend<{
  clock: { now: number };
  setTime(instant: string): Promise<void>;
  timedMeet(firstDay?: string, lastDay?: string): ReturnType<typeof createTimedMeet>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  clock: ({}, use) => use({ now: Date.parse(at('08:00')) }),
  async server({ clock }, use) {
    const server = await startStandIn({ now: () => clock.now });
    await use(server);
    await server.close();
  },
  setTime: ({ clock, context }, use) =>
    use(async (instant) => {
      clock.now = Date.parse(instant);
      await context.clock.setSystemTime(clock.now);
    }),
  async timedMeet({ api, setTime }, use) {
    await setTime(at('08:00'));
    await use((firstDay, lastDay) => createTimedMeet(api, firstDay, lastDay));
  },
});
