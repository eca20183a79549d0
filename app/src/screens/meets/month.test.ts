import { lastDayOf, monthAfter, monthBefore, weeksOf } from './month';

test('months step across years and leap days', () => {
  expect([monthAfter('2027-12-01'), monthAfter('2027-02-01')]).toEqual(['2028-01-01', '2027-03-01']);
  expect(monthBefore('2027-01-01')).toBe('2026-12-01');
  expect([lastDayOf('2027-02-01'), lastDayOf('2028-02-01')]).toEqual(['2027-02-28', '2028-02-29']);
});

test.each([
  ['2026-02-01', 4, '2026-02-01', '2026-02-28'],
  ['2027-05-01', 6, '2027-04-25', '2027-06-05'],
])('the grid of %s has %i weeks', (month, count, first, last) => {
  const weeks = weeksOf(month);
  expect([weeks.length, weeks[0][0], weeks.at(-1).at(-1)]).toEqual([count, first, last]);
});
