import { describe, expect, it } from 'vitest';
import { addMinutes, addVenueDays, sessionInstant, venueClock, venueInstant } from '../src/venue-time';

const LA = 'America/Los_Angeles';

describe('venue time', () => {
  it.each([
    ['2027-05-14', '21:30', LA, '2027-05-15T04:30:00.000Z'],
    ['2027-05-14', '00:00', LA, '2027-05-14T07:00:00.000Z'],
    ['2027-01-01', '09:00', 'Asia/Kathmandu', '2027-01-01T03:15:00.000Z'],
    ['2027-01-01', '00:30', 'Pacific/Kiritimati', '2026-12-31T10:30:00.000Z'],
    ['2027-03-14', '01:59', LA, '2027-03-14T09:59:00.000Z'],
    ['2027-03-14', '03:00', LA, '2027-03-14T10:00:00.000Z'],
    ['2027-11-07', '09:00', LA, '2027-11-07T17:00:00.000Z'],
  ])('%s %s in %s is %s, and back', (day, time, zone, instant) => {
    expect(venueInstant(day, time, zone)).toBe(instant);
    expect(venueClock(instant, zone)).toEqual({ day, time });
  });

  it('moves a skipped time on by the gap', () => {
    expect(venueClock(venueInstant('2027-03-14', '02:30', LA), LA).time).toBe('03:30');
  });

  it('takes the first of a repeated time, on either side of Greenwich', () => {
    expect(venueInstant('2027-11-07', '01:30', LA)).toBe('2027-11-07T08:30:00.000Z');
    expect(venueInstant('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
  });

  it.each([LA, 'Europe/London', 'Australia/Lord_Howe', 'America/Santiago'])(
    'shows the same clock after a round trip all year in %s',
    (zone) => {
      for (let at = Date.UTC(2027, 0, 1); at < Date.UTC(2028, 0, 1); at += 197 * 60_000) {
        const clock = venueClock(at, zone);
        expect(venueClock(venueInstant(clock.day, clock.time, zone), zone)).toEqual(clock);
      }
    },
  );

  it("puts a time after midnight at the end of its session's day", () => {
    expect(sessionInstant('2027-05-14', '00:20', LA)).toBe('2027-05-15T07:20:00.000Z');
    expect(sessionInstant('2027-05-14', '06:00', LA)).toBe('2027-05-14T13:00:00.000Z');
  });

  it('keeps the time on the wall across a change of clocks or of zone', () => {
    const nine = venueInstant('2027-03-13', '09:00', LA);
    expect(venueClock(addVenueDays(nine, 7, LA), LA)).toEqual({ day: '2027-03-20', time: '09:00' });
    expect(addVenueDays(nine, 0, LA, 'America/New_York')).toBe(addMinutes(nine, -180));
  });
});
