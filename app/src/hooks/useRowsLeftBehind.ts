import { useQuery } from '@tanstack/react-query';
import { rowsLeftBehind, type RowsLeftBehind } from '../services/outbox/leftBehind';
import { useServerAddress } from './useServerAddress';
import { useSession } from './useSession';

export function useRowsLeftBehind(): RowsLeftBehind[] {
  const { address } = useServerAddress();
  const timerId = useSession().lastTimer?.id ?? '';
  const { data = [] } = useQuery({
    queryKey: ['left behind', timerId, address],
    queryFn: () => rowsLeftBehind(timerId, address),
    staleTime: 0,
  });
  return data;
}
