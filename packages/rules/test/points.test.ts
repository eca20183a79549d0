import { describe, expect, test } from 'vitest';
import { formatPoints, medalReport, mvpReport, podiumReport, scoringProgress, teamScoreLines } from '../src';
import { column, resultsOf, table, viewOf } from './build-meet';

const pointsOf = (rows, settings, fields) => column(resultsOf({ rows, ...fields }, settings), 'points');
const inOrder = (...whos) => whos.map((who, index) => [who, String(50 + index)]);

describe('points', () => {
  test('a tie splits the summed points of its places', () => {
    const { rows } = resultsOf({
      rows: [
        ['A/a', '10'],
        ['B/b', '11'],
        ['C/c', '11'],
      ],
    });
    expect(rows.map((row) => row.points)).toEqual([10, 7, 7]);
    expect(rows[1].award).toEqual({ places: [2, 3], pool: 14 });
  });

  test('a tie past the last scoring place shares what is left', () => {
    const tied = ['A/a', 'B/b', 'C/c', 'D/d'].map((who) => [who, '11', { place: 2, tied: true }]);
    expect(Object.values(pointsOf(tied, { scoringPlaces: [2, 1] }))).toEqual([0.25, 0.25, 0.25, 0.25]);
  });

  test.each([
    { status: 'unofficial' },
    { round: 'prelim' },
    { round: 'semi' },
    { scoring: false },
    { gender: 'mixed' },
  ])('an event with %o gives none', (fields) => {
    expect(pointsOf([['A/a', '10']], {}, fields)).toEqual({ 'A/a': 0 });
  });

  test('NT with a place scores', () => {
    expect(
      pointsOf([
        ['A/a', 'NT', { place: 2 }],
        ['B/b', 'NT'],
      ]),
    ).toEqual({ 'A/a': 8, 'B/b': 0 });
  });

  test('relays use their own table, and B teams never score', () => {
    const rows = [['A#A', 'DQ'], ...inOrder('A#B', 'B#A', 'C#A')];
    expect(pointsOf(rows, { relayScoringPlaces: [5, 3] })).toEqual({
      'A#A': 0,
      'A#B': 0,
      'B#A': 5,
      'C#A': 3,
    });
    expect(pointsOf(rows, { onlyARelayScores: false })['A#B']).toBe(10);
  });

  test('points slide past capped and non-scoring rows, which keep their places', () => {
    const rows = [...inOrder('A/a', 'A/b', 'B/c'), ['C/x', '49', { nonScoring: true }], ['C/d', '60']];
    const results = resultsOf({ rows }, { scorersPerSchool: 1 });
    expect(results.rows.map((row) => [row.place, row.points, row.ineligible])).toEqual([
      [1, 0, 'non_scoring'],
      [2, 10, undefined],
      [3, 0, 'school_cap'],
      [4, 8, undefined],
      [5, 6, undefined],
    ]);
  });

  test('an ineligible row in a tie leaves the share to the others', () => {
    const rows = [
      ['A/a', '10'],
      ['A/b', '11'],
      ['B/c', '11'],
      ['C/d', '12'],
    ];
    expect(pointsOf(rows, { scorersPerSchool: 1 })).toEqual({ 'A/a': 10, 'A/b': 0, 'B/c': 8, 'C/d': 6 });
  });

  test('the unattached use up points, uncapped, and are no team', () => {
    const view = viewOf([{ rows: inOrder('Un/a', 'Un/b', 'A/c') }], { scorersPerSchool: 1 });
    expect(table(view.standings.men)).toEqual([['A', 1, 6]]);
    expect(medalReport(view)).toEqual([{ schoolId: 'A', rank: 1, gold: 0, silver: 0, bronze: 1 }]);
  });
});

