// The whole app as a phone mounts it, opened by link. Native modules are stand-ins, and nothing is laid out.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Linking, Platform, StyleSheet } from 'react-native';
import { TODAY } from '../../packages/rules/test/build-meet';
import { generateChampionship, generateCrossCountry } from '../../server/src/demo/generate';
import { scriptedServer, signedInAs } from '../test/scriptedServer';
import { serveMeet } from '../test/servedMeet';
import { App } from './App';
import { pathOfState } from './navigation/linking';
import { routeNames, routes } from './navigation/routes';
import * as mockLazyParts from './screens/lazy';
import { signIn, signOut } from './services/api/auth';

jest.mock('expo/fetch', () => ({ fetch: (...request) => globalThis.fetch(...request) }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 44, longitude: -123 } }),
}));
// Jest runs no import().
jest.mock('./navigation/lazyComponent', () => ({
  lazyComponent: (name) => (props) => require('react').createElement(mockLazyParts[name], props),
}));

const plans = [
  generateChampionship({ rows: 400, startDate: TODAY }),
  generateCrossCountry({ runners: 21, genders: ['women', 'men', 'women'], startDate: TODAY }),
];
let server, track, crossCountry, complaints;

const settle = async () => {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(50));
};
const press = async (name) => {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await settle();
};
const title = () => screen.getAllByRole('heading')[0].children.join('');
const pathTo = (name, params) => pathOfState({ routes: [{ name, params }] }).slice(1);

async function open(path) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`trackfieldresults://${path}`);
  render(<App />);
  await settle();
}

/** What a browser forgives: text outside a Text, and a control inside what VoiceOver reads as one item. */
function faultsIn(node, { parent, item } = {}) {
  if (typeof node === 'string') return /Text|TSpan/.test(parent) ? [] : [`"${node}" is outside a Text`];
  const { type, props, children } = node;
  const isControl = type === 'TextInput' || (props.onClick && props.accessible);
  const label = props.accessibilityLabel ?? props['aria-label'] ?? type;
  const within = { parent: type, item: item ?? (props.accessible ? label : undefined) };
  return [
    ...(isControl && item ? [`"${label}" is hidden inside "${item}"`] : []),
    ...(children ?? []).flatMap((child) => faultsIn(child, within)),
  ];
}

function expectSound() {
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
  expect([screen.toJSON()].flat().flatMap((root) => faultsIn(root))).toEqual([]);
  expect(screen.queryAllByText('Try again').length).toBe(0);
  expect(screen.queryAllByLabelText('Loading…').length).toBe(0);
}

// Node has these, and Hermes cannot be counted on to.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'])
  delete Intl[name];
