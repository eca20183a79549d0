import { sql } from 'kysely';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { readVersions } from '../src/store/read-meet';
import { refusal } from './harness';
import { createSmallMeet, createTestStore, newRow, openFeed, startStandIn } from './support';

async function liveMeet(options = {}) {
  const store = await createTestStore({ onDisk: true });
  const server = await startStandIn({ ...store.location, ...options });
  onTestFinished(async () => {
    await server.close();
    await store.remove();
  });
  const { api } = await server.newTimer();
  return { store, server, api, meet: await createSmallMeet(api) };
}

const crowdOf = (meet, size) =>
  Array(size).fill({ schoolId: meet.alder, first: 'A', last: 'B', gender: 'men' });

it.skipIf(process.env.TEST_DATABASE_URL)(
  'refuses saves on a full disk, and goes on once there is room',
  async () => {
    const { server, api, meet } = await liveMeet();
    const { db, meets, reads } = server.services;
    const addCrowd = () =>
      api('POST /meets/:id/athletes', { id: meet.id, body: { athletes: crowdOf(meet, 300) } });
    const before = await meet.snapshot();
    const feed = await openFeed(server.url, meet.id);

    // SQLite takes this as "no more pages than now", and fails as it does when the disk is full.
    await sql`pragma max_page_count = 1`.execute(db);
    expect(await refusal(addCrowd())).toMatchObject({
      status: 503,
      message: expect.stringContaining('disk is full'),
    });
    meets.cache.forget(meet.id);
    reads.clear();
    expect(await meet.snapshot()).toEqual(before);
    expect([await feed.next(), await feed.next()]).toEqual([
      { type: 'current', version: before.version },
      undefined,
    ]);

    await sql`pragma max_page_count = 1000000`.execute(db);
    expect((await addCrowd()).version).toBe(before.version + 1);
  },
);

it('finishes a save under way before it closes', async () => {
  const { store, server, meet } = await liveMeet();
  const held = server.faults.delay(200, { route: 'POST /events/:id/results' });
  const saving = meet.save([newRow(meet.ada, '11.00')]);
  await held.reached;
  await server.close();
  const { version } = await saving;

  const restarted = await startStandIn(store.location);
  expect((await readVersions(restarted.services.db, [meet.id])).get(meet.id)).toBe(version);
  await restarted.close();
});

it('drops a real connection that has stopped reading', async () => {
  const { server, meet } = await liveMeet();
  const { feed } = server.services;
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  socket.write(`GET /api/meets/${meet.id}/stream HTTP/1.1\r\nhost: localhost\r\n\r\n`);
  await once(socket, 'data');
  socket.pause();

  // More than the kernel will hold for it.
  const channel = feed['channels'].get(meet.id);
  const fill = () => channel.send({ version: channel.version + 1, bytes: Buffer.alloc(4 * 1024 * 1024) });
  await expect.poll(() => (fill(), feed.watchedMeetIds), { interval: 300, timeout: 30_000 }).toEqual([]);
});

it('lets a crowd that claims a newer version share its trips to the store', async () => {
  const { server, meet } = await liveMeet({ upkeepMs: 3_600_000 });
  const { db, meets } = server.services;
  const queries = vi.spyOn(db, 'selectFrom');
  await Promise.all(Array.from({ length: 1_000 }, () => meets.catchUp(meet.id)));
  expect(queries.mock.calls.length).toBeLessThan(5);
});
