// The app's own sync code against the real server, over a network that loses, repeats and reorders.
import { ApiError } from '@tfr/contract/client';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { NoAnswerError } from '../../app/src/services/api/errors';
import { MeetSync } from '../../app/src/services/feed/meetSync';
import { readStream } from '../../app/src/services/feed/readStream';
import { createDice } from '../src/demo/dice';
import { generateChampionship, generateCrossCountry } from '../src/demo/generate';
import { saveArrivals, setUpMeet } from '../src/demo/player';
import { startStandIn } from './support';

const STEPS = 120;
// Polling is left out, so that it cannot hide a fault of the feed's.
const TIMING = {
  patienceMs: 1e6,
  connectMs: 1e6,
  silenceMs: 1e6,
  pollMs: 1e6,
  firstRetryMs: 10,
  longestRetryMs: 60,
};

let server, timer;
beforeAll(async () => {
  server = await startStandIn();
  timer = await server.newTimer();
});
afterAll(() => server.close());

const freshRead = (id) => server.spectator('GET /meets/:id/snapshot', { id });

function phoneOn(meetId, dice, trouble) {
  const phone = { shown: [], trouble };
  const unlucky = () => dice.chance(phone.trouble);

  async function fetchSnapshot() {
    const snapshot = await freshRead(meetId);
    if (unlucky()) throw new NoAnswerError();
    if (unlucky()) await sleep(dice.between(0, 300));
    return snapshot;
  }

  function readBadly({ onText, ...request }) {
    let unfinished = '';
    const overtaken = [];
    function scramble(text) {
      const frames = (unfinished + text).split(/(?<=\n\n)/);
      unfinished = frames.at(-1).endsWith('\n\n') ? '' : frames.pop();
      for (const frame of frames) {
        if (dice.chance(phone.trouble / 5)) {
          onText(frame.slice(0, frame.length / 2));
          throw new Error('The connection broke');
        }
        const [lost, late, twice] = [unlucky(), unlucky(), unlucky()];
        if (late) overtaken.push(frame);
        else if (!lost) [frame, ...overtaken.splice(0), ...(twice ? [frame] : [])].forEach(onText);
      }
    }
    return readStream({ fetch, address: server.url, token: null, meetId }, { ...request, onText: scramble });
  }

  function onReport({ snapshot, state }) {
    phone.state = state;
    if (snapshot && snapshot !== phone.shown.at(-1)) phone.shown.push(snapshot);
  }

  phone.sync = new MeetSync({ fetchSnapshot, readStream: readBadly, onReport }, undefined, TIMING);
  phone.sync.start();
  return phone;
}

function randomChange(dice, contest, { events, results }) {
  const { id } = contest.event;
  const { rows } = results[id];
  const { api } = timer;
  if (events.find((event) => event.id === id).status === 'official')
    return api('POST /events/:id/reopen', { id });
  const save = () => saveArrivals(api, contest, contest.arrivals.splice(0, Math.ceil(dice.between(0, 6))));
  if (rows.length === 0) return save();
  const row = dice.pick(rows);
  const markText = dice.pick([dice.pick(rows).markText, 'DQ']);
  return dice.pick([
    save,
    save,
    () => api('PUT /results/:id', { id: row.id, body: { markText } }),
    () => api('DELETE /results/:id', { id: row.id }),
    () => api('POST /events/:id/publish', { id }),
    () => api('PUT /schools/:id', { id: row.schoolId, body: { name: `School ${dice.between(0, 1)}` } }),
  ])();
}

test.each([
  ['a championship', 1, () => generateChampionship({ seed: 1, rows: 100 })],
  ['a championship', 2, () => generateChampionship({ seed: 2, rows: 300 })],
  ['a cross country meet', 3, () => generateCrossCountry({ seed: 3, runners: 35 })],
])(
  'in %s (seed %i), a phone shows only true versions, in order, and ends on the last',
  async (_, seed, planned) => {
    const [dice, plan] = [createDice(seed), planned()];
    const meetId = plan.meet.id;
    await setUpMeet(timer.api, plan);
    const contests = dice.sample(
      plan.contests.filter(({ arrivals }) => arrivals.length > 0),
      6,
    );
    let latest;
    const truth = new Map();
    async function readAgain() {
      latest = await freshRead(meetId);
      truth.set(latest.version, latest);
    }
    await readAgain();
    const phones = [0, 0.05, 0.15, 0.3].map((trouble, at) =>
      phoneOn(meetId, createDice(seed * 10 + at), trouble),
    );

    try {
      for (let step = 0; step < STEPS; step++) {
        await randomChange(dice, dice.pick(contests), latest).catch((error) => {
          // A random change may break a rule, and is then refused like any timer's.
          if (!(error instanceof ApiError) || error.status >= 500) throw error;
        });
        await readAgain();
        if (dice.chance(0.05)) server.faults.dropFeeds().lift();
        if (dice.chance(0.05)) dice.pick(phones).sync.start();
      }
      // A phone learns of a lost message from the next one.
      for (const phone of phones) phone.trouble = 0;
      await timer.api('PUT /meets/:id', { id: meetId, body: { name: 'The last change' } });
      await readAgain();

      expect(truth.size).toBeGreaterThan(STEPS / 2);
      for (const phone of phones) {
        await expect
          .poll(() => [phone.shown.at(-1)?.version, phone.state], { timeout: 30_000 })
          .toEqual([latest.version, 'live']);
        const versions = phone.shown.map(({ version }) => version);
        expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
        for (const snapshot of phone.shown) expect(snapshot).toEqual(truth.get(snapshot.version));
      }
    } finally {
      for (const { sync } of phones) sync.stop();
    }
  },
);
