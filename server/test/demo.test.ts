import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { generateChampionship, generateCrossCountry, latestRows, type MeetPlan } from '../src/demo/generate';
import { enterMeet } from '../src/demo/player';
import { openShowcase } from '../src/demo/showcase';
import { startStandIn, type StandIn, type TestTimer } from './support';

let server: StandIn;
let timer: TestTimer;
beforeAll(async () => {
  server = await startStandIn();
  timer = await server.newTimer();
});
afterAll(() => server.close());

const snapshotOf = (id: string) => server.spectator('GET /meets/:id/snapshot', { id });
const withoutIds = (plan: MeetPlan) => JSON.stringify(plan).replace(/[\da-f-]{36}/g, '');

async function entered(plan: MeetPlan) {
  await enterMeet(timer.api, plan);
  const meet = await snapshotOf(plan.meet.id);
  return { ...meet, rows: Object.values(meet.results).flatMap(({ rows }) => rows) };
}

describe('invented meets', () => {
  it('are fixed by their seed', () => {
    const [first, again, other] = [3, 3, 4].map((seed) =>
      generateChampionship({ seed, startDate: '2027-05-14' }),
    );
    expect(withoutIds(again!)).toBe(withoutIds(first!));
    expect(withoutIds(other!)).not.toBe(withoutIds(first!));
  });

  it.each([
    [800, 1],
    [2_589, 1],
    [25_890, 1],
    [25_890, 10],
  ])('have about %i rows in %i divisions', (rows, divisions) => {
    const { contests, schools } = generateChampionship({ rows, divisions });
    expect(contests.flatMap(({ arrivals }) => latestRows(arrivals)).length / rows).toBeCloseTo(1, 1);
    expect(new Set(schools.map(({ name }) => name)).size).toBe(schools.length);
  });

  it.each([0, 1, 2, 3])('championship %i can be published, and has what a real one has', async (seed) => {
    const { meet, events, rows, results, recordBreaks, standings } = await entered(
      generateChampionship({ seed }),
    );
    expect(meet.status).toBe('final');
    expect(rows.map(({ status }) => status)).toEqual(expect.arrayContaining(['ok', 'dq', 'dnf', 'no_mark']));
    expect(rows.some(({ tied, points }) => tied && points > 0)).toBe(true);
    expect(rows.some(({ windAided }) => windAided)).toBe(true);
    expect(rows.some(({ relay }) => relay?.athleteIds.length === 4)).toBe(true);
    expect(recordBreaks.length).toBeGreaterThan(0);
    expect(standings.women[0]?.points).toBeGreaterThan(50);
    const multi = events.find(({ kind }) => kind === 'multi')!;
    expect(results[multi.id]?.rows[0]?.multiPoints).toBeGreaterThan(2_000);
  });

  it('a cross country race has three splits for each finisher, and team scores', async () => {
    const { rows, results } = await entered(generateCrossCountry({ runners: 70, genders: ['men'] }));
    expect(rows).toHaveLength(70);
    expect(new Set(rows.filter(({ place }) => place).map(({ splits }) => splits?.length))).toEqual(
      new Set([3]),
    );
    expect(Object.values(results)[0]?.teams?.filter(({ score }) => score)).toHaveLength(10);
  });
});

describe('the demo', () => {
  it('opens part-scored, plays to the end around an event that a visitor took, and stops when told', async () => {
    const stopping = new AbortController();
    const showcase = await openShowcase({
      api: timer.api,
      timeZone: 'UTC',
      pauseMs: 0,
      signal: stopping.signal,
    });
    const before = await snapshotOf(showcase.meetId);
    const toCome = before.events.filter(({ status }) => status === 'scheduled');
    expect(before.standings.men[0]?.points).toBeGreaterThan(0);
    expect(toCome).toHaveLength(22);
    await timer.api('POST /events/:id/publish', { id: toCome[3]!.id });

    const playing = showcase.play();
    await vi.waitFor(
      async () => {
        const { events } = await server.spectator('GET /meets/:id', { id: showcase.meetId });
        expect(events.filter(({ status }) => status !== 'official')).toEqual([]);
      },
      { timeout: 50_000, interval: 200 },
    );
    stopping.abort();
    await playing;
    expect((await snapshotOf(showcase.meetId)).standings).not.toEqual(before.standings);
  });
});
