import { describe, expect, test } from 'vitest';
import { checkPlaces, checkPublish, checkRow, placesAgainstMarks, repeatedCompetitors } from '../src/scoring';
import { column, enter, resultsOf, viewOf } from './build-meet';

const placesOf = (rows, fields) => Object.values(inEntryOrder(resultsOf({ rows, ...fields }), 'place'));
const inEntryOrder = ({ rows }, field) => column({ rows: [...rows].sort((a, b) => a.seq - b.seq) }, field);
const field = (name) => ({ kind: 'field', name });
const series = (...marks) => ({ attempts: marks.map((mark) => ({ mark })) });
const bars = (...tries) => ({
  attempts: tries.map((each, index) => ({ mark: `1.${60 + index * 5}`, tries: each })),
});

describe('places', () => {
  test('a typed place stands, gaps included, and the rest take the free places by mark', () => {
    expect(
      placesOf([
        ['A/a', '11.00', { place: 1 }],
        ['A/b', '10.00', { place: 3 }],
      ]),
    ).toEqual([1, 3]);
    expect(
      placesOf([
        ['A/a', '12.00'],
        ['A/b', '13.00', { place: 2 }],
        ['A/c', '11.00'],
      ]),
    ).toEqual([3, 2, 1]);
  });

  test("equal times go by thousandths, then the judges' order within a heat, and otherwise tie", () => {
    expect(
      placesOf([
        ['A/a', '10.408'],
        ['A/b', '10.402'],
      ]),
    ).toEqual([2, 1]);
    const judged = (heat, heatPlace) => ({ heat, heatPlace });
    expect(
      placesOf([
        ['A/a', '10.41', judged(1, 2)],
        ['A/b', '10.41', judged(1, 1)],
      ]),
    ).toEqual([2, 1]);
    expect(
      placesOf([
        ['A/a', '10.41', judged(1, 3)],
        ['A/b', '10.41', judged(2, 1)],
        ['A/c', '11'],
      ]),
    ).toEqual([1, 1, 3]);
  });

  test('equal cross country times keep the order of entry', () => {
    expect(
      placesOf(
        [
          ['A/z', '21:39'],
          ['A/a', '21:39'],
        ],
        { kind: 'xc' },
      ),
    ).toEqual([1, 2]);
  });

  test('equal throws go by the next-best attempt', () => {
    const rows = [
      ['A/a', '15.00', series('15.00', 'FOUL', '14.10')],
      ['A/b', '15.00', series('14.20', '15.00')],
    ];
    expect(placesOf(rows, field('Shot Put'))).toEqual([2, 1]);
  });

  test('equal heights go by countback', () => {
    const rows = [
      ['A/a', '1.65', bars('O', 'XO', 'XXX')],
      ['A/b', '1.65', bars('XXO', 'O', 'XXX')],
      ['A/c', '1.65', bars('O', 'O', 'XXX')],
      ['A/d', '1.65', bars('P', 'O', 'X')],
    ];
    expect(placesOf(rows, field('High Jump'))).toEqual([4, 3, 1, 1]);
  });

  test('metres and feet rank together', () => {
    expect(
      placesOf(
        [
          ['A/a', '6.50'],
          ['A/b', '21-04.25'],
        ],
        field('Long Jump'),
      ),
    ).toEqual([2, 1]);
  });

  test('exhibition rows and those with no result have no place and come last', () => {
    const { rows } = resultsOf({
      rows: [
        ['A/a', 'DQ', { place: 1 }],
        ['A/b', '10.00', { exhibition: true }],
        ['A/c', 'DNF'],
        ['A/d', '11.00'],
      ],
    });
    expect(rows.map((row) => [row.markText, row.place, row.points])).toEqual([
      ['11.00', 1, 10],
      ['10.00', null, 0],
      ['DNF', null, 0],
      ['DQ', null, 0],
    ]);
  });
});

describe('checks', () => {
  const problems = (check, event) => {
    const entered = enter([event]);
    return check(entered.events[0], entered.rows.e0).map(({ message }) => message);
  };
  const eachRow = (event, rows) => rows.flatMap((row) => checkRow(event, row));
  const atPublish = (event) => {
    const view = viewOf([event]);
    return checkPublish(view.events[0], view.results.e0).map(({ field: name }) => name);
  };

  test('a place used twice needs a tie on each row', () => {
    const second = (tied) => ({ place: 2, tied });
    expect(
      problems(checkPlaces, {
        rows: [
          ['A/a', '11', second(true)],
          ['A/b', '11', second()],
        ],
      })[0],
    ).toMatch('Place 2 is used more than once');
    expect(
      problems(checkPlaces, {
        rows: [
          ['A/a', '11', second(true)],
          ['A/b', '11', second(true)],
        ],
      }),
    ).toEqual([]);
  });

  test("a place inside a tie's span is refused", () => {
    const tie = { place: 2, tied: true };
    expect(
      problems(checkPlaces, {
        rows: [
          ['A/a', '11', tie],
          ['A/b', '11', tie],
          ['A/c', '12', { place: 3 }],
        ],
      }),
    ).toEqual(['Place 3 is used up by the tie for place 2; the next free place is 4']);
  });

  test('one row for an athlete or a relay letter', () => {
    const { rows } = enter([
      {
        rows: [
          ['A#A', '44'],
          ['A#B', '45'],
          ['A#A', '46'],
        ],
      },
    ]);
    expect(repeatedCompetitors(rows.e0).map((group) => group.map((row) => row.markText))).toEqual([
      ['44', '46'],
    ]);
  });

  test('splits must increase up to the finish', () => {
    const run = (markText, ...times) => ({
      kind: 'xc',
      rows: [
        ['A/a', markText, { splits: times.map((elapsedText, index) => ({ mile: index + 1, elapsedText })) }],
      ],
    });
    expect(problems(eachRow, run('16:00', '5:10', '5:09'))[0]).toMatch('5:09 at mile 2 is not after');
    expect(problems(eachRow, run('16:00', '5:10', '16:01'))[0]).toMatch('after the finish');
    expect(problems(eachRow, run('', '5:10', '10:20'))).toEqual([]);
    expect(problems(eachRow, run(''))[0]).toMatch('The mark is empty');
  });

  test('publishing asks about equal field marks only when points are at stake', () => {
    const jumps = (...rows) => ({
      ...field('High Jump'),
      rows: rows.map(([mark, more], i) => [`A/${i}`, mark, more]),
    });
    expect(atPublish(jumps(['1.80'], ['1.80']))).toEqual(['place', 'place']);
    expect(atPublish(jumps(['1.80', { tied: true }], ['1.80', { tied: true }]))).toEqual([]);
    expect(atPublish(jumps(['1.90'], ['1.85'], ['1.80'], ['1.70'], ['1.70']))).toEqual([]);
  });

  test('publishing asks about a runner with no finish', () => {
    expect(
      atPublish({ kind: 'xc', rows: [['A/a', '', { splits: [{ mile: 1, elapsedText: '5:00' }] }]] }),
    ).toEqual(['markText']);
  });

  test('a typed place that disagrees with the marks is found', () => {
    const view = viewOf([
      {
        rows: [
          ['A/a', '11.00', { place: 1 }],
          ['A/b', '10.50'],
          ['A/c', '12.00'],
        ],
      },
    ]);
    const pairs = placesAgainstMarks(view.events[0], view.results.e0);
    expect(pairs.map((pair) => pair.map((row) => row.athleteId))).toEqual([['A/a', 'A/b']]);
  });
});
