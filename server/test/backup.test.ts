import { createClient } from '@tfr/contract/client';
import { epochOf, patchMeet } from '@tfr/contract/feed';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { replaceContents, TABLES, withContents } from '../src/backup/copy';
import { readBackup, writeBackup } from '../src/backup/file';
import { openStore } from '../src/store/open';
import { refusal } from './harness';
import { createSmallMeet, createTestStore, newRow, openFeed, startStandIn } from './support';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const folder = await mkdtemp(join(tmpdir(), 'tfr-test-'));
afterAll(() => rm(folder, { recursive: true }));
const newPath = () => join(folder, randomUUID());

/** A server, and beside it a second connection to its store, as a command has. */
async function serverWithStore() {
  const { location, remove } = await createTestStore({ onDisk: true });
  const server = await startStandIn({ ...location, upkeepMs: 50 });
  const db = await openStore(location);
  onTestFinished(async () => {
    await Promise.all([server.close(), db.destroy()]);
    await remove();
  });
  async function backUp(file = newPath()) {
    await withContents(db, (contents) => writeBackup(file, contents));
    return file;
  }
  return { location, server, db, backUp, restore: (file) => replaceContents(db, readBackup(file)) };
}

async function liveMeet() {
  const site = await serverWithStore();
  const timer = await site.server.newTimer();
  const meet = await createSmallMeet(timer.api, { name: 'Zoë’s "Open"' });
  const row = newRow(meet.ada, '11.00', { note: 'Line\u2028break' });
  await meet.save([row]);
  return { ...site, timer, meet, row };
}

const withoutVersions = (snapshot) =>
  JSON.parse(JSON.stringify(snapshot).replace(/"version":\d+/g, '"version":0'));

