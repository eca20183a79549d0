import { beforeEach, describe, expect, it } from 'vitest';
import { saveRows } from '../src/meets/changes/save-rows';
import { refusal, serverForFile } from './harness';
import { createSmallMeet, newRow, type SmallMeet } from './support';

const { server, timer, api } = await serverForFile();
let meet: SmallMeet;
beforeEach(async () => {
  meet = await createSmallMeet(api);
});
const marks = async () => (await meet.results()).rows.map((row) => `${row.place} ${row.markText}`);

describe('a save', () => {
  it('starts the event and the meet, and places rows by mark', async () => {
    const { event, version } = await meet.save([
      newRow(meet.ada, '11,2'),
      newRow(meet.ben, '10.91'),
      newRow(meet.cy, 'dnf'),
    ]);
    expect(event).toMatchObject({ status: 'in_progress', version });
    expect(await marks()).toEqual(['1 10.91', '2 11.2', 'null DNF']);
    expect((await meet.snapshot()).meet.status).toBe('live');
  });

  it.each([
    ['an unreadable mark', { markText: '10.9x' }, 'rows.1.markText', /^Row 2, Ben Oak: "10.9x"/],
    ['a repeated place', { place: 1 }, 'rows.1.place', /^Row 2, Ben Oak: Place 1 is used more than once/],
    [
      'falling splits',
      {
        splits: [
          { mile: 1, elapsedText: '6.0' },
          { mile: 2, elapsedText: '5.0' },
        ],
      },
      'rows.1.splits',
      /^Row 2, Ben Oak: Splits must increase/,
    ],
    ['an impossible wind', { wind: 99 }, 'rows.1.wind', /^Row 2, wind: /],
  ])('with %s is a 422 that names the row, and changes nothing', async (_, fields, path, message) => {
    await meet.save([newRow(meet.ada, '10.80', { place: 1 })]);
    const before = await meet.snapshot();
    const refused = await refusal(meet.save([newRow(meet.cy, '11.50'), newRow(meet.ben, '11.00', fields)]));
    expect(refused).toMatchObject({ status: 422, paths: [path], message: expect.stringMatching(message) });
    expect(await meet.snapshot()).toEqual(before);
  });

  it("blames the request's row when its tie uses up a stored row's place", async () => {
    await meet.save([
      newRow(meet.ada, '11.00', { place: 1, tied: true }),
      newRow(meet.cy, '11.20', { place: 2 }),
    ]);
    const refused = await refusal(meet.save([newRow(meet.ben, '11.00', { place: 1, tied: true })]));
    expect(refused).toMatchObject({ status: 422, paths: ['rows.0.place'] });
    expect(refused.message).toContain('Place 2 is used up');
  });

  it('refuses one id on two rows', async () => {
    const row = newRow(meet.ada, '11.00');
    expect((await refusal(meet.save([row, { ...row, athleteId: meet.ben }]))).paths).toEqual(['rows.1.id']);
  });

  it("takes only a school's own runners in its relay", async () => {
    const to = await meet.addEvent({ name: 'Men 4x100m Relay' });
    const relay = (athleteIds) => [{ relay: { schoolId: meet.alder, athleteIds }, markText: '44.10' }];
    expect((await refusal(meet.save(relay([meet.ada, meet.ben]), { to }))).message).toBe(
      'Row 1, Alder High A: Ben Oak does not run for Alder High',
    );
    await meet.save(relay([meet.ada, meet.cy]), { to });
    expect((await meet.results(to)).athletes.map(({ first }) => first)).toEqual(['Ada', 'Cy']);
  });

  it('inserts a missed runner once, moving typed places down', async () => {
    await meet.save([
      newRow(meet.ada, '11.00', { place: 1 }),
      newRow(meet.ben, '11.20', { place: 2 }),
      newRow(meet.cy, '11.30', { place: 3 }),
    ]);
    const missed = [newRow(meet.dev, '11.10', { place: 2, insert: true })];
    await meet.save(missed);
    await meet.save(missed);
    expect(await marks()).toEqual(['1 11.00', '2 11.10', '3 11.20', '4 11.30']);
  });

  it('edits one field of a row, clears one with null, and deletes it twice', async () => {
    const { id } = newRow(meet.ada, '');
    await meet.save([newRow(meet.ada, '11.00', { id, wind: 1.2, heat: 2 })]);
    await api('PUT /results/:id', { id, body: { markText: '10.90', wind: null } });
    const [row] = (await meet.results()).rows;
    expect([row.markText, row.wind, row.heat]).toEqual(['10.90', undefined, 2]);

    const deleted = await api('DELETE /results/:id', { id });
    expect(await api('DELETE /results/:id', { id })).toEqual(deleted);
    expect((await refusal(api('PUT /results/:id', { id, body: { heat: 1 } }))).status).toBe(404);
    expect(await marks()).toEqual([]);
  });

  it('keeps all of many saves that arrive together', async () => {
    const athletes = Array.from({ length: 30 }, (_, n) => ({
      id: crypto.randomUUID(),
      schoolId: meet.alder,
      first: '',
      last: `R${n}`,
      gender: 'men',
    }));
    const { version } = await api('POST /meets/:id/athletes', { id: meet.id, body: { athletes } });
    const saved = await Promise.all(
      athletes.map(({ id }) => meet.save([newRow(id, '12.00')], { baseVersion: version })),
    );
    expect(saved.map((save) => save.version - version).sort((a, b) => a - b)).toEqual(
      athletes.map((_, n) => n + 1),
    );
    expect(await marks()).toHaveLength(30);
  });

  it("keeps an import's private baseline through a timer's edits, and never shows it", async () => {
    const row = newRow(meet.ada, '11.00');
    const imported = saveRows(meet.eventId, { rows: [{ ...row, imported: { secret: 'baseline' } }] });
    await server.services.meets.change({ id: meet.id, ownerId: timer.id }, [imported]);
    await meet.save([{ ...row, markText: '10.90', imported: 'forged' }]);

    const { entered } = await server.services.meets.get(meet.id);
    expect(entered.rows[meet.eventId][0]).toMatchObject({
      markText: '10.90',
      imported: { secret: 'baseline' },
    });
    const shown = [await meet.snapshot(), await api('GET /events/:id/history', { id: meet.eventId })];
    expect(JSON.stringify(shown)).not.toContain('baseline');
  });
});

