import { expect, test } from 'vitest';
import { firstMileOf, legPaces, mvpReport, placesGained, splitMiles, topSeven } from '../src';
import { deriveEvent } from '../src/scoring';
import { column, enter, raceOf, resultsOf, viewOf } from './build-meet';

const scores = (order, settings) =>
  resultsOf(raceOf(order), settings).teams.map(({ schoolId, place, score, tieBreak }) =>
    [schoolId, place, score, tieBreak].filter((value) => value !== undefined),
  );

test('team places skip the unattached and eighth runners, and sixth and seventh runners displace', () => {
  expect(scores('-AAAAAAAAABBBBB')).toEqual([
    ['A', 1, 15],
    ['B', 2, 50],
  ]);
  expect(topSeven(resultsOf(raceOf('-AAAAAAAAABBBBB')), 'A').map((row) => row.teamPlace)).toEqual([
    1, 2, 3, 4, 5, 6, 7,
  ]);
});

test('a school with four finishers is not scored, and team places skip its runners', () => {
  expect(scores('BABABABAA')).toEqual([
    ['A', 1, 15],
    ['B', null, null],
  ]);
});

test('team time, averages and gap', () => {
  const race = raceOf('AABAABBABB');
  const times = ['980', '990', '995', '1000', '1010', '1012', '1015', '1020', '1030', '1040.01'];
  race.rows.forEach((row, index) => (row[1] = times[index]));
  const [a, b] = resultsOf(race).teams;
  expect(a).toMatchObject({
    score: 20,
    teamTimeSec: 5000,
    averageSec: 1000,
    averageMileSec: 322.6,
    gapSec: 40,
  });
  expect(b).toMatchObject({ teamTimeSec: 5092.01, averageSec: 1018.41 });
});

test('order comes from place, never from time', () => {
  const race = raceOf('AAAAABBBBB');
  race.rows.forEach((row, index) => row.push({ place: 10 - index }));
  expect(resultsOf(race).teams.map((team) => team.schoolId)).toEqual(['B', 'A']);
});

test('a tie goes to the better sixth runner, and having one beats having none', () => {
  // A has 1, 2, 5, 9, 11 and B has 3, 4, 6, 7, 8.
  expect(scores('AABBABBBABA')).toEqual([
    ['B', 1, 28, 'sixth_runner'],
    ['A', 2, 28, 'sixth_runner'],
  ]);
  expect(scores('AABBABBBABAA')[0]).toEqual(['B', 1, 28, 'sixth_runner']);
});

test('head to head gives the same tie to the team with three wins', () => {
  expect(scores('AABBABBBABA', { xcTieBreak: 'head_to_head' })[0]).toEqual(['A', 1, 28, 'head_to_head']);
});

test('with no sixth runners, the first four decide', () => {
  expect(scores('AABBABBBACACCCC').slice(0, 2)).toEqual([
    ['A', 1, 28, 'first_four'],
    ['B', 2, 28, 'first_four'],
  ]);
});

test('a missing split shows no change, and a disqualified runner holds no split place', () => {
  const mile = (elapsedText) => ({ splits: [{ mile: 1, elapsedText }] });
  const results = resultsOf({
    kind: 'xc',
    rows: [
      ['S/A', '16:00', mile('5:10')],
      ['S/B', '16:10'],
      ['S/C', '16:20', mile('5:05')],
      ['S/D', 'DQ', mile('5:00')],
    ],
  });
  expect(results.rows.map((row) => placesGained(row, firstMileOf(splitMiles(results))))).toEqual([
    1,
    null,
    -2,
    null,
  ]);
});

test('runners still on the course follow the finishers, furthest along first', () => {
  const at = (...times) => ({
    splits: times.map((elapsedText, index) => ({ mile: index + 1, elapsedText })),
  });
  const results = resultsOf({
    kind: 'xc',
    status: 'in_progress',
    rows: [
      ['S/A', '', at('5:00')],
      ['S/B', '', at('5:20', '10:40')],
      ['S/C', '16:00'],
      ['S/D', '', at('5:30', '10:35')],
    ],
  });
  expect(Object.keys(column(results, 'place'))).toEqual(['S/C', 'S/D', 'S/B', 'S/A']);
});

test('in a meet of races alone, place points feed only the MVP Report', () => {
  const view = viewOf([raceOf('AAAAA')]);
  expect(view.standings.men).toEqual([]);
  expect(mvpReport(view).map((row) => row.trackPoints)).toEqual([10, 8, 6]);
});

test('a mixed or unscored race has no team table', () => {
  expect(resultsOf(raceOf('AAAAA', { gender: 'mixed' })).teams).toEqual([]);
  expect(resultsOf(raceOf('AAAAA', { scoring: false })).teams).toEqual([]);
});

test('pace is taken over each stretch, across a missed split', () => {
  const splits = [
    { mile: 1, elapsedText: '5:00' },
    { mile: 3, elapsedText: '15:40' },
  ];
  const [row] = resultsOf({ kind: 'xc', rows: [['S/A', '18:10', { splits }]] }).rows;
  expect(legPaces(row, 3.5).map((leg) => leg.secondsPerMile)).toEqual([300, 320, 300]);
});

test('runners in a dead heat take the mean of their team places', () => {
  const race = raceOf('ABABABABAB');
  for (const row of race.rows.slice(0, 2)) row.push({ place: 1, tied: true });
  expect(resultsOf(race).teams.map((team) => team.score)).toEqual([25.5, 29.5]);
});

test('equal split times take consecutive places in order of entry', () => {
  const rows = ['5:01', '5:00', '5:01', '5:02'].map((elapsedText, at) => [
    `S/${at}`,
    `16:0${at}`,
    { splits: [{ mile: 1, elapsedText }] },
  ]);
  expect(resultsOf({ kind: 'xc', rows }).rows.map((row) => row.splits[0].placeAtSplit)).toEqual([2, 1, 3, 4]);
});

test('places at a split follow each change to a race, and a finish redraws only its own row', () => {
  const mile = (elapsedText) => ({ splits: [{ mile: 1, elapsedText }] });
  const typed = ['5:01', '5:02', '5:03'].map((time, index) => [`S/${index}`, '', mile(time)]);
  const meet = enter([{ kind: 'xc', status: 'in_progress', rows: typed }]);
  const derive = (index, fields) => {
    const rows = meet.rows.e0.map((row, at) => (at === index ? { ...row, ...fields } : row));
    return deriveEvent(meet.events[0], rows, meet.meet, meet).rows.toSorted((a, b) => a.seq - b.seq);
  };
  const places = (rows) => rows.map((row) => row.splits[0].placeAtSplit);

  const running = derive();
  const finished = derive(1, { markText: '16:00', ...mile('5:02') });
  expect(places(finished)).toEqual([1, 2, 3]);
  expect(finished.map((row, index) => row === running[index])).toEqual([true, false, true]);
  expect(places(derive(2, mile('5:00')))).toEqual([2, 3, 1]);
  expect(places(derive(1, { markText: 'DQ' }))).toEqual([1, null, 2]);
  expect(places(derive())).toEqual([1, 2, 3]);
});
