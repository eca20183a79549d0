import { isCleared, lengthOf } from '../marks/attempts';
import type { Attempt } from '../model/entered';
import { sum } from '../util/collections';

/** Throws and horizontal jumps: the better second-best attempt, then the third-best, and so on. */
export function byNextBestAttempt(a: Attempt[], b: Attempt[]): number {
  const [seriesA, seriesB] = [longestFirst(a), longestFirst(b)];
  for (let index = 1; index < Math.max(seriesA.length, seriesB.length); index++) {
    const difference = (seriesB[index] ?? 0) - (seriesA[index] ?? 0);
    if (difference) return difference;
  }
  return 0;
}

/** High jump and pole vault: fewer misses at the last height cleared, then fewer up to and including it. */
export function byCountback(a: Attempt[], b: Attempt[]): number {
  const [missesA, missesB] = [missesUpToBest(a), missesUpToBest(b)];
  return (missesA.at(-1) ?? 0) - (missesB.at(-1) ?? 0) || sum(missesA) - sum(missesB);
}

const longestFirst = (attempts: Attempt[]): number[] => attempts.map(lengthOf).sort((a, b) => b - a);

function missesUpToBest(attempts: Attempt[]): number[] {
  const heights = [...attempts].sort((a, b) => lengthOf(a) - lengthOf(b)).map(({ tries = '' }) => tries);
  const best = heights.map(isCleared).lastIndexOf(true);
  return heights.slice(0, best + 1).map((tries) => tries.match(/x/gi)?.length ?? 0);
}
