import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { markOf, measureOf } from '../src';
import { readKeyedMark, readKeyedSplit, readKeyedWind, unitInUse } from '../src/entry';

const race = (name) => ({ name, kind: 'track', distanceMiles: null });
const field = (name) => ({ name, kind: 'field', distanceMiles: null });
const fiveK = { name: 'Varsity Boys', kind: 'xc', distanceMiles: 3.107 };

describe('hand times', () => {
  it.each([
    [race('100m'), '109', 'hand', '10.9h'],
    [race('100m'), '10,9', 'hand', '10.9h'],
    [race('100m'), '10.9h', 'hand', '10.9h'],
    [race('800m'), '2152', 'hand', '2:15.2h'],
    [race('800m'), '2:15.2', 'hand', '2:15.2h'],
    [race('100m'), 'dnf', 'hand', 'DNF'],
    [race('100m'), '', 'hand', ''],
    [race('100m'), '109H', undefined, '10.9h'],
    [race('1600m'), '4.55.1h', undefined, '4:55.1h'],
  ])('in %j, %s with the unit %s is %s', (contest, keys, unit, markText) => {
    expect(readKeyedMark(keys, contest, unit)).toEqual({ kind: 'read', markText });
  });
});

describe('digits from a keypad', () => {
  it.each([
    [race('100m'), '1041', '10.41'],
    [race('100m'), '109', '10.9'],
    [race('100m'), '10.412', '10.412'],
    [race('100m'), '10,41', '10.41'],
    [race('400m'), '5234', '52.34'],
    [race('400m'), '10234', '1:02.34'],
    [race('400m'), '62.34', '62.34'],
    [race('1600m'), '45512', '4:55.12'],
    [race('1600m'), '045512', '4:55.12'],
    [race('1600m'), '455', '4:55'],
    [race('1600m'), '4.55.12', '4:55.12'],
    [race('4x400m Relay'), '32045', '3:20.45'],
    [race('Distance Medley'), '103045', '10:30.45'],
    [race('Half marathon 21.1km'), '1.12.03', '1:12:03'],
    [fiveK, '1639', '16:39'],
    [fiveK, '16394', '16:39.4'],
    [fiveK, '1639.4', '16:39.4'],
    [field('High Jump'), '180', '1.80'],
    [field('High Jump'), '510', '5-10'],
    [field('Long Jump'), '210425', '21-04.25'],
    [field('Long Jump'), '21045', '21-04.5'],
    [field('Long Jump'), '21.4.25', '21-04.25'],
    [field('Long Jump'), '2104.25', '21-04.25'],
    [field('Discus'), '11908', '119-08'],
    [{ name: 'Decathlon', kind: 'multi', distanceMiles: null }, '7210', '7210'],
  ])('in %j, %s is %s', (contest, keys, markText) => {
    expect(readKeyedMark(keys, contest)).toEqual({ kind: 'read', markText });
  });

  it.each([
    [race('100m'), '10.9h', '10.9h'],
    [race('1600m'), ' 4:05.00 ', '4:05.00'],
    [race('100m'), 'dnf', 'DNF'],
    [race('100m'), '', ''],
    [field('Long Jump'), '6.10', '6.10'],
    [field('Long Jump'), `21' 4.25"`, '21-04.25'],
  ])('in %j, the full spelling %s still works', (contest, typed, markText) => {
    expect(readKeyedMark(typed, contest)).toEqual({ kind: 'read', markText });
  });

  it('asks between two possible marks, until the unit is known', () => {
    expect(readKeyedMark('4506', field('Discus'))).toEqual({
      kind: 'ambiguous',
      choices: ['45.06', '45-06'],
    });
    expect(readKeyedMark('4506', field('Discus'), 'feet')).toEqual({ kind: 'read', markText: '45-06' });
    expect(readKeyedMark('4506', field('Discus'), 'metres')).toEqual({ kind: 'read', markText: '45.06' });
    expect(readKeyedMark('145.2', race('800m'))).toEqual({ kind: 'ambiguous', choices: ['1:45.2', '145.2'] });
  });

  it('asks about digits that fit only as a count of seconds, or in an event of unknown length', () => {
    expect(readKeyedMark('1675', fiveK)).toEqual({ kind: 'ambiguous', choices: ['1675'] });
    expect(readKeyedMark('1234', race('Mascot race')).kind).toBe('ambiguous');
  });

  it.each([
    [race('1600m'), '4.55', ['4:55']],
    [race('100m'), '1:04.1', []],
    [field('Long Jump'), '61', []],
    [field('Long Jump'), '61m', []],
    [field('Long Jump'), '21.04', ['21-04']],
  ])('in %j, %s is impossible', (contest, markText, choices) => {
    expect(readKeyedMark(markText, contest)).toEqual({ kind: 'impossible', markText, choices });
  });

  it('offers thousandths, and does not assume them', () => {
    const reading = readKeyedMark('22382', race('100m'));
    expect(reading).toEqual({ kind: 'impossible', markText: '2:23.82', choices: ['22.382'] });
  });

  it('says why text is no mark', () => {
    expect(readKeyedMark('4:75', race('1600m'))).toMatchObject({
      problem: expect.stringContaining('00 to 59'),
    });
  });

  it('reads a split by its own distance', () => {
    expect(readKeyedSplit('510', 1)).toEqual({ kind: 'read', markText: '5:10' });
    expect(readKeyedSplit('1032', 2)).toEqual({ kind: 'read', markText: '10:32' });
  });

  it('takes the unit from marks that agree', () => {
    const unit = (...marks) => unitInUse(marks.map((markText) => ({ markText })));
    expect([unit('21-04', 'FOUL'), unit('6.10'), unit('6.10', '21-04'), unit()]).toEqual([
      'feet',
      'metres',
      undefined,
      undefined,
    ]);
  });

  it('reads wind', () => {
    const typed = ['18', '-04', '+2,1', '2', '.5', '-0', '', '-', 'x', '99.9'];
    expect(typed.map(readKeyedWind)).toEqual([1.8, -0.4, 2.1, 2, 0.5, 0, ...Array(4).fill(undefined)]);
  });
});

const MEETS = new URL('../../../../shared/meets/', import.meta.url);

describe.skipIf(!existsSync(MEETS))('the marks of real meets', () => {
  it('are never misread from their digits alone, and seldom asked about', () => {
    const outcomes = readdirSync(MEETS)
      .filter((name) => name.endsWith('.json'))
      .flatMap((name) => JSON.parse(readFileSync(new URL(name, MEETS), 'utf8')).events ?? [])
      .flatMap(({ name, kind, rows }) => {
        const contest = { name, kind, distanceMiles: null };
        const value = (text) => markOf(text, measureOf(contest)).exact;
        const marks = rows.map((row) => row.markPlain ?? '').filter(value);
        const unit = unitInUse(marks.map((markText) => ({ markText })));
        return marks.map((mark) => {
          const reading = readKeyedMark(mark.replace(/\D/g, ''), contest, unit);
          if (reading.kind !== 'read') return 'asked';
          return value(reading.markText) === value(mark) ? 'right' : `${name} ${mark}: ${reading.markText}`;
        });
      });
    const count = (outcome) => outcomes.filter((each) => each === outcome).length;
    expect(outcomes.filter((outcome) => outcome !== 'right' && outcome !== 'asked')).toEqual([]);
    expect(count('right')).toBeGreaterThan(3_000);
    expect(count('asked') / outcomes.length).toBeLessThan(0.02);
  });
});
