import type { ResultRow, Split } from '../model/view';

/** Writes each runner's place at each split onto freshly derived rows, which are in order of entry. */
export function placeSplits(rows: ResultRow[]): void {
  const byMile = new Map<number, Split[]>();
  for (const row of rows) {
    if (row.status === 'dq' || row.exhibition) continue;
    for (const split of row.splits ?? []) {
      const passing = byMile.get(split.mile);
      if (passing) passing.push(split);
      else byMile.set(split.mile, [split]);
    }
  }
  for (const splits of byMile.values()) {
    splits
      .sort((a, b) => a.elapsedSec - b.elapsedSec)
      .forEach((split, index) => (split.placeAtSplit = index + 1));
  }
}
