import type { Instant, MeetEvent } from '../model/entered';
import { groupBy } from '../util/collections';
import { ascending } from '../util/compare';
import { addMinutes } from '../venue-time';
import { contestsIn, isRace } from './days';
import { LONGEST_DELAY, minutesBetween, minutesToFinish, racesToCome, sessionLateness } from './lateness';

/** Minutes for which an event with no mark is still taken to be about to start. */
const STAYS_DUE = 10;
/** Minutes after which an event that was never closed no longer counts as being on. */
const STAYS_ON = 6 * 60;

export interface Forecast {
  /** By event id, for everything still to come: its time, or later where its session runs late. */
  expected: Map<string, Instant>;
  /** The earliest session that runs late. */
  late?: { sessionId: string; minutes: number };
}

/** Takes all of a meet's events, since a filter must not change how late it runs. */
export function forecast(events: MeetEvent[], now: Instant): Forecast {
  const expected = new Map<string, Instant>();
  let late: Forecast['late'];
  for (const [sessionId, contests] of groupBy(contestsIn(events), (event) => event.sessionId)) {
    const races = contests.filter(isRace);
    const toCome = racesToCome(races, now);
    const { minutes, unannounced } = sessionLateness(races, now);
    const isNear = toCome[0] && minutesBetween(now, toCome[0].scheduledAt) <= LONGEST_DELAY;
    if (minutes > 0 && isNear) late ??= { sessionId, minutes };

    for (const race of toCome) {
      const start = addMinutes(race.scheduledAt, unannounced);
      if (minutesBetween(start, now) <= minutesToFinish(race) + STAYS_DUE) expected.set(race.id, start);
    }
    for (const event of contests) {
      const isWaiting = event.status === 'scheduled' && !isRace(event);
      if (isWaiting && minutesBetween(event.scheduledAt, now) <= STAYS_DUE) {
        expected.set(event.id, event.scheduledAt);
      }
    }
  }
  return { expected, late };
}

/** What is under way: races before field events, and the latest to start first. */
export const onNow = (contests: MeetEvent[], now: Instant): MeetEvent[] =>
  contests
    .filter(
      ({ status, startedAt }) =>
        status === 'in_progress' && minutesBetween(startedAt ?? now, now) <= STAYS_ON,
    )
    .sort((a, b) => Number(isRace(b)) - Number(isRace(a)) || ascending(b.startedAt ?? '', a.startedAt ?? ''));

export interface UpNext {
  event: MeetEvent;
  expectedAt: Instant;
  /** Zero once it is due. */
  minutesToGo: number;
}

export function upNext(contests: MeetEvent[], { expected }: Forecast, now: Instant): UpNext | undefined {
  let next: UpNext | undefined;
  for (const event of contests) {
    const expectedAt = expected.get(event.id);
    if (expectedAt && (!next || expectedAt < next.expectedAt)) {
      next = { event, expectedAt, minutesToGo: Math.max(0, Math.ceil(minutesBetween(now, expectedAt))) };
    }
  }
  return next;
}
