import { useQuery } from '@tanstack/react-query';
import { locate, type LocationAnswer } from '../services/device/location';

const TIME_OUT_MS = 8_000;
const FRESH_MS = 5 * 60_000;

/** To about half a mile, which is all that a server needs to know. */
const rounded = (degrees: number): number => Math.round(degrees * 100) / 100;

async function locateRoughly(): Promise<LocationAnswer> {
  const answer = await locate(TIME_OUT_MS);
  if (answer.status !== 'found') return answer;
  return { ...answer, position: { lat: rounded(answer.position.lat), lng: rounded(answer.position.lng) } };
}

export interface RoughPosition {
  /** Undefined until the user has answered the prompt and the device has too. */
  answer: LocationAnswer | undefined;
  isLocating: boolean;
  retry: () => void;
}

/** Asks for permission once `enabled`. After a refusal or a failure, only `retry` asks again. */
export function usePosition(enabled: boolean): RoughPosition {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['position'],
    queryFn: locateRoughly,
    enabled,
    staleTime: ({ state }) => (state.data?.status === 'found' ? FRESH_MS : Infinity),
    refetchOnReconnect: false,
  });
  return { answer: data, isLocating: isFetching, retry: () => void refetch() };
}
