import { meetsBetween, meetsNear } from '../finding/meet-lists';
import { meetOfSchool } from '../finding/school-meet';
import { searchAllMeets, searchOneMeet } from '../finding/search';
import type { Handle } from '../http/handle';
import { notFound } from '../refusal';
import type { Services } from '../services';

export function findingRoutes(handle: Handle, { db, access, now }: Services): void {
  handle('GET /meets', ({ query }) => meetsBetween(db, query, now()));

  handle('GET /meets/near', ({ query }) => meetsNear(db, query, now()));

  handle('GET /search', async ({ query: { q, meetId }, request }) => {
    if (!meetId) return searchAllMeets(db, q, now());
    const meet = await access.visibleMeet(request, 'meet', meetId);
    if (!meet) throw notFound('meet');
    return searchOneMeet(q, meet.view);
  });

  handle('GET /following', async ({ query }) => ({ found: await meetOfSchool(db, query.school, now()) }));
}
