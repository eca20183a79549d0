import type { MeetEvent } from '@tfr/rules';
import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/types';

export function useOpenEvent(): (event: MeetEvent) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ id, meetId }) => navigation.navigate('EventResults', { eventId: id, meetId }),
    [navigation],
  );
}
