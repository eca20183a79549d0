// Each folder of test/released holds all that its release left on a timer's phone, the cache aside.
// They are never rewritten: a later release must open them whole.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scriptedServer, snapshotOf, V0 } from '../test/scriptedServer';
import { useFollows } from './hooks/useFollows';
import { Desk } from './screens/timer/entry/desk/desk';
import { detailsSlot, formerSlot, markSlot } from './screens/timer/entry/desk/slots';
import { currentAddress } from './services/api/serverAddress';
import { session } from './services/api/session';
import { currentOutbox, startOutbox } from './services/outbox/currentOutbox';
import { rowsLeftBehind } from './services/outbox/leftBehind';
import { loadStoredState } from './services/upkeep';

let mockKeychain = {};
jest.mock('expo-secure-store', () => ({ getItemAsync: async (key) => mockKeychain[key] ?? null }));

const RELEASED = join(__dirname, '../test/released');

function deskOf(id, name, kind) {
  const event = { id, meetId: 'a', name, kind, gender: 'women', status: 'in_progress', version: V0 };
  const snapshot = { ...snapshotOf('a', V0, { scoringPlaces: [10, 8] }), events: [event] };
  return new Desk(currentOutbox.getState().outbox, snapshot, event);
}

describe.each(readdirSync(RELEASED))('a phone last used with %s', (release) => {
  let server, stopOutbox;
  beforeAll(async () => {
    const { keychain, storage } = JSON.parse(readFileSync(join(RELEASED, release, 'device.json'), 'utf8'));
    server = await scriptedServer();
    mockKeychain = keychain;
    await AsyncStorage.multiSet(Object.entries(storage));
    await loadStoredState();
    stopOutbox = startOutbox();
    await currentOutbox.getState().outbox.open();
  });
  afterAll(() => stopOutbox());

  test('keeps its server, its sign-in and its follows', () => {
    expect([currentAddress(), session.getState()]).toEqual([
      'http://192.168.1.20:3000',
      { token: 'ann-token', lastTimer: { id: 'ann', email: 'ann@example.org' } },
    ]);
    expect(renderHook(useFollows).result.current.follows).toEqual([
      { schoolName: 'Alder High', lastSchoolId: 'alder', followedAt: expect.any(String) },
      { schoolName: 'École Sainte-Thérèse', lastSchoolId: 'ecole', followedAt: expect.any(String) },
    ]);
  });

  test('keeps its settings', async () => {
    // These stores read the device as they are imported.
    const stores = [
      require('./theme/useTheme').useThemeChoice,
      require('./screens/meets/nearMePrefs').nearMePrefs,
      require('./screens/share/composer/cardDraft').useCardDraft,
    ];
    await Promise.all(stores.map((store) => store.loaded()));
    expect(stores.map((store) => store.getState())).toMatchObject([
      { choice: 'dark' },
      { radiusMi: 120, lookbackDays: 30 },
      { size: 'square', background: 'infield', toggles: { date: false, mark: true } },
    ]);
  });

  test('shows every unsent row and half-typed text, and why a row is stopped', () => {
    const [sprint, race, jump] = [
      deskOf('sprint', '100m', 'track'),
      deskOf('race', '5K', 'xc'),
      deskOf('jump', 'Long Jump', 'field'),
    ];
    expect(sprint.outbox.store.getState().deviceFailed).toBe(false);
    expect(Object.fromEntries(sprint.sheet.lineByKey)).toMatchObject({
      ada: { row: { markText: '12.10' }, unsent: { stop: { kind: 'refused', official: true } } },
      bea: { row: { markText: '12.20' }, unsent: { stop: { kind: 'clash' } } },
      cleo: { row: { markText: '12.30' }, unsent: { failure: { message: expect.any(String) } } },
      dora: { row: { markText: '12.40', place: 4, heat: 2, lane: 5, note: 'Photo finish' } },
      eve: { row: { markText: '12.50', place: 4 }, unsent: { stop: { kind: 'held' } } },
      faye: { row: { markText: 'DQ' } },
    });
    expect(
      [markSlot('gwen'), detailsSlot('hope'), formerSlot('faye')].map((slot) => sprint.draft(slot)),
    ).toMatchObject([
      { fields: { text: '127' } },
      { fields: { note: 'Lane viol' } },
      { fields: { markText: '12.60' } },
    ]);
    expect([sprint.unit, race.sheet.roster.athletes]).toMatchObject(['hand', [{ first: 'Zoë' }]]);
    expect(race.sheet.lines.map(({ row }) => row)).toMatchObject([
      { athleteId: 'zoe', place: 1, markText: '17:50' },
      { athleteId: 'ada', place: 2, markText: '18:00', splits: [{ mile: 1, elapsedText: '5:40' }] },
    ]);
    expect(jump.sheet.lines.map(({ row }) => row)).toMatchObject([
      { athleteId: 'bea', heat: 1 },
      { athleteId: 'ada', wind: 1.2, attempts: [{ mark: 'FOUL' }, { mark: '5.30m', wind: 1.2 }] },
    ]);
  });

  test('tells its timer of them, and no other, when the server has a new address', async () => {
    const [here, moved] = [currentAddress(), 'http://192.168.1.21:3000'];
    expect(await rowsLeftBehind('ann', moved)).toEqual([{ address: here, count: 11 }]);
    expect([await rowsLeftBehind('ann', here), await rowsLeftBehind('bob', moved)]).toEqual([[], []]);
  });

  test('sends those that were waiting, in order', async () => {
    const sent = [];
    const take = ({ body }) => {
      const { rows = [], athletes = [] } = JSON.parse(body);
      sent.push(
        ...athletes.map(({ first }) => first),
        ...rows.map((row) => `${row.athleteId} ${row.markText}`),
      );
      return { version: V0 + 2 };
    };
    for (const id of ['sprint', 'race', 'jump']) server.answers[`POST /events/${id}/results`] = take;
    server.answers['POST /meets/a/setup'] = take;
    await currentOutbox.getState().outbox.flush();
    expect(sent).toEqual([
      'dora 12.40',
      'faye 12.60',
      'faye DQ',
      'Zoë',
      'ada ',
      'ada 18:00',
      'zoe 17:50',
      'ada 5.30m',
      'cleo 12.30',
    ]);
  });
});
