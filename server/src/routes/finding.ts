import type { Handle } from '../http/handle';
import { invalid } from '../refusal';
import type { Services } from '../services';
import { toSummary } from '../store/meet-summary';

const MEETS_PER_PAGE = 200;
const CURSOR = /^(\d{4}-\d\d-\d\d)_([0-9a-f-]{36})$/;

export function findingRoutes(handle: Handle, { db, now }: Services): void {
  handle('GET /meets', async ({ query: { from, to, cursor } }) => {
    let query = db.selectFrom('meets').selectAll().where('published', '=', 1);
    if (from) query = query.where('end_date', '>=', from);
    if (to) query = query.where('start_date', '<=', to);
    if (cursor) {
      const [, day, id] = CURSOR.exec(cursor) ?? [];
      if (!day || !id) throw invalid('cursor', 'The cursor is not one that this server gave');
      query = query.where(({ eb, refTuple, tuple }) => eb(refTuple('start_date', 'id'), '>', tuple(day, id)));
    }
    const found = await query
      .orderBy('start_date')
      .orderBy('id')
      .limit(MEETS_PER_PAGE + 1)
      .execute();

    const meets = found.slice(0, MEETS_PER_PAGE).map((row) => toSummary(row, now()));
    const last = found.length > meets.length ? meets.at(-1) : undefined;
    return { meets, nextCursor: last ? `${last.startDate}_${last.id}` : null };
  });
}
