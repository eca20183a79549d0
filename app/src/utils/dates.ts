// Days and times as the reader's locale writes them. A meet's are always the venue's.
import { venueDay, type Day, type Instant } from '@tfr/rules';
import { hourCycle } from '../services/device/clockForm';

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(when: string | number, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formatters.set(key, formatter);
  return formatter.format(new Date(when));
}

/** By the phone's own clock. */
export const today = (): Day => venueDay(Date.now(), new Intl.DateTimeFormat().resolvedOptions().timeZone);

/** "Fri, May 14", or whichever parts are asked for. */
export const formatDay = (
  day: Day,
  parts: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'short', day: 'numeric' },
): string => format(day, { ...parts, timeZone: 'UTC' });

/** "May 14, 2027" or "May 14 – May 15, 2027". */
export function formatDays(first: Day, last: Day): string {
  const end = formatDay(last, { month: 'short', day: 'numeric', year: 'numeric' });
  return first === last ? end : `${formatDay(first, { month: 'short', day: 'numeric' })} – ${end}`;
}

const CLOCK = { hour: 'numeric', minute: '2-digit', hourCycle } as const;
const HOUR_MS = 3_600_000;

/** "9:30 PM" at the venue, and "9:30 PM PDT" if the phone's clock would differ or the clocks repeat that hour. */
export function formatVenueTime(instant: Instant, timeZone: string): string {
  const atVenue = (shift: number): string => format(Date.parse(instant) + shift, { ...CLOCK, timeZone });
  const time = atVenue(0);
  const isClear = time === format(instant, CLOCK) && time !== atVenue(-HOUR_MS) && time !== atVenue(HOUR_MS);
  return isClear ? time : format(instant, { ...CLOCK, timeZone, timeZoneName: 'short' });
}

/** "Fri 9:30 PM", for a time that stands under no day's heading. */
export const formatVenueDayAndTime = (instant: Instant, timeZone: string): string =>
  `${format(instant, { weekday: 'short', timeZone })} ${formatVenueTime(instant, timeZone)}`;
