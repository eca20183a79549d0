import { createClient } from '@tfr/contract/client';
import { expect, it } from 'vitest';
import { refusal, serverForFile } from './harness';
import { createSmallMeet } from './support';

let now = Date.parse('2127-05-01T12:00Z');
const { server, spectator } = await serverForFile({ now: () => now });

const signIn = (email, password) => spectator('POST /auth/login', { body: { email, password } });
const holding = (token) => createClient({ baseUrl: server.url, token });
const statusOf = (token) =>
  holding(token)('GET /timer/meets', {}).then(
    () => 200,
    (error) => error.status,
  );

it('signs in however the address is spelt, and stores neither password nor token', async () => {
  await server.addTimer('Pat@Example.com', 'correct horse');
  const { token, timer } = await signIn(' PAT@example.com ', 'correct horse');
  expect(timer.email).toBe('pat@example.com');
  expect(await statusOf(token)).toBe(200);

  const { db } = server.services;
  const stored = JSON.stringify([
    await db.selectFrom('timers').selectAll().execute(),
    await db.selectFrom('tokens').selectAll().execute(),
  ]);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain('correct horse');
  expect(stored).not.toContain(token);
});

it('answers a wrong password and an unknown account alike', async () => {
  const { email } = await server.newTimer();
  const wrong = await refusal(signIn(email, 'wrong'));
  expect(wrong.status).toBe(401);
  expect(await refusal(signIn('nobody@example.com', 'wrong'))).toEqual(wrong);
});

it('refuses a second account for one address, and a short password', async () => {
  const { email } = await server.newTimer();
  await expect(server.addTimer(email.toUpperCase(), 'long enough')).rejects.toThrow('already has an account');
  await expect(server.addTimer('new@example.com', 'short')).rejects.toThrow('at least 8 characters');
});

it('ends only that token on signing out', async () => {
  const { email, password, token, api } = await server.newTimer();
  const other = await signIn(email, password);
  await api('POST /auth/logout', {});
  expect([await statusOf(token), await statusOf(other.token)]).toEqual([401, 200]);
});

it('ends every token on a change of password', async () => {
  const { email, password, token, api } = await server.newTimer();
  const other = await signIn(email, password);
  const change = (currentPassword) =>
    api('POST /auth/password', { body: { currentPassword, newPassword: 'a new password' } });
  expect(await refusal(change('wrong'))).toMatchObject({ status: 422, paths: ['currentPassword'] });

  const fresh = await change(password);
  expect(await Promise.all([token, other.token, fresh.token].map(statusOf))).toEqual([401, 401, 200]);
  expect((await refusal(signIn(email, password))).status).toBe(401);
  await signIn(email, 'a new password');
});

it('lets a token expire, without breaking public reads that still carry it', async () => {
  const { token, api } = await server.newTimer();
  const meet = await createSmallMeet(api, { startDate: '2127-09-01', endDate: '2127-09-01' });
  now += 31 * 86_400_000;
  expect(await statusOf(token)).toBe(401);
  expect((await meet.snapshot()).meet.id).toBe(meet.id);
});

it('allows one try every 10 seconds after 10 failures, and never locks out', async () => {
  const [pat, sam] = [await server.newTimer(), await server.newTimer()];
  const tries = await Promise.all(Array.from({ length: 12 }, () => refusal(signIn(pat.email, 'wrong'))));
  expect(tries.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
  expect((await refusal(signIn(pat.email, pat.password))).message).toContain('10 seconds');
  expect(await statusOf(pat.token)).toBe(200);
  await signIn(sam.email, sam.password);

  now += 10_000;
  expect((await refusal(signIn(pat.email, 'wrong'))).status).toBe(401);
  expect((await refusal(signIn(pat.email, pat.password))).status).toBe(429);
  now += 10_000;
  await signIn(pat.email, pat.password);
  await signIn(pat.email, pat.password);
});
