import { venueClock } from '@tfr/rules/venue-time';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { CONFIRMED, refusal, serverForFile } from './harness';
import { createSmallMeet, MEET_FIELDS, newRow, type SmallMeet } from './support';

const { server, api } = await serverForFile();
let meet: SmallMeet;
beforeEach(async () => {
  meet = await createSmallMeet(api);
});

const RECORD = {
  eventName: '100m',
  gender: 'men',
  scope: 'meet',
  markText: '10.50',
  holder: 'Al',
  year: 1999,
};
const editMeet = (body) => api('PUT /meets/:id', { id: meet.id, body });
const setEntries = (entries, baseVersion) =>
  api('PUT /events/:id/entries', { id: meet.eventId, body: { entries, baseVersion } });
const times = async () =>
  (await meet.snapshot()).events.map(({ name, scheduledAt, movedFrom }) =>
    [name, scheduledAt.slice(11, 16), movedFrom?.slice(11, 16)].join(' ').trim(),
  );

describe('a meet', () => {
  it('is made once, however often the request comes', async () => {
    const body = { ...MEET_FIELDS, id: randomUUID() };
    const [first, second] = await Promise.all([api('POST /meets', { body }), api('POST /meets', { body })]);
    expect(second).toEqual(first);
    expect((await api('GET /meets/:id', { id: body.id.toUpperCase() })).status).toBe('draft');
  });

  it('is deleted with everything in it, but only as a draft', async () => {
    expect((await refusal(api('DELETE /meets/:id', { id: meet.id }))).code).toBe('not_a_draft');
    const draft = await createSmallMeet(api, { draft: true });
    await draft.save([newRow(draft.ada, '11.00')]);
    await api('DELETE /meets/:id', { id: draft.id });
    expect((await refusal(draft.results())).status).toBe(404);
    for (const table of ['items', 'changes']) {
      expect(
        await server.services.db.selectFrom(table).select('id').where('meet_id', '=', draft.id).execute(),
      ).toEqual([]);
    }
  });

  it('keeps its sessions within its dates', async () => {
    expect((await refusal(editMeet({ endDate: '2127-05-15' }))).paths).toEqual(['endDate']);
    expect((await refusal(editMeet({ startDate: '2127-05-17' }))).message).toContain('Morning');
    expect(
      (await refusal(api('PUT /sessions/:id', { id: meet.sessionId, body: { day: '2127-05-18' } }))).paths,
    ).toEqual(['day']);
  });

  it("takes its schedule along when postponed or rezoned, by the venue's clock", async () => {
    await editMeet({ startDate: '2127-12-01', endDate: '2127-12-02', timeZone: 'America/Denver' });
    const { sessions, events } = await meet.snapshot();
    expect(sessions[0].day).toBe('2127-12-01');
    expect(venueClock(events[0].scheduledAt, 'America/Denver')).toEqual({ day: '2127-12-01', time: '10:00' });
  });

  it('is copied with its programme, schools and records as they stand, once', async () => {
    const multi = await meet.addEvent({ name: 'Decathlon', kind: 'multi' });
    await meet.addEvent({ name: 'Shot Put', kind: 'multi_part', parentMultiId: multi });
    await api('POST /meets/:id/records', { id: meet.id, body: RECORD });
    await meet.save([newRow(meet.ada, '10.41')]);
    await meet.publish();

    const body = { id: randomUUID(), name: 'Winter Edition', startDate: '2128-01-09' };
    expect(await api('POST /meets/:id/copy', { id: meet.id, body })).toEqual(
      await api('POST /meets/:id/copy', { id: meet.id, body }),
    );
    const copy = await api('GET /meets/:id/snapshot', { id: body.id });
    expect(copy.meet).toMatchObject({ name: 'Winter Edition', status: 'draft', endDate: '2128-01-10' });
    expect(copy.events[0]).toMatchObject({
      status: 'scheduled',
      publishedAt: null,
      sessionId: copy.sessions[0].id,
    });
    expect(venueClock(copy.events[0].scheduledAt, MEET_FIELDS.timeZone)).toEqual({
      day: '2128-01-09',
      time: '10:00',
    });
    expect(copy.events[2].parentMultiId).toBe(copy.events[1].id);
    expect(copy.records).toEqual([
      {
        ...RECORD,
        id: expect.any(String),
        markText: '10.41',
        holder: 'Ada Moss',
        year: 2127,
        division: null,
        distanceMiles: null,
      },
    ]);
    expect([copy.schools.length, copy.athletes.length]).toEqual([2, 0]);
  });
});

