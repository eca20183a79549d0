import type { FastifyBaseLogger } from 'fastify';
import type { Services } from './services';
import { isPostgres } from './store/postgres';
import { followVersions } from './store/postgres-news';

const UPKEEP_MS = 2_000;

interface UpkeepOptions {
  databaseUrl?: string;
  databaseSilenceMs: number;
  upkeepMs?: number;
}

/**
 * Meets end, and other processes write, with no request to this one. PostgreSQL announces those writes at
 * once; a regular check finds the rest. Returns how to stop.
 */
export function keepCurrent(
  { db, meets, feed }: Services,
  { databaseUrl, databaseSilenceMs, upkeepMs = UPKEEP_MS }: UpkeepOptions,
  log: FastifyBaseLogger,
): () => void {
  const stopping = new AbortController();
  const warn = (error: unknown): void => {
    if (!stopping.signal.aborted) log.warn({ err: error }, 'Could not check the store for changes');
  };

  async function check(): Promise<void> {
    // A watched meet that has left the cache would never hear of a change.
    for (const meetId of feed.watchedMeetIds) await meets.get(meetId);
    await meets.catchUpAll();
  }

  const next = setTimeout(async () => {
    await check().catch(warn);
    if (!stopping.signal.aborted) next.refresh();
  }, upkeepMs).unref();

  if (databaseUrl && isPostgres(db)) {
    void followVersions(databaseUrl, databaseSilenceMs, stopping.signal, {
      onListening: () => void check().catch(warn),
      onVersion: (meetId, version) => void meets.hear(meetId, version).catch(warn),
      onLost: warn,
    });
  }

  return () => {
    stopping.abort();
    clearTimeout(next);
  };
}
