import type { AnswerOf, ParsedQuery } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import { addDays, venueDay, type Day } from '@tfr/rules';
import { isWithinLookback } from '@tfr/rules/near-me';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { invalid } from '../refusal';
import { toSummary } from '../store/meet-summary';
import type { Db, MeetsTable, Tables } from '../store/schema';

const MEETS_PER_PAGE = 200;
const CURSOR = /^(\d{4}-\d\d-\d\d)_([0-9a-f-]{36})$/;
const EARTH_RADIUS_MILES = 3958.8;

type MeetQuery<Row> = SelectQueryBuilder<Tables, 'meets', Row>;

/** No venue's day is earlier than this. */
export const earliestToday = (nowMs: number): Day => addDays(venueDay(nowMs, 'UTC'), -1);

/** Lets the index on start dates serve a question about end dates. */
export const earliestStartOfMeetOn = (day: Day): Day => addDays(day, -LIMITS.daysPerMeet);

const publicMeets = (db: Db): MeetQuery<MeetsTable> =>
  db.selectFrom('meets').selectAll().where('published', '=', 1);

const notOverBefore = (query: MeetQuery<MeetsTable>, day: Day): MeetQuery<MeetsTable> =>
  query.where('end_date', '>=', day).where('start_date', '>=', earliestStartOfMeetOn(day));

async function readPage<Row extends MeetsTable>(
  query: MeetQuery<Row>,
  cursor: string | undefined,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  if (cursor) {
    const [, day, id] = CURSOR.exec(cursor) ?? [];
    if (!day || !id) throw invalid('cursor', 'The cursor is not one that this server gave');
    query = query.where(({ eb, refTuple, tuple }) => eb(refTuple('start_date', 'id'), '>', tuple(day, id)));
  }
  const found = (await query
    .orderBy('start_date')
    .orderBy('id')
    .limit(MEETS_PER_PAGE + 1)
    .execute()) as Row[];
  const rows = found.slice(0, MEETS_PER_PAGE);
  const last = found.length > rows.length ? rows.at(-1) : undefined;
  return { rows, nextCursor: last ? `${last.start_date}_${last.id}` : null };
}

export async function meetsBetween(
  db: Db,
  { from, to, cursor }: ParsedQuery<'GET /meets'>,
  nowMs: number,
): Promise<AnswerOf<'GET /meets'>> {
  let query = publicMeets(db);
  if (from) query = notOverBefore(query, from);
  if (to) query = query.where('start_date', '<=', to);
  const { rows, nextCursor } = await readPage(query, cursor);
  return { meets: rows.map((row) => toSummary(row, nowMs)), nextCursor };
}

/** The haversine formula. The factor keeps rounding at the far side of the globe within asin's domain. */
const milesFrom = (lat: number, lng: number): RawBuilder<number> => sql`
  ${sql.lit(2 * EARTH_RADIUS_MILES)} * asin(0.999999999 * sqrt(
    power(sin(radians(lat - ${lat}) / 2), 2) +
    cos(radians(lat)) * cos(radians(${lat})) * power(sin(radians(lng - ${lng}) / 2), 2)))`;

export async function meetsNear(
  db: Db,
  { lat, lng, radiusMi, lookbackDays, cursor }: ParsedQuery<'GET /meets/near'>,
  nowMs: number,
): Promise<AnswerOf<'GET /meets/near'>> {
  const miles = milesFrom(lat, lng);
  // Each venue has its own today, so the store is asked for a little too much.
  const query = notOverBefore(publicMeets(db), addDays(earliestToday(nowMs), -lookbackDays))
    .select(miles.as('miles'))
    .where(miles, '<=', radiusMi);
  const { rows, nextCursor } = await readPage(query, cursor);
  const meets = rows
    .map((row) => ({ ...toSummary(row, nowMs), distanceMi: Math.round(row.miles * 10) / 10 }))
    .filter((meet) => isWithinLookback(meet, venueDay(nowMs, meet.timeZone), lookbackDays));
  return { meets, nextCursor };
}
