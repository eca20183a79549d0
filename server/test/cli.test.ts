import { createClient } from '@tfr/contract/client';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { afterAll, expect, it } from 'vitest';
import { refusal } from './harness';
import { createSmallMeet, createTestStore, newRow, openFeed } from './support';

const store = await createTestStore({ onDisk: true });
const children = [];
afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await store.remove();
});

function start(args, settings = {}) {
  const { dataDir = '', databaseUrl = '' } = store.location;
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    HOST: '',
    PORT: '0',
    ...settings,
  };
  const child = spawn(process.execPath, ['--import=tsx', 'server/src/cli/main.ts', ...args], { env });
  children.push(child);
  return child;
}

async function run(args, input, settings) {
  const child = start(args, settings);
  child.stdin.end(input);
  const [said, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { code, said };
}

async function serve() {
  const child = start(['serve']);
  const server = { child, printed: '' };
  child.stdout.on('data', (chunk) => (server.printed += chunk));
  await once(child.stdout, 'data');
  return Object.assign(server, { url: /http:\S+/.exec(server.printed)[0] });
}

it(
  'serves, makes and resets accounts while serving, and keeps a mark through a kill',
  { timeout: 120_000 },
  async () => {
    const first = await serve();
    expect(first.url).toContain('127.0.0.1');
    await expect.poll(() => first.printed).toContain('add-timer EMAIL');
    expect((await run(['add-timer', 'pat@example.com'], 'first password\r\n')).code).toBe(0);

    const signIn = (url, password) =>
      createClient({ baseUrl: url })('POST /auth/login', { body: { email: 'pat@example.com', password } });
    const { token } = await signIn(first.url, 'first password');
    const meet = await createSmallMeet(createClient({ baseUrl: first.url, token }));
    const { version } = await meet.save([newRow(meet.ada, '10.91')]);
    first.child.kill('SIGKILL');

    const second = await serve();
    const api = createClient({ baseUrl: second.url, token });
    expect(await api('GET /events/:id/results', { id: meet.eventId })).toMatchObject({
      version,
      rows: [{ markText: '10.91' }],
    });
    expect(second.printed).not.toContain('add-timer');

    expect((await run(['reset-password', 'pat@example.com'], 'second password')).code).toBe(0);
    expect((await refusal(api('GET /timer/meets', {}))).status).toBe(401);
    await signIn(second.url, 'second password');

    await openFeed(second.url, meet.id);
    second.child.kill('SIGTERM');
    expect(await once(second.child, 'exit')).toEqual([0, null]);
  },
);

it('says what is wrong, and fails', async () => {
  expect(await run(['reset-password', 'nobody@example.com'], 'long enough')).toEqual({
    code: 1,
    said: 'nobody@example.com has no account\n',
  });
  expect(await run(['serve'], '', { PORT: 'eighty' })).toEqual({
    code: 1,
    said: expect.stringContaining('PORT'),
  });
});
