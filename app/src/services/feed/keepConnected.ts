import type { FeedMessage } from '@tfr/contract/feed';
import { createParser } from 'eventsource-parser';
import { retryDelay, type Timing } from './timing';

interface FeedListener {
  read: (signal: AbortSignal, onText: (text: string) => void) => Promise<void>;
  onMessage: (message: FeedMessage) => void;
  onHeartbeat: () => void;
  onDown: (error: unknown) => void;
}

/** Keeps one connection open, replacing it when it ends, fails or falls silent. Returns how to stop. */
export function keepConnected(listener: FeedListener, timing: Timing): () => void {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let current: AbortController | undefined;

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function connect(): void {
    const connection = (current = new AbortController());
    let firstHeardAt: number | undefined;
    const drop = (error?: unknown): void => {
      if (connection.signal.aborted) return;
      connection.abort();
      // One that opens and dies at once must go on backing off.
      if (firstHeardAt !== undefined && Date.now() - firstHeardAt > timing.longestRetryMs) failures = 0;
      after(retryDelay(failures++, timing), connect);
      listener.onDown(error);
    };
    const parser = createParser({
      onEvent: ({ data }) => listener.onMessage(JSON.parse(data) as FeedMessage),
      onComment: listener.onHeartbeat,
    });

    after(timing.connectMs, drop);
    listener
      .read(connection.signal, (text) => {
        if (connection.signal.aborted) return;
        firstHeardAt ??= Date.now();
        after(timing.silenceMs, drop);
        parser.feed(text);
      })
      .then(drop, drop);
  }

  connect();
  return () => {
    clearTimeout(timer);
    current?.abort();
  };
}
