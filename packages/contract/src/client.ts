// The typed HTTP client of the app, the command line and the tests. It imports only types, so no zod.
import type { AnswerOf, BodyOf, QueryOf, RouteKey } from './routes';
import type { ErrorAnswer } from './schemas/views';

/** The server answered with a refusal. A request that got no answer rejects with fetch's own error. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly answer: ErrorAnswer,
  ) {
    super(answer.message);
    this.name = 'ApiError';
  }
}

export interface ClientSettings {
  /** The server's address, without /api. */
  baseUrl: string;
  token?: string | null;
  fetch?: typeof fetch;
}

export type CallOptions<Key extends RouteKey> = (Key extends `${string}:id${string}`
  ? { id: string }
  : unknown) &
  (undefined extends BodyOf<Key> ? { body?: BodyOf<Key> } : { body: BodyOf<Key> }) & {
    query?: QueryOf<Key>;
    signal?: AbortSignal;
  };

export type ApiClient = <Key extends RouteKey>(
  route: Key,
  options: CallOptions<Key>,
) => Promise<AnswerOf<Key>>;

interface Target {
  id?: string;
  query?: unknown;
}

export function routeUrl(baseUrl: string, route: RouteKey, { id = '', query }: Target = {}): string {
  const path = route.slice(route.indexOf(' ') + 1).replace(':id', encodeURIComponent(id));
  const given = Object.entries(query ?? {}).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, String(value)]],
  );
  const search = new URLSearchParams(Object.fromEntries(given)).toString();
  return `${baseUrl}/api${path}${search && `?${search}`}`;
}

export function createClient({ baseUrl, token, fetch: send = fetch }: ClientSettings): ApiClient {
  return async (route, options) => {
    const { body, signal } = options;
    const response = await send(routeUrl(baseUrl, route, options), {
      method: route.slice(0, route.indexOf(' ')),
      headers: {
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...(body === undefined ? {} : { 'content-type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal,
    });
    if (response.ok) return (await response.json()) as never;
    // A proxy's error page is not JSON.
    const answer = (await response.json().catch(() => null)) as ErrorAnswer | null;
    throw new ApiError(
      response.status,
      answer?.message ? answer : { message: `The server answered ${response.status}` },
    );
  };
}
