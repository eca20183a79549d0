import { expect, test } from 'vitest';
import { markOf, measureOf, mvpReport } from '../src';
import { checkPublish, partPoints } from '../src/scoring';
import { column, table, viewOf } from './build-meet';

const pointsFor = (name, markText, gender = 'men') => {
  const part = { name, gender, kind: 'multi_part' };
  return partPoints(part, markOf(markText, measureOf(part)));
};
const contest = (...parts) =>
  viewOf([
    { id: 'multi', kind: 'multi', name: 'Decathlon' },
    ...parts.map(([name, rows, fields]) => ({
      name,
      rows,
      kind: 'multi_part',
      parentMultiId: 'multi',
      ...fields,
    })),
  ]);

test.each([
  ['100m', '10.92', 878],
  ['400m', '48.22', 899],
  ['High Jump', '2.03', 831],
  ['Pole Vault', '4.35', 716],
  ['High Jump', '6-08', 831],
  ['100m', '18.00', 0],
  ['Long Jump', '2.10', 0],
  ['Shot Put', 'FOUL', 0],
  ['1500m', 'DNF', 0],
  ['1500m', 'DNS', null],
])('%s %s is %s', (name, markText, points) => {
  expect(pointsFor(name, markText)).toBe(points);
});

test('a hand time adds 0.24 s under 400m and 0.14 s at 400m', () => {
  expect(pointsFor('100m', '10.7h')).toBe(pointsFor('100m', '10.94'));
  expect(pointsFor('400m', '48.1h')).toBe(pointsFor('400m', '48.24'));
  expect(pointsFor('800m', '2:10.0h', 'women')).toBe(pointsFor('800m', '2:10.00', 'women'));
});

test('hand points override the formula, and a part outside the table asks for them', () => {
  const view = contest(['100m', [['A/a', '10.92', { multiPoints: 900 }]]], ['55m', [['A/a', '6.81']]]);
  expect(view.results.multi.rows[0].multiPoints).toBe(900);
  expect(checkPublish(view.events[2], view.results.e2)).toMatchObject([{ field: 'multiPoints' }]);
});

test('no mark goes on, not starting ends the contest, and equal totals share a place', () => {
  const everyone = ['A/a', 'B/b', 'C/c', 'D/d', 'E/e'].map((who) => [who, '10.92']);
  const view = contest(
    ['100m', everyone],
    [
      'High Jump',
      [
        ['A/a', '2.03'],
        ['B/b', '2.03'],
        ['C/c', 'NH'],
        ['D/d', 'DNS'],
      ],
    ],
  );
  expect(column(view.results.multi, 'multiPoints')).toEqual({
    'A/a': 1709,
    'B/b': 1709,
    'C/c': 878,
    'D/d': null,
    'E/e': null,
  });
  expect(Object.values(column(view.results.multi, 'place'))).toEqual([1, 1, 3, null, null]);
});

test('an athlete yet to take a part that is under way keeps their total', () => {
  const view = contest(
    [
      '100m',
      [
        ['A/a', '10.92'],
        ['B/b', '10.92'],
      ],
    ],
    ['High Jump', [['A/a', '2.03']], { status: 'in_progress' }],
  );
  expect(column(view.results.multi, 'multiPoints')).toEqual({ 'A/a': 1709, 'B/b': 878 });
});

test('the overall place scores once, as field points', () => {
  const view = contest(['100m', [['A/a', '10.92']]], ['400m', [['A/a', '48.22']]]);
  expect(table(view.standings.men)).toEqual([['A', 1, 10]]);
  expect(mvpReport(view)).toMatchObject([{ trackPoints: 0, fieldPoints: 10 }]);
});