async function cli(args, { dataDir = '', databaseUrl = '' }) {
  const env = { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const command = ['--import=tsx', 'server/src/cli/main.ts', ...args];
  const {
    code = 0,
    stdout,
    stderr,
  } = await promisify(execFile)(process.execPath, command, { env }).catch((error) => error);
  return { code, said: stdout + stderr };
}

it('covers every table of the store', async () => {
  const { db } = await serverWithStore();
  expect((await db.introspection.getTables()).map(({ name }) => name).sort()).toEqual(TABLES.toSorted());
});

it('brings meets, history and accounts to an empty store', async () => {
  const { timer, meet, backUp } = await liveMeet();
  const athletes = Array(1_200).fill({ schoolId: meet.alder, first: 'A', last: 'B', gender: 'men' });
  await timer.api('POST /meets/:id/athletes', { id: meet.id, body: { athletes } });
  await meet.publish();
  const other = await serverWithStore();
  await other.restore(await backUp());

  const { token } = await other.server.spectator('POST /auth/login', { body: timer });
  const there = createClient({ baseUrl: other.server.url, token });
  const read = (api) =>
    Promise.all([
      api('GET /meets/:id/snapshot', { id: meet.id }),
      api('GET /events/:id/history', { id: meet.eventId }),
      api('GET /meets', {}),
    ]);
  expect(withoutVersions(await read(there))).toEqual(withoutVersions(await read(timer.api)));
});

it('takes the store at one instant, while saves go on', async () => {
  const { db, meet, restore } = await liveMeet();
  const [before, file] = [await meet.snapshot(), newPath()];
  async function* withSavesBetween(contents) {
    let hundredths = 10;
    for await (const batch of contents) {
      await meet.save([{ ...newRow(meet.ben, `11.${hundredths++}`), id: meet.ben }]);
      yield batch;
    }
  }
  await withContents(db, (contents) => writeBackup(file, withSavesBetween(contents)));
  expect((await meet.results()).rows).toHaveLength(2);
  await restore(file);
  expect(withoutVersions(await meet.snapshot())).toEqual(withoutVersions(before));
});

describe('a restore under a running server', () => {
  it('starts a new epoch, and tells open feeds to reload', async () => {
    const { server, timer, meet, backUp, restore } = await liveMeet();
    const draft = await createSmallMeet(timer.api, { draft: true });
    const file = await backUp();
    await timer.api('POST /meets/:id/publish', { id: draft.id });
    const later = await createSmallMeet(timer.api);
    const lost = await meet.save([newRow(meet.ben, '10.90')]);
    const feeds = await Promise.all([meet, draft, later].map(({ id }) => openFeed(server.url, id)));
    for (const feed of feeds) await feed.next();

    await restore(file);
    const [reload, ...ended] = await Promise.all(feeds.map((feed) => feed.next()));
    expect(reload.type).toBe('reload');
    expect(epochOf(reload.version)).toBeGreaterThan(epochOf(lost.version));
    expect(ended).toEqual([undefined, undefined]);
    expect(await server.spectator('GET /events/:id/results', { id: meet.eventId })).toMatchObject({
      version: reload.version,
      rows: [{ markText: '11.00' }],
    });
    for (const { id } of [draft, later]) {
      expect((await refusal(server.spectator('GET /meets/:id', { id }))).status).toBe(404);
    }
    await meet.save([newRow(meet.cy, '11.30')]);
    expect(await feeds[0].next()).toMatchObject({ type: 'patch', from: reload.version });

    // Patches that are rebuilt from the log must fit, though most of the log is of an older epoch.
    const copy = await meet.snapshot();
    await meet.save([newRow(meet.dev, '11.40')]);
    server.services.meets.cache.forget(meet.id);
    const patch = await (await openFeed(server.url, meet.id, { held: copy.version })).next();
    expect(patchMeet(copy, patch)).toEqual(await meet.snapshot());
  });

  it('lets no save from before it overwrite unseen, and takes the new rows among them', async () => {
    const { meet, row, backUp, restore } = await liveMeet();
    const file = await backUp();
    const { version: baseVersion } = await meet.save([{ ...row, markText: '11.01' }]);
    await restore(file);

    const unsent = [{ ...row, markText: '11.02' }];
    const clash = await refusal(meet.save(unsent, { baseVersion }));
    expect(clash).toMatchObject({ code: 'clash', rows: [{ markText: '11.00' }] });
    expect((await refusal(meet.save([], { deleteIds: [row.id], baseVersion }))).code).toBe('clash');
    await meet.save([newRow(meet.ben, '11.20')], { baseVersion });
    await meet.save(unsent, { baseVersion: clash.version });
    expect((await meet.results()).rows.map(({ markText }) => markText)).toEqual(['11.02', '11.20']);
  });

  it('brings back no old password or ended sign-in, and ends none in use', async () => {
    const { server, timer, backUp, restore } = await liveMeet();
    const file = await backUp();
    await server.services.accounts.setPassword(timer.email, 'a newer password');
    const signIn = (password) =>
      server.spectator('POST /auth/login', { body: { email: timer.email, password } });
    const { token } = await signIn('a newer password');
    await restore(file);

    expect((await refusal(timer.api('GET /timer/meets', {}))).status).toBe(401);
    expect((await refusal(signIn(timer.password))).status).toBe(401);
    expect((await createClient({ baseUrl: server.url, token })('GET /timer/meets', {})).meets).toHaveLength(
      1,
    );
  });

  it.runIf(onPostgres)('makes a save wait, and puts it on top', async () => {
    const { server, db, meet, backUp } = await liveMeet();
    const file = await backUp();
    let saving;
    async function* withSaveDuring(contents) {
      saving = meet.save([newRow(meet.ben, '11.20')]);
      for await (const batch of contents) {
        expect((await server.spectator('GET /meets', {})).meets).toHaveLength(1);
        yield batch;
      }
    }
    await replaceContents(db, withSaveDuring(readBackup(file)));
    await saving;
    expect((await meet.results()).rows).toHaveLength(2);
  });
});

it('refuses a wrong, cut or damaged file, and changes nothing', async () => {
  const { meet, backUp, restore } = await liveMeet();
  const whole = await readFile(await backUp());
  await meet.save([newRow(meet.ben, '11.20')]);
  const before = await meet.snapshot();
  const edited = (from, to) => gzipSync(gunzipSync(whole).toString().replace(from, to));

  for (const [bytes, message] of [
    [Buffer.from('Place,Name,Mark'), 'not a backup'],
    [Buffer.alloc(0), /not a backup|cut short/],
    [gzipSync('{"rows": []}\n'), 'not a backup'],
    [whole.subarray(0, whole.length / 2), 'cut short'],
    [whole.subarray(0, -4), 'cut short'],
    [Buffer.from(whole.map((byte, index) => (index === whole.length - 6 ? ~byte : byte))), 'damaged'],
    [edited('001-first', '000-other'), 'another version'],
    [edited('"table":"changes"', '"table":"kysely_migration"'), 'damaged'],
    [edited(/"new_status"/g, '"unknown"'), 'unknown'],
  ]) {
    const file = newPath();
    await writeFile(file, bytes);
    await expect(restore(file)).rejects.toThrow(message);
  }
  await expect(restore(newPath())).rejects.toThrow('no such file');
  expect(await meet.snapshot()).toEqual(before);
});

it('leaves no file behind when a backup fails, and writes over none', async () => {
  const { backUp } = await liveMeet();
  await expect(backUp(await backUp())).rejects.toThrow('already exists');
  const files = await readdir(folder);
  async function* failing() {
    yield { table: 'timers', rows: [] };
    throw new Error('The store went away');
  }
  await expect(writeBackup(newPath(), failing())).rejects.toThrow('went away');
  expect(await readdir(folder)).toEqual(files);
});

describe('the commands', { timeout: 180_000 }, () => {
  it('back up to a private file, and replace data only when told to', async () => {
    const { location, meet } = await liveMeet();
    const file = newPath();
    expect(await cli(['backup', file], location)).toEqual({
      code: 0,
      said: `Backed up 1 meet and 1 account to ${file}\n`,
    });
    expect((await stat(file)).mode & 0o777).toBe(0o600);

    await meet.save([newRow(meet.ben, '11.20')]);
    expect(await cli(['restore', file], location)).toEqual({
      code: 1,
      said: expect.stringContaining('--replace'),
    });
    expect((await meet.results()).rows).toHaveLength(2);
    expect((await cli(['restore', file, '--replace'], location)).code).toBe(0);
    expect((await meet.results()).rows).toHaveLength(1);
    expect(await cli(['backup', newPath()], { dataDir: newPath() })).toEqual({
      code: 1,
      said: expect.stringContaining('empty'),
    });
  });

  it.runIf(onPostgres)('move an embedded store into PostgreSQL, once its server has stopped', async () => {
    const dataDir = newPath();
    const embedded = await startStandIn({ dataDir });
    const { api, token } = await embedded.newTimer();
    const meet = await createSmallMeet(api);
    await meet.save([newRow(meet.ada, '11.00')]);
    const before = await meet.snapshot();
    const { location, server } = await serverWithStore();
    const move = () => cli(['move-to-postgres'], { ...location, dataDir });

    expect(await move()).toEqual({ code: 1, said: expect.stringContaining('Stop it first') });
    await embedded.close();
    expect((await move()).code).toBe(0);
    const there = createClient({ baseUrl: server.url, token });
    expect(withoutVersions(await there('GET /meets/:id/snapshot', { id: meet.id }))).toEqual(
      withoutVersions(before),
    );
    await there('POST /events/:id/publish', { id: meet.eventId });
  });
});
