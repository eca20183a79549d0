import { describe, expect, it } from 'vitest';
import {
  filterContests,
  finalOf,
  forecast,
  onNow,
  scheduleDays,
  schoolEntrants,
  upNext,
} from '../src/schedule';
import { TODAY, viewOf } from './build-meet';

const at = (time) => `${TODAY}T${time}:00.000Z`;
const waiting = (id, time, fields = {}) => ({ id, scheduledAt: at(time), status: 'scheduled', ...fields });
const begun = (id, time, firstMark, fields = {}) =>
  waiting(id, time, { status: 'in_progress', startedAt: at(firstMark), ...fields });
const moved = (id, from, to) => waiting(id, to, { movedFrom: at(from) });
const SHOT = { name: 'Shot Put', kind: 'field' };
const PART = { kind: 'multi_part', parentMultiId: 'dec' };
const ids = (events) => events.map(({ id }) => id);

describe('days', () => {
  const view = {
    ...viewOf([
      waiting('dec', '10:00', { name: 'Decathlon', kind: 'multi' }),
      waiting('dec 100', '10:00', PART),
      waiting('dash', '10:20', { gender: 'women', rows: [['B/b', '12.00']] }),
      waiting('dec jump', '10:40', { ...PART, name: 'Long Jump' }),
      waiting('shot', '11:00', SHOT),
      { id: 'night', gender: 'mixed', status: 'scheduled', scheduledAt: '2027-05-15T00:30:00.000Z' },
      {
        id: 'dec 1500',
        ...PART,
        name: '1500m',
        status: 'scheduled',
        sessionId: 'sat',
        scheduledAt: '2027-05-15T15:00:00.000Z',
      },
    ]),
    sessions: [
      { id: 'session', day: TODAY },
      { id: 'empty', day: TODAY },
      { id: 'sat', day: '2027-05-15' },
    ],
    athletes: [
      { id: 'a', schoolId: 'A' },
      { id: 'b2', schoolId: 'B' },
      { id: 'B/b', schoolId: 'B' },
    ],
    entries: {
      dec: [{ id: '1', athleteId: 'a', heat: 1, lane: 2 }],
      dash: [
        { id: '2', athleteId: 'b2', heat: 1, lane: 3 },
        { id: '3', athleteId: 'B/b', heat: 2, lane: 5 },
      ],
      night: [{ id: '4', relay: { schoolId: 'A', letter: 'A', athleteIds: [] } }],
    },
  };
  const outline = (filter) =>
    scheduleDays(view, filterContests(view, filter)).map(({ day, sessions }) => [
      day,
      ...sessions.map(({ slots }) => slots.map(({ event, parts }) => ids([event, ...parts]).join(' > '))),
    ]);

  it('groups parts under their multi on each day, and keeps a race after midnight under its session', () => {
    expect(outline({})).toEqual([
      [TODAY, ['dec > dec 100 > dec jump', 'dash', 'shot', 'night']],
      ['2027-05-15', ['dec > dec 1500']],
    ]);
  });

  it.each([
    [{ gender: 'women' }, ['dash', 'night']],
    [{ arena: 'field' }, ['dec jump', 'shot']],
    [{ arena: 'track', gender: 'men' }, ['dec 100', 'night', 'dec 1500']],
    [{ schoolId: 'A' }, ['dec 100', 'dec jump', 'night', 'dec 1500']],
    [{ schoolId: 'B', arena: 'field' }, []],
  ])('filters by %j', (filter, expected) => expect(ids(filterContests(view, filter))).toEqual(expected));

  it("names a school's athletes once each, and lends no multi's lane to its parts", () => {
    const entrants = (id, school) =>
      schoolEntrants(
        view,
        view.events.find((event) => event.id === id),
        school,
      ).map(({ athleteId, lane, result }) => [athleteId, lane, result?.markText]);
    expect(entrants('dash', 'B')).toEqual([
      ['B/b', 5, '12.00'],
      ['b2', 3, undefined],
    ]);
    expect(entrants('dec 100', 'A')).toEqual([['a', undefined, undefined]]);
  });
});

