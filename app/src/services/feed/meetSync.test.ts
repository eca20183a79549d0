import { newEpochVersion } from '@tfr/contract/feed';
import { renaming, snapshotOf, V0 } from '../../../test/scriptedServer';
import { ApiError, NoAnswerError } from '../api/errors';
import { MeetSync } from './meetSync';
import { retryDelay, TIMING } from './timing';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const at = (version, name = 'fetched') => snapshotOf('m', version, { name });

/** A phone whose every fetch and connection waits for the test to answer it. */
function phone(kept = at(V0, 'kept')) {
  const [fetches, streams, reports] = [[], [], []];
  const sync = new MeetSync(
    {
      fetchSnapshot: () => new Promise((answer, fail) => fetches.push({ answer, fail })),
      readStream: (request) => new Promise((end, fail) => streams.push({ ...request, end, fail })),
      onReport: (report) => reports.push(report),
    },
    kept ? { data: kept, updatedAt: 1 } : undefined,
  );
  sync.start();
  const send = (...messages) =>
    streams.at(-1).onText(messages.map((message) => `data: ${JSON.stringify(message)}\n\n`).join(''));
  const now = () => reports.at(-1);
  return { sync, fetches, streams, reports, send, now, name: () => now().snapshot?.meet.name };
}

function livePhone() {
  const live = phone();
  live.send({ type: 'current', version: V0 });
  return live;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a first visit fetches once, then follows the feed with no banner and no other request', async () => {
  const { fetches, streams, reports, send, name } = phone(null);
  fetches[0].answer(at(V0));
  await pass();
  send({ type: 'current', version: V0 }, renaming(V0, 'one'), renaming(V0 + 1, 'two'));
  for (let beat = 0; beat < 20; beat++) {
    await pass(15_000);
    streams[0].onText(':\n\n');
  }
  expect(name()).toBe('two');
  expect([fetches.length, streams.length, streams[0].version]).toEqual([1, 1, V0]);
  expect(new Set(reports.map(({ state }) => state))).toEqual(new Set(['live']));
});

test('a gap fetches once, and patches that arrive meanwhile are kept', async () => {
  const { fetches, send, name } = livePhone();
  send(renaming(V0 + 1, 'two'), renaming(V0 + 2, 'three'), renaming(V0 + 3, 'four'));
  fetches[0].answer(at(V0 + 2));
  await pass(10_000);
  expect([name(), fetches.length]).toEqual(['four', 1]);
});

test('a late answer or a repeated patch never replaces newer data', async () => {
  const { sync, fetches, send, name } = livePhone();
  void sync.refetch();
  send(renaming(V0, '10.91'), renaming(V0 + 1, '10.19'), renaming(V0, '10.91'));
  fetches[0].answer(at(V0 + 1, '10.91'));
  await pass(10_000);
  expect([name(), fetches.length]).toEqual(['10.19', 1]);
});

test('an answer older than the feed has announced is fetched again', async () => {
  const { fetches, send, name } = livePhone();
  send({ type: 'reload', version: V0 + 1 }, { type: 'reload', version: V0 + 2 });
  fetches[0].answer(at(V0 + 1));
  await pass(TIMING.firstRetryMs);
  fetches[1].answer(at(V0 + 2, 'latest'));
  await pass();
  expect(name()).toBe('latest');
});

test.each([
  ['later', newEpochVersion(1_900_000_000_000)],
  ['earlier', newEpochVersion(1_700_000_000_000)],
])('a restore into an epoch that is %s forces one reload', async (_, version) => {
  const { fetches, send, name } = phone();
  send({ type: 'current', version }, renaming(version, 'after the restore'));
  fetches[0].answer(at(version));
  await pass(10_000);
  expect([name(), fetches.length]).toEqual(['after the restore', 1]);
});

test('a dropped feed reconnects from the version held, and polls every 30 seconds until it is back', async () => {
  const { fetches, streams, send, now } = livePhone();
  send(renaming(V0, 'one'));
  streams[0].end();
  await pass(29_999);
  expect([now().state, fetches.length, streams[1].version]).toEqual(['reconnecting', 0, V0 + 1]);
  await pass(1);
  fetches[0].answer(at(V0 + 5));
  await pass(30_000);
  expect([now().state, now().snapshot.version, fetches.length]).toEqual(['reconnecting', V0 + 5, 2]);

  fetches[1].fail(new NoAnswerError());
  await pass();
  expect(now().state).toBe('offline');
  while (streams.at(-1).signal.aborted) await pass(100);
  send({ type: 'current', version: V0 + 5 });
  await pass(30_000);
  expect([now().state, now().error, fetches.length]).toEqual(['live', null, 2]);
});

test('a silent feed is replaced', async () => {
  const { streams, now } = livePhone();
  await pass(TIMING.silenceMs - 1);
  expect(now().state).toBe('live');
  await pass(1 + TIMING.firstRetryMs);
  expect([now().state, streams[0].signal.aborted, streams.length]).toEqual(['reconnecting', true, 2]);
});

test("a login page's answer in place of the feed is not taken for it", async () => {
  const { streams, fetches, now } = phone();
  streams[0].onText('<html>Welcome to the stadium Wi-Fi</html>\n\n');
  streams[0].end();
  await pass();
  fetches[0].fail(new NoAnswerError());
  await pass();
  expect(now()).toMatchObject({ state: 'offline', updatedAt: 1, snapshot: { meet: { name: 'kept' } } });
});

test('a stored copy is not passed off as live while the first connection hangs', async () => {
  const { now } = phone();
  await pass(TIMING.patienceMs);
  expect(now().state).toBe('reconnecting');
});

test('a meet that no longer exists is dropped', async () => {
  const { streams, fetches, now } = phone();
  streams[0].fail(new ApiError(404, { message: 'No such meet' }));
  await pass();
  fetches[0].fail(new ApiError(404, { message: 'No such meet' }));
  await pass(20_000);
  expect(now()).toMatchObject({ state: 'live', snapshot: undefined, error: { status: 404 } });
  expect(streams).toHaveLength(1);
});

test('once stopped it does nothing, whatever was under way', async () => {
  const { sync, fetches, streams, reports, send } = livePhone();
  send({ type: 'reload', version: V0 + 1 });
  sync.stop();
  const reported = reports.length;
  fetches[0].answer(at(V0 + 1));
  await pass();
  expect([streams[0].signal.aborted, reports.length, jest.getTimerCount()]).toEqual([true, reported, 0]);
});

test('retries are spread out, and never more than 8 seconds apart', () => {
  const delays = Array.from({ length: 200 }, () => retryDelay(5_000, TIMING));
  expect(Math.max(...delays)).toBeLessThanOrEqual(8_000);
  expect(Math.max(...delays) - Math.min(...delays)).toBeGreaterThan(3_000);
});
