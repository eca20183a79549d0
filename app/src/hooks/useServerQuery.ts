import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { isUnreachable } from '../services/api/errors';
import { ANSWERS, queryClient } from '../services/api/queryClient';
import { reachability } from '../services/api/reachability';
import { serverAddress } from '../services/api/serverAddress';
import { session } from '../services/api/session';
import { keepAnswer, keptAnswer, keptAnswersOfKind, type AnswerLabel } from '../services/storage/keptAnswers';
import type { Kept } from '../services/storage/offlineCache';

export interface QuerySettings<T> {
  enabled?: boolean;
  /** Stores the answer, and shows it while the next is on its way or cannot be had. */
  offline?: boolean;
  /** Offline, with a question that was never asked: makes do with stored answers to others, newest first. */
  makeDo?: (others: T[]) => T | undefined;
  /** Shows the last answer while the question changes, as in a search. */
  keepPrevious?: boolean;
  /** The same for everyone, so its stored copy outlives a sign-out. */
  isPublic?: boolean;
  refetchInterval?: number;
  staleTime?: number;
}

interface ServerQuery<T> extends QuerySettings<T> {
  key: [kind: string, question: unknown];
  fetch: (signal: AbortSignal) => Promise<T>;
}

async function showUnlessHeld<T>(
  queryKey: QueryKey,
  find: () => Promise<Kept<T> | undefined>,
): Promise<void> {
  const isHeld = (): boolean => queryClient.getQueryData(queryKey) !== undefined;
  const kept = isHeld() ? undefined : await find();
  if (!kept || isHeld()) return;
  queryClient.setQueryData(queryKey, kept.data, { updatedAt: kept.updatedAt });
  reachability.setState(({ answeredAt }) => ({ answeredAt: answeredAt ?? kept.updatedAt }));
}

async function madeDo<T>(label: AnswerLabel, { makeDo }: QuerySettings<T>): Promise<Kept<T> | undefined> {
  const others = makeDo ? await keptAnswersOfKind<T>(label) : [];
  const data = makeDo?.(others.map((other) => other.data));
  return data === undefined || !others[0] ? undefined : { data, updatedAt: others[0].updatedAt };
}

/** A query that belongs to the current server and timer. Render on `data`: it may come with an error. */
export function useServerQuery<T>(query: ServerQuery<T>): UseQueryResult<T> {
  const { key, fetch, isPublic, offline, makeDo, keepPrevious, enabled = true, ...timing } = query;
  const address = serverAddress((state) => state.address);
  const viewerId = session(({ lastTimer }) => (isPublic ? undefined : lastTimer?.id));
  const label: AnswerLabel = { kind: [address, viewerId, key[0]], question: key[1], viewerId };
  const queryKey = [ANSWERS, address, viewerId, ...key];

  async function fetchAndKeep(signal: AbortSignal): Promise<T> {
    await showUnlessHeld(queryKey, () => keptAnswer(label));
    try {
      const data = await fetch(signal);
      if (isPublic || viewerId === session.getState().lastTimer?.id) void keepAnswer(label, data);
      return data;
    } catch (error) {
      if (isUnreachable(error) && !signal.aborted) await showUnlessHeld(queryKey, () => madeDo(label, query));
      throw error;
    }
  }

  return useQuery({
    ...timing,
    queryKey,
    enabled: enabled && address !== null,
    placeholderData: (previous, from) =>
      keepPrevious && from?.queryKey[1] === address && from.queryKey[2] === viewerId ? previous : undefined,
    queryFn: ({ signal }) => (offline ? fetchAndKeep(signal) : fetch(signal)),
  });
}