it("finds a round's final by discipline, gender and division", () => {
  const { events } = viewOf([
    waiting('prelim', '10:00', { name: 'Boys 100 Meter Dash', round: 'prelim' }),
    waiting('lone', '10:10', { name: '200m', round: 'prelim' }),
    waiting('semi', '11:00', { round: 'semi' }),
    waiting('hurdles', '12:00', { name: '100m Hurdles' }),
    waiting('women', '12:10', { gender: 'women' }),
    waiting('jv', '12:20', { division: 'JV' }),
    waiting('final', '12:30'),
  ]);
  const finals = events.flatMap((event) =>
    finalOf(event, events) ? [[event.id, finalOf(event, events).id]] : [],
  );
  expect(finals).toEqual([
    ['prelim', 'final'],
    ['semi', 'final'],
  ]);
});

describe('lateness and what is up next', () => {
  const [b, c] = [waiting('b', '10:30'), waiting('c', '11:00')];
  it.each([
    ['before the meet', [b, c], '10:05', [0, 'b', '10:30', 25]],
    ['a first mark soon after the gun', [begun('a', '10:00', '10:03'), b], '10:05', [0, 'b', '10:30', 25]],
    ['a late first mark', [begun('a', '10:00', '10:21'), b], '10:25', [20, 'b', '10:50', 25]],
    ['a long race', [begun('a', '10:00', '10:16', { name: '5000m' }), b], '10:20', [0, 'b', '10:30', 10]],
    [
      'a field event posted at its end',
      [begun('a', '09:00', '10:20', SHOT), b],
      '10:25',
      [0, 'b', '10:30', 5],
    ],
    ['an overdue race', [b, c], '10:46', [15, 'b', '10:45', 0]],
    [
      'time made up',
      [begun('z', '09:00', '09:40'), begun('a', '10:00', '10:02'), b],
      '10:05',
      [0, 'b', '10:30', 25],
    ],
    [
      'a delay that the timer announced',
      [moved('b', '10:30', '10:55'), moved('c', '11:00', '11:25')],
      '10:35',
      [25, 'b', '10:55', 20],
    ],
    [
      'a delay both seen and announced',
      [begun('a', '10:00', '10:20'), moved('b', '10:30', '10:50')],
      '10:25',
      [20, 'b', '10:50', 25],
    ],
    [
      'a slip after an announced delay',
      [begun('a', '10:20', '10:30', { movedFrom: at('10:00') }), moved('b', '10:30', '10:50')],
      '10:35',
      [30, 'b', '11:00', 25],
    ],
    [
      'two races swapped',
      [moved('c', '11:00', '10:30'), moved('b', '10:30', '11:00')],
      '10:20',
      [0, 'c', '10:30', 10],
    ],
    [
      'a race that was skipped',
      [waiting('a', '09:30'), begun('z', '10:00', '10:01'), b],
      '10:05',
      [0, 'b', '10:30', 25],
    ],
    ['a timer who posts nothing', [waiting('a', '07:00'), b], '10:05', [0, 'b', '10:30', 25]],
    [
      'a new session',
      [begun('a', '09:00', '09:50'), { ...b, sessionId: 'later' }],
      '10:05',
      [0, 'b', '10:30', 25],
    ],
    [
      'a field event during a delay',
      [begun('a', '10:00', '10:20'), b, waiting('shot', '10:40', SHOT)],
      '10:25',
      [20, 'shot', '10:40', 15],
    ],
  ])('%s', (_, planned, now, [minutesLate, id, expectedAt, minutesToGo]) => {
    const { events } = viewOf(planned);
    const ahead = forecast(events, at(now));
    expect(ahead.late?.minutes ?? 0).toBe(minutesLate);
    expect(upNext(events, ahead, at(now))).toMatchObject({
      event: { id },
      expectedAt: at(expectedAt),
      minutesToGo,
    });
  });

  it('has nothing on or to come the day after', () => {
    const { events } = viewOf([begun('a', '10:00', '10:20'), b, waiting('shot', '11:00', SHOT)]);
    const tomorrow = '2027-05-15T09:00:00.000Z';
    expect(forecast(events, tomorrow)).toEqual({ expected: new Map(), late: undefined });
    expect(onNow(events, tomorrow)).toEqual([]);
  });

  it('puts the latest race first among what is on', () => {
    const { events } = viewOf([
      begun('a', '10:00', '10:01'),
      begun('b', '10:10', '10:11'),
      begun('shot', '10:15', '10:16', SHOT),
      begun('done', '10:20', '10:21', { status: 'unofficial' }),
    ]);
    expect(ids(onNow(events, at('10:25')))).toEqual(['b', 'a', 'shot']);
  });
});
