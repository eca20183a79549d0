import { LIMITS } from '@tfr/contract/limits';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startStandIn, type StandIn, type TestTimer } from '../support';
import { base64, lif, meetFor } from './support';

let server: StandIn;
let timer: TestTimer;
beforeAll(async () => {
  server = await startStandIn();
  timer = await server.newTimer();
});
afterAll(() => server.close());

const A = '1,11,4,Ash,Al,Alder High,50.100';
const B = '2,12,5,Birch,Bo,Birchwood,52.000';
const section1 = (...runners: string[]) => lif('7,1,1', 'Boys 400 Meter Dash', ...runners);
const SECTION_2 = lif(
  '7,1,2',
  'Boys 400 Meter Dash',
  '1,13,4,Cedar,Cy,Alder High,49.800',
  '2,14,5,Date,Di,Birchwood,51.000',
);

async function withSection1() {
  const meet = await meetFor(timer);
  await meet.save(section1(A, B));
  const { events, results } = await meet.view();
  return { meet, eventId: events[0].id, rows: results[events[0].id].rows };
}

describe('heats', () => {
  it('merge into one ranking, whatever order they come in', async () => {
    const meet = await meetFor(timer);
    await meet.save(SECTION_2);
    await meet.save(section1(A, B));
    expect(await meet.lines()).toEqual([
      '1 Cy Cedar 49.80',
      '2 Al Ash 50.10',
      '3 Di Date 51.00',
      '4 Bo Birch 52.00',
    ]);
    const { events, results } = await meet.view();
    expect(events).toMatchObject([
      { name: '400 Meter Dash', gender: 'men', round: 'final', status: 'in_progress' },
    ]);
    expect(results[events[0].id].rows.map(({ heat }) => heat)).toEqual([2, 1, 2, 1]);
  });

  it('are replaced one at a time, and a preview saves nothing', async () => {
    const { meet } = await withSection1();
    await meet.save(SECTION_2);
    const corrected = section1(A.replace('50.100', '50.300'));
    expect((await meet.preview(corrected)).lines).toMatchObject([
      { kind: 'removed', text: 'Bo Birch: 52.00 is no longer in the file' },
      { kind: 'changed', text: 'Al Ash: mark 50.100 → mark 50.300' },
    ]);
    expect(await meet.lines()).toHaveLength(4);
    await meet.save(corrected);
    expect(await meet.lines()).toEqual(['1 Cy Cedar 49.80', '2 Al Ash 50.30', '3 Di Date 51.00']);
    await meet.save(section1(A, B));
    expect(await meet.lines()).toHaveLength(4);
  });

  it('lose a split that was cleared, and keep the others at their marks', async () => {
    const meet = await meetFor(timer);
    const race = (splits: string) =>
      lif('1,1,1', 'Girls 5000 Meter Run CC', `1,1,,Moss,Ada,Alder,18:00.00,,,,"${splits}"`);
    const miles = async () =>
      Object.values((await meet.view()).results)[0].rows[0].splits?.map(({ mile }) => mile);
    await meet.save(race('5:40.0 (5:40.0),11:30.0 (5:50.0),18:00.00 (6:30.0)'));
    expect(await miles()).toEqual([1, 2]);
    await meet.save(race('11:30.0 (11:30.0),18:00.00 (6:30.0)'));
    expect(await miles()).toEqual([2]);
    await meet.save(race(''));
    expect(await miles()).toBeUndefined();
  });

  it('keep runners with no time yet on the start list', async () => {
    const meet = await meetFor(timer);
    await meet.save(section1(A, ',12,5,Birch,Bo,Birchwood,'));
    expect(await meet.lines()).toEqual(['1 Al Ash 50.10']);
    expect(Object.values((await meet.view()).entries)).toMatchObject([[{ heat: 1, lane: 5 }]]);
  });

  it('remove no mark because its line cannot be read', async () => {
    const { meet } = await withSection1();
    const { problems } = await meet.save(section1(A, B.replace('52.000', '5x.0')));
    expect(problems).toEqual([{ line: 3, message: expect.stringContaining('"5x.0" is not a time') }]);
    expect(await meet.lines()).toHaveLength(2);
  });

  it('of round 1 become the prelim when round 2 arrives', async () => {
    const { meet } = await withSection1();
    await meet.save(lif('7,2,1', 'Boys 400 Meter Dash', A));
    await meet.save(SECTION_2);
    expect((await meet.view()).events.map(({ round }) => round)).toEqual(['prelim', 'final']);
    expect([(await meet.lines(0)).length, (await meet.lines(1)).length]).toEqual([4, 1]);
  });
});

