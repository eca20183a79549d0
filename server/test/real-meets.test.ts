import { views } from '@tfr/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  hasRealMeets,
  loadRealMeet,
  realMeetNames,
  startStandIn,
  type StandIn,
  type TestTimer,
} from './support';

describe.skipIf(!hasRealMeets)('real meets', () => {
  let server: StandIn;
  let timer: TestTimer;
  beforeAll(async () => {
    server = await startStandIn();
    timer = await server.newTimer();
  });
  afterAll(() => server.close());

  it.each(realMeetNames)('%s comes out as published', async (name) => {
    const { meetId, compared, faults } = await loadRealMeet(server.url, timer.token, name);
    expect(faults).toEqual([]);
    expect(compared).toBeGreaterThan(0);
    views.meetSnapshot.parse(await server.spectator('GET /meets/:id/snapshot', { id: meetId }));
  });
});