delete Array.prototype.toSorted;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T20:00:00Z`) });
  complaints = [jest.spyOn(console, 'error').mockClear(), jest.spyOn(console, 'warn').mockClear()];
  server = await scriptedServer();
  [track, crossCountry] = plans.map((plan) => serveMeet(server, plan));
  const meets = [track, crossCountry].map(({ meet }) => ({ ...meet, distanceMi: 4 }));
  for (const list of ['GET /meets', 'GET /meets/near', 'GET /timer/meets']) {
    server.answers[list] = { meets, nextCursor: null };
  }
  server.answers['POST /auth/login'] = signedInAs('ann');
  await signIn({ email: '', password: '' });
});

// A meet's feed lingers after its last screen has gone.
afterEach(() => jest.advanceTimersByTimeAsync(15_000));

const eventOf = (view, wanted) =>
  view.events.find((event) => Object.entries(wanted).every(([field, value]) => event[field] === value));

/** The parameters that the route's path names, and any others given. */
function paramsFor(name, view, wanted = { round: 'final', status: 'official' }) {
  const event = eventOf(view, wanted);
  const { athleteId, schoolId } = view.results[event.id].rows[0] ?? {};
  const { meetId, id: eventId, sessionId, gender } = event;
  const known = { meetId, eventId, sessionId, gender, athleteId, schoolId, card: 'mvp', kind: 'athletes' };
  return Object.fromEntries(Object.entries(known).filter(([key]) => routes[name].path.includes(`:${key}`)));
}

test.each(routeNames)('%s opens', async (name) => {
  await open(pathTo(name, paramsFor(name, track)));
  expectSound();
  // A link that opens nothing leaves Meets, and a screen that fails shows the app's name.
  expect(title() === 'Meets').toBe(name === 'Meets');
  expect(title()).not.toBe('Track Field Results');
});

test.each([
  ...['schedule', 'results', 'scores', 'reports'].map((tab) => ['MeetHome', tab]),
  ...['schools', 'athletes', 'scoring'].map((tab) => ['MeetSetup', tab]),
])('%s opens on %s', async (name, tab) => {
  await open(pathTo(name, { meetId: track.meet.id, tab }));
  expect(screen.getByRole('tab', { name: new RegExp(tab, 'i'), selected: true })).toBeOnTheScreen();
  expectSound();
});

describe.each(['EventResults', 'ResultEntry'])('%s', (name) => {
  test.each([
    { kind: 'field' },
    { kind: 'multi' },
    { relay: true },
    { status: 'scheduled' },
    { kind: 'xc', status: 'official' },
    { kind: 'xc', status: 'in_progress' },
  ])('opens an event of %j', async (wanted) => {
    const view = wanted.kind === 'xc' ? crossCountry : track;
    await open(pathTo(name, paramsFor(name, view, wanted)));
    expect(title()).toContain(eventOf(view, wanted).name);
    expectSound();
  });
});

test.each([
  ['MeetHome', /share/i],
  ['EventResults', /^1st/],
  ['ResultEntry', 'History'],
  ['ResultEntry', 'Publish'],
  ['MeetSetup', /^More/],
])('%s opens the sheet behind %s', async (name, button) => {
  await open(pathTo(name, paramsFor(name, track, { status: 'in_progress' })));
  await press(button);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expectSound();
});

test('a link to a timer’s screen asks a stranger to sign in', async () => {
  server.answers['POST /auth/logout'] = { ok: true };
  await signOut();
  await open(pathTo('MeetSetup', { meetId: track.meet.id }));
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expectSound();
});

test('a link cannot send the token to another server', async () => {
  const other = encodeURIComponent('http://other.invalid');
  await open(`timer/meets/${other}?server=${other}&address=${other}`);
  expect(server.requests.some(({ headers }) => headers.authorization)).toBe(true);
  expect(new Set(server.requests.map(({ origin }) => origin))).toEqual(new Set([server.address]));
});

test('a form ends above the keyboard, even one that was up before it opened', async () => {
  const [show, hide] = Platform.OS === 'ios' ? ['WillShow', 'WillHide'] : ['DidShow', 'DidHide'];
  const paddings = () => {
    const found = [];
    for (let node = screen.getByRole('button', { name: 'Save' }); node; node = node.parent) {
      found.push(StyleSheet.flatten(node.props.style)?.paddingBottom);
    }
    return found;
  };
  DeviceEventEmitter.emit(`keyboard${show}`, { endCoordinates: { height: 300 } });
  await open(pathTo('SchoolForm', { meetId: track.meet.id }));
  expect(paddings()).toContain(300);
  act(() => DeviceEventEmitter.emit(`keyboard${hide}`, {}));
  expect(paddings()).not.toContain(300);
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = async () => {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await settle();
    };

    test('leads from a bare link to an event, through its meet, to Meets and out', async () => {
      const exit = jest.spyOn(BackHandler, 'exitApp');
      await open(`events/${track.events[0].id}`);
      await pressBack();
      expect(title()).toBe(track.meet.name);
      await pressBack();
      expect(title()).toBe('Meets');
      expect(exit).not.toHaveBeenCalled();
      await pressBack();
      expect(exit).toHaveBeenCalled();
    });

    test('asks before it drops what was typed', async () => {
      await open(pathTo('SchoolForm', { meetId: track.meet.id }));
      fireEvent.changeText(screen.getByLabelText(/name/i), 'Alder High');
      await pressBack();
      await press(/keep editing/i);
      expect(screen.getByDisplayValue('Alder High')).toBeOnTheScreen();
    });
  });
}
