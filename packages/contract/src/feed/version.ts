/**
 * A meet's version is one number: an epoch times a million, plus one for each change. The epoch is the
 * second at which the meet was created or last restored from a backup.
 */
const CHANGES_PER_EPOCH = 1_000_000;

export const epochOf = (version: number): number => Math.floor(version / CHANGES_PER_EPOCH);

/** The first version of a new epoch, later than `previous` even if the clock is behind. */
export const newEpochVersion = (nowMs: number, previous = 0): number =>
  Math.max(Math.floor(nowMs / 1000), epochOf(previous) + 1) * CHANGES_PER_EPOCH;
