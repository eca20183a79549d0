import { LIMITS } from '@tfr/contract/limits';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { applyEdits, emptyMeet, putIn } from '../src/meets/edits';
import { checkLimits } from '../src/meets/limits';
import { refusal, serverForFile } from './harness';
import { createSmallMeet, MEET_FIELDS, newRow } from './support';

const { api } = await serverForFile();
const meet = await createSmallMeet(api);

const many = (length, make) => Array.from({ length }, (_, index) => make(index));
const athlete = (schoolId) => ({ id: randomUUID(), schoolId, first: '', last: 'R', gender: 'men' });
const expectLimit = async (call, words) =>
  expect(await refusal(call)).toMatchObject({ status: 422, message: expect.stringContaining(words) });

it('allows a meet 14 days', async () => {
  await api('POST /meets', { body: { ...MEET_FIELDS, endDate: '2127-05-29' } });
  await expectLimit(
    api('POST /meets', { body: { ...MEET_FIELDS, endDate: '2127-05-30' } }),
    'at most 14 days',
  );
  await expectLimit(
    api('POST /meets/:id/copy', { id: meet.id, body: { name: 'X', startDate: '9999-12-31' } }),
    'year',
  );
});

it.each([
  ['sessions', 200, 1, () => ({ day: MEET_FIELDS.startDate, name: 'S' })],
  [
    'events',
    600,
    1,
    ({ sessionId }) => ({
      sessionId,
      name: 'E',
      gender: 'men',
      kind: 'track',
      scheduledAt: '2127-05-16T15:00:00Z',
    }),
  ],
  ['schools', 1_000, 2, () => ({ name: 'S' })],
  [
    'records',
    2_000,
    0,
    () => ({ eventName: '100m', gender: 'men', scope: 'meet', markText: '9.58', holder: 'H', year: 2009 }),
  ],
])('allows a meet its %s up to %i', async (list, limit, present, make) => {
  const full = await createSmallMeet(api);
  const add = (count) =>
    api('POST /meets/:id/setup', { id: full.id, body: { [list]: many(count, () => make(full)) } });
  await expectLimit(add(limit + 1), limit.toLocaleString('en-US'));
  await add(limit - present);
  await expectLimit(add(1), `at most ${limit.toLocaleString('en-US')}`);
});

it(
  'allows 30,000 athletes, 5,000 results in an event and 60,000 in a meet',
  { timeout: 180_000 },
  async () => {
    const full = await createSmallMeet(api);
    const athletes = many(LIMITS.athletesPerMeet - 4, () => athlete(full.alder));
    await api('POST /meets/:id/athletes', { id: full.id, body: { athletes } });
    await expectLimit(
      api('POST /meets/:id/athletes', { id: full.id, body: { athletes: [athlete(full.alder)] } }),
      '30,000 athletes',
    );

    const rows = (count) => many(count, (n) => newRow(athletes[n].id, `${20 + (n % 30)}:00.${n % 100}`));
    await expectLimit(full.save(rows(5_001)), '5,000 results');
    await full.save(rows(5_000));
    await expectLimit(full.save([newRow(full.ada, '11.00')]), 'An event holds at most 5,000 results');

    for (let filled = 1; filled < 12; filled++) await full.save(rows(5_000), { to: await full.addEvent() });
    await expectLimit(
      full.save(rows(1), { to: await full.addEvent() }),
      'A meet holds at most 60,000 results',
    );
  },
);

it('allows a meet 60,000 entries', () => {
  const withEntries = (count) =>
    applyEdits(
      emptyMeet(MEET_FIELDS),
      many(count, (n) => putIn('entries', `${n % 20}`, { id: `${n}` })),
    );
  expect(() => checkLimits(withEntries(60_000))).not.toThrow();
  expect(() => checkLimits(withEntries(60_001))).toThrow('at most 60,000 entries');
});

it('allows a result 50 splits and a note of 500 characters', async () => {
  const splits = (count) => many(count, (n) => ({ mile: n + 1, elapsedText: `${n + 1}:00` }));
  const save = (fields) => meet.save([newRow(meet.ada, '59:00', fields)]);
  await expectLimit(save({ splits: splits(51) }), '50 splits');
  await expectLimit(save({ note: 'n'.repeat(501) }), '500 characters');
  await save({ splits: splits(50), note: 'n'.repeat(500) });
});

it('allows names of 1 to 80 characters once trimmed, and abbreviations of 6', async () => {
  const add = (body) => api('POST /meets/:id/schools', { id: meet.id, body });
  await add({ name: ` ${'n'.repeat(80)} `, abbrev: 'ABCDEF' });
  await expectLimit(add({ name: 'n'.repeat(81) }), '80 characters');
  await expectLimit(add({ name: '  ' }), '1 to 80');
  await expectLimit(add({ name: 'n', abbrev: 'ABCDEFG' }), '6 characters');
  await expectLimit(add({ name: 'a\0b' }), 'cannot be stored');
});
