import type { AnswerOf, RouteKey } from '@tfr/contract';
import { createClient, type CallOptions } from '@tfr/contract/client';
import { ApiError, hasStatus, isUnreachable, NoAnswerError } from './errors';
import { noteAnswer, noteNoAnswer } from './reachability';
import { currentAddress } from './serverAddress';
import { refuseToken, session } from './session';

const TIMEOUT_MS = 20_000;
const TOO_LARGE = 413;

/**
 * The server refuses in JSON. Any other error page is a proxy's or a Wi-Fi's sign-in page, whose 401, 403 or 404
 * must not end a session, stop a save or erase a kept meet. Only a proxy's size limit is a real refusal.
 */
const fetchFromServer: typeof fetch = async (...request) => {
  const response = await fetch(...request);
  const { ok, status, headers } = response;
  if (ok || status === TOO_LARGE || headers.get('content-type')?.includes('json')) return response;
  throw new Error(`Something else answered ${status}`);
};

/**
 * Calls the current server with the current token. Rejects with an `ApiError` for a refusal and a
 * `NoAnswerError` for anything else; after the latter, a write may or may not have been stored.
 */
export async function callApi<Key extends RouteKey>(
  route: Key,
  options: CallOptions<Key>,
  timeoutMs = TIMEOUT_MS,
): Promise<AnswerOf<Key>> {
  const baseUrl = currentAddress();
  if (!baseUrl) throw new NoAnswerError();
  const token = route === 'POST /auth/login' ? null : session.getState().token;

  const request = new AbortController();
  // Android's fetch never settles a body that is first read after an abort, and the outbox would wait for ever.
  const aborted = new Promise<never>((_, reject) => request.signal.addEventListener('abort', reject));
  const abort = (): void => request.abort();
  const timeout = setTimeout(abort, timeoutMs);
  if (options.signal?.aborted) abort();
  options.signal?.addEventListener('abort', abort);
  try {
    const client = createClient({ baseUrl, token, fetch: fetchFromServer });
    const answer = await Promise.race([
      client(route, {
        ...options,
        signal: request.signal,
      }),
      aborted,
    ]);
    noteAnswer();
    return answer;
  } catch (cause) {
    const error = cause instanceof ApiError ? cause : new NoAnswerError(cause);
    if (hasStatus(error, 401)) refuseToken(baseUrl, token);
    if (!isUnreachable(error)) noteAnswer();
    else if (!options.signal?.aborted) noteNoAnswer();
    throw error;
  } finally {
    clearTimeout(timeout);
    options.signal?.removeEventListener('abort', abort);
  }
}
