import { routes } from '@tfr/contract';
import { routeUrl } from '@tfr/contract/client';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { serverForFile } from './harness';
import { createSmallMeet, MEET_FIELDS, newRow } from './support';

const { server, timer, api } = await serverForFile();
const rival = await server.newTimer();

const RECORD = {
  eventName: '100m',
  gender: 'men',
  scope: 'meet',
  markText: '10.50',
  holder: 'Al',
  year: 1999,
};
const EVENT = { name: 'Men 200m', gender: 'men', kind: 'track', scheduledAt: '2127-05-16T18:00:00Z' };
const ATHLETE = { first: 'Eli', last: 'Tern', gender: 'men' };

async function meetWithEverything(client, draft) {
  const meet = await createSmallMeet(client, { draft });
  const row = newRow(meet.ada, '11.00');
  const { version } = await meet.save([row]);
  const record = await client('POST /meets/:id/records', { id: meet.id, body: RECORD });
  const entryId = randomUUID();
  await client('PUT /events/:id/entries', {
    id: meet.eventId,
    body: { entries: [{ id: entryId, athleteId: meet.ada }] },
  });
  const ids = {
    meets: meet.id,
    sessions: meet.sessionId,
    events: meet.eventId,
    schools: meet.alder,
    athletes: meet.ada,
    records: record.id,
    results: row.id,
  };
  return {
    ...meet,
    ids,
    entryId,
    savedVersion: version,
    relayId: await meet.addEvent({ name: '4x100m Relay' }),
  };
}

const mine = await meetWithEverything(api, false);
const draft = await meetWithEverything(api, true);
const theirs = await meetWithEverything(rival.api, false);
const state = () => Promise.all([mine, draft, theirs].map((meet) => meet.snapshot()));
const before = await state();

async function send(key, { meet = mine, id = meet.ids[key.split('/')[1]], token, body = {} }) {
  const [method] = key.split(' ');
  const response = await fetch(routeUrl(server.url, key, { id }), {
    method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: method === 'GET' ? undefined : JSON.stringify(body),
  });
  return { status: response.status, answer: await response.json() };
}

const keys = Object.keys(routes);
const timerKeys = keys.filter((key) => routes[key].access === 'timer');
const withId = (key) => key.includes(':id');

describe('every route of the contract', () => {
  it('is served, and described in OpenAPI', async () => {
    const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.slice(4).replace('{id}', ':id')}`),
    );
    expect(described.sort()).toEqual([...keys].sort());
  });

  it('that writes is for timers, but for signing in', () => {
    expect(keys.filter((key) => !key.startsWith('GET') && !timerKeys.includes(key))).toEqual([
      'POST /auth/login',
    ]);
  });

  it.each(timerKeys)('%s is a 401 with no token, or an unknown one', async (key) => {
    expect((await send(key, {})).status).toBe(401);
    expect((await send(key, { token: 'unknown' })).status).toBe(401);
  });

  it.each(timerKeys.filter(withId))("%s is a 403 on another timer's public meet", async (key) => {
    expect((await send(key, { token: rival.token })).status).toBe(403);
  });

  it.each(keys.filter(withId))('%s answers others of a draft as it does of no meet at all', async (key) => {
    for (const token of routes[key].access === 'public' ? [rival.token, undefined] : [rival.token]) {
      const ofDraft = await send(key, { meet: draft, token });
      expect(ofDraft.status).toBe(404);
      expect(ofDraft).toEqual(await send(key, { id: randomUUID(), token }));
      expect(ofDraft).toEqual(await send(key, { id: 'not\0an id', token }));
    }
  });

  it('lists no draft but to its owner', async () => {
    const idsOf = ({ meets }) => meets.map(({ id }) => id).sort();
    expect(idsOf(await api('GET /meets', {}))).toEqual([mine.id, theirs.id].sort());
    expect(idsOf(await api('GET /timer/meets', {}))).toEqual([mine.id, draft.id].sort());
    expect(idsOf(await rival.api('GET /timer/meets', {}))).toEqual([theirs.id]);
  });
});

describe('an id from another meet', () => {
  const relay = (fields) => ({ rows: [{ relay: { schoolId: mine.alder, ...fields }, markText: '44.00' }] });
  const session = { day: MEET_FIELDS.startDate, name: 'Evening' };
  const cases = [
    ['POST /meets', { ...MEET_FIELDS, id: theirs.id }],
    ['POST /meets/:id/copy', { id: theirs.id, name: 'Copy', startDate: '2128-05-14' }],
    ['POST /meets/:id/setup', { sessions: [session], schools: [{ id: theirs.alder, name: 'Taken' }] }],
    ['POST /meets/:id/setup', { events: [{ ...EVENT, sessionId: theirs.sessionId }] }],
    ['POST /meets/:id/sessions', { ...session, id: theirs.sessionId }],
    ['POST /sessions/:id/reorder', { eventIds: [theirs.eventId] }],
    ['POST /meets/:id/events', { ...EVENT, sessionId: mine.sessionId, id: theirs.eventId }],
    ['POST /meets/:id/events', { ...EVENT, sessionId: theirs.sessionId }],
    ['PUT /events/:id', { sessionId: theirs.sessionId }],
    ['PUT /events/:id', { kind: 'multi_part', parentMultiId: theirs.eventId }],
    ['PUT /events/:id/entries', { entries: [{ athleteId: theirs.ada }] }],
    ['PUT /events/:id/entries', { entries: [{ id: theirs.entryId, athleteId: mine.ben }] }],
    ['POST /meets/:id/schools', { id: theirs.alder, name: 'Taken' }],
    ['POST /meets/:id/athletes', { athletes: [{ ...ATHLETE, schoolId: theirs.alder }] }],
    ['POST /meets/:id/athletes', { athletes: [{ ...ATHLETE, schoolId: mine.alder, id: theirs.ada }] }],
    ['PUT /athletes/:id', { schoolId: theirs.alder }],
    ['POST /meets/:id/records', { ...RECORD, id: theirs.ids.records }],
    ['POST /events/:id/results', { rows: [newRow(theirs.ada, '11.00')] }],
    ['POST /events/:id/results', { rows: [newRow(mine.ben, '11.00', { id: theirs.ids.results })] }],
    ['POST /events/:id/results', relay({ schoolId: theirs.alder }), mine.relayId],
    ['POST /events/:id/results', relay({ athleteIds: [theirs.ada] }), mine.relayId],
    ['POST /events/:id/results', { rows: [{ ...relay({}).rows[0], id: mine.ids.results }] }, mine.relayId],
    ['PUT /results/:id', { athleteId: theirs.ada }],
    ['POST /events/:id/restore', { version: 1 }],
  ];

  it.each(cases.map(([key, body, id]) => ({ key, body, id })))(
    'is a 422 in $key',
    async ({ key, body, id }) => {
      const { status, answer } = await send(key, { token: timer.token, body, id });
      expect(status).toBe(422);
      expect(answer.message).toMatch(/another (meet|event)|not in this|of this meet|no step/);
    },
  );
});

it('left every meet as it was, in the store too', async () => {
  for (const { id } of [mine, draft, theirs]) server.services.meets.cache.forget(id);
  server.services.reads.clear();
  expect(await state()).toEqual(before);
});
