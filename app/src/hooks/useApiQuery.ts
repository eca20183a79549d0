import type { UseQueryResult } from '@tanstack/react-query';
import type { AnswerOf, RouteKey } from '@tfr/contract';
import type { CallOptions } from '@tfr/contract/client';
import { callApi } from '../services/api/request';
import { useServerQuery, type QuerySettings } from './useServerQuery';

/** Any read, such as `useApiQuery('GET /timer/meets', {}, { offline: true })`. */
export function useApiQuery<Key extends RouteKey & `GET ${string}`>(
  route: Key,
  options: CallOptions<Key>,
  settings: QuerySettings<AnswerOf<Key>> = {},
): UseQueryResult<AnswerOf<Key>> {
  return useServerQuery({
    ...settings,
    key: [route, options],
    fetch: (signal) => callApi(route, { ...options, signal }),
  });
}
