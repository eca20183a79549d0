import { patchMeet } from '@tfr/contract/feed';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { Writable } from 'node:stream';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { Channel } from '../src/feed/channel';
import { Feed } from '../src/feed/feed';
import { CONFIRMED, serverForFile } from './harness';
import { createSmallMeet, createTestStore, newRow, openFeed, startStandIn } from './support';

let now = Date.parse('2127-05-16T15:00Z');
const { server, timer, api, spectator } = await serverForFile({ now: () => now });

const applied = (snapshot, messages) =>
  messages.filter(({ type }) => type !== 'current').reduce(patchMeet, snapshot);
const types = (messages) => messages.map(({ type }) => type);

describe('the feed', () => {
  it('says the current version, then carries a mark itself', async () => {
    const meet = await createSmallMeet(api);
    const snapshot = await meet.snapshot();
    const feed = await openFeed(server.url, meet.id);
    expect(feed.headers.get('content-type')).toContain('text/event-stream');
    expect(feed.headers.get('access-control-allow-origin')).toBe('*');
    expect(await feed.next()).toEqual({ type: 'current', version: snapshot.version });

    const { version } = await meet.save([newRow(meet.ada, '10.91')]);
    expect(applied(snapshot, await feed.until(version)).results[meet.eventId].rows).toMatchObject([
      { markText: '10.91' },
    ]);
  });

  it.each([1, 2, 3])('keeps a copy equal to the store through random changes (seed %i)', async (seed) => {
    const meet = await createSmallMeet(api);
    const events = [meet.eventId, await meet.addEvent({ name: 'Men 5K', kind: 'xc', distanceMiles: 3.107 })];
    const athletes = [meet.ada, meet.ben, meet.cy, meet.dev];
    const rowIds = events.map(() => athletes.map(() => randomUUID()));
    const recordId = randomUUID();
    const snapshot = await meet.snapshot();
    const feed = await openFeed(server.url, meet.id, { held: snapshot.version });

    const steps = fc.sample(fc.tuple(fc.nat(11), fc.nat(1), fc.nat(3), fc.nat(9)), { seed, numRuns: 80 });
    const copies = new Map();
    for (const [step, e, a, n] of steps) {
      const [to, id, query] = [events[e], rowIds[e][a], CONFIRMED];
      const save = () =>
        meet.save([newRow(athletes[a], n ? `1${n}.00` : 'DQ', { id, place: n > 7 ? a + 1 : undefined })], {
          to,
        });
      const record = {
        id: recordId,
        eventName: '100m',
        gender: 'men',
        scope: 'meet',
        markText: `1${n}.50`,
        holder: 'Al',
        year: 1999,
      };
      const others = [
        () => meet.save([], { to, deleteIds: [id] }),
        () => meet.publish(to),
        () => meet.reopen(to),
        () =>
          api('PUT /athletes/:id', {
            id: athletes[a],
            query,
            body: { schoolId: n % 2 ? meet.alder : meet.birch },
          }),
        () => api('PUT /meets/:id', { id: meet.id, query, body: { scoringPlaces: [10 + n, 5] } }),
        () => api('POST /meets/:id/records', { id: meet.id, query, body: record }),
        () =>
          api('PUT /events/:id/entries', {
            id: to,
            body: { entries: athletes.slice(a).map((athleteId) => ({ athleteId })) },
          }),
      ];
      await (others[step] ?? save)().catch((error) => expect([409, 422]).toContain(error.status));
      const copy = await meet.snapshot();
      copies.set(copy.version, copy);
    }

    server.services.meets.cache.forget(meet.id);
    server.services.reads.clear();
    const stored = await meet.snapshot();
    expect(stored.version - snapshot.version).toBeGreaterThan(20);
    expect(applied(snapshot, await feed.until(stored.version))).toEqual(stored);

    // Having forgotten its patches, as after a restart, the server rebuilds the last 50 from its log.
    for (const [held, copy] of copies) {
      const missed = await (await openFeed(server.url, meet.id, { held })).until(stored.version);
      if (stored.version - held > 50) expect(types(missed)).toEqual(['reload']);
      else expect(applied(copy, missed)).toEqual(stored);
    }
  });

  it('catches up a listener that missed versions, and has one that it cannot reload', async () => {
    const meet = await createSmallMeet(api);
    const snapshot = await meet.snapshot();
    await meet.save([newRow(meet.ada, '11.00')]);
    const { version } = await meet.publish();

    const feed = await openFeed(server.url, meet.id, { held: snapshot.version });
    const missed = [await feed.next(), await feed.next(), await feed.next()];
    expect(types(missed)).toEqual(['patch', 'patch', 'current']);
    expect(applied(snapshot, missed)).toEqual(await meet.snapshot());

    for (const held of [1, version + 1_000_000, NaN]) {
      expect(await (await openFeed(server.url, meet.id, { held })).next()).toEqual({
        type: 'reload',
        version,
      });
    }
  });

  it('says to reload when a change is too large for a patch', async () => {
    const meet = await createSmallMeet(api);
    const feed = await openFeed(server.url, meet.id);
    const athletes = Array(2_000).fill({ schoolId: meet.alder, first: 'A', last: 'B', gender: 'men' });
    const { version } = await api('POST /meets/:id/athletes', { id: meet.id, body: { athletes } });
    expect(types(await feed.until(version))).toEqual(['current', 'reload']);
  });

  it("serves a draft's owner, until the draft is deleted", async () => {
    const draft = await createSmallMeet(api, { draft: true });
    const feed = await openFeed(server.url, draft.id, { token: timer.token });
    await feed.next();
    await api('DELETE /meets/:id', { id: draft.id });
    expect(await feed.next()).toBeUndefined();
  });

  it("learns, as caches and lists do, that the venue's last day has ended", async () => {
    const [read, watched] = [await createSmallMeet(api), await createSmallMeet(api)];
    const statusOf = async ({ id }) => (await spectator('GET /meets/:id', { id })).status;
    const feed = await openFeed(server.url, watched.id);
    await feed.next();

    now = Date.parse('2127-05-17T23:59:00-05:00');
    expect(await statusOf(read)).toBe('upcoming');
    now += 60_000;
    expect((await spectator('GET /meets', {})).meets.find(({ id }) => id === read.id).status).toBe('final');
    expect(await statusOf(read)).toBe('final');
    expect(await feed.next()).toMatchObject({ type: 'patch', meet: { status: 'final' } });
  });
});

