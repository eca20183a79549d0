import type { Fault } from '../../refusal';

/** Two things with one id in a request would silently become one. */
export function repeatedIds(items: { id: string }[], list: string): Fault[] {
  const seen = new Set<string>();
  return items.flatMap(({ id }, index) => {
    const repeated = seen.has(id);
    seen.add(id);
    return repeated
      ? [{ path: `${list}.${index}.id`, message: `The id ${id} is used twice in this request` }]
      : [];
  });
}
