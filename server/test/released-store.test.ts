// Each folder of released/ holds a database that its release wrote, and a meet as that release served it.
// They are never rewritten: a later release must open them, through its migrations.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createClient } from '@tfr/contract/client';
import { expect, onTestFinished, test } from 'vitest';
import { SQLITE_FILE } from '../src/store/open';
import { newRow, startStandIn } from './support';

const RELEASED = join(import.meta.dirname, 'released');

test.each(readdirSync(RELEASED))('a database written by %s opens whole', async (release) => {
  const read = (file: string) => readFileSync(join(RELEASED, release, file));
  const dataDir = mkdtempSync(join(tmpdir(), 'tfr-released-'));
  writeFileSync(join(dataDir, SQLITE_FILE), gunzipSync(read('results.sqlite.gz')));
  const server = await startStandIn({ dataDir });
  onTestFinished(() => server.close().then(() => rmSync(dataDir, { recursive: true })));

  const served = JSON.parse(read('snapshot.json').toString());
  const [sprint, , jump] = served.events;
  expect(await server.spectator('GET /meets/:id/snapshot', { id: served.meet.id })).toMatchObject(served);
  expect((await server.spectator('GET /search', { query: { q: 'ada moss' } })).athletes).toHaveLength(1);

  const body = { email: 'timer@example.com', password: 'fixture password' };
  const { token } = await server.spectator('POST /auth/login', { body });
  const api = createClient({ baseUrl: server.url, token });
  const { meets } = await api('GET /timer/meets', {});
  expect(meets.map(({ status }) => status).sort()).toEqual(['draft', 'live']);
  const { steps } = await api('GET /events/:id/history', { id: sprint.id });
  expect(steps.flatMap(({ rows }) => rows)).toContainEqual(
    expect.objectContaining({ before: expect.objectContaining({ markText: '10.912' }) }),
  );

  const rows = [newRow(served.entries[jump.id][0].athleteId, '20-00')];
  expect((await api('POST /events/:id/results', { id: jump.id, body: { rows } })).version).toBe(
    served.version + 1,
  );
});
