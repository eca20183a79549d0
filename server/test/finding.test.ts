import { routes } from '@tfr/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { refusal, serverForFile } from './harness';
import { createSmallMeet, MEET_FIELDS, newRow } from './support';

// Still May 14 in Chicago, and May 15 in Auckland.
const NOW = Date.parse('2027-05-15T02:00Z');
const log = [];
const { server, api, spectator } = await serverForFile({
  now: () => NOW,
  logger: { level: 'trace', stream: { write: (line) => log.push(line) } },
});

const days = (startDate, endDate = startDate) => ({ startDate, endDate });
const idsOf = (items) => items.map(({ id }) => id);
const search = (q, meetId?) => spectator('GET /search', { query: { q, meetId } });
const follow = async (school) => (await spectator('GET /following', { query: { school } })).found;

async function addMeet(fields, { draft = false, school = '' } = {}) {
  const { id } = await api('POST /meets', { body: { ...MEET_FIELDS, ...fields } });
  if (school) await api('POST /meets/:id/schools', { id, body: { name: school } });
  if (!draft) await api('POST /meets/:id/publish', { id });
  return id;
}

describe('Near Me', () => {
  const near = async (query) => (await spectator('GET /meets/near', { query })).meets;

  it('lists a meet 40 miles away at 50, with its distance, and not at 30', async () => {
    const id = await addMeet({ lat: 10.579, lng: 10 });
    await addMeet({ lat: 10, lng: 10 }, { draft: true });
    expect(await near({ lat: 10, lng: 10, radiusMi: 30 })).toEqual([]);
    expect(await near({ lat: 10, lng: 10 })).toMatchObject([{ id, distanceMi: 40 }]);
  });

  it('measures across the date line, and from the far side of the globe', async () => {
    const id = await addMeet({ lat: -17, lng: 179.9 });
    expect(await near({ lat: -17, lng: -179.9 })).toMatchObject([{ id, distanceMi: 13.2 }]);
    expect(await near({ lat: 17, lng: -0.1 })).toEqual([]);
  });

  it("looks back from the venue's day, and keeps a meet that is still running", async () => {
    const here = { lat: 20, lng: 20 };
    const tooOld = await addMeet({ ...here, ...days('2027-05-06', '2027-05-13') });
    const running = await addMeet({ ...here, ...days('2027-05-01', '2027-05-14') });
    const weekOld = await addMeet({ ...here, ...days('2027-05-07') });
    const ahead = await addMeet({ ...here, ...days('2027-05-08'), timeZone: 'Pacific/Auckland' });
    expect(idsOf(await near({ ...here, lookbackDays: 0 }))).toEqual([running]);
    expect(idsOf(await near({ ...here, lookbackDays: 6 }))).toEqual([running]);
    expect(idsOf(await near(here))).toEqual([running, weekOld, ahead]);
    expect(idsOf(await near({ ...here, lookbackDays: 8 }))).toEqual([running, tooOld, weekOld, ahead]);
  });

  it.each([
    { lat: '' },
    { lat: 91 },
    { lng: 'west' },
    { radiusMi: 251 },
    { lookbackDays: 61 },
    { cursor: 'x' },
  ])('refuses %o, and names it', async (bad) => {
    const { status, paths } = await refusal(near({ lat: 1, lng: 1, ...bad }));
    expect([status, paths]).toEqual([422, Object.keys(bad)]);
  });

  it('logs no position, even when the request fails', async () => {
    const { db } = server.services;
    await db.schema.alterTable('meets').renameColumn('lng', 'moved').execute();
    const failed = await refusal(near({ lat: 33.4567, lng: -77.8912 }));
    await db.schema.alterTable('meets').renameColumn('moved', 'lng').execute();
    expect(failed.status).toBe(503);
    expect(log.join()).toContain('lng');
    expect(log.join()).not.toMatch(/33\.4567|77\.8912/);
  });
});

it('pages the calendar and Near Me, with every meet once', async () => {
  const { db } = server.services;
  const id = await addMeet({ lat: 30, lng: 30, ...days('2030-02-26', '2030-03-02') });
  const first = await db.selectFrom('meets').selectAll().where('id', '=', id).executeTakeFirst();
  const copies = Array.from({ length: 204 }, () => ({ ...first, id: randomUUID() }));
  await db.insertInto('meets').values(copies).execute();

  for (const [route, query] of [
    ['GET /meets', { from: '2030-03-01', to: '2030-03-31' }],
    ['GET /meets/near', { lat: 30, lng: 30 }],
  ]) {
    const one = await spectator(route, { query });
    const two = await spectator(route, { query: { ...query, cursor: one.nextCursor } });
    expect(idsOf([...one.meets, ...two.meets])).toEqual([id, ...idsOf(copies)].sort());
    expect([two.meets.length, two.nextCursor]).toEqual([5, null]);
  }
});

