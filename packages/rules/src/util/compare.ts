export const ascending = <T extends string | number>(a: T, b: T): number => (a < b ? -1 : a > b ? 1 : 0);

export const nullsLast = (a: number | null | undefined, b: number | null | undefined): number =>
  ascending(a ?? Infinity, b ?? Infinity);

/** Sorts, then gathers the items that compare as equal. */
export function tiers<T>(items: readonly T[], compare: (a: T, b: T) => number): T[][] {
  const groups: T[][] = [];
  let leader: T | undefined;
  for (const item of [...items].sort(compare)) {
    if (leader !== undefined && compare(leader, item) === 0) groups.at(-1)?.push(item);
    else groups.push([(leader = item)]);
  }
  return groups;
}

/** Competition ranking: equal items share a rank and the next is skipped (1, 2, 2, 4). */
export function ranked<T>(items: readonly T[], compare: (a: T, b: T) => number): [item: T, rank: number][] {
  const result: [T, number][] = [];
  for (const tier of tiers(items, compare)) {
    const rank = result.length + 1;
    for (const item of tier) result.push([item, rank]);
  }
  return result;
}
