import { sameFields } from '@tfr/rules';
import { dequal } from 'dequal/lite';
import type { ItemChange, ListPatch } from './messages';

/** What is left of two lists without the very same items at their start and end. A save touches few. */
export function differingSpan<T>(
  before: readonly T[],
  after: readonly T[],
): { start: number; before: T[]; after: T[] } {
  const shorter = Math.min(before.length, after.length);
  let [start, fromEnd] = [0, 0];
  while (start < shorter && before[start] === after[start]) start++;
  while (
    start + fromEnd < shorter &&
    before[before.length - 1 - fromEnd] === after[after.length - 1 - fromEnd]
  )
    fromEnd++;
  const middleOf = (items: readonly T[]): T[] => items.slice(start, items.length - fromEnd);
  return { start, before: middleOf(before), after: middleOf(after) };
}

/** Undefined when nothing differs. */
export function diffList<T extends object>(
  before: readonly T[],
  after: readonly T[],
  keyOf: (item: T) => string,
): ListPatch<T> | undefined {
  if (before === after) return undefined;
  const span = differingSpan(before, after);
  const unmatched = new Map(span.after.map((item) => [keyOf(item), item]));
  const set: ItemChange<T>[] = [];
  const drop: number[] = [];

  span.before.forEach((old, offset) => {
    const index = span.start + offset;
    const key = keyOf(old);
    const now = unmatched.get(key);
    unmatched.delete(key);
    if (!now) drop.push(index);
    else if (!sameFields(old, now)) {
      const removed = keysOf(old).filter((key) => !(key in now));
      set.push(removed.length ? [index, changedFields(old, now), removed] : [index, changedFields(old, now)]);
    }
  });
  return unlessEmpty({
    set: unlessEmpty(set),
    drop: unlessEmpty(drop),
    put: unlessEmpty([...unmatched.values()]),
  });
}

/** Items that the patch leaves alone stay the same objects, so their rows on screen need not redraw. */
export function patchList<T extends object>(
  items: T[],
  patch: ListPatch<T> | undefined,
  order: (a: T, b: T) => number,
): T[] {
  if (!patch) return items;
  const patched = [...items];
  for (const [index, fields, removed = []] of patch.set ?? []) {
    const item = { ...items[index], ...fields } as T;
    for (const key of removed) delete item[key];
    patched[index] = item;
  }
  const dropped = new Set(patch.drop);
  return patched
    .filter((_, index) => !dropped.has(index))
    .concat(patch.put ?? [])
    .sort(order);
}

export function changedFields<T extends object>(before: T, after: T): Partial<T> {
  const fields: Partial<T> = {};
  for (const key of keysOf(after)) if (!dequal(before[key], after[key])) fields[key] = after[key];
  return fields;
}

/** Undefined for an empty list, or an object with nothing defined, so that JSON leaves it out. */
export const unlessEmpty = <T extends object>(value: T): T | undefined =>
  Object.values(value).some((field) => field !== undefined) ? value : undefined;

const keysOf = <T extends object>(item: T): (keyof T)[] => Object.keys(item) as (keyof T)[];
