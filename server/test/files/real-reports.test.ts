import { findById } from '@tfr/rules';
import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  hasRealMeets,
  readRealMeet,
  SHARED_DIR,
  startStandIn,
  type StandIn,
  type TestTimer,
} from '../support';
import { meetFor } from './support';

const namesIn = (folder: string) => (hasRealMeets ? readdirSync(`${SHARED_DIR}/${folder}`) : []);
const reports = namesIn('meets').filter((file) => file.endsWith('.hytek.txt'));
const samples = namesIn('timing-files').filter((file) => file !== 'index.json');

describe.skipIf(!hasRealMeets)('real files', () => {
  let server: StandIn;
  let timer: TestTimer;
  beforeAll(async () => {
    server = await startStandIn();
    timer = await server.newTimer();
  });
  afterAll(() => server.close());

  it.each(reports)('%s fills a meet that gives the published team scores', async (report) => {
    const real = readRealMeet(report.replace('.hytek.txt', ''));
    const { scoringPlaces = [10], relayScoringPlaces, rules } = real;
    const meet = await meetFor(timer, {
      ...{ scoringPlaces, relayScoringPlaces, scorersPerSchool: rules.scorersPerSchool },
      onlyARelayScores: Boolean(rules.onlyARelayScores),
    });
    const bytes = readFileSync(`${SHARED_DIR}/meets/${report}`);
    const { problems, questions, lines } = await meet.save(bytes);
    expect({ problems, questions }).toEqual({ problems: [], questions: [] });
    // The scores must come from the rules, with no help from the points that the report prints.
    expect(lines.filter(({ text }) => /The report gives|team table/.test(text))).toEqual([]);
    await meet.publishAll();

    const { standings, schools, results } = await meet.view();
    const nameOf = (id: string) => findById(schools, id).name;
    if (real.kind === 'xc') {
      const teams = Object.values(results)[0].teams.filter(({ place }) => place);
      expect(teams.map(({ schoolId, score }) => [nameOf(schoolId), score])).toEqual(
        real.expected.teams.map(({ school, score }) => [school, score]),
      );
    }
    for (const [gender, published] of Object.entries(real.expected.teamScores ?? {})) {
      // Team tables cut a long name short, and may add "HS".
      const scores = (rows) =>
        rows
          .map(({ school, points }) => `${school.replace(/ HS$/, '').slice(0, 24)} ${points.toFixed(2)}`)
          .sort();
      const scorers = standings[gender].filter(({ points }) => points);
      expect(scores(scorers.map(({ schoolId, points }) => ({ school: nameOf(schoolId), points })))).toEqual(
        scores(published),
      );
    }

    const again = await meet.preview(bytes);
    expect(again.counts.filter(({ kind }) => kind !== 'note')).toEqual([]);
    expect(again.questions).toEqual([]);
  });

  it.each(samples.filter((file) => !/no-names|\.sch/.test(file)))(
    '%s imports with no line unread',
    async (sample) => {
      const meet = await meetFor(timer);
      const { problems, counts } = await meet.save(readFileSync(`${SHARED_DIR}/timing-files/${sample}`));
      expect(problems).toEqual([]);
      expect(counts.length).toBeGreaterThan(0);
    },
  );

  it('merges two heats by thousandths', async () => {
    const meet = await meetFor(timer);
    for (const heat of [5, 4])
      await meet.save(readFileSync(`${SHARED_DIR}/timing-files/100-windy-heat${heat}.lif`));
    const [{ rows }] = Object.values((await meet.view()).results);
    expect(rows.slice(0, 2)).toMatchObject([
      { place: 1, markText: '10.98', heat: 4, wind: 2.3 },
      { place: 2, markText: '10.98', heat: 5, wind: 2.2 },
    ]);
  });
});
