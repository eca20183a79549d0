import type { UseQueryResult } from '@tanstack/react-query';
import type { AnswerOf, MeetSummary } from '@tfr/contract';
import { allPages } from '../services/api/allPages';
import { callApi } from '../services/api/request';
import { useServerQuery } from './useServerQuery';

/** Days as YYYY-MM-DD, both included. */
export interface DayRange {
  from?: string;
  to?: string;
}

export interface NearQuestion {
  lat: number;
  lng: number;
  radiusMi: number;
  lookbackDays: number;
}

export type NearMeet = AnswerOf<'GET /meets/near'>['meets'][number];

const REFRESH_MS = 60_000;

/** A range such as "this week" moves with the date, and the meets of yesterday's are still worth showing. */
function knownMeetsIn({ from, to }: DayRange, lists: MeetSummary[][]): MeetSummary[] | undefined {
  const oldestFirst = lists.flat().reverse();
  const meets = [...new Map(oldestFirst.map((meet) => [meet.id, meet])).values()]
    .filter(({ startDate, endDate }) => (!from || endDate >= from) && (!to || startDate <= to))
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  return meets.length > 0 ? meets : undefined;
}

/** Public meets with a day in the range, by start date. Each range is stored for offline use. */
export function useMeetList(range: DayRange = {}, enabled = true): UseQueryResult<MeetSummary[]> {
  return useServerQuery({
    key: ['meets', range],
    fetch: (signal) => allPages((cursor) => callApi('GET /meets', { query: { ...range, cursor }, signal })),
    enabled,
    isPublic: true,
    offline: true,
    makeDo: (lists) => knownMeetsIn(range, lists),
    refetchInterval: REFRESH_MS,
  });
}

/** Public meets around a position, by start date. Offline, a new position makes do with the last answer. */
export function useNearMeets(question: NearQuestion): UseQueryResult<NearMeet[]> {
  return useServerQuery({
    key: ['near meets', question],
    fetch: (signal) =>
      allPages((cursor) => callApi('GET /meets/near', { query: { ...question, cursor }, signal })),
    isPublic: true,
    offline: true,
    keepPrevious: true,
    makeDo: ([latest]) => latest?.filter(({ distanceMi }) => distanceMi <= question.radiusMi),
    refetchInterval: REFRESH_MS,
  });
}
