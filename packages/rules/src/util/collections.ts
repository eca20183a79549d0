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
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as V;
  };
}

const indexOf = oncePer((items: readonly { id: string }[]) => new Map(items.map((item) => [item.id, item])));

/** Constant time after the first look-up in a list. */
export const findById = <T extends { id: string }>(
  items: readonly T[],
  id: string | null | undefined,
): T | undefined => (id ? (indexOf(items).get(id) as T | undefined) : undefined);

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
