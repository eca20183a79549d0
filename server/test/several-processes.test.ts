import { createClient } from '@tfr/contract/client';
import { patchMeet } from '@tfr/contract/feed';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openStore } from '../src/store/open';
import { refusal } from './harness';
import { createSmallMeet, createTestStore, newRow, openFeed, startStandIn } from './support';
import { startRelay } from './support/relay';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
// With no regular check, only what a test is about can bring a server up to date.
const NEVER = 3_600_000;

/** Two servers on one store. On PostgreSQL, the second reaches it through a relay. */
async function twoServers(options = {}) {
  const store = await createTestStore({ onDisk: true });
  const relay = onPostgres ? await startRelay(store.location.databaseUrl) : undefined;
  const one = await startStandIn({ ...store.location, upkeepMs: NEVER });
  const two = await startStandIn({ ...store.location, databaseUrl: relay?.url, upkeepMs: NEVER, ...options });
  onTestFinished(async () => {
    await Promise.all([one.close(), two.close()]);
    relay?.close();
    await store.remove();
  });
  const { api, token } = await one.newTimer();
  const meet = await createSmallMeet(api);
  const onTwo = createClient({ baseUrl: two.url, token });
  const saveOnTwo = (rows, baseVersion?) =>
    onTwo('POST /events/:id/results', { id: meet.eventId, body: { rows, baseVersion } });
  const snapshot = await two.spectator('GET /meets/:id/snapshot', { id: meet.id });
  return { one, two, relay, api, token, onTwo, meet, saveOnTwo, snapshot };
}

const applied = (snapshot, messages) =>
  messages.filter(({ type }) => type !== 'current').reduce(patchMeet, snapshot);

it('never answers with less than a caller has seen or written on another process', async () => {
  const { two, onTwo, meet } = await twoServers();
  // The announcement has yet to arrive.
  two.services.meets.hear = async () => {};
  const rowsOnTwo = async (headers) => fetch(`${two.url}/api/events/${meet.eventId}/results`, { headers });

  const first = await meet.save([newRow(meet.ada, '11.00')]);
  expect((await rowsOnTwo({ 'if-none-match': `W/"${first.version}"` })).status).toBe(304);

  const second = await meet.save([newRow(meet.ben, '11.10')]);
  const feed = await openFeed(two.url, meet.id, { held: second.version });
  expect(await feed.next()).toEqual({ type: 'current', version: second.version });

  await meet.save([newRow(meet.cy, '11.20')]);
  expect((await onTwo('GET /events/:id/results', { id: meet.eventId })).rows).toHaveLength(3);
});

it('finds a change that nothing announced', async () => {
  const { two, meet, snapshot } = await twoServers({ upkeepMs: 50 });
  two.services.meets.hear = async () => {};
  const feed = await openFeed(two.url, meet.id);
  const { version } = await meet.save([newRow(meet.ada, '11.00')]);
  expect(applied(snapshot, await feed.until(version))).toEqual(await meet.snapshot());
});

describe.runIf(onPostgres)('on PostgreSQL', () => {
  it('lets many processes start at once on an empty database', async () => {
    const store = await createTestStore();
    onTestFinished(store.remove);
    for (const db of await Promise.all(Array.from({ length: 6 }, () => openStore(store.location)))) {
      expect(await db.selectFrom('meets').selectAll().execute()).toEqual([]);
      await db.destroy();
    }
  });

  it('loses no update with timers on both, and sends every spectator the same patches', async () => {
    const { one, two, api, meet, saveOnTwo, snapshot } = await twoServers();
    const athletes = Array(40).fill({ schoolId: meet.alder, first: 'A', last: 'B', gender: 'men' });
    const feeds = await Promise.all([one, two].map(({ url }) => openFeed(url, meet.id)));
    await api('POST /meets/:id/athletes', { id: meet.id, body: { athletes } });
    const rows = (await meet.snapshot()).athletes.map(({ id }, index) => newRow(id, `11.${10 + index}`));

    const answers = await Promise.all(rows.map((row, index) => (index % 2 ? meet.save : saveOnTwo)([row])));
    const versions = answers.map(({ version }) => version);
    expect(new Set(versions).size).toBe(rows.length);

    const [ofOne, ofTwo] = await Promise.all(feeds.map((feed) => feed.until(Math.max(...versions))));
    expect(ofTwo).toEqual(ofOne);
    expect(applied(snapshot, ofTwo)).toEqual(await meet.snapshot());
    expect((await meet.results()).rows).toHaveLength(rows.length);
  });

  it('lets one of two corrections to a row through, and shows the other the clash', async () => {
    const { meet, saveOnTwo } = await twoServers();
    const row = newRow(meet.ada, '11.00');
    const { version: baseVersion } = await meet.save([row]);
    const outcomes = await Promise.allSettled([
      meet.save([{ ...row, markText: '11.01' }], { baseVersion }),
      saveOnTwo([{ ...row, markText: '11.02' }], baseVersion),
    ]);
    expect(outcomes.map(({ reason }) => reason?.answer.code ?? 'saved').sort()).toEqual(['clash', 'saved']);
  });

  it("ends a deleted draft's feed on the other process", async () => {
    const { two, api, token } = await twoServers();
    const draft = await createSmallMeet(api, { draft: true });
    const feed = await openFeed(two.url, draft.id, { token });
    await feed.next();
    await api('DELETE /meets/:id', { id: draft.id });
    expect(await feed.next()).toBeUndefined();
  });

  it.each(['cut', 'silent'])('refuses saves while the database is %s, then catches up', async (outage) => {
    const { two, relay, meet, saveOnTwo, snapshot } = await twoServers({ databaseSilenceMs: 3_000 });
    const feed = await openFeed(two.url, meet.id);
    const unsaved = newRow(meet.ben, '11.10');

    relay.set(outage);
    const missed = await meet.save([newRow(meet.ada, '11.00')]);
    const [save, health, ahead] = await Promise.all([
      refusal(saveOnTwo([unsaved])),
      refusal(two.spectator('GET /health', {})),
      openFeed(two.url, meet.id, { held: missed.version }).catch(({ message }) => message),
    ]);
    expect(save).toMatchObject({ status: 503, message: expect.stringContaining('database') });
    expect(health.status).toBe(503);
    expect(ahead).toContain('503');
    expect(await two.spectator('GET /meets/:id/snapshot', { id: meet.id })).toEqual(snapshot);

    relay.set('open');
    const caughtUp = applied(snapshot, await feed.until(missed.version));
    const announced = await meet.save([newRow(meet.cy, '11.20')]);
    expect(applied(caughtUp, await feed.until(announced.version))).toEqual(await meet.snapshot());
    expect((await saveOnTwo([unsaved])).version).toBe(announced.version + 1);
  });

  it('does not acknowledge a commit whose answer was lost, and takes its repeat as done', async () => {
    const { two, relay, meet, saveOnTwo, snapshot } = await twoServers();
    const feed = await openFeed(two.url, meet.id);
    const row = newRow(meet.ada, '11.00');
    relay.loseNextCommitAnswer();
    expect((await refusal(saveOnTwo([row]))).status).toBe(503);

    const { version } = await saveOnTwo([row]);
    expect(version).toBe(snapshot.version + 1);
    expect(applied(snapshot, await feed.until(version)).results[meet.eventId].rows).toHaveLength(1);
  });
});