it('ranks flights together from their attempts, not their stale places', async () => {
  const meet = await meetFor(timer);
  await meet.save('9,1,1,Girls Shot Put,metric\n1,1,1,1,Moss,Ada,Alder,10.00,-0.0,9.00,-0.0\n');
  await meet.save('9,1,2,Girls Shot Put,metric\n1,2,1,1,Reed,Bea,Birch,9.50,-0.0,10.00,-0.0\n');
  expect(await meet.lines()).toEqual(['1 Bea Reed 10.00', '2 Ada Moss 10.00']);
});

describe('what the timer changed by hand', () => {
  it('survives and is reported, while the rest follows the file', async () => {
    const { meet, rows } = await withSection1();
    await timer.api('PUT /results/:id', { id: rows[0].id, body: { markText: 'DQ' } });
    const { lines } = await meet.save(section1(A, B.replace('52.000', '51.900')));
    expect(lines[0]).toMatchObject({
      kind: 'kept',
      text: 'Al Ash: mark DQ by hand; the file has mark 50.100',
    });
    expect(await meet.lines()).toEqual(['1 Bo Birch 51.90', '- Al Ash DQ']);
    await meet.save(section1(A, B), { overwrite: true });
    expect(await meet.lines()).toEqual(['1 Al Ash 50.10', '2 Bo Birch 52.00']);
  });

  it('includes a deleted row and corrected names', async () => {
    const { meet, rows, eventId } = await withSection1();
    await timer.api('DELETE /results/:id', { id: rows[1].id });
    await timer.api('PUT /athletes/:id', {
      id: rows[0].athleteId,
      body: { first: 'Alan', last: 'Ashe', bib: null },
    });
    await timer.api('PUT /events/:id', { id: eventId, body: { name: 'The Quarter' } });
    expect((await meet.save(section1(A, B))).counts).toEqual([{ kind: 'kept', what: 'result', count: 1 }]);
    expect(await meet.lines()).toEqual(['1 Alan Ashe 50.10']);
  });

  it('includes a row given to another athlete, also once that row is deleted', async () => {
    const { meet, rows } = await withSection1();
    await timer.api('DELETE /results/:id', { id: rows[1].id });
    await meet.save(SECTION_2);
    await timer.api('PUT /results/:id', { id: rows[0].id, body: { athleteId: rows[1].athleteId } });
    await meet.save(section1(A));
    expect(await meet.lines()).toEqual(['1 Cy Cedar 49.80', '2 Bo Birch 50.10', '3 Di Date 51.00']);
    await timer.api('DELETE /results/:id', { id: rows[0].id });
    await meet.save(section1(A, B));
    expect(await meet.lines()).toEqual(['1 Cy Cedar 49.80', '2 Di Date 51.00']);
  });

  it('does not include a row that one file dropped and the next has again', async () => {
    const { meet } = await withSection1();
    await meet.save(section1(A));
    expect(await meet.lines()).toEqual(['1 Al Ash 50.10']);
    await meet.save(section1(A, B));
    expect(await meet.lines()).toEqual(['1 Al Ash 50.10', '2 Bo Birch 52.00']);
  });
});

describe('an official event', () => {
  it('changes only once the timer confirms, and is then unofficial', async () => {
    const { meet } = await withSection1();
    await meet.publishAll();
    expect((await meet.save(section1(A, B))).counts).toEqual([]);
    await expect(meet.save(SECTION_2)).rejects.toMatchObject({ status: 409 });
    await meet.save(SECTION_2, { official: 'leave' });
    expect(await meet.lines()).toHaveLength(2);

    const [question] = (await meet.preview(SECTION_2)).questions;
    await meet.save(SECTION_2, { answers: { [question.id]: 'reopen' } });
    expect(await meet.lines()).toHaveLength(4);
    expect((await meet.view()).events[0].status).toBe('unofficial');
  });
});

