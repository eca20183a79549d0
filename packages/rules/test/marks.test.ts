import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatTime, formatWind, isWindAided, measureOf, MICRO, readDiscipline, readMark } from '../src';

const seeded = { seed: 2027, numRuns: 500 };

describe('times', () => {
  test.each([
    ['10.41', '10.41', 10.41],
    ['4:05.00', '4:05.00', 245],
    ['19:39', '19:39', 1179],
    ['24:37.4', '24:37.4', 1477.4],
    ['1:02:03.4', '1:02:03.4', 3723.4],
    ['10.9H', '10.9h', 10.9],
    ['16.002', '16.01', 16.01],
    ['17.600', '17.60', 17.6],
    ['1:59.991', '2:00.00', 120],
    [' 4 : 05,20 ', '4:05.20', 245.2],
    ['63.50', '63.50', 63.5],
  ])('%s is %s', (typed, text, seconds) => {
    expect(readMark(typed, 'time')).toMatchObject({
      status: 'ok',
      text,
      official: Math.round(seconds * MICRO),
    });
  });

  test.each([
    ['fast', 'is not a time'],
    ['4:65.00', 'seconds from 00 to 59'],
    ['4:5.00', 'seconds from 00 to 59'],
    ['1:75:00', 'minutes from 00 to 59'],
    ['10 41', 'space between digits'],
    ['-10.41', 'is not a time'],
    ['0.00', 'no time at all'],
    ['6.10m', 'is not a time'],
  ])('%s is refused with its cause', (typed, cause) => {
    expect(readMark(typed, 'time').problem).toContain(cause);
  });

  test('a time survives format and parse', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2_000_000 }), (hundredths) => {
        const text = formatTime(hundredths / 100, 2);
        expect(readMark(text, 'time')).toMatchObject({ text, official: hundredths * 10_000 });
      }),
      seeded,
    );
  });

  test('team times show only the decimals they need', () => {
    expect([5000, 1000, 322.6, 1177.21, 7].map((seconds) => formatTime(seconds))).toEqual([
      '1:23:20',
      '16:40',
      '5:22.6',
      '19:37.21',
      '7',
    ]);
  });
});

describe('distances', () => {
  test.each([
    ['6.10', '6.10', 6_100_000],
    ['6,10 M', '6.10m', 6_100_000],
    ['2.03', '2.03', 2_030_000],
    ['6.109', '6.10', 6_100_000],
    ['21-04.25', '21-04.25', 6_508_750],
    [`21' 4.25"`, '21-04.25', 6_508_750],
    ['21’ 4,25”', '21-04.25', 6_508_750],
    ['119-08', '119-08', 36_474_400],
    ["6'", '6-00', 1_828_800],
  ])('%s is %s', (typed, text, official) => {
    expect(readMark(typed, 'distance')).toMatchObject({ text, official });
  });

  test.each(['21-12', '4:05.00', '0', 'far'])('%s is refused', (typed) => {
    expect(readMark(typed, 'distance').problem).toContain(typed);
  });

  test('the shown form of a distance reads as the same mark', () => {
    const metric = fc.integer({ min: 10, max: 99_999 }).map((mm) => (mm / 1000).toFixed(3));
    const imperial = fc
      .tuple(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 0, max: 47 }))
      .map(([feet, quarters]) => `${feet}' ${quarters / 4}"`);
    fc.assert(
      fc.property(fc.oneof(metric, imperial), (typed) => {
        const mark = readMark(typed, 'distance');
        expect(mark.status).toBe('ok');
        expect(readMark(mark.text, 'distance')).toEqual(mark);
      }),
      seeded,
    );
  });
});

test.each([
  ['dnf', 'dnf'],
  ['SCR', 'dns'],
  ['fs', 'dq'],
  ['Foul', 'no_mark'],
  ['NH', 'no_mark'],
  ['NT', 'ok'],
])('%s keeps its label and is %s', (typed, status) => {
  expect(readMark(typed, 'time')).toEqual({ status, text: typed.toUpperCase(), official: null, exact: null });
});

describe('disciplines', () => {
  test.each([
    ['100m', ['100m', 'Men 100 Meter Dash', 'Boys 100 Meters Varsity', 'Event 12 Girls 100', 'U20 100 M']],
    [
      '100m hurdles',
      ['100m Hurdles', 'Girls 100 Meter Hurdles 33"', '100mH', '100H', 'Heptathlon 100m Hurdles'],
    ],
    ['10000m', ['10,000 Meters', '10K', 'Women 10000m Run']],
    ['1 mile', ['Mile', '1 Mile Run', 'Boys One Mile']],
    ['3000m steeplechase', ['3000 Meter Steeplechase', '3000mSC', '3000S']],
    ['4x400m', ['4x400', '4 × 400m Relay', 'Boys 4x400 Meter Relay', '1600 Meter Relay']],
    ['4x440y', ['4x440 Yard Relay']],
    ['distance medley', ['DMR', 'Women Distance Medley']],
    ['shot put', ['Shot', 'Boys Shot Put 12lb', 'Decathlon Shot Put']],
    ['100m unified', ['100 Meter Dash Unified']],
    ['heptathlon', ['Heptathlon Indoor', 'Women Heptathlon']],
    ['sack race', ['Girls Sack Race', "Men's sack race"]],
  ])('%s', (key, names) => {
    expect(names.map((name) => readDiscipline(name).key)).toEqual(names.map(() => key));
  });

  test("a multi's part is timed or measured by its name", () => {
    const parts = ['Long Jump', '1500m', 'Javelin'].map((name) => measureOf({ name, kind: 'multi_part' }));
    expect(parts).toEqual(['distance', 'time', 'distance']);
  });
});

test('wind counts up to 200m and in the horizontal jumps, above +2.0', () => {
  const aided = ['100m', '200m', '110m Hurdles', 'Triple Jump', '400m', '4x100m', 'High Jump'].map((name) =>
    isWindAided({ name }, 2.1),
  );
  expect(aided).toEqual([true, true, true, true, false, false, false]);
  expect([2, undefined].map((wind) => isWindAided({ name: '100m' }, wind))).toEqual([false, false]);
  expect([0, 1.1, 2.03, -0.4].map(formatWind)).toEqual(['+0.0', '+1.1', '+2.1', '-0.4']);
});
