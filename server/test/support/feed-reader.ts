import type { FeedMessage } from '@tfr/contract/feed';

export interface FeedReader {
  headers: Headers;
  /** Undefined once the server has hung up. */
  next(): Promise<FeedMessage | undefined>;
  /** Every message up to the first that carries this version. */
  until(version: number): Promise<FeedMessage[]>;
  close(): void;
}

export async function openFeed(
  url: string,
  meetId: string,
  { held, token }: { held?: number; token?: string } = {},
): Promise<FeedReader> {
  const closing = new AbortController();
  const response = await fetch(`${url}/api/meets/${meetId}/stream`, {
    signal: closing.signal,
    headers: {
      ...(held !== undefined && { 'last-event-id': String(held) }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  if (!response.ok || !response.body) throw new Error(`The feed answered ${response.status}`);
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  let unread = '';

  async function next(): Promise<FeedMessage | undefined> {
    for (;;) {
      const found = /id: (\d+)\ndata: (.*)\n\n/.exec(unread);
      if (found) {
        unread = unread.slice(found.index + found[0].length);
        const message: FeedMessage = JSON.parse(found[2] ?? '');
        if (message.version !== Number(found[1])) throw new Error("The event's id is not its version");
        return message;
      }
      const { value } = await reader.read().catch(() => ({ value: undefined }));
      if (value === undefined) return undefined;
      unread += value;
    }
  }

  async function until(version: number): Promise<FeedMessage[]> {
    const message = await next();
    if (!message) throw new Error(`The feed ended before version ${version}`);
    return message.version >= version ? [message] : [message, ...(await until(version))];
  }

  return { headers: response.headers, next, until, close: () => closing.abort() };
}
