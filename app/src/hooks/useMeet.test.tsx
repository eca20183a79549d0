import NetInfo from '@react-native-community/netinfo';
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { refusal, renaming, scriptedServer, signedInAs, snapshotOf, V0 } from '../../test/scriptedServer';
import { DataProvider } from '../providers/DataProvider';
import { signIn, signOut } from '../services/api/auth';
import { queryClient } from '../services/api/queryClient';
import { saveAddress } from '../services/api/serverAddress';
import { offlineCache } from '../services/storage/offlineCache';
import { useApiMutation } from './useApiMutation';
import { useConnection } from './useConnection';
import { useEventMeetId } from './useEventMeetId';
import { useMeet } from './useMeet';
import { useMeetList } from './useMeetList';
import { useSession } from './useSession';

jest.mock('expo/fetch', () => ({ fetch: (...request) => globalThis.fetch(...request) }));

const pass = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));

let mounted;
async function mount(hook, wrapper = DataProvider) {
  mounted = renderHook(hook, { wrapper });
  await pass();
  await pass();
  return mounted;
}

async function restartOffline() {
  mounted.unmount();
  await pass(60_000);
  queryClient.clear();
  Object.assign(server, { answers: {}, streaming: false });
}

async function signInAs(name) {
  server.answers['POST /auth/login'] = signedInAs(name);
  server.answers['POST /auth/logout'] = { ok: true };
  await act(() => signIn({ email: '', password: '' }));
}

let server;
beforeEach(async () => {
  jest.useFakeTimers();
  server = await scriptedServer();
  for (const id of 'ab') server.answers[`GET /meets/${id}/snapshot`] = snapshotOf(id);
});
afterEach(async () => {
  mounted.unmount();
  await pass(60_000);
});

describe('the feed', () => {
  test("is one connection for all of a meet's screens, and brings changes with no request", async () => {
    const { result } = await mount(() => [useMeet('a'), useMeet('a')]);
    const { results } = result.current[0].snapshot;
    server.streams[0].send(renaming(V0, 'Renamed'));
    await pass();
    expect(result.current.map(({ snapshot }) => snapshot.meet.name)).toEqual(['Renamed', 'Renamed']);
    expect(result.current[0].snapshot.results['a-100m']).toBe(results['a-100m']);
    expect(server.requests.map(({ call }) => call)).toEqual(['GET /meets/a/snapshot', 'GET /meets/a/stream']);
  });

  test('outlasts a short absence from the screen, which redraws only on return, but not a long one', async () => {
    const listeners = {};
    const navigation = {
      isFocused: jest.fn(() => true),
      addListener: (name, call) => void (listeners[name] = call),
    };
    const { result } = await mount(
      () => useMeet('a'),
      ({ children }) => (
        <NavigationContext value={navigation}>
          <DataProvider>{children}</DataProvider>
        </NavigationContext>
      ),
    );
    server.streams[0].send({ type: 'current', version: V0 });
    navigation.isFocused.mockReturnValue(false);
    act(listeners.blur);
    server.streams[0].send(renaming(V0, 'Renamed'));
    await pass(5_000);
    expect(result.current.snapshot.version).toBe(V0);
    navigation.isFocused.mockReturnValue(true);
    act(listeners.focus);
    expect(result.current.snapshot.version).toBe(V0 + 1);
    await pass(10_000);
    expect(server.openStreams()).toEqual([server.streams[0]]);
    act(listeners.blur);
    await pass(10_000);
    expect(server.openStreams()).toEqual([]);
  });

  test('closes as soon as another meet opens', async () => {
    let meetId = 'a';
    const { rerender } = await mount(() => useMeet(meetId));
    meetId = 'b';
    rerender();
    await pass();
    expect(server.openStreams().map(({ call }) => call)).toEqual(['GET /meets/b/stream']);
  });

  test('rests in the background, and catches up on return', async () => {
    AppState.addEventListener.mockClear();
    await mount(() => useMeet('a'));
    const onAppState = (state) => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state));
    onAppState('background');
    await pass(120_000);
    expect([server.openStreams().length, server.requests.length]).toEqual([0, 2]);
    onAppState('active');
    await pass();
    expect(server.openStreams()[0].headers['last-event-id']).toBe(String(V0));
  });

  test('runs on a network with no internet, which is never probed', async () => {
    const { result } = await mount(() => [useMeet('a'), useConnection()]);
    expect(NetInfo.configure.mock.calls.at(-1)[0].reachabilityShouldRun()).toBe(false);
    const [onNetwork] = NetInfo.addEventListener.mock.calls.at(-1);
    act(() => onNetwork({ type: 'wifi', isConnected: true, isInternetReachable: false }));
    server.streams.at(-1).send({ type: 'current', version: V0 });
    await pass();
    expect(result.current[1].state).toBe('live');
  });
});

