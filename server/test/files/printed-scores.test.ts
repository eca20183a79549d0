// What an import makes of a report whose own points or team table disagree with its places.
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startStandIn, type StandIn, type TestTimer } from '../support';
import { meetFor } from './support';

let server: StandIn;
let timer: TestTimer;
beforeAll(async () => {
  server = await startStandIn();
  timer = await server.newTimer();
});
afterAll(() => server.close());

const report = (rows: string[], teams: string) =>
  [
    'Event 1 Boys High Jump',
    'Name Year School Finals Points',
    ...rows,
    'Men - Team Rankings - 1 Events Scored',
    teams,
  ].join('\n');

async function imported(content: string) {
  const meet = await meetFor(timer);
  const { lines } = await meet.save(content);
  await meet.publishAll();
  const { standings } = await meet.view();
  return {
    notes: lines.filter(({ kind }) => kind === 'note').map(({ text }) => text),
    scores: standings.men.map(({ points }) => points),
  };
}

it.each([
  [
    'equal marks that only the points tie',
    ['1 Al Ash 11 Alder 6-00.00 10', '2 Bo Reed 11 Alder 5-10.00 7', '3 Cy Lane 11 Birch 5-10.00 7'],
    [17, 7],
  ],
  [
    'equal marks that the points put in another order',
    ['1 Al Ash 11 Alder 6-00.00 10', '2 Bo Reed 11 Alder 5-10.00 6', '3 Cy Lane 11 Birch 5-10.00 8'],
    [16, 8],
  ],
  [
    'a winner who was disqualified and kept the place',
    ['2 Bo Reed 11 Alder 5-10.00 10', '3 Cy Lane 11 Birch 5-08.00 8', '1 Al Ash 11 Birch DQ'],
    [10, 8],
  ],
])('follows the report for %s', async (_, rows, scores) => {
  expect(await imported(report(rows, `1) Alder ${scores[0]} 2) Birch ${scores[1]}`))).toEqual({
    notes: [expect.stringContaining('The report is followed')],
    scores,
  });
});

it.each([
  ['prints', ['1 Al Ash 11 Alder 6-00.00 10', '2 Cy Lane 11 Birch 5-10.00 8']],
  ['hides', ['1 Al Ash 11 Alder 6-00.00', '2 Cy Lane 11 Birch 5-10.00']],
])('names a school whose score will not be that of a report that %s its points', async (_, rows) => {
  expect((await imported(report(rows, '1) Alder 10 2) Birch 8'))).notes).toEqual([]);
  expect(await imported(report(rows, '1) Birch 14 2) Alder 10'))).toEqual({
    notes: [expect.stringMatching(/team table: Birch will have 8, not 14$/)],
    scores: [10, 8],
  });
});
