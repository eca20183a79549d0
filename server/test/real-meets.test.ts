import { routes, views } from '@tfr/contract';
import { findById } from '@tfr/rules';
import { describe, expect, it } from 'vitest';
import { serverForFile } from './harness';
import { hasRealMeets, loadRealMeet, readRealMeet, realMeetNames } from './support';

const { server, timer, spectator } = await serverForFile();

describe.skipIf(!hasRealMeets)('real meets', () => {
  it('finds all of them', () => expect(realMeetNames.length).toBeGreaterThanOrEqual(13));

  it.each(realMeetNames)('%s comes out as published', async (name) => {
    const { meetId, compared, faults } = await loadRealMeet(server.url, timer.token, name);
    expect(faults).toEqual([]);
    expect(compared).toBeGreaterThan(0);

    const snapshot = await spectator('GET /meets/:id/snapshot', { id: meetId });
    views.meetSnapshot.parse(snapshot);
    server.services.meets.cache.forget(meetId);
    server.services.reads.clear();
    expect(await spectator('GET /meets/:id/snapshot', { id: meetId })).toEqual(snapshot);

    const file = readRealMeet(name);
    if (file.kind === 'track') await checkReports(snapshot, file);
  });
});

/** The reports, against sums made straight from the published places and points. */
async function checkReports(snapshot, file) {
  const { id } = snapshot.meet;
  const schoolName = (schoolId) => findById(snapshot.schools, schoolId).name;
  const finals = file.events.filter((event) => event.round === 'final');
  const lines = finals.flatMap((event) =>
    event.rows.map((row) => ({ ...row, event, school: row.school ?? 'Unattached' })),
  );
  const placedIn = (top) => lines.filter(({ place }) => place !== null && place <= top);

  const medals = {};
  for (const { school, place } of placedIn(3).filter((line) => line.school !== 'Unattached')) {
    (medals[school] ??= [0, 0, 0])[place - 1]++;
  }
  const medalReport = await spectator('GET /meets/:id/reports/medals', { id });
  routes['GET /meets/:id/reports/medals'].answer.parse(medalReport);
  expect(
    Object.fromEntries(
      medalReport.rows.map((row) => [schoolName(row.schoolId), [row.gold, row.silver, row.bronze]]),
    ),
  ).toEqual(medals);

  const podium = await spectator('GET /meets/:id/reports/podium', { id, query: { top: 5 } });
  expect(
    podium.events.flatMap(({ rows }) => rows.map((row) => `${row.place} ${schoolName(row.schoolId)}`)).sort(),
  ).toEqual(
    placedIn(5)
      .map(({ place, school }) => `${place} ${school}`)
      .sort(),
  );

  const points = new Map();
  for (const { event, first, last, school, points: won } of lines.filter((line) => !line.event.relay)) {
    const key = [first, last, school, event.gender].join();
    const sums = points.get(key) ?? { track: 0, field: 0 };
    sums[event.kind === 'track' ? 'track' : 'field'] += won;
    points.set(key, sums);
  }
  const totals = [...points.values()].map(({ track, field }) => track + field).sort((a, b) => b - a);
  const mvp = await spectator('GET /meets/:id/reports/mvp', { id });
  routes['GET /meets/:id/reports/mvp'].answer.parse(mvp);
  expect(mvp.rows).toHaveLength(totals.filter((total) => total > 0 && total >= totals[19] - 0.005).length);
  mvp.rows.forEach((row, index) => {
    const { first, last, gender } = findById(snapshot.athletes, row.athleteId);
    const published = points.get([first, last, schoolName(row.schoolId), gender].join());
    expect(row.trackPoints).toBeCloseTo(published.track, 1);
    expect(row.fieldPoints).toBeCloseTo(published.field, 1);
    expect(row.total).toBeCloseTo(totals[index], 1);
  });
}
