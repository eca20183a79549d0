import { callApi } from '../services/api/request';
import { currentAddress } from '../services/api/serverAddress';
import { keptMeetOfEvent } from '../services/storage/keptMeets';
import { useServerQuery } from './useServerQuery';

export interface EventMeetId {
  meetId: string | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The meet of an event that was opened by its link. A stored meet answers without the server. */
export function useEventMeetId(eventId: string): EventMeetId {
  const { data, error, refetch } = useServerQuery({
    key: ['meet of event', eventId],
    fetch: async (signal) =>
      (await keptMeetOfEvent(currentAddress() ?? '', eventId)) ??
      (await callApi('GET /events/:id', { id: eventId, signal })).meetId,
    staleTime: Infinity,
  });
  return { meetId: data, error, refetch };
}
