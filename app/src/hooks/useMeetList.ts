import type { UseQueryResult } from '@tanstack/react-query';
import type { MeetSummary } from '@tfr/contract';
import { callApi } from '../services/api/request';
import { useServerQuery } from './useServerQuery';

/** Days as YYYY-MM-DD, both included. */
export interface DayRange {
  from?: string;
  to?: string;
}

const REFRESH_MS = 60_000;

async function fetchAllPages(range: DayRange, signal: AbortSignal): Promise<MeetSummary[]> {
  const meets: MeetSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await callApi('GET /meets', { query: { ...range, cursor }, signal });
    meets.push(...page.meets);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return meets;
}

/** A range such as "this week" moves with the date, and the meets of yesterday's are still worth showing. */
function knownMeetsIn({ from, to }: DayRange, lists: MeetSummary[][]): MeetSummary[] | undefined {
  const oldestFirst = lists.flat().reverse();
  const meets = [...new Map(oldestFirst.map((meet) => [meet.id, meet])).values()]
    .filter(({ startDate, endDate }) => (!from || endDate >= from) && (!to || startDate <= to))
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  return meets.length > 0 ? meets : undefined;
}

/** Public meets with a day in the range, by start date. Each range is stored for offline use. */
export function useMeetList(range: DayRange = {}): UseQueryResult<MeetSummary[]> {
  return useServerQuery({
    key: ['meets', range],
    fetch: (signal) => fetchAllPages(range, signal),
    isPublic: true,
    offline: true,
    makeDo: (lists) => knownMeetsIn(range, lists),
    refetchInterval: REFRESH_MS,
  });
}
