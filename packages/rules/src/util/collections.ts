import { dequal } from 'dequal/lite';

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Computes once per object. Meet data is never mutated, so an object's identity stands for its content. */
export function oncePer<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  const known = new WeakMap<K, V>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}

type Identified = { id: string };

const knownPositions = new WeakMap<readonly Identified[], ReadonlyMap<string, number>>();

function positionsIn(items: readonly Identified[]): ReadonlyMap<string, number> {
  const known = knownPositions.get(items);
  if (known) return known;
  const positions = new Map<string, number>();
  items.forEach(({ id }, position) => positions.set(id, position));
  knownPositions.set(items, positions);
  return positions;
}

/** Constant time after the first look-up in a list. */
export function findById<T extends Identified>(
  items: readonly T[],
  id: string | null | undefined,
): T | undefined {
  const position = id ? positionsIn(items).get(id) : undefined;
  return position === undefined ? undefined : items[position];
}

/** A copy with items replaced, added at the end or, for null, removed. Unless one comes or goes, it shares the index. */
export function withItems<T extends Identified>(
  items: readonly T[],
  changes: ReadonlyMap<string, T | null>,
): T[] {
  const positions = positionsIn(items);
  const edited: (T | null)[] = [...items];
  for (const [id, item] of changes) edited[positions.get(id) ?? edited.length] = item;
  const kept = edited.filter((item) => item !== null);
  if (kept.length === items.length && edited.length === items.length) knownPositions.set(kept, positions);
  return kept;
}

/** Drops undefined fields, so that an object equals itself after a trip through JSON. */
export function definedFields<T extends object>(fields: T): T {
  const kept: Partial<T> = {};
  for (const key in fields) if (fields[key] !== undefined) kept[key] = fields[key];
  return kept as T;
}

/** Deep equality that is quick for two objects whose fields are mostly the very same values. */
export function sameFields<T extends object>(a: T, b: T): boolean {
  if (a === b) return true;
  for (const key in a) if (a[key] !== b[key] && !dequal(a[key], b[key])) return false;
  for (const key in b) if (!(key in a)) return false;
  return true;
}
