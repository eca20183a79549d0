import { ApiError, routeUrl } from '@tfr/contract/client';

export interface StreamRequest {
  /** The version held, from which the server catches us up. */
  version: number | undefined;
  signal: AbortSignal;
  onText: (text: string) => void;
}

interface StreamSource {
  /** One that streams its body, which React Native's own does not. */
  fetch: (
    url: string,
    init: { headers: Record<string, string>; signal: AbortSignal },
  ) => Promise<Pick<Response, 'ok' | 'status' | 'body'>>;
  address: string;
  token: string | null;
  meetId: string;
}

/** Hands over a meet's feed as it arrives, and resolves when the server ends it. */
export async function readStream(
  { fetch, address, token, meetId }: StreamSource,
  { version, signal, onText }: StreamRequest,
): Promise<void> {
  const response = await fetch(routeUrl(address, 'GET /meets/:id/stream', { id: meetId }), {
    signal,
    headers: {
      accept: 'text/event-stream',
      ...(token ? { authorization: `Bearer ${token}` } : {}),
      ...(version === undefined ? {} : { 'last-event-id': String(version) }),
    },
  });
  if (!response.ok || !response.body)
    throw new ApiError(response.status, { message: 'The feed was refused' });

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onText(decoder.decode(chunk.value, { stream: true }));
  }
}
