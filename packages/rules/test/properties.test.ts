import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mvpReport, sum } from '../src';
import { asTyped, deriveMeet } from '../src/scoring';
import { meetHistory, settings, trackEvent } from './arbitrary-meet';
import { column, enter, resultsOf, TODAY, viewOf } from './build-meet';

const holds = (property, numRuns = 200) => fc.assert(property, { seed: 2027, numRuns });
const totalOf = (rows, field = 'points') => sum(rows.map((row) => row[field]));
const meetEvents = fc.array(trackEvent, { minLength: 1, maxLength: 5 });

test('points are conserved: an event awards one place of its table for each eligible row', () => {
  holds(
    fc.property(trackEvent, settings, (event, scoring) => {
      const { rows } = resultsOf({ ...event, status: 'official' }, scoring);
      const eligible = rows.filter((row) => row.place !== null && !row.ineligible);
      expect(totalOf(rows)).toBeCloseTo(sum(scoring.scoringPlaces.slice(0, eligible.length)), 9);
    }),
  );
});

test('the order of entry never matters', () => {
  const withShuffle = trackEvent.chain((event) =>
    fc.tuple(fc.constant(event), fc.shuffledSubarray(event.rows, { minLength: event.rows.length })),
  );
  holds(
    fc.property(withShuffle, settings, ([event, rows], scoring) => {
      const [first, second] = [viewOf([event], scoring), viewOf([{ ...event, rows }], scoring)];
      for (const field of ['place', 'points']) {
        expect(column(second.results.e0, field)).toEqual(column(first.results.e0, field));
      }
      expect(second.standings).toEqual(first.standings);
    }),
  );
});

test("athletes' points plus relay points equal the team totals plus the points of the unattached", () => {
  holds(
    fc.property(meetEvents, settings, (events, scoring) => {
      const view = viewOf(events, scoring);
      const rows = Object.values(view.results).flatMap((results) => results.rows);
      const earned =
        totalOf(mvpReport(view, { ranks: Infinity }), 'total') + totalOf(rows.filter((row) => row.relay));
      const credited = totalOf(view.standings.men) + totalOf(rows.filter((row) => row.schoolId === 'Un'));
      expect(earned).toBeCloseTo(credited, 9);
    }),
  );
});

test('deriving only what changed gives the same view as deriving afresh', () => {
  holds(
    fc.property(meetHistory, (states) => {
      let derived;
      for (const state of states) {
        derived = deriveMeet(state, TODAY, derived);
        expect(derived.view).toEqual(deriveMeet(structuredClone(state), TODAY).view);
      }
    }),
    25,
  );
});

test('a public row gives back exactly what was typed', () => {
  const rows = [
    ['A/a', ' 10,402 ', { wind: 2.4, heat: 2, lane: 4, heatPlace: 1, note: 'Photo' }],
    ['A/b', 'dq', { place: 2, tied: true }],
    ['A/c', '11.00', { place: 3, multiPoints: 700, splits: [{ mile: 0.5, elapsedText: '5,1' }] }],
  ];
  const entered = enter([{ rows }]);
  const typed = deriveMeet(entered, TODAY).view.results.e0.rows.map(asTyped);
  expect(typed.sort((a, b) => a.seq - b.seq)).toStrictEqual(entered.rows.e0);
});

test('a school joins its division’s table with an unofficial row, and leaves with it', () => {
  const running = (division, rows) => ({ status: 'in_progress', division, rows });
  const whole = enter([
    running('JV', [
      ['A/a', '11.00'],
      ['B/b', '11.10'],
    ]),
    running('Varsity', [['B/c', '10.90']]),
  ]);
  const without = { ...whole, rows: { ...whole.rows, e0: whole.rows.e0.slice(0, 1) } };
  let derived;
  const listed = [without, whole, without].map((state) => {
    derived = deriveMeet(state, TODAY, derived);
    return derived.view.standings.men
      .filter(({ division }) => division === 'JV')
      .map(({ schoolId }) => schoolId);
  });
  expect(listed).toEqual([['A'], ['A', 'B'], ['A']]);
});