describe('matching', () => {
  it('finds a cut-short school, and an athlete by bib or by name', async () => {
    const meet = await meetFor(timer);
    await meet.save(
      'First,Last,School,Bib\nAlbert,Ash,Alder Creek Academy,011\nBo,Birch,Birchwood High School,',
    );
    await meet.save(
      section1('1,11,4,Ash,Al,Alder Creek Ac,50.100', B, '3,15,6,Elm,Ed,Alder Creek Ac,53.000'),
    );
    const { schools, athletes } = await meet.view();
    expect([schools.length, athletes.length]).toEqual([2, 3]);
    expect((await meet.lines())[0]).toBe('1 Albert Ash 50.10');
  });

  it('asks where a school is ambiguous, and only once', async () => {
    const meet = await meetFor(timer);
    await meet.save('School\nUniversity of Alder\nUniversity of Birch');
    const heat = section1('1,11,4,Ash,Al,University o,50.100');
    await expect(meet.save(heat)).rejects.toThrow('Which school is "University o"?');
    expect((await meet.view()).events).toEqual([]);

    const [{ id, options }] = (await meet.preview(heat)).questions;
    await meet.save(heat, { answers: { [id]: options.find(({ label }) => label.endsWith('Birch')).id } });
    expect((await meet.save(SECTION_2.replace('Alder High', 'University o'))).questions).toEqual([]);
  });

  it('asks whom a bib means when its wearer has another name', async () => {
    const { meet } = await withSection1();
    const { questions } = await meet.preview(
      lif('8,1,1', 'Boys 200 Meter Dash', '1,11,4,Fir,Flo,Firth,22.000'),
    );
    expect(questions).toMatchObject([
      { options: [{ label: 'Al Ash, Alder High, bib 11' }, { label: 'A new athlete' }] },
    ]);
  });

  it('keeps divisions apart, and finds an event under another spelling', async () => {
    const meet = await meetFor(timer);
    await meet.save(
      'Event,Division,Gender,Name,School\n400m,Varsity,M,Al Ash,Alder\n400m,JV,M,Bo Birch,Birchwood',
    );
    expect((await meet.preview(section1(A))).questions).toMatchObject([
      { text: 'Which event is "Boys 400 Meter Dash"?' },
    ]);
    await meet.save(lif('8,1,1', 'Boys 400 Meter Dash Junior Varsity', B));
    expect([await meet.lines(0), await meet.lines(1)]).toEqual([[], ['1 Bo Birch 52.00']]);
  });

  it('takes a race with no names from the start list of the event that the timer picks', async () => {
    const meet = await meetFor(timer);
    await meet.save('7,1,1,Boys 400 Meter Dash\n,11,4,Ash,Al,Alder\n,12,5,Birch,Bo,Birchwood\n');
    const race = lif('0,0,0', 'Race 12', '1,,5,,,,51.000', '2,,4,,,,52.000');
    const [{ id, options }] = (await meet.preview(race)).questions;
    await meet.save(race, { answers: { [id]: options[0].id } });
    expect(await meet.lines()).toEqual(['1 Bo Birch 51.00', '2 Al Ash 52.00']);
  });

  it('puts events in the running order of a Lynx schedule', async () => {
    const meet = await meetFor(timer);
    await meet.save('1,1,1,Boys 100 Meter Dash\n2,1,1,Boys 200 Meter Dash\n2,2,1,Boys 200 Meter Dash\n');
    await meet.save('2,1,1\n1,1,1\n2,2,1\n');
    expect((await meet.view()).events.map(({ name, round }) => `${name.slice(0, 3)} ${round}`)).toEqual([
      '200 prelim',
      '100 final',
      '200 final',
    ]);
  });
});

describe('refusals', () => {
  it('save nothing if the meet has changed since the preview', async () => {
    const { meet, rows } = await withSection1();
    const { id: previewId } = await meet.preview(section1(A));
    await timer.api('PUT /results/:id', { id: rows[0].id, body: { markText: 'DQ' } });
    await expect(meet.save(section1(A), { previewId })).rejects.toMatchObject({
      status: 409,
      answer: { code: 'stale' },
    });
  });

  it('name a wrong kind of file, and the limit', async () => {
    const meet = await meetFor(timer);
    await expect(meet.save('%PDF-1.7')).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('PDF'),
    });
    await expect(meet.save(Buffer.alloc(LIMITS.fileBytes + 1, 'a'))).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining('10 MB'),
    });
  });

  it("keep other timers out, and a file's own words private", async () => {
    const { meet } = await withSection1();
    await timer.api('POST /meets/:id/publish', { id: meet.id });
    const other = await server.newTimer();
    await expect(
      other.api('POST /meets/:id/import', { id: meet.id, body: { file: base64(SECTION_2) } }),
    ).rejects.toMatchObject({ status: 403 });
    expect(JSON.stringify(await meet.view())).not.toMatch(/import/i);
  });
});

it('exports CSV in which a formula stays text, and hides a draft', async () => {
  const meet = await meetFor(timer);
  await meet.save(
    lif('1,1,1', 'Boys 100 Meter Dash', '1,1,4,=1+1,Al,@Alder,10.900').replace(',,,,,,,', ',-1.2,,,,,,'),
  );
  const download = (table: string) => fetch(`${server.url}/api/meets/${meet.id}/export?table=${table}`);
  expect((await download('results')).status).toBe(404);
  await meet.publishAll();
  expect(await (await download('results')).text()).toContain(
    `official,1,Al,"'=1+1",,1,"'@Alder",,,10.90,-1.2,1,4,,10,,`,
  );
  expect(await (await download('team-scores')).text()).toContain(`,men,,1,"'@Alder",10,`);
});
