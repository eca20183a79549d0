import type { MeetEvent } from '../model/entered';
import { canPlace, type Contender } from './contender';
import { orderByMark, type Tier } from './order-by-mark';

export interface Placing<T extends Contender> extends Tier<T> {
  place: number;
  /** The places this tier uses up, one for each row: two tied for 2nd use 2 and 3. */
  span: number[];
}

/** A typed place stands, gaps included. The other rows take the free places in order of mark. */
export function assignPlaces<T extends Contender>(event: MeetEvent, contenders: T[]): Placing<T>[] {
  const placeable = contenders.filter(canPlace);
  const typed = typedPlacings(placeable);
  const untyped = placeable.filter(({ row, mark }) => row.place === undefined && mark.exact !== null);
  const taken = new Set(untyped.length ? typed.flatMap(({ span }) => span) : []);

  let last = 0;
  const nextFree = (): number => {
    do last++;
    while (taken.has(last));
    return last;
  };
  const derived = orderByMark(event, untyped).map(({ contenders: tier, undecided }): Placing<T> => {
    const span = tier.map(nextFree);
    return { contenders: tier, undecided, span, place: span[0] ?? last };
  });

  return [...typed, ...derived].sort((a, b) => a.place - b.place);
}

export function typedPlacings<T extends Contender>(placeable: T[]): Placing<T>[] {
  const byPlace = new Map<number, Placing<T>>();
  for (const contender of placeable) {
    const { place } = contender.row;
    if (place === undefined) continue;
    const shared = byPlace.get(place);
    shared?.contenders.push(contender);
    shared?.span.push(place + shared.span.length);
    if (!shared) byPlace.set(place, { place, contenders: [contender], span: [place] });
  }
  return [...byPlace.values()];
}
