import { describe, expect, it } from 'vitest';
import { isWithinLookback } from '../src/near-me';
import { searchMeet } from '../src/search';

const event = (name, fields = {}) => ({ name, gender: 'men', round: 'final', division: null, ...fields });
const meet = {
  events: [
    event('100 Meter Dash'),
    event('100m Hurdles', { gender: 'women', round: 'prelim' }),
    event('1000m'),
    event('4 x 100 Meter Relay'),
    event('10,000 Meters'),
    event('5K Cross Country', { division: 'JV' }),
    event('LJ'),
  ],
  athletes: [
    { first: 'José', last: 'García-López' },
    { first: 'Siobhán', last: 'O’Brien' },
    { first: 'Søren', last: 'Małek' },
    { first: 'Jo', last: 'Adams' },
  ],
  schools: [
    { name: "St. Mary's", abbrev: 'SMHS' },
    { name: '100% Track_Club', abbrev: 'TC' },
  ],
};
const found = (query, group) => searchMeet(query, meet)[group].map(({ name, last }) => name ?? last);

describe('searchMeet', () => {
  it.each([
    ['100m', ['100 Meter Dash', '100m Hurdles']],
    ['dash 100 METRES', ['100 Meter Dash']],
    ['girls 100 meter prelim', ['100m Hurdles']],
    ["men's 100m", ['100 Meter Dash']],
    ['4x100', ['4 x 100 Meter Relay']],
    ['4 × 100m relay', ['4 x 100 Meter Relay']],
    ['10k', ['10,000 Meters']],
    ['10000m', ['10,000 Meters']],
    ['jv 5000m xc', ['5K Cross Country']],
    ['long jump', ['LJ']],
  ])('finds events by %s', (query, names) => expect(found(query, 'events')).toEqual(names));

  it.each([
    ['jo', ['Adams', 'García-López']],
    ['lopez, JOSE', ['García-López']],
    ["o'brien", ['O’Brien']],
    ['obrien siobhan', ['O’Brien']],
    ['soren malek', ['Małek']],
    ['arcia', []],
  ])('finds athletes by %s', (query, names) => expect(found(query, 'athletes')).toEqual(names));

  it.each([
    ['st marys', ["St. Mary's"]],
    ['smh', ["St. Mary's"]],
    ['100% track_', ['100% Track_Club']],
    ['%', []],
    ['m_rys', []],
    ['', []],
  ])('finds schools by %s', (query, names) => expect(found(query, 'schools')).toEqual(names));
});

it.each([
  ['2027-05-07', '2027-05-07', 7, true],
  ['2027-05-06', '2027-05-13', 7, false],
  ['2027-05-06', '2027-05-14', 0, true],
  ['2028-01-01', '2028-01-01', 0, true],
])('on May 14, a meet from %s to %s is within %i days: %s', (startDate, endDate, days, expected) => {
  expect(isWithinLookback({ startDate, endDate }, '2027-05-14', days)).toBe(expected);
});