it('sends the same patches from two processes on one store, and ends them on closing', async () => {
  const store = await createTestStore({ onDisk: true });
  const [one, two] = [await startStandIn(store.location), await startStandIn(store.location)];
  const { api: onOne, email, password } = await one.newTimer();
  const { token } = await two.spectator('POST /auth/login', { body: { email, password } });
  const meet = await createSmallMeet(onOne);
  const feeds = [await openFeed(one.url, meet.id), await openFeed(two.url, meet.id)];

  await meet.save([newRow(meet.ada, '11.00')]);
  await meet.save([newRow(meet.ben, '10.90')]);
  const published = await fetch(`${two.url}/api/events/${meet.eventId}/publish`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });
  const { version } = await published.json();
  await one.services.meets.catchUp(meet.id);

  const [ofOne, ofTwo] = await Promise.all(feeds.map((feed) => feed.until(version)));
  expect(types(ofOne)).toEqual(['current', 'patch', 'patch', 'patch']);
  expect(ofTwo).toEqual(ofOne);
  expect(await two.spectator('GET /meets/:id/snapshot', { id: meet.id })).toEqual(await meet.snapshot());

  await Promise.all([one.close(), two.close()]);
  expect(await feeds[0].next()).toBeUndefined();
  await store.remove();
});

describe('a channel', () => {
  afterEach(() => vi.useRealTimers());
  const frame = (version) => ({ version, bytes: Buffer.from(`${version};`) });
  function reader() {
    const writes = [];
    return { writes, socket: new Writable({ write: (bytes, _, done) => (writes.push(bytes), done()) }) };
  }

  it('sends the first change at once and a burst as one Buffer, less what a latecomer has', () => {
    vi.useFakeTimers();
    const channel = new Channel(0);
    const [first, second, late] = [reader(), reader(), reader()];
    channel.join(first.socket);
    channel.join(second.socket);
    channel.send(frame(1));
    vi.advanceTimersByTime(0);
    channel.send(frame(2));
    channel.join(late.socket);
    channel.send(frame(3));
    expect(first.writes.map(String)).toEqual(['1;']);

    vi.advanceTimersByTime(250);
    expect(first.writes.map(String)).toEqual(['1;', '2;3;']);
    expect(second.writes[1]).toBe(first.writes[1]);
    expect(late.writes.map(String)).toEqual(['3;']);
  });

  it('drops a reader that has stalled, and no other', () => {
    vi.useFakeTimers();
    const channel = new Channel(0);
    const [stalled, { socket: keen }] = [new Writable({ write() {} }), reader()];
    channel.join(stalled);
    channel.join(keen);
    for (let version = 1; version < 20; version++) {
      channel.send({ version, bytes: Buffer.alloc(100_000) });
      vi.advanceTimersByTime(250);
    }
    expect([stalled.destroyed, keen.destroyed]).toEqual([true, false]);
  });

  it('drops a reader that leaves even a little unread from one heartbeat to the next', () => {
    const channel = new Channel(0);
    const [stalled, { socket: keen }] = [new Writable({ write() {} }), reader()];
    channel.join(stalled);
    channel.join(keen);
    for (let beat = 0; beat < 2; beat++) channel.heartbeat();
    expect(stalled.destroyed).toBe(false);
    channel.heartbeat();
    expect([stalled.destroyed, keen.destroyed]).toEqual([true, false]);
  });

  it('keeps a reader whose write was merely under way at two heartbeats', () => {
    vi.useFakeTimers();
    const channel = new Channel(0);
    const socket = new Writable({ write: (_bytes, _, done) => void setTimeout(done, 10) });
    channel.join(socket);
    for (const version of [1, 2]) {
      channel.send(frame(version));
      vi.advanceTimersByTime(1);
      channel.heartbeat();
      vi.advanceTimersByTime(1_000);
    }
    expect(socket.destroyed).toBe(false);
  });

  it('lets other work in between slices of a crowd, and tells everyone of each version once', async () => {
    const channel = new Channel(0);
    const crowd = Array.from({ length: 1_200 }, reader);
    for (const { socket } of crowd) channel.join(socket);
    channel.send(frame(1));
    await new Promise(setImmediate);
    expect([crowd[0], crowd.at(-1)].map(({ writes }) => writes.length)).toEqual([1, 0]);

    channel.send(frame(2));
    channel.close();
    await new Promise(setImmediate);
    expect(new Set(crowd.map(({ writes }) => writes.join('')))).toEqual(new Set(['1;2;']));
  });

  it('beats while nothing happens', async () => {
    const { meets } = server.services;
    const state = await meets.get((await createSmallMeet(api)).id);
    vi.useFakeTimers();
    const [feed, { socket, writes }] = [new Feed(meets.cache, server.services.db), reader()];
    feed.listen(state, socket, undefined);
    vi.advanceTimersByTime(30_000);
    expect(writes.slice(1).map(String)).toEqual([':\n\n', ':\n\n']);
    feed.close();
  });
});
