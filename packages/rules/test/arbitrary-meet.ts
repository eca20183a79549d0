import fc from 'fast-check';
import { enter } from './build-meet';

const SCHOOLS = ['A', 'B', 'C', 'Un'];
const sometimes = fc.constantFrom(undefined, undefined, undefined, undefined, true);

// Few distinct marks, so that ties are common.
const markText = fc.oneof(
  { weight: 8, arbitrary: fc.integer({ min: 11, max: 16 }).map((value) => `${value}.00`) },
  { weight: 1, arbitrary: fc.constantFrom('DNF', 'DQ', 'dns') },
);

const rowsOf = (who, more = {}) =>
  fc
    .uniqueArray(
      fc.tuple(who, markText, fc.record({ exhibition: sometimes, nonScoring: sometimes, ...more })),
      {
        selector: ([each]) => each,
        maxLength: 30,
        size: 'max',
      },
    )
    .map((rows) => JSON.parse(JSON.stringify(rows)));

const athlete = fc.tuple(fc.constantFrom(...SCHOOLS), fc.nat(9)).map((parts) => parts.join('/'));
const relay = fc
  .tuple(fc.constantFrom(...SCHOOLS), fc.constantFrom('A', 'B'))
  .map((parts) => parts.join('#'));
const splits = fc.option(
  fc.integer({ min: 3, max: 9 }).map((time) => [{ mile: 1, elapsedText: String(time) }]),
  { nil: undefined },
);
const status = fc.constantFrom('official', 'official', 'in_progress');

export const trackEvent = fc.oneof(
  fc.record({ status, rows: rowsOf(athlete) }),
  fc.record({ status, rows: rowsOf(athlete), kind: fc.constant('field'), name: fc.constant('Shot Put') }),
  fc.record({ status, rows: rowsOf(relay), name: fc.constant('4x100m') }),
);

const race = fc.record({ status, rows: rowsOf(athlete, { splits }), kind: fc.constant('xc') });
const part = fc.record({
  status,
  rows: rowsOf(athlete),
  kind: fc.constant('multi_part'),
  parentMultiId: fc.constant('multi'),
});

export const settings = fc.record({
  scoringPlaces: fc.constantFrom([10, 8, 6, 5, 4, 3, 2, 1], [5, 3, 1]),
  scorersPerSchool: fc.constantFrom(null, 1, 2),
  onlyARelayScores: fc.boolean(),
});

const change = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'save',
    'save',
    'delete',
    'correct',
    'status',
    'transfer',
    'table',
    'drop',
  ),
  event: fc.nat(),
  row: fc.nat(),
});

/** The states of a meet with every kind of event, as a timer fills it in and corrects it. Each shares the rest. */
export const meetHistory = fc
  .tuple(fc.tuple(trackEvent, race, part, part), settings, fc.array(change, { minLength: 30, maxLength: 60 }))
  .map(([events, scoring, changes]) => {
    const full = enter([...events, { id: 'multi', kind: 'multi', name: 'Decathlon' }], {
      ...scoring,
      records: [{ markText: '12.50' }],
    });
    const states = [{ ...full, rows: {} }];
    for (const each of changes) states.push(changed(states.at(-1), each, full));
    return states;
  });

function changed(state, { action, event: eventIndex, row: rowIndex }, full) {
  const event = state.events[eventIndex % state.events.length];
  const rows = state.rows[event.id] ?? [];
  const target = rows[rowIndex % rows.length];
  const withRows = (next) => ({ ...state, rows: { ...state.rows, [event.id]: next } });
  const replace = (list, old, fields) => list.map((item) => (item === old ? { ...item, ...fields } : item));

  switch (action) {
    case 'save': {
      const unsaved = full.rows[event.id].filter(({ id }) => !rows.some((row) => row.id === id));
      return withRows([...rows, ...unsaved.slice(0, 1 + (rowIndex % 9))]);
    }
    case 'delete':
      return withRows(rows.filter((row) => row !== target));
    case 'correct':
      return withRows(replace(rows, target, { markText: rowIndex % 3 ? '10.001' : 'DQ' }));
    case 'status':
      return {
        ...state,
        events: replace(state.events, event, {
          status: event.status === 'official' ? 'unofficial' : 'official',
        }),
      };
    case 'transfer':
      return {
        ...state,
        athletes: replace(state.athletes, state.athletes[rowIndex % state.athletes.length], {
          schoolId: state.schools[0]?.id,
        }),
      };
    case 'table':
      return { ...state, meet: { ...state.meet, scoringPlaces: [9, 7, rowIndex % 7] } };
    default:
      return event.id === 'e3' ? { ...state, events: state.events.filter((each) => each !== event) } : state;
  }
}