describe('search', () => {
  const addAthletes = (meet, names) =>
    api('POST /meets/:id/athletes', {
      id: meet.id,
      body: {
        athletes: names.map(([first, last]) => ({ schoolId: meet.alder, first, last, gender: 'women' })),
      },
    });

  it('answers alike in one meet and in all, whatever the spelling', async () => {
    const meet = await createSmallMeet(api, { name: 'Spelling Classic' });
    await addAthletes(meet, [
      ['José', 'D’Ávila'],
      ['明', '李'],
    ]);
    await api('POST /meets/:id/schools', { id: meet.id, body: { name: "St. Brigid's High School" } });
    await meet.addEvent({ name: '200 Meter Dash', gender: 'women' });

    const cases = {
      athletes: ["d'avila JOSE", 'davila j', '李'],
      schools: ['brigids school st', 'BRIGID’S'],
      events: ['200m', 'girls 200 meters', 'dash 200'],
    };
    for (const [group, queries] of Object.entries(cases)) {
      for (const q of queries) {
        const answer = await search(q);
        expect(answer[group], q).toMatchObject([{ meetId: meet.id, meet: { name: 'Spelling Classic' } }]);
        expect(await search(q, meet.id), q).toEqual(answer);
        routes['GET /search'].answer.parse(answer);
      }
    }
    expect((await search('jose')).athletes[0].schoolName).toBe('Alder High');
  });

  it.each(['', '%', '%%', '__', 'ad%x', 'm_ss', "' or 1=1 --", '\\'])('takes %j as text', async (q) => {
    await createSmallMeet(api);
    const { athletes, schools } = await search(q);
    expect([...athletes, ...schools]).toEqual([]);
  });

  it('refuses a query past the limit', async () => {
    expect(await refusal(search('a'.repeat(101)))).toMatchObject({ status: 422, paths: ['q'] });
  });

  it('puts the latest meet first, follows a change of date, and says when there is more', async () => {
    const [early, late] = [await createSmallMeet(api, days('2027-06-01')), await createSmallMeet(api)];
    await addAthletes(early, [['Early', 'Quill']]);
    await addAthletes(
      late,
      Array.from({ length: 55 }, (_, n) => [`Late${n}`, 'Quill']),
    );
    for (const answer of [await search('quill'), await search('quill', late.id)]) {
      expect(answer.athletes.map(({ meetId }) => meetId)).toEqual(Array(50).fill(late.id));
      expect(answer.more).toEqual({ events: false, athletes: true, schools: false });
    }
    await api('PUT /meets/:id', { id: early.id, body: days('2190-06-01') });
    expect((await search('quill')).athletes[0].first).toBe('Early');
  });

  it('holds nothing of a draft until it is published, and then keeps up with every edit', async () => {
    const counts = async (q) => {
      const { events, athletes, schools } = await search(q);
      return [events.length, athletes.length, schools.length];
    };
    async function rename(meet, name) {
      await api('PUT /athletes/:id', { id: meet.ada, body: { last: name } });
      await api('PUT /schools/:id', { id: meet.birch, body: { name } });
      await api('PUT /events/:id', { id: meet.eventId, body: { name: `${name} 100m` } });
    }
    const [meet, doomed] = [
      await createSmallMeet(api, { draft: true }),
      await createSmallMeet(api, { draft: true }),
    ];
    await rename(meet, 'Zephyr');
    await rename(doomed, 'Zephyr');
    expect([await counts('zephyr'), await follow('Zephyr')]).toEqual([[0, 0, 0], null]);
    expect(await refusal(search('zephyr', meet.id))).toEqual(await refusal(search('zephyr', randomUUID())));

    await api('DELETE /meets/:id', { id: doomed.id });
    // Publishing an event publishes its meet.
    await meet.publish();
    expect(await counts('zephyr')).toEqual([1, 1, 1]);
    expect((await search('zephyr')).events[0].status).toBe('official');
    await meet.reopen();

    await rename(meet, 'Yarrow');
    expect([await counts('zephyr'), await follow('Zephyr')]).toEqual([[0, 0, 0], null]);
    expect(await counts('yarrow')).toEqual([1, 1, 1]);

    const query = { confirm: 'true' };
    await api('DELETE /athletes/:id', { id: meet.ada, query });
    await api('DELETE /schools/:id', { id: meet.birch, query });
    await api('DELETE /events/:id', { id: meet.eventId, query });
    expect([await counts('yarrow'), await follow('Yarrow')]).toEqual([[0, 0, 0], null]);
  });

  it('is written with the change or not at all, and is untouched by marks', async () => {
    const meet = await createSmallMeet(api);
    const { schema } = server.services.db;
    await schema.alterTable('search_terms').renameTo('elsewhere').execute();
    await meet.save([newRow(meet.ada, '11.50')]);
    await meet.publish();
    const failed = await refusal(addAthletes(meet, [['Lost', 'Xylander']]));
    await schema.alterTable('elsewhere').renameTo('search_terms').execute();
    expect(failed.status).toBe(503);
    expect((await search('xylander', meet.id)).athletes).toEqual([]);
  });
});

describe("a followed school's meet", () => {
  it('is the current one, or else the next, or else the last', async () => {
    const enter = (dates, school = 'St Marys High School') => addMeet(dates, { school });
    const meetId = async () => (await follow("St. Mary's H.S."))?.meet.id;
    await addMeet(days('2027-05-14'), { school: 'St Marys High School', draft: true });
    await enter(days('2027-05-14'), 'St Marys Catholic');
    expect(await meetId()).toBeUndefined();

    await enter(days('2026-05-01'));
    const yesterday = await enter(days('2027-05-13'), 'ST. MARY’S HS');
    expect(await meetId()).toBe(yesterday);
    await enter(days('2027-06-01'));
    const next = await enter(days('2027-05-20'));
    expect(await meetId()).toBe(next);
    const current = await enter(days('2027-05-12', '2027-05-14'));
    expect(await meetId()).toBe(current);

    const live = await createSmallMeet(api, days('2027-05-14'));
    await api('PUT /schools/:id', { id: live.alder, body: { name: 'St Marys High School' } });
    await live.save([newRow(live.ada, '11.50')]);
    expect(await follow("St. Mary's H.S.")).toMatchObject({ schoolId: live.alder, meet: { id: live.id } });
  });
});
