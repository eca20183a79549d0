import { appendFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { connect } from '../../src/cli/files/connect';
import { watchFolder } from '../../src/cli/files/watch';
import { startStandIn, type StandIn, type TestTimer } from '../support';
import { lif, meetFor } from './support';

const A = '1,11,4,Ash,Al,Alder,50.100';
const B = '2,12,5,Birch,Bo,Birchwood,52.000';
const heat = (...runners: string[]) => lif('7,1,1', 'Boys 400 Meter Dash', ...runners);

let server: StandIn;
let timer: TestTimer;
beforeAll(async () => {
  server = await startStandIn();
  timer = await server.newTimer();
});
afterAll(() => server.close());

async function timingLaptop() {
  const meet = await meetFor(timer);
  const folder = await mkdtemp(join(tmpdir(), 'watch-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const printed: string[] = [];
  return {
    meet,
    printed,
    path: join(folder, '007-1-01.lif'),
    prints: (text: string) => vi.waitFor(() => expect(printed.at(-1)).toContain(text), { timeout: 30_000 }),
    async start() {
      const watcher = await watchFolder(folder, {
        connect: () => connect({ url: server.url, email: timer.email, meet: meet.id }, timer.password),
        print: (line) => printed.push(line),
        waits: { retryMs: 50, unfinishedMs: 60_000, questionMs: 50 },
      });
      onTestFinished(() => watcher.close());
      return watcher;
    },
  };
}

it('posts a file once it is whole, in one line, and never removes a saved mark', async () => {
  const { meet, path, printed, prints, start } = await timingLaptop();
  await start();
  await writeFile(path.replace('.lif', '.evn'), 'a photo');
  await writeFile(path, heat(A, B).slice(0, -7));
  await new Promise((resolve) => setTimeout(resolve, 600));
  await appendFile(path, heat(A, B).slice(-7));
  await prints('2 results added');
  expect(printed).toHaveLength(1);

  await writeFile(path, heat(A));
  await prints('Bo Birch: 52.00 is no longer in the file');
  expect(await meet.lines()).toEqual(['1 Al Ash 50.10', '2 Bo Birch 52.00']);
});

it('rides out a lost connection', async () => {
  const { meet, path, prints, start } = await timingLaptop();
  await start();
  const outage = server.faults.fail();
  await writeFile(path, heat(A));
  await prints('waiting');
  outage.lift();
  await prints('1 result added');
  expect(await meet.lines()).toHaveLength(1);
});

it('catches up after a restart, and does not replay a file over a later correction', async () => {
  const { meet, path, prints, start } = await timingLaptop();
  await writeFile(path, heat(A));
  const first = await start();
  await prints('1 result added');
  await first.close();

  await meet.save(heat(A.replace('50.100', '50.500')));
  await writeFile(path.replace('-01', '-02'), lif('7,1,2', 'Boys 400 Meter Dash', B));
  await start();
  await prints('007-1-02.lif: 1 ');
  expect(await meet.lines()).toEqual(['1 Al Ash 50.50', '2 Bo Birch 52.00']);
});

it('leaves an official event alone, and holds a file until its question is answered', async () => {
  const { meet, path, prints, start } = await timingLaptop();
  await meet.save(heat(A));
  await meet.publishAll();
  await start();
  await writeFile(path, heat(A, B));
  await prints('It is official');

  const race = lif('8,1,1', 'Boys 200 Meter Dash', '1,13,4,Cedar,Cy,Alder Creek,22.000');
  await writeFile(path.replace('007', '008'), race);
  await prints('NOT SAVED. Which school is "Alder Creek"?');
  await meet.save(race, { answers: { [(await meet.preview(race)).questions[0].id]: 'new' } });
  await prints('008-1-01.lif: no change');
});
