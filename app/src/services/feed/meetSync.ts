import type { FeedMessage, MeetSnapshot } from '@tfr/contract/feed';
import { hasStatus, isUnreachable } from '../api/errors';
import { keepConnected } from './keepConnected';
import { MeetCopy } from './meetCopy';
import type { StreamRequest } from './readStream';
import { retryDelay, TIMING, type Timing } from './timing';

export type ConnectionState = 'live' | 'reconnecting' | 'offline';

export interface SyncReport {
  snapshot: MeetSnapshot | undefined;
  /** When the snapshot was last known to be current. */
  updatedAt: number | null;
  state: ConnectionState;
  /** Why the latest fetch failed, until the copy is current again. */
  error: Error | null;
}

export interface MeetSource {
  fetchSnapshot: (signal: AbortSignal) => Promise<MeetSnapshot>;
  readStream: (request: StreamRequest) => Promise<void>;
  onReport: (report: SyncReport) => void;
}

/** Keeps one meet current: by its feed, and by polling while that is down. */
export class MeetSync {
  private copy: MeetCopy;
  private updatedAt: number | null;
  private error: Error | null = null;
  /** A first attempt counts as neither, so that opening a meet shows no banner. */
  private feed: 'untried' | 'up' | 'down' = 'untried';
  private running: AbortController | undefined;
  private disconnect: (() => void) | undefined;
  private fetching: Promise<void> | undefined;
  private nextFetch: ReturnType<typeof setTimeout> | undefined;
  private fruitlessFetches = 0;

  constructor(
    private readonly source: MeetSource,
    kept?: { data: MeetSnapshot; updatedAt: number },
    private readonly timing: Timing = TIMING,
  ) {
    this.copy = new MeetCopy(kept?.data);
    this.updatedAt = kept?.updatedAt ?? null;
  }

  /** Also starts afresh, when the network or the token has changed. */
  start(): void {
    this.stop();
    this.running = new AbortController();
    if (this.feed === 'up') this.feed = 'untried';
    this.fruitlessFetches = 0;
    if (this.copy.snapshot) this.connect();
    else void this.refetch();
    this.report();
  }

  stop(): void {
    this.running?.abort();
    this.running = this.fetching = undefined;
    this.closeFeed();
    this.fetchAfter(undefined);
  }

  /** Joins the fetch under way, if there is one. Never rejects. */
  refetch(): Promise<void> {
    if (this.running) this.fetching ??= this.fetchSnapshot(this.running.signal);
    return this.fetching ?? Promise.resolve();
  }

  private async fetchSnapshot(signal: AbortSignal): Promise<void> {
    this.fetchAfter(undefined);
    const take = this.copy.expectSnapshot();
    const outcome = await this.source.fetchSnapshot(signal).catch((error: Error) => error);
    if (signal.aborted) return;
    this.fetching = undefined;

    const gone = hasStatus(outcome, 404);
    if (outcome instanceof Error) this.error = outcome;
    else {
      take(outcome);
      this.noteCurrent();
      if (!this.disconnect) this.connect();
    }
    if (gone) {
      this.closeFeed();
      this.copy = new MeetCopy();
      this.feed = 'untried';
    }

    if (this.copy.behind && !gone) this.fetchAfter(retryDelay(this.fruitlessFetches++, this.timing));
    else if (this.feed === 'down' || gone) this.fetchAfter(this.timing.pollMs);
    this.report();
  }

  private fetchAfter(ms: number | undefined): void {
    clearTimeout(this.nextFetch);
    this.nextFetch = ms === undefined ? undefined : setTimeout(() => void this.refetch(), ms);
  }

  private connect(): void {
    let firstAttempt = true;
    const patience = setTimeout(() => {
      if (this.feed !== 'untried') return;
      this.feed = 'down';
      this.report();
    }, this.timing.patienceMs);
    const disconnect = keepConnected(
      {
        read: (signal, onText) =>
          this.source.readStream({ version: this.copy.snapshot?.version, signal, onText }),
        onMessage: (message) => {
          firstAttempt = false;
          this.takeMessage(message);
        },
        onHeartbeat: () => {
          if (this.feed !== 'up') return;
          this.noteCurrent();
          this.report();
        },
        onDown: (error) => {
          this.feed = 'down';
          // After a mere drop a whole stadium would fetch at once, so that waits for the next poll.
          if (firstAttempt || hasStatus(error, 401, 404)) void this.refetch();
          else if (!this.fetching && !this.nextFetch) this.fetchAfter(this.timing.pollMs);
          firstAttempt = false;
          this.report();
        },
      },
      this.timing,
    );
    this.disconnect = () => {
      clearTimeout(patience);
      disconnect();
    };
  }

  private closeFeed(): void {
    this.disconnect?.();
    this.disconnect = undefined;
  }

  private takeMessage(message: FeedMessage): void {
    const retryPlanned = this.feed === 'up' && this.nextFetch !== undefined;
    this.feed = 'up';
    this.copy.takeMessage(message);
    this.noteCurrent();
    if (!this.copy.behind) this.fetchAfter(undefined);
    else if (!retryPlanned) void this.refetch();
    this.report();
  }

  private noteCurrent(): void {
    if (this.copy.behind) return;
    this.updatedAt = Date.now();
    this.error = null;
    this.fruitlessFetches = 0;
  }

  private get state(): ConnectionState {
    if (this.feed === 'up') return this.error && this.copy.behind ? 'reconnecting' : 'live';
    if (isUnreachable(this.error)) return 'offline';
    return this.feed === 'down' ? 'reconnecting' : 'live';
  }

  private report(): void {
    const { copy, updatedAt, state, error } = this;
    this.source.onReport({ snapshot: copy.snapshot, updatedAt, state, error });
  }
}
