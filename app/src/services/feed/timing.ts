import { HEARTBEAT_MS } from '@tfr/contract/feed';

export interface Timing {
  /** How long a first attempt may take before the reader is told that the copy may be old. */
  patienceMs: number;
  /** How long a new connection may take to say anything. */
  connectMs: number;
  /** How long an open one may say nothing before it counts as dead. */
  silenceMs: number;
  pollMs: number;
  firstRetryMs: number;
  longestRetryMs: number;
}

export const TIMING: Timing = {
  patienceMs: 2_000,
  connectMs: 10_000,
  silenceMs: 2 * HEARTBEAT_MS + 5_000,
  pollMs: 30_000,
  firstRetryMs: 1_500,
  longestRetryMs: 8_000,
};

/** Doubles with each failure. The jitter spreads a stadium's phones out after a server restart. */
export const retryDelay = (failures: number, { firstRetryMs, longestRetryMs }: Timing): number =>
  Math.min(firstRetryMs * 2 ** failures, longestRetryMs) * (0.25 + 0.75 * Math.random());
