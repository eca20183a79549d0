import { expect, test } from 'vitest';
import { venueDay } from '../src';
import { deriveMeet, moveStatus, withFirstMark } from '../src/scoring';
import { enter, TODAY } from './build-meet';

const marked = (status) => ({ status, rows: [['A/a', '11']] });

test.each([
  ['draft', [marked('official')], TODAY, false],
  ['upcoming', [{ status: 'scheduled' }], TODAY, true],
  ['upcoming', [{ status: 'official' }], TODAY, true],
  ['live', [marked('official'), { status: 'scheduled' }], TODAY, true],
  ['final', [marked('official')], TODAY, true],
  ['final', [marked('in_progress')], '2027-05-15', true],
])('a meet is %s', (status, events, today, published) => {
  expect(deriveMeet(enter(events, { published }), today).view.meet.status).toBe(status);
});

test('an event starts with its first mark, reopens only to unofficial, and is then corrected', () => {
  const [scheduled] = enter([{ status: 'scheduled' }]).events;
  expect(moveStatus(scheduled, 'reopen', 't0')).toBeNull();
  const official = moveStatus(withFirstMark(scheduled, 't1'), 'publish', 't2');
  expect(official).toMatchObject({
    status: 'official',
    startedAt: 't1',
    publishedAt: 't2',
    correctedAt: null,
  });
  expect(moveStatus(official, 'publish', 't3')).toBe(official);
  expect(moveStatus(official, 'unofficial', 't3')).toBeNull();
  const reopened = moveStatus(official, 'reopen', 't3');
  expect(reopened.status).toBe('unofficial');
  expect(moveStatus(reopened, 'publish', 't4')).toMatchObject({ publishedAt: 't2', correctedAt: 't4' });
});

test("the day is the venue's", () => {
  const fridayNight = Date.parse('2027-05-15T04:30:00Z');
  expect(venueDay(fridayNight, 'America/Los_Angeles')).toBe('2027-05-14');
  expect(venueDay(fridayNight, 'America/New_York')).toBe('2027-05-15');
});