describe('team scores', () => {
  test('thirds add up exactly, equal totals share a place, and teams with none follow', () => {
    const threeWay = {
      rows: [
        ['A/a', '11'],
        ['B/b', '11'],
        ['C/c', '11'],
      ],
    };
    const view = viewOf([threeWay, threeWay, threeWay, { rows: inOrder('D/d', 'E/e') }], {
      scoringPlaces: [1],
    });
    expect(table(view.standings.men)).toEqual([
      ['A', 1, 1],
      ['B', 1, 1],
      ['C', 1, 1],
      ['D', 1, 1],
      ['E', null, 0],
    ]);
    expect(formatPoints(view.results.e0.rows[0].points)).toBe('0.33');
  });

  test('each division has its own table, and a meet with none shows no trace', () => {
    const view = viewOf([
      { division: 'Varsity', rows: inOrder('A/a', 'B/b') },
      { division: 'JV', rows: inOrder('B/c') },
    ]);
    expect(view.standings.men.map(({ division, schoolId, points }) => [division, schoolId, points])).toEqual([
      ['JV', 'B', 10],
      ['Varsity', 'A', 10],
      ['Varsity', 'B', 8],
    ]);
    expect(mvpReport(view, { division: 'JV' }).map((row) => row.athleteId)).toEqual(['B/c']);
    expect(viewOf([{ rows: inOrder('A/a') }]).standings.men[0]).not.toHaveProperty('division');
  });

  test('every point traces to a result, and the rest are still to be awarded', () => {
    const view = viewOf([
      { rows: inOrder('A/a', 'B/b', 'A/c') },
      { status: 'unofficial', rows: inOrder('A/a') },
    ]);
    expect(teamScoreLines(view, 'A', { gender: 'men' }).map(({ row }) => row.points)).toEqual([10, 6]);
    expect(scoringProgress(view, { gender: 'men' })).toEqual({
      scoredEvents: 1,
      scoringEvents: 2,
      pointsRemaining: 24,
    });
  });
});

describe('reports', () => {
  test('medals and podiums follow official places in finals', () => {
    const rows = [
      ['A/a', '10'],
      ['B/b', '11'],
      ['B/c', '11'],
      ['C/d', '12'],
    ];
    const view = viewOf([{ rows }, { rows, round: 'prelim' }, { rows, status: 'unofficial' }]);
    expect(
      medalReport(view).map(({ schoolId, gold, silver, bronze }) => [schoolId, gold, silver, bronze]),
    ).toEqual([
      ['A', 1, 0, 0],
      ['B', 0, 2, 0],
    ]);
    expect(podiumReport(view, 3).map((event) => event.rows.length)).toEqual([3]);
    expect(medalReport(view, { gender: 'women' })).toEqual([]);
  });

  test('MVP splits track from field, and counts relay legs only when asked', () => {
    const view = viewOf([
      { rows: inOrder('A/a', 'B/b') },
      { kind: 'field', name: 'Long Jump', rows: [['B/b', '7.00']] },
      { rows: [['A#A', '44', { runners: ['A/a', 'A/x', 'A/y', 'A/z'] }]] },
    ]);
    expect(mvpReport(view)).toMatchObject([
      { athleteId: 'B/b', rank: 1, trackPoints: 8, fieldPoints: 10, total: 18 },
      { athleteId: 'A/a', rank: 2, total: 10 },
    ]);
    expect(mvpReport(view, { relayLegs: true, sort: 'trackPoints' })[0]).toMatchObject({
      athleteId: 'A/a',
      total: 12.5,
    });
  });

  test('MVP lists everyone tied at rank 20, and filters before the cut', () => {
    const scoringPlaces = Array.from({ length: 25 }, (_, index) => 25 - index);
    const rows = scoringPlaces.map((_, index) => [
      `${index === 24 ? 'B' : 'A'}/${index}`,
      String(index === 20 ? 69 : 50 + index),
    ]);
    const view = viewOf([{ rows }], { scoringPlaces });
    expect(
      mvpReport(view)
        .slice(-3)
        .map((row) => row.rank),
    ).toEqual([19, 20, 20]);
    expect(mvpReport(view, { schoolId: 'B' })).toMatchObject([{ rank: 1, total: 1 }]);
  });
});
