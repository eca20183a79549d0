import { NavigationContext } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { MeetSnapshot } from '@tfr/contract/feed';
import { useCallback, useContext, useEffect, useReducer } from 'react';
import { queryClient, snapshotKey } from '../services/api/queryClient';
import { serverAddress } from '../services/api/serverAddress';
import { meetLinks, refetchMeet, watchMeet } from '../services/feed/openMeets';

export interface MeetData {
  snapshot: MeetSnapshot | undefined;
  /** May come with a stored snapshot, so show the snapshot whenever there is one. */
  error: Error | null;
  refetch: () => Promise<void>;
}

/** A stack keeps its earlier screens mounted, so it is focus that holds a feed open. */
function useFeedWhileOnScreen(meetId: string | undefined): () => boolean {
  const navigation = useContext(NavigationContext);
  const isOnScreen = useCallback(() => navigation?.isFocused() ?? true, [navigation]);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!meetId) return undefined;
    let release: (() => void) | undefined;
    const hold = (): void => void (release ??= watchMeet(meetId));
    const letGo = (): void => {
      release?.();
      release = undefined;
    };
    if (isOnScreen()) hold();
    const stops = [
      navigation?.addListener('focus', () => {
        // Only a screen that was covered has something to catch up on.
        if (!release) redraw();
        hold();
      }),
      navigation?.addListener('blur', letGo),
      letGo,
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [meetId, navigation, isOnScreen]);
  return isOnScreen;
}

/** The whole meet, kept current by its feed and stored for offline use. */
export function useMeet(meetId: string | undefined): MeetData {
  const isOnScreen = useFeedWhileOnScreen(meetId);
  const address = serverAddress((state) => state.address);
  const queryKey = snapshotKey(address, meetId);
  const { data } = useQuery<MeetSnapshot | null>({
    queryKey,
    queryFn: skipToken,
    // A covered screen catches up when it returns, not with every mark. It still hears of a withdrawn draft.
    notifyOnChangeProps: () => (isOnScreen() || !queryClient.getQueryData(queryKey) ? ['data'] : []),
  });
  const error = meetLinks(({ byMeet }) => byMeet[meetId ?? '']?.error ?? null);
  const refetch = useCallback(() => refetchMeet(meetId ?? ''), [meetId]);
  return { snapshot: data ?? undefined, error, refetch };
}
