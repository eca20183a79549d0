import type { AnswerOf } from '@tfr/contract';
import { venueDay } from '@tfr/rules';
import { toSummary } from '../store/meet-summary';
import type { Db } from '../store/schema';
import { schoolNameTerm } from '../store/search-terms';
import { earliestStartOfMeetOn, earliestToday } from './meet-lists';

/** Far more than one school is at in two days, so the next meet is among them. */
const CANDIDATES = 50;

/** A meet that is over stays the current one until its last day ends, unless another is live. */
export async function meetOfSchool(
  db: Db,
  schoolName: string,
  nowMs: number,
): Promise<AnswerOf<'GET /following'>['found']> {
  const appearances = db
    .selectFrom('search_terms')
    .innerJoin('meets', 'meets.id', 'search_terms.meet_id')
    .selectAll('meets')
    .select('search_terms.id as schoolId')
    .where('kind', '=', 'schools')
    .where('term', '=', schoolNameTerm(schoolName));

  const since = earliestToday(nowMs);
  const recent = await appearances
    .where('day', '>=', earliestStartOfMeetOn(since))
    .where('end_date', '>=', since)
    .orderBy('day')
    .orderBy('meet_id')
    .limit(CANDIDATES)
    .execute();
  const notPast = recent.filter((row) => row.end_date >= venueDay(nowMs, row.time_zone));
  const row =
    notPast.find((candidate) => toSummary(candidate, nowMs).status === 'live') ??
    notPast[0] ??
    (await appearances.orderBy('day', 'desc').orderBy('meet_id', 'desc').limit(1).executeTakeFirst());
  return row ? { schoolId: row.schoolId, meet: toSummary(row, nowMs) } : null;
}
