import { routes } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import { sql } from 'kysely';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { refusal, serverForFile } from './harness';
import { createSmallMeet, MEET_FIELDS, newRow, openFeed } from './support';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'tfr-web-'));
afterAll(() => rmSync(webDir, { recursive: true }));
writeFileSync(join(webDir, 'index.html'), '<head><title>App</title></head>');
writeFileSync(join(webDir, 'sw.js'), 'worker');
writeFileSync(join(webDir, SCRIPT), 'plain');
writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync('precompressed'));

const log = [];
const logger = { level: 'trace', stream: { write: (line) => log.push(line) } };
const { server, timer, api, spectator } = await serverForFile({ webDir, logger });
const meet = await createSmallMeet(api, { name: '<b>"Relays" & $& more' });
const draft = await createSmallMeet(api, { name: 'Secret', draft: true });

const authorization = `Bearer ${timer.token}`;
const get = (path, headers = {}) => fetch(server.url + path, { headers });
const post = (path, body) =>
  fetch(`${server.url}/api${path}`, {
    method: 'POST',
    headers: { authorization, 'content-type': 'application/json' },
    body,
  });

describe('reads', () => {
  const readKeys = Object.keys(routes).filter(
    (key) => /^GET \/(meets|events)\/:id/.test(key) && routes[key].answer,
  );

  it.each(readKeys)('%s answers as the contract says', async (key) => {
    await meet.save([{ athleteId: meet.ada, markText: '11.00' }]);
    await meet.publish();
    const answer = await api(key, { id: key.includes('/events/') ? meet.eventId : meet.id });
    expect(routes[key].answer.parse(answer)).toEqual(answer);
  });

  it('are compressed, and a 304 until the meet changes', async () => {
    const path = `/api/meets/${meet.id}/snapshot`;
    const first = await get(path);
    expect(first.headers.get('content-encoding')).toBe('gzip');
    const plain = await get(path, { 'accept-encoding': 'identity' });
    expect(plain.headers.get('content-encoding')).toBeNull();
    const brotli = await get(path, { 'accept-encoding': 'gzip, deflate, br' });
    expect(brotli.headers.get('content-encoding')).toBe('br');
    const text = JSON.stringify((await server.services.meets.get(meet.id)).view);
    for (const answer of [plain, first, brotli]) expect(await answer.text()).toBe(text);

    const ifChanged = () => get(path, { 'if-none-match': first.headers.get('etag') });
    expect((await ifChanged()).status).toBe(304);
    await meet.addEvent();
    expect((await ifChanged()).status).toBe(200);
  });

  it('of a draft are never stored', async () => {
    const { headers } = await get(`/api/meets/${draft.id}`, { authorization });
    expect([headers.get('cache-control'), headers.get('etag')]).toEqual(['no-store', null]);
    expect((await get(`/api/meets/${draft.id}`)).status).toBe(404);
  });

  it('list the meets that have a day in the range', async () => {
    const count = async (query) => (await spectator('GET /meets', { query })).meets.length;
    expect(await count({ from: MEET_FIELDS.endDate, to: '2127-05-31' })).toBe(1);
    expect(await count({ from: '2127-05-01', to: '2127-05-15' })).toBe(0);
  });
});

describe('requests', () => {
  it('may label an empty body as JSON', async () => {
    expect((await post(`/meets/${meet.id}/publish`, '')).status).toBe(200);
    expect((await post(`/events/${meet.eventId}/publish`, '')).status).toBe(200);
  });

  it.each(['{"name":', '', '[]', 'null'])('with the body %j are a 422', async (body) => {
    const response = await post('/meets', body);
    expect([response.status, (await response.json()).message]).toEqual([422, expect.stringMatching(/body/)]);
  });

  it('past 5 MB are refused before they are read', async () => {
    const headers = {
      authorization,
      'content-type': 'application/json',
      'content-length': LIMITS.jsonBytes + 1,
    };
    const response = await new Promise((resolve) =>
      request(`${server.url}/api/meets`, { method: 'POST', headers }, resolve).flushHeaders(),
    );
    expect([response.statusCode, String(await response.toArray())]).toEqual([
      413,
      expect.stringContaining('5 MB'),
    ]);
  });

  it('may come from another origin, by any method', async () => {
    const { headers } = await fetch(`${server.url}/api/meets/${meet.id}`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8081',
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization',
      },
    });
    expect(headers.get('access-control-allow-methods')).toMatch(/PUT.*DELETE/);
    expect(headers.get('access-control-allow-headers')).toBe('authorization');
  });
});

describe('the web app', () => {
  it('has hashed files kept for good, and its page and worker checked each time', async () => {
    const script = await get(`/${SCRIPT}`);
    expect([await script.text(), script.headers.get('cache-control')]).toEqual([
      'precompressed',
      expect.stringContaining('immutable'),
    ]);
    for (const path of ['/', '/index.html', '/sw.js', '/settings']) {
      const { status, headers } = await get(path);
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-cache']);
      expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    }
  });

  it('does not stand in for a missing file or call', async () => {
    for (const path of ['/old-chunk.js', '/api/nothing']) expect((await get(path)).status).toBe(404);
  });

  it("names a public meet in its links' pages, as text, and never a draft", async () => {
    const page = async (path) => (await get(path)).text();
    const name = '&lt;b&gt;&quot;Relays&quot; &amp; $&amp; more';
    expect(await page(`/meets/${meet.id}?tab=results`)).toContain(
      `<meta property="og:title" content="${name}">`,
    );
    expect(await page(`/events/${meet.eventId}`)).toContain(`<title>Men 100m · ${name}</title>`);
    for (const path of [`/meets/${draft.id}`, `/events/${draft.eventId}`])
      expect(await page(path)).toBe(await page('/'));
  });
});

it('answers 503 when the store fails, keeps and announces nothing, and logs no secret', async () => {
  const { db } = server.services;
  const live = await createSmallMeet(api);
  const feed = await openFeed(server.url, live.id);
  const before = await live.snapshot();
  await spectator('POST /auth/login', { body: { email: timer.email, password: timer.password } });

  // The last statement of a save fails, after its row has been written.
  await sql`alter table changes rename to away`.execute(db);
  expect((await refusal(live.save([newRow(live.ada, '11.00')]))).status).toBe(503);
  expect((await post(`/events/${live.eventId}/publish?lat=41.88`, '')).status).toBe(503);
  expect(await live.snapshot()).toEqual(before);
  await sql`alter table away rename to changes`.execute(db);

  const { version } = await live.save([newRow(live.ben, '11.20')]);
  expect((await feed.until(version)).map((message) => message.version)).toEqual([
    before.version,
    before.version + 1,
  ]);
  server.services.meets.cache.forget(live.id);
  server.services.reads.clear();
  expect((await live.results()).rows).toMatchObject([{ athleteId: live.ben }]);

  expect(log.join()).toContain('A request failed');
  for (const secret of [timer.token, timer.password, '41.88']) expect(log.join()).not.toContain(secret);
});
