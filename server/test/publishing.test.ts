import { beforeEach, describe, expect, it } from 'vitest';
import { CONFIRMED, refusal, serverForFile } from './harness';
import { createSmallMeet, newRow, type SmallMeet } from './support';

const { api, spectator } = await serverForFile();
let meet: SmallMeet;
beforeEach(async () => {
  meet = await createSmallMeet(api);
});

async function scores() {
  const { standings } = await spectator('GET /meets/:id', { id: meet.id });
  return [meet.alder, meet.birch].map((id) => standings.men.find(({ schoolId }) => schoolId === id)?.points);
}
const eventOf = async (id = meet.eventId) => (await meet.results(id)).event;
const recordLines = async () =>
  (await spectator('GET /meets/:id/reports/records', { id: meet.id })).rows.map((row) => [
    row.markText,
    row.previousMarkText,
  ]);
const addRecord = (markText) =>
  api('POST /meets/:id/records', {
    id: meet.id,
    body: {
      eventName: '100 Meter Dash',
      gender: 'men',
      scope: 'meet',
      markText,
      holder: 'Al Fir',
      year: 1999,
    },
  });

describe('publishing', () => {
  it('awards points, withdraws them while reopened, and then shows the correction', async () => {
    const cy = newRow(meet.cy, '11.20', { place: 3 });
    await meet.save([newRow(meet.ada, '11.00', { place: 1 }), cy]);
    expect(await scores()).toEqual([0, 0]);
    const published = await meet.publish();
    expect(published.event).toMatchObject({ status: 'official', correctedAt: null });
    expect(await meet.publish()).toEqual(published);
    expect(await scores()).toEqual([16, 0]);
    expect((await meet.snapshot()).meet.status).toBe('final');

    await meet.reopen();
    expect(await scores()).toEqual([0, 0]);
    await meet.save([{ ...cy, place: 2, tied: true }, newRow(meet.ben, '11.20', { place: 2, tied: true })]);
    expect((await meet.publish()).event.correctedAt).not.toBeNull();
    expect(await scores()).toEqual([17, 7]);
  });

  it('makes a draft public, even with no rows', async () => {
    const draft = await createSmallMeet(api, { draft: true });
    await draft.publish();
    expect((await spectator('GET /meets/:id', { id: draft.id })).status).toBe('upcoming');
  });

  it('moves only along the allowed statuses', async () => {
    const unofficial = () => api('POST /events/:id/unofficial', { id: meet.eventId });
    expect((await refusal(unofficial())).status).toBe(409);
    expect((await refusal(meet.reopen())).status).toBe(409);
    await meet.save([newRow(meet.ada, '11.00')]);
    expect((await unofficial()).event.status).toBe('unofficial');
    await meet.publish();
    expect((await refusal(unofficial())).code).toBe('official');
  });

  it('asks about equal field marks with points at stake', async () => {
    const to = await meet.addEvent({ name: 'Men High Jump', kind: 'field' });
    await meet.save([newRow(meet.ada, '1.80'), newRow(meet.ben, '1.80')], { to });
    const refused = await refusal(meet.publish(to));
    expect(refused).toMatchObject({ status: 422, paths: ['rows.0.place', 'rows.1.place'] });
    expect(refused.message).toContain('Ben Oak: Equal marks');
  });

  it('lists 10.41 beside the record of 10.50, and an earlier round published later between them', async () => {
    await addRecord('10.50');
    await meet.save([newRow(meet.ada, '10.41')]);
    expect(await recordLines()).toEqual([]);
    await meet.publish();
    expect(await recordLines()).toEqual([['10.41', '10.50']]);

    const to = await meet.addEvent({ round: 'prelim', scheduledAt: '2127-05-16T13:00:00Z' });
    await meet.save([newRow(meet.ada, '10.45')], { to });
    await meet.publish(to);
    expect(await recordLines()).toEqual([
      ['10.45', '10.50'],
      ['10.41', '10.45'],
    ]);
  });

  it('ranks each division on its own in the reports', async () => {
    for (const [division, athlete] of [
      ['Varsity', meet.ada],
      ['JV', meet.ben],
    ]) {
      const to = await meet.addEvent({ division });
      await meet.save([newRow(athlete, '11.00')], { to });
      await meet.publish(to);
    }
    const mvp = await spectator('GET /meets/:id/reports/mvp', { id: meet.id });
    expect(mvp.rows.map(({ division, rank, total }) => [division, rank, total])).toEqual([
      ['Varsity', 1, 10],
      ['JV', 1, 10],
    ]);
    const medals = (query) => spectator('GET /meets/:id/reports/medals', { id: meet.id, query });
    expect((await medals({ division: 'JV', gender: 'combined' })).rows).toMatchObject([
      { schoolId: meet.birch, gold: 1 },
    ]);
    expect((await medals({ gender: 'women' })).rows).toEqual([]);
  });
});