describe('offline, after a cold start', () => {
  test("an event's link opens its meet as the feed left it", async () => {
    await mount(() => useMeet('a'));
    server.streams[0].send(renaming(V0, 'Renamed'));
    const lastHeard = Date.now();
    await pass();
    await restartOffline();
    const { result } = await mount(() => ({
      ...useMeet(useEventMeetId('a-100m').meetId),
      ...useConnection(),
    }));
    await pass();
    expect(result.current).toMatchObject({ state: 'offline', updatedAt: lastHeard });
    expect(result.current.snapshot).toEqual(snapshotOf('a', V0 + 1, { name: 'Renamed' }));
  });

  test('the meet list shows, even once its range has moved on a day', async () => {
    const meets = [1, 2].map((day) => ({
      id: `${day}`,
      startDate: `2030-05-0${day}`,
      endDate: `2030-05-0${day}`,
    }));
    server.answers['GET /meets'] = ({ search }) =>
      search.includes('cursor')
        ? { meets: [meets[1]], nextCursor: null }
        : { meets: [meets[0]], nextCursor: 'c' };
    await mount(() => useMeetList({ from: '2030-05-01' }));
    await restartOffline();
    const { result } = await mount(() =>
      [1, 2, 3].map((day) => useMeetList({ from: `2030-05-0${day}` }).data),
    );
    expect(result.current).toEqual([meets, [meets[1]], undefined]);
  });

  test("another server's copy does not show", async () => {
    await mount(() => useMeet('a'));
    await restartOffline();
    await saveAddress('https://other.example.org');
    const { result } = await mount(() => useMeet('a'));
    expect(result.current).toMatchObject({ snapshot: undefined, error: { name: 'NoAnswerError' } });
  });
});

describe('a draft', () => {
  let result;
  beforeEach(async () => {
    server.answers['GET /meets/a/snapshot'] = ({ headers }) =>
      headers.authorization === 'Bearer ann-token' ? snapshotOf('a', V0, { published: false }) : refusal(404);
    await signInAs('ann');
    ({ result } = await mount(() => ({ ...useMeet('a'), ...useSession() })));
    expect(result.current.snapshot).toBeDefined();
    expect(server.streams[0].headers.authorization).toBe('Bearer ann-token');
  });

  test.each([
    ['signing out', () => act(signOut)],
    ['another timer signs in', () => signInAs('bob')],
  ])('leaves the screen and the device after %s, with no word from the server', async (_, leave) => {
    delete server.answers['GET /meets/a/snapshot'];
    await leave();
    await pass();
    expect(result.current.snapshot).toBeUndefined();
    expect(await offlineCache.labels()).toEqual([]);
    expect(server.openStreams()).toEqual([]);
  });

  test('waits for its timer when the token has expired', async () => {
    server.answers['GET /meets/a/snapshot'] = refusal(404);
    server.answers['GET /timer/meets'] = refusal(401);
    await act(result.current.refetch);
    await act(result.current.refetch);
    await pass();
    expect(result.current).toMatchObject({
      timer: null,
      lastTimer: { id: 'ann' },
      snapshot: { version: V0 },
    });
  });
});

describe('a write', () => {
  async function rename() {
    server.answers['PUT /meets/a'] = { id: 'a', version: V0 + 1 };
    const { result } = await mount(() => ({
      ...useMeet('a'),
      list: useMeetList(),
      write: useApiMutation('PUT /meets/:id'),
    }));
    server.streams[0].send({ type: 'current', version: V0 });
    act(() => result.current.write.mutate({ id: 'a', body: { name: 'Renamed' } }));
    await pass(100);
    expect(result.current.write.isPending).toBe(true);
    return result;
  }

  test('settles once the feed has brought it, and refreshes the lists', async () => {
    const result = await rename();
    server.streams[0].send(renaming(V0, 'Renamed'));
    await pass();
    expect(result.current.write.isSuccess).toBe(true);
    expect([server.count('GET /meets'), server.count('GET /meets/a/snapshot')]).toEqual([2, 1]);
  });

  test('fetches the meet when the feed does not bring it', async () => {
    const result = await rename();
    server.answers['GET /meets/a/snapshot'] = snapshotOf('a', V0 + 1);
    await pass(1_000);
    expect(result.current).toMatchObject({ write: { isSuccess: true }, snapshot: { version: V0 + 1 } });
  });

  test('still succeeds when nothing brings it', async () => {
    const result = await rename();
    await pass(3_000);
    expect(result.current.write.isSuccess).toBe(true);
  });
});
