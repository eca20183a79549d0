import { addDays, type Instant, type Meet, type MeetEvent } from '@tfr/rules';
import { isRace, minutesToFinish } from '@tfr/rules/schedule';
import { addMinutes } from '@tfr/rules/venue-time';
import type { TFunction } from 'i18next';
import ICAL from 'ical.js';
import { eventTitle } from '../../utils/wording';

// The library does not count the space that starts a folded line against the format's 75 bytes.
ICAL.foldLength = 74;

const RACE_MINUTES = 15;
const FIELD_MINUTES = 60;

/** A property in jCal (RFC 7265), the JSON form of iCalendar. */
type Property = [name: string, parameters: object, type: string, value: unknown];

// The format has no escape for control characters.
const text = (name: string, value: string): Property => [name, {}, 'text', value.replace(/\p{Cc}+/gu, ' ')];
const time = (name: string, at: Instant): Property => [name, {}, 'date-time', `${at.slice(0, 19)}Z`];

export interface CalendarSource {
  meet: Meet;
  /** The server's address, for links back to the results. */
  address: string;
  now: Instant;
  t: TFunction;
}

/** Each entry keeps its id from file to file, so that a calendar updates it and makes no twin. */
function calendar({ meet, now }: CalendarSource, entries: [id: string, Property[]][]): string {
  const shared: Property[] = [
    time('dtstamp', now),
    text('location', meet.venue),
    ['geo', {}, 'float', [meet.lat, meet.lng]],
  ];
  return ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Track Field Results//EN')],
    entries.map(([id, own]) => ['vevent', [text('uid', id), ...own, ...shared], []]),
  ]);
}

const minutesOf = (event: MeetEvent): number =>
  isRace(event) ? RACE_MINUTES + Math.round(minutesToFinish(event)) : FIELD_MINUTES;

/** An entry for each event. Times are in UTC, which every calendar shows in its own zone. */
export const eventsCalendar = (source: CalendarSource, events: MeetEvent[]): string =>
  calendar(
    source,
    events.map((event) => {
      const link = `${source.address}/events/${event.id}`;
      return [
        event.id,
        [
          text('summary', eventTitle(event, source.t)),
          text('description', `${source.meet.name} ${link}`),
          time('dtstart', event.scheduledAt),
          time('dtend', addMinutes(event.scheduledAt, minutesOf(event))),
          ['sequence', {}, 'integer', event.version],
          ['url', {}, 'uri', link],
        ],
      ];
    }),
  );

/** One all-day entry. */
export function meetCalendar(source: CalendarSource): string {
  const { id, name, startDate, endDate } = source.meet;
  const link = `${source.address}/meets/${id}`;
  const properties: Property[] = [
    text('summary', name),
    text('description', link),
    ['dtstart', {}, 'date', startDate],
    ['dtend', {}, 'date', addDays(endDate, 1)],
    ['url', {}, 'uri', link],
  ];
  return calendar(source, [[id, properties]]);
}
