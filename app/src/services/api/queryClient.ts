import { QueryClient, type QueryKey } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Always try: a failure shows the stored copy at once, and the server's return refetches it.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: 'always', staleTime: 10_000 },
    mutations: { networkMode: 'always' },
  },
});

/** The start of every key but a snapshot's. */
export const ANSWERS = 'answers';
export const SNAPSHOTS = 'snapshots';

export const snapshotKey = (address: string | null, meetId: string | undefined): QueryKey => [
  SNAPSHOTS,
  address,
  meetId,
];

// A patched snapshot already shares what did not change, and comparing it again would walk every row.
queryClient.setQueryDefaults([SNAPSHOTS], { structuralSharing: false });