describe('setting up', () => {
  it('fills in what a name implies, and keeps it on a repeat', async () => {
    const schools = ['Alder High School', 'Alder Creek', 'Unattached', '!!'].map((name) => ({
      id: randomUUID(),
      name,
    }));
    const add = () => api('POST /meets/:id/setup', { id: meet.id, body: { schools } });
    expect(await add()).toEqual(await add());
    const relayId = await meet.addEvent({ name: 'Boys 4x400' });

    const snapshot = await meet.snapshot();
    expect(snapshot.schools.map(({ abbrev }) => abbrev)).toEqual([
      'TEAM',
      'ALCR',
      'ALDE',
      'ALDE2',
      'BIRC',
      'UNAT',
    ]);
    expect(new Set(snapshot.schools.map(({ colour }) => colour)).size).toBe(6);
    expect(snapshot.schools.filter(({ unattached }) => unattached).map(({ name }) => name)).toEqual([
      'Unattached',
    ]);
    expect(snapshot.events.filter(({ relay }) => relay).map(({ id }) => id)).toEqual([relayId]);
  });

  it('takes all of a batch or none', async () => {
    const before = await meet.snapshot();
    const body = {
      schools: [{ name: 'Cedar' }],
      records: [RECORD, { ...RECORD, eventName: 'Shot Put', markText: '4:05.00' }],
    };
    expect((await refusal(api('POST /meets/:id/setup', { id: meet.id, body }))).paths).toEqual([
      'records.1.markText',
    ]);
    expect(await meet.snapshot()).toEqual(before);
  });

  it('refuses an edit that would make stored marks unreadable', async () => {
    await meet.save([newRow(meet.ada, '4:05.00')]);
    for (const body of [{ kind: 'field' }, { relay: true }]) {
      const refused = await refusal(api('PUT /events/:id', { id: meet.eventId, body, query: CONFIRMED }));
      expect(refused).toMatchObject({
        status: 422,
        paths: Object.keys(body),
        message: expect.stringContaining('Ada Moss'),
      });
    }
  });

  it('replaces a start list, unless another device has changed it since', async () => {
    const lanes = [
      { athleteId: meet.ada, lane: 4 },
      { athleteId: meet.ben, lane: 3 },
    ];
    const { version } = await setEntries(lanes, 0);
    expect((await setEntries(lanes, 0)).version).toBe(version);
    expect((await refusal(setEntries([], 0))).code).toBe('stale');
    expect((await refusal(setEntries([...lanes, lanes[0]]))).message).toContain('Ada Moss: Entered twice');

    await meet.save([newRow(meet.ada, '11.00')]);
    await setEntries([lanes[0], { athleteId: meet.cy, lane: 2 }], version);
    expect((await meet.results()).entries.map(({ athleteId }) => athleteId)).toEqual([meet.cy, meet.ada]);
  });
});