describe('a repeated save', () => {
  it('makes no version, however its empty fields are spelt, even once the event is official', async () => {
    const splits = [
      { mile: 0.05, elapsedText: '8.0' },
      { mile: 0.03, elapsedText: '5.0' },
    ];
    const row = newRow(meet.ada, '11.00', { splits, tied: false, attempts: [], note: ' ', heat: null });
    const { version } = await meet.save([row], { baseVersion: 0 });
    const again = [newRow(meet.ada, '11.00', { id: row.id, splits: splits.toReversed() })];
    expect((await meet.save(again, { baseVersion: 0 })).version).toBe(version);

    const published = await meet.publish();
    expect(await meet.save([row], { baseVersion: 0 })).toEqual(published);
    expect(await refusal(meet.save([{ ...row, markText: '10.00' }]))).toMatchObject({
      status: 409,
      code: 'official',
    });
  });

  it('makes no twin when the rows carry no ids', async () => {
    const rows = [{ athleteId: meet.ada, markText: '11.00' }];
    expect(await meet.save(rows)).toEqual(await meet.save(rows));
  });

  it('succeeds after the first answer was lost', async () => {
    const rows = [newRow(meet.ada, '11.00')];
    server.faults.loseAnswer({ route: 'POST /events/:id/results', times: 1 });
    await expect(meet.save(rows, { baseVersion: 0 })).rejects.toThrow('fetch failed');
    const { version } = await meet.results();
    expect((await meet.save(rows, { baseVersion: 0 })).version).toBe(version);
    expect(await marks()).toEqual(['1 11.00']);
  });
});

