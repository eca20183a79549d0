import type { ResultRow, Split } from '../model/view';

/**
 * Gives freshly derived rows, which are in order of entry, their place at each split. Equal times keep that
 * order. A row keeps the very `splits` it came with unless one of its places has changed.
 */
export function placeSplits(rows: ResultRow[]): void {
  const running = rows.filter((row) => row.splits && row.status !== 'dq' && !row.exhibition);
  const times = new Map<number, number[]>();
  for (const { splits = [] } of running) {
    for (const { mile, elapsedSec } of splits) {
      const atMile = times.get(mile);
      if (atMile) atMile.push(elapsedSec);
      else times.set(mile, [elapsedSec]);
    }
  }

  const placers = new Map([...times].map(([mile, atMile]) => [mile, placerAmong(atMile)]));
  for (const row of running) {
    const splits = row.splits?.map((split) =>
      atPlace(split, placers.get(split.mile)?.(split.elapsedSec) ?? null),
    );
    if (splits?.some((split, index) => split !== row.splits?.[index])) row.splits = splits;
  }
}

/** The same object when the place is the same. Spelt out, because a spread is several times slower here. */
export function atPlace(split: Split, placeAtSplit: number | null): Split {
  if (split.placeAtSplit === placeAtSplit) return split;
  return { mile: split.mile, elapsedText: split.elapsedText, elapsedSec: split.elapsedSec, placeAtSplit };
}

/** Hands out places among `times`: asked again for an equal time, it gives the next. */
function placerAmong(times: number[]): (time: number) => number {
  const sorted = new Float64Array(times).sort();
  const handedOut = new Uint16Array(sorted.length);
  return (time) => {
    let [ahead, end] = [0, sorted.length];
    while (ahead < end) {
      const middle = (ahead + end) >> 1;
      if ((sorted[middle] ?? 0) < time) ahead = middle + 1;
      else end = middle;
    }
    handedOut[ahead] = (handedOut[ahead] ?? 0) + 1;
    return ahead + (handedOut[ahead] ?? 0);
  };
}
