import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  certainAthlete,
  findAthletes,
  placesFollowing,
  placesHeld,
  putFirst,
  tie,
  untie,
} from '../src/entry';
import { findSchools } from '../src/search';
import { checkPlaces } from '../src/scoring';

const highJump = { name: 'High Jump', kind: 'field', gender: 'men' };
const sheet = (...rows) =>
  rows.map(([markText, place, tied], seq) => ({ id: 'ABCDEFGH'[seq], seq, markText, place, tied }));
const merged = (rows, changed) => rows.map((row) => changed.find(({ id }) => id === row.id) ?? row);
const places = (rows) => Object.fromEntries(placesHeld(highJump, rows));

function withMark(rows, index, markText) {
  const after = { ...rows[index], markText };
  return merged(rows, [after, ...placesFollowing(highJump, rows, rows[index], after)]);
}

describe('disqualifying', () => {
  it('moves typed places up, and down again on reinstatement', () => {
    const rows = sheet(['1.80', 1], ['1.75', 2], ['1.70', 3]);
    const without = withMark(rows, 0, 'DQ');
    expect(places(without)).toEqual({ B: 1, C: 2 });
    expect(withMark(without, 0, '1.80')).toEqual(rows);
  });

  it('stores no place where none was typed', () => {
    const rows = sheet(['1.80'], ['1.75']);
    expect(placesFollowing(highJump, rows, rows[0], { ...rows[0], markText: 'DQ' })).toEqual([]);
  });

  it('moves typed places up behind a derived place, and behind a deleted row', () => {
    const rows = sheet(['1.80'], ['1.75', 3], ['1.75', 2]);
    expect(places(withMark(rows, 0, 'DQ'))).toEqual({ C: 1, B: 2 });
    expect(placesFollowing(highJump, rows, rows[2], null)).toMatchObject([{ id: 'B', place: 2 }]);
  });

  it('makes room again for a derived place, given the one it held', () => {
    const rows = sheet(['DQ'], ['1.75', 1], ['1.75', 2]);
    const moved = placesFollowing(highJump, rows, rows[0], { ...rows[0], markText: '1.80' }, 1);
    expect(moved.map(({ place }) => place)).toEqual([2, 3]);
  });

  it('ends a tie of two, and brings it back', () => {
    const rows = sheet(['1.80', 1, true], ['1.80', 1, true], ['1.70', 3]);
    const without = withMark(rows, 0, 'DQ');
    expect(without.slice(1)).toMatchObject([{ place: 1, tied: undefined }, { place: 2 }]);
    expect(withMark(without, 0, '1.80')).toEqual(rows);
  });

  it('moves nobody when the reinstated place was left free', () => {
    expect(places(withMark(sheet(['DQ', 1], ['1.75', 2]), 0, '1.80'))).toEqual({ A: 1, B: 2 });
  });

  it('always leaves places that hold, with no gap', () => {
    const property = fc.property(
      fc.array(fc.boolean(), { minLength: 1, maxLength: 8 }),
      fc.nat(),
      (typed, pick) => {
        const rows = sheet(
          ...typed.map((isTyped, index) => [`1.${90 - index}`, isTyped ? index + 1 : undefined]),
        );
        const without = withMark(rows, pick % rows.length, 'DQ');
        const left = without.filter((row) => row.markText !== 'DQ');
        expect(checkPlaces(highJump, without)).toEqual([]);
        expect(places(without)).toEqual(Object.fromEntries(left.map((row, index) => [row.id, index + 1])));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('ties', () => {
  it('only flags equal marks, so that their place still follows the mark', () => {
    const rows = sheet(['1.80'], ['1.75'], ['1.75']);
    expect(tie(highJump, rows, rows[1])).toEqual(rows.slice(1).map((row) => ({ ...row, tied: true })));
  });

  it('ties with the row ahead, and comes undone', () => {
    const rows = sheet(['1.80'], ['1.75'], ['1.70'], ['1.65']);
    const tied = merged(rows, tie(highJump, rows, rows[2]));
    expect(places(tied)).toEqual({ A: 1, B: 2, C: 2, D: 4 });
    expect(merged(tied, untie(highJump, tied, tied[2]))).toEqual(rows);
  });

  it('prefers the neighbour with the same mark', () => {
    const rows = sheet(['1.80', 1], ['1.75', 2], ['1.75', 3]);
    expect(places(merged(rows, tie(highJump, rows, rows[1])))).toEqual({ A: 1, B: 2, C: 2 });
  });

  it('keeps an order for untimed finishers who are untied', () => {
    const rows = sheet(['NT', 1, true], ['NT', 1, true]);
    expect(places(merged(rows, untie(highJump, rows, rows[1])))).toEqual({ A: 1, B: 2 });
  });

  it('settles equal marks one place at a time', () => {
    const rows = sheet(['1.80'], ['1.80'], ['1.80']);
    const once = merged(rows, putFirst(rows, rows[2], 1));
    expect(places(once)).toEqual({ C: 1, A: 2, B: 2 });
    expect(places(merged(once, putFirst(once.slice(0, 2), once[1], 2)))).toEqual({ C: 1, B: 2, A: 3 });
  });
});

describe('finding', () => {
  const schools = [
    { id: 'alder', name: 'Alder High', abbrev: 'ALD' },
    { id: 'mary', name: "St. Mary's", abbrev: 'STM' },
  ];
  const athletes = [
    { id: 'a', first: 'José', last: 'García', bib: '412', gender: 'men', schoolId: 'alder' },
    { id: 'b', first: 'Jo', last: 'Garner', bib: '41', gender: 'women', schoolId: 'mary' },
    { id: 'c', first: 'Ben', last: "O'Gara", bib: '041', gender: 'men', schoolId: 'mary' },
  ];
  const hints = { gender: 'men' };
  const found = (query) => findAthletes(query, { athletes, schools }, hints);
  const certain = (query) => certainAthlete(query, found(query), hints)?.id;

  it.each([
    ['41', 'cba'],
    ['jose', 'a'],
    ['gar j', 'ab'],
    ['gar stm', 'b'],
    ['ogar', 'c'],
    [' ', ''],
  ])('finds %j', (query, ids) => expect(found(query).map(({ id }) => id)).toEqual([...ids]));

  it('picks only a whole bib or a sole name', () => {
    expect(['412', '41', '4', 'garc', 'zed'].map(certain)).toEqual(['a', 'c', undefined, 'a', undefined]);
  });

  it('finds schools', () => expect(findSchools('marys', schools)).toEqual([schools[1]]));
});
