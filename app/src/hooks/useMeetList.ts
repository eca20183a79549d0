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

/** Public meets with a day in the range, by start date. Each range is stored for offline use. */
export function useMeetList(range: DayRange = {}): UseQueryResult<MeetSummary[]> {
  return useServerQuery({
    key: ['meets', range],
    fetch: (signal) => fetchAllPages(range, signal),
    isPublic: true,
    offline: true,
    refetchInterval: REFRESH_MS,
  });
}
