// Between instants and the clock on the wall at a venue, with Intl alone, which Hermes has.
import type { Day, Instant } from '../model/entered';
import { addDays } from '../status/venue-day';

/** A time of day on the 24-hour clock, as HH:mm. */
export type ClockTime = string;

export interface VenueClock {
  day: Day;
  time: ClockTime;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** An earlier time is the end of a late session, not the start of an early one. */
const SESSION_DAY_STARTS: ClockTime = '04:00';

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function venueClock(instant: Instant | number, timeZone: string): VenueClock {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(new Date(instant)).split(/\D+/);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const asIfUtc = ({ day, time }: VenueClock): number => Date.parse(`${day}T${time}:00Z`);

/** A time that the clocks repeat is the first of the two; one that they skip moves on by the gap. */
export function venueInstant(day: Day, time: ClockTime, timeZone: string): Instant {
  const wall = asIfUtc({ day, time });
  const withOffsetAt = (sample: number): number => wall - (asIfUtc(venueClock(sample, timeZone)) - sample);
  const beforeChange = withOffsetAt(wall - DAY_MS);
  const showsWall = (candidate: number): boolean => asIfUtc(venueClock(candidate, timeZone)) === wall;
  return new Date([beforeChange, withOffsetAt(wall + DAY_MS)].find(showsWall) ?? beforeChange).toISOString();
}

/** The start of an event under a session's day: 00:20 in Friday's session is on Saturday. */
export const sessionInstant = (sessionDay: Day, time: ClockTime, timeZone: string): Instant =>
  venueInstant(time < SESSION_DAY_STARTS ? addDays(sessionDay, 1) : sessionDay, time, timeZone);

/** The same time on the wall some days later, in another zone if the venue has moved. */
export function addVenueDays(instant: Instant, days: number, timeZone: string, toZone = timeZone): Instant {
  const { day, time } = venueClock(instant, timeZone);
  return venueInstant(addDays(day, days), time, toZone);
}

export const addMinutes = (instant: Instant, minutes: number): Instant =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