describe('two devices', () => {
  let ada, ben, baseVersion;
  beforeEach(async () => {
    [ada, ben] = [newRow(meet.ada, '11.00'), newRow(meet.ben, '11.20')];
    baseVersion = (await meet.save([ada, ben])).event.version;
    await meet.save([{ ...ada, markText: '10.91' }], { baseVersion });
  });

  it('merge different rows, and agree on the same edit', async () => {
    await meet.save(
      [
        { ...ben, markText: '11.30' },
        { ...ada, markText: '10.91' },
      ],
      { baseVersion },
    );
    expect(await marks()).toEqual(['1 10.91', '2 11.30']);
  });

  it('clash on one row, also after a restart, and can then choose', async () => {
    server.services.meets.cache.forget(meet.id);
    const mine = [newRow(meet.cy, '12.00'), { ...ada, markText: '10.19' }];
    const clash = await refusal(meet.save(mine, { baseVersion }));
    expect(clash).toMatchObject({
      status: 409,
      code: 'clash',
      paths: ['rows.1.id'],
      rows: [{ id: ada.id, markText: '10.91' }],
    });
    expect(await marks()).toHaveLength(2);

    await meet.save([mine[0], { ...mine[1], baseVersion: clash.version }], { baseVersion });
    expect(await marks()).toEqual(['1 10.19', '2 11.20', '3 12.00']);
  });

  it('clash on a second row for one athlete', async () => {
    expect(await refusal(meet.save([newRow(meet.ben, '11.25')]))).toMatchObject({
      status: 409,
      code: 'clash',
      rows: [{ id: ben.id }],
    });
  });

  it('clash on deleting a changed row, and on editing a deleted one', async () => {
    expect(await refusal(meet.save([], { deleteIds: [ada.id], baseVersion }))).toMatchObject({
      code: 'clash',
      rows: [{ id: ada.id }],
    });
    await meet.save([], { deleteIds: [ben.id], baseVersion });
    server.services.meets.cache.forget(meet.id);
    expect(await refusal(meet.save([{ ...ben, markText: '11.25' }], { baseVersion }))).toMatchObject({
      code: 'clash',
      deletedIds: [ben.id],
    });
  });

  it('cannot publish rows that the publisher has not seen', async () => {
    const publish = (version) =>
      api('POST /events/:id/publish', { id: meet.eventId, body: { baseVersion: version } });
    expect(await refusal(publish(baseVersion))).toMatchObject({ status: 409, code: 'stale' });
    await api('PUT /events/:id', { id: meet.eventId, body: { name: 'Boys 100m' } });
    expect(await publish(baseVersion + 1)).toEqual(await publish(baseVersion + 1));
  });
});

describe("an event's history", () => {
  const history = (query) => api('GET /events/:id/history', { id: meet.eventId, query });
  const restore = (version) => api('POST /events/:id/restore', { id: meet.eventId, body: { version } });

  it('lists each step, and restores the rows of an earlier one', async () => {
    const [ada, ben] = [newRow(meet.ada, '11.00'), newRow(meet.ben, '11.20', { wind: 0.4 })];
    const first = await meet.save([ada, ben]);
    const { rows } = await meet.results();
    await meet.save([{ ...ada, markText: 'DQ' }, newRow(meet.cy, '11.50')], { deleteIds: [ben.id] });
    await meet.publish();

    const { steps } = await history();
    const changes = (step) =>
      step.rows.map(({ before, after }) => `${before?.markText}>${after?.markText}`).sort();
    expect(steps.map((step) => [step.status, changes(step)])).toEqual([
      ['official', []],
      [undefined, ['11.00>DQ', '11.20>undefined', 'undefined>11.50']],
      ['in_progress', ['undefined>11.00', 'undefined>11.20']],
    ]);

    expect((await refusal(restore(first.version))).code).toBe('official');
    await meet.reopen();
    expect(await restore(first.version)).toEqual(await restore(first.version));
    expect((await meet.results()).rows).toEqual(rows);
    await restore(steps[1].version);
    expect(await marks()).toEqual(['1 11.50', 'null DQ']);
  });

  it('comes in pages', async () => {
    const row = newRow(meet.ada, '');
    for (let n = 10; n < 45; n++) await meet.save([{ ...row, markText: `11.${n}` }]);
    const first = await history();
    const second = await history({ before: first.steps.at(-1).version });
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.steps, ...second.steps].map(({ rows }) => rows[0].after.markText)).toEqual(
      Array.from({ length: 35 }, (_, n) => `11.${44 - n}`),
    );
  });
});
