// Days and times as the reader's locale writes them. A meet's are always the venue's.
import type { Day, Instant } from '@tfr/rules';

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(when: string | number, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formatters.set(key, formatter);
  return formatter.format(new Date(when));
}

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

/** "9:30 PM" at the venue, and "9:30 PM PDT" when the phone's own clock would say otherwise. */
export function formatVenueTime(instant: Instant, timeZone: string): string {
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  const atVenue = format(instant, { ...clock, timeZone });
  return atVenue === format(instant, clock)
    ? atVenue
    : format(instant, { ...clock, timeZone, timeZoneName: 'short' });
}
