import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AnswerOf, RouteKey } from '@tfr/contract';
import type { CallOptions } from '@tfr/contract/client';
import { ANSWERS, queryClient } from '../services/api/queryClient';
import { callApi } from '../services/api/request';
import { reachVersion } from '../services/feed/openMeets';

/** Any write. It settles once the open meet shows the change, and every other read is then refreshed. */
export function useApiMutation<Key extends RouteKey>(
  route: Key,
): UseMutationResult<AnswerOf<Key>, Error, CallOptions<Key>> {
  return useMutation({
    mutationFn: async (options: CallOptions<Key>) => {
      const answer = await callApi(route, options);
      void queryClient.invalidateQueries({ queryKey: [ANSWERS] });
      const { version } = answer as { version?: number };
      if (version !== undefined) await reachVersion(version);
      return answer;
    },
  });
}
