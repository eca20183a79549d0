import ICAL from 'ical.js';
import { i18n } from '../../i18n';
import { eventsCalendar, meetCalendar } from './calendarFile';

const name = 'Zoë’s; Relays, \\ 🏃\r\nEND:VEVENT\rBEGIN:VEVENT ' + 'é'.repeat(60);
const meet = {
  id: 'm',
  name,
  venue: 'Field, North',
  lat: 34.1,
  lng: -118.2,
  startDate: '2027-05-30',
  endDate: '2027-05-31',
};
const source = { meet, address: 'https://results.example', now: '2027-05-01T12:00:00.123Z', t: i18n.t };
const entriesOf = (file) => new ICAL.Component(ICAL.parse(file)).getAllSubcomponents('vevent');

test('an event has a lasting id, times in UTC and a link to its results', () => {
  const event = {
    id: 'e',
    name: '100m',
    gender: 'women',
    kind: 'track',
    round: 'prelim',
    version: 7,
    scheduledAt: '2027-05-15T04:30:00.000Z',
  };
  expect(eventsCalendar(source, [event]).split('\r\n')).toEqual(
    expect.arrayContaining([
      'VERSION:2.0',
      'UID:e',
      'SEQUENCE:7',
      'DTSTAMP:20270501T120000Z',
      'DTSTART:20270515T043000Z',
      'DTEND:20270515T044500Z',
      'SUMMARY:Women 100m Prelims',
      'LOCATION:Field\\, North',
      'GEO:34.1;-118.2',
      'URL:https://results.example/events/e',
    ]),
  );
});

test('a meet covers its last day, and its name stays text', () => {
  const file = meetCalendar(source);
  expect(file).toContain('DTSTART;VALUE=DATE:20270530\r\nDTEND;VALUE=DATE:20270601\r\n');
  expect(entriesOf(file).map((entry) => entry.getFirstPropertyValue('summary'))).toEqual([
    name.replace(/[\r\n]+/g, ' '),
  ]);
  for (const line of file.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
});
