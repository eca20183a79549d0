import { dequal } from 'dequal/lite';
import type { DraftRow } from '../meet/draft-row';
import type { EnteredRow, TypedSplit } from '../model/entered';
import type { Split } from '../model/view';

interface PlacedSplits {
  typed: (TypedSplit[] | undefined)[];
  placed: Split[][];
}

/** Each race's last answer, filed under its first row: a finish changes nobody's place at a split. */
const lastPlaced = new WeakMap<EnteredRow, PlacedSplits>();

/** Gives draft rows, which are in order of entry, their place at each split. Equal times keep that order. */
export function placeSplits(drafts: DraftRow[]): void {
  const running = drafts.filter(({ splits, mark, row }) => splits && mark.status !== 'dq' && !row.exhibition);
  const [first] = running;
  if (!first) return;
  const typed = running.map(({ row }) => row.splits);
  const known = lastPlaced.get(first.row);
  const placed =
    known && dequal(known.typed, typed) ? known.placed : withPlaces(running.map(({ splits = [] }) => splits));
  lastPlaced.set(first.row, { typed, placed });
  running.forEach((draft, index) => (draft.splits = placed[index]));
}

/** A runner keeps the very list that they came with unless one of its places has changed. */
function withPlaces(runners: Split[][]): Split[][] {
  const times = new Map<number, number[]>();
  for (const splits of runners) {
    for (const { mile, elapsedSec } of splits) {
      const atMile = times.get(mile);
      if (atMile) atMile.push(elapsedSec);
      else times.set(mile, [elapsedSec]);
    }
  }

  const placers = new Map([...times].map(([mile, atMile]) => [mile, placerAmong(atMile)]));
  return runners.map((held) => {
    const splits = held.map((split) => atPlace(split, placers.get(split.mile)?.(split.elapsedSec) ?? null));
    return splits.some((split, index) => split !== held[index]) ? splits : held;
  });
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