describe('the schedule', () => {
  it('delays the later events that have not begun, and remembers the time first shown', async () => {
    const [second, begun] = [await meet.addEvent({ name: 'B' }), await meet.addEvent({ name: 'C' })];
    await meet.addEvent({ name: 'D' });
    await meet.save([newRow(meet.ada, '11.00')], { to: begun });
    const moveTo = (time) =>
      api('POST /events/:id/delay', { id: second, body: { scheduledAt: `2127-05-16T${time}:00Z` } });
    await moveTo('15:15');
    expect(await moveTo('15:25')).toEqual(await moveTo('15:25'));
    expect(await times()).toEqual(['Men 100m 15:00', 'C 15:20', 'B 15:25 15:10', 'D 15:45 15:30']);
    await moveTo('15:10');
    expect(await times()).toEqual(['Men 100m 15:00', 'B 15:10', 'C 15:20', 'D 15:30']);
  });

  it("moves a session's events with it to another day, once", async () => {
    const move = () => api('PUT /sessions/:id', { id: meet.sessionId, body: { day: '2127-05-17' } });
    expect(await move()).toEqual(await move());
    expect((await meet.results()).event).toMatchObject({
      scheduledAt: '2127-05-17T15:00:00.000Z',
      movedFrom: '2127-05-16T15:00:00.000Z',
    });
  });

  it('reorders a draft with no trace of a move, also where times are equal', async () => {
    meet = await createSmallMeet(api, { draft: true });
    const same = { scheduledAt: '2127-05-16T16:00:00Z', order: 0 };
    const [b, c] = [await meet.addEvent({ name: 'B', ...same }), await meet.addEvent({ name: 'C', ...same })];
    await api('POST /sessions/:id/reorder', { id: meet.sessionId, body: { eventIds: [c, meet.eventId, b] } });
    expect(await times()).toEqual(['C 15:00', 'Men 100m 16:00', 'B 16:00']);
  });
});

describe('deleting', () => {
  it.each([
    ['DELETE /sessions/:id', 'sessionId', 'Deleting Morning also deletes 1 event, 2 results and 1 entry', 0],
    ['DELETE /events/:id', 'eventId', 'Deleting Men 100m also deletes 2 results and 1 entry', 0],
    ['DELETE /schools/:id', 'alder', 'Deleting Alder High also deletes 2 athletes, 1 result and 1 entry', 1],
    ['DELETE /athletes/:id', 'ada', 'Deleting Ada Moss also deletes 1 result and 1 entry', 1],
  ])('by %s is refused while official, then says what would go', async (route, target, message, rowsLeft) => {
    const id = meet[target];
    await setEntries([{ athleteId: meet.ada }]);
    await meet.save([newRow(meet.ada, '11.00'), newRow(meet.ben, '11.20')]);
    await meet.publish();
    expect(await refusal(api(route, { id, query: CONFIRMED }))).toMatchObject({
      status: 409,
      code: 'official',
    });
    await meet.reopen();
    expect(await refusal(api(route, { id }))).toMatchObject({
      status: 409,
      code: 'needs_confirmation',
      message,
    });

    expect(await api(route, { id, query: CONFIRMED })).toEqual(await api(route, { id }));
    const { results, entries } = await meet.snapshot();
    expect(Object.values(results).flatMap(({ rows }) => rows)).toHaveLength(rowsLeft);
    expect(Object.values(entries).flat()).toEqual([]);
  });

  it('takes a runner off a relay that stays, and the parts with their multi', async () => {
    const to = await meet.addEvent({ name: '4x100m' });
    await meet.save(
      [{ relay: { schoolId: meet.alder, athleteIds: [meet.ada, meet.cy] }, markText: '44.00' }],
      { to },
    );
    await api('DELETE /athletes/:id', { id: meet.ada, query: CONFIRMED });
    expect((await meet.results(to)).rows[0].relay.athleteIds).toEqual([meet.cy]);

    const multi = await meet.addEvent({ name: 'Decathlon', kind: 'multi' });
    const part = await meet.addEvent({ kind: 'multi_part', parentMultiId: multi });
    await api('DELETE /events/:id', { id: multi });
    expect((await refusal(meet.results(part))).status).toBe(404);
  });
});
