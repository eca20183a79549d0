import { hashKey, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { ANSWERS, queryClient } from '../services/api/queryClient';
import { reachability } from '../services/api/reachability';
import { serverAddress } from '../services/api/serverAddress';
import { session } from '../services/api/session';
import { offlineCache, type Kept } from '../services/storage/offlineCache';

export interface QuerySettings {
  enabled?: boolean;
  /** Stores the answer, and shows it while the next is on its way or cannot be had. */
  offline?: boolean;
  /** Shows the last answer while the question changes, as in a search. */
  keepPrevious?: boolean;
  refetchInterval?: number;
  staleTime?: number;
}

interface ServerQuery<T> extends QuerySettings {
  key: QueryKey;
  fetch: (signal: AbortSignal) => Promise<T>;
  /** The same for everyone, so its stored copy outlives a sign-out. */
  isPublic?: boolean;
}

async function showStored(queryKey: QueryKey, key: string, viewerId: string | undefined): Promise<void> {
  const [kept] = ((await offlineCache.read(key, viewerId)) ?? []) as Kept<unknown>[];
  if (!kept || queryClient.getQueryData(queryKey) !== undefined) return;
  queryClient.setQueryData(queryKey, kept.data, { updatedAt: kept.updatedAt });
  reachability.setState(({ answeredAt }) => ({ answeredAt: answeredAt ?? kept.updatedAt }));
}

/** A query that belongs to the current server and timer. Render on `data`: it may come with an error. */
export function useServerQuery<T>(query: ServerQuery<T>): UseQueryResult<T> {
  const { key, fetch, isPublic, offline, keepPrevious, enabled = true, ...timing } = query;
  const address = serverAddress((state) => state.address);
  const viewerId = session(({ lastTimer }) => (isPublic ? undefined : lastTimer?.id));
  const queryKey = [ANSWERS, address, viewerId, ...key];

  return useQuery({
    ...timing,
    queryKey,
    enabled: enabled && address !== null,
    placeholderData: (previous, from) =>
      keepPrevious && from?.queryKey[1] === address && from.queryKey[2] === viewerId ? previous : undefined,
    queryFn: async ({ signal }) => {
      if (!offline) return fetch(signal);
      const storedAs = hashKey(queryKey);
      if (queryClient.getQueryData(queryKey) === undefined) await showStored(queryKey, storedAs, viewerId);
      const data = await fetch(signal);
      if (isPublic || viewerId === session.getState().lastTimer?.id) {
        void offlineCache.write({ key: storedAs, ownerId: viewerId }, [{ data, updatedAt: Date.now() }]);
      }
      return data;
    },
  });
}
