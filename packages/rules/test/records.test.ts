import { expect, test } from 'vitest';
import { viewOf } from './build-meet';

const MEET_RECORD = [{ markText: '10.50' }];
const breaks = (events, records = MEET_RECORD) =>
  viewOf(events, { records }).recordBreaks.map((each) => `${each.markText} beside ${each.previousMarkText}`);
const sprint = (markText, row, fields) => ({
  name: 'Men 100 Meter Dash',
  rows: [['A/a', markText, row]],
  ...fields,
});

test('a prelim and a final each break the record, and a disqualification brings the earlier one back', () => {
  const prelim = sprint('10.45', {}, { round: 'prelim' });
  expect(breaks([prelim, sprint('10.41')])).toEqual(['10.45 beside 10.50', '10.41 beside 10.45']);
  expect(viewOf([prelim, sprint('DQ')], { records: MEET_RECORD }).records).toMatchObject([
    { markText: '10.45', holder: 'a', year: 2027, entered: { markText: '10.50', year: 1999 } },
  ]);
});

test.each([
  ['equalling', sprint('10.50')],
  ['a time that rounds up to it', sprint('10.491')],
  ['a wind-aided mark', sprint('10.41', { wind: 2.1 })],
  ['a hand time', sprint('10.2h')],
  ['an exhibition mark', sprint('10.41', { exhibition: true })],
  ['NT', sprint('NT', { place: 1 })],
  ['an unofficial mark', sprint('10.41', {}, { status: 'unofficial' })],
  ['the other gender', sprint('10.41', {}, { gender: 'women' })],
  ['another discipline', sprint('10.41', {}, { name: '100m Hurdles' })],
])('%s is no break', (_, event) => {
  expect(breaks([event])).toEqual([]);
});

test("only the event's best eligible mark breaks it, and +2.0 is legal", () => {
  const rows = [
    ['A/a', '10.30', { wind: 2.4 }],
    ['A/b', '10.40', { wind: 2 }],
    ['A/c', '10.45'],
  ];
  const view = viewOf([{ rows }], { records: MEET_RECORD });
  expect(view.recordBreaks.map((each) => each.markText)).toEqual(['10.40']);
  expect(view.results.e0.rows[0]).toMatchObject({ place: 1, points: 10, windAided: true });
});

test('one mark breaks every scope that it beats', () => {
  const records = [
    { markText: '10.50' },
    { markText: '10.44', scope: 'facility' },
    { markText: '10.30', scope: 'conference' },
  ];
  expect(breaks([sprint('10.41')], records)).toEqual(['10.41 beside 10.50', '10.41 beside 10.44']);
});

test('a longer jump and a higher total are better, in either unit', () => {
  const jump = { kind: 'field', name: 'Long Jump', rows: [['A/a', '6.51']] };
  expect(breaks([jump], [{ eventName: 'Long Jump', markText: '21-04.25' }])).toHaveLength(1);
  const multi = { kind: 'multi', name: 'Men Decathlon', rows: [['A/a', '7001']] };
  expect(breaks([multi], [{ eventName: 'Decathlon', markText: '7000' }])).toHaveLength(1);
});

test('a standard that names a division holds only there', () => {
  const events = [
    sprint('10.41', {}, { division: 'Junior Varsity' }),
    sprint('10.45', {}, { division: 'Varsity' }),
  ];
  expect(breaks(events, [{ markText: '10.50', division: 'varsity' }])).toEqual(['10.45 beside 10.50']);
  expect(breaks(events, [{ markText: '10.50', eventName: '100m Junior Varsity' }])).toEqual([
    '10.41 beside 10.50',
  ]);
});

test('a cross country standard that names a distance holds only over it', () => {
  const race = (distanceMiles) => [
    { kind: 'xc', name: 'Varsity Boys', distanceMiles, rows: [['A/a', '15:00']] },
  ];
  const standard = (eventName) => [{ eventName, markText: '15:30' }];
  expect(breaks(race(3.107), standard('5K Cross Country'))).toHaveLength(1);
  expect(breaks(race(3), standard('5K Cross Country'))).toHaveLength(0);
  expect(breaks(race(3), standard('Cross Country'))).toHaveLength(1);
  expect(breaks([{ name: '5000m', rows: [['A/a', '15:00']] }], standard('5K Cross Country'))).toHaveLength(0);
});
