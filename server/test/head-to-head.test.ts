import { findById } from '@tfr/rules';
import { expect, onTestFinished, test } from 'vitest';
import { hasRealMeets, loadRealMeet, startStandIn } from './support';

test.skipIf(!hasRealMeets)(
  "head to head reverses a real race's tie that the sixth runner had settled",
  async () => {
    const server = await startStandIn();
    onTestFinished(() => server.close());
    const { api, token } = await server.newTimer();
    const { meetId: id } = await loadRealMeet(server.url, token, 'xc-hs-boys-sixth-runner-tie');
    async function firstTwo() {
      const { events, results, schools } = await api('GET /meets/:id/snapshot', { id });
      return results[events[0].id].teams.slice(0, 2).map(({ schoolId }) => findById(schools, schoolId).name);
    }

    const published = await firstTwo();
    await api('PUT /meets/:id', { id, body: { xcTieBreak: 'head_to_head' }, query: { confirm: 'true' } });
    expect(new Set(published).size).toBe(2);
    expect(await firstTwo()).toEqual(published.toReversed());
  },
);