describe('an edit elsewhere', () => {
  let recordId;
  beforeEach(async () => {
    recordId = (await addRecord('10.50')).id;
    await meet.save([newRow(meet.ada, '10.41'), newRow(meet.ben, '11.00')]);
    await meet.publish();
  });

  it.each([
    ['the scoring table', () => ['PUT /meets/:id', meet.id, { scoringPlaces: [5, 3] }], [5, 3]],
    ["an athlete's school", () => ['PUT /athletes/:id', meet.ada, { schoolId: meet.birch }], [0, 18]],
    ['a school to unattached', () => ['PUT /schools/:id', meet.alder, { unattached: true }], [undefined, 8]],
    [
      "an event's round",
      () => ['PUT /events/:id', meet.eventId, { round: 'prelim' }],
      [undefined, undefined],
    ],
    [
      "an event's gender",
      () => ['PUT /events/:id', meet.eventId, { gender: 'women' }],
      [undefined, undefined],
    ],
    ['a broken standard', () => ['PUT /records/:id', recordId, { markText: '10.30' }], [10, 8]],
    ['away a broken standard', () => ['DELETE /records/:id', recordId, undefined], [10, 8]],
  ])('that changes %s waits for confirmation, then shows as corrected', async (_, request, expected) => {
    const [route, id, body] = request();
    const before = await meet.snapshot();
    const refused = await refusal(api(route, { id, body }));
    expect(refused).toMatchObject({
      status: 409,
      code: 'needs_confirmation',
      message: expect.stringContaining('Men 100m'),
    });
    expect(await meet.snapshot()).toEqual(before);

    const done = await api(route, { id, body, query: CONFIRMED });
    expect(await scores()).toEqual(expected);
    expect((await eventOf()).correctedAt).not.toBeNull();
    expect(await api(route, { id, body })).toEqual(done);
  });

  it('needs no confirmation for names, a new standard, or points that nobody has won', async () => {
    await api('PUT /athletes/:id', { id: meet.ada, body: { last: 'Moss-Hale' } });
    await api('PUT /schools/:id', { id: meet.alder, body: { name: 'Alder Academy' } });
    await api('PUT /events/:id', { id: meet.eventId, body: { name: 'Boys 100 Meters' } });
    await api('PUT /records/:id', { id: recordId, body: { holder: 'Al Firth' } });
    await api('PUT /meets/:id', { id: meet.id, body: { scoringPlaces: [10, 8, 6, 4] } });
    await addRecord('10.60');
    expect(await recordLines()).toHaveLength(2);
    expect((await eventOf()).correctedAt).toBeNull();
  });
});

describe('a multi-event', () => {
  let multi, sprint, jump;
  beforeEach(async () => {
    multi = await meet.addEvent({ name: 'Men Decathlon', kind: 'multi' });
    sprint = await meet.addEvent({ name: '100m', kind: 'multi_part', parentMultiId: multi });
    jump = await meet.addEvent({ name: 'High Jump', kind: 'multi_part', parentMultiId: multi });
  });

  it('starts, closes and reopens with its parts', async () => {
    await meet.save([newRow(meet.ada, '10.92')], { to: sprint });
    expect((await eventOf(multi)).status).toBe('in_progress');
    await meet.save([newRow(meet.ada, '2.03')], { to: jump });
    await meet.publish(sprint);
    expect(await refusal(meet.publish(multi))).toMatchObject({
      status: 422,
      message: expect.stringContaining('High Jump'),
    });
    await meet.publish(jump);
    await meet.publish(multi);
    expect((await meet.results(multi)).rows).toMatchObject([{ multiPoints: 878 + 831, points: 10 }]);
    expect((await refusal(meet.addEvent({ kind: 'multi_part', parentMultiId: multi }))).message).toContain(
      'reopen',
    );

    await meet.reopen(jump);
    expect((await eventOf(multi)).status).toBe('unofficial');
    expect(await scores()).toEqual([0, 0]);
  });

  it('takes typed totals or parts, never both', async () => {
    expect((await refusal(meet.save([newRow(meet.ada, '7000')], { to: multi }))).status).toBe(422);
    const to = await meet.addEvent({ name: 'Men Pentathlon', kind: 'multi' });
    await meet.save([newRow(meet.ada, '3000')], { to });
    expect((await refusal(meet.addEvent({ kind: 'multi_part', parentMultiId: to }))).message).toContain(
      'typed totals',
    );
  });

  it('is the only parent that a part can have', async () => {
    for (const fields of [
      { kind: 'multi_part' },
      { kind: 'multi_part', parentMultiId: meet.eventId },
      { parentMultiId: multi },
    ]) {
      expect((await refusal(meet.addEvent(fields))).paths).toEqual(['parentMultiId']);
    }
    expect((await refusal(api('PUT /events/:id', { id: multi, body: { kind: 'track' } }))).paths).toEqual([
      'kind',
    ]);
  });
});
