import type { MeetEvent } from '../model/entered';
import { groupBy } from '../util/collections';
import { canPlace, type Contender } from './contender';
import { orderByMark, type Tier } from './order-by-mark';

export interface Placing extends Tier {
  place: number;
  /** The places this tier uses up, one for each row: two tied for 2nd use 2 and 3. */
  span: number[];
}

/** A typed place stands, gaps included. The other rows take the free places in order of mark. */
export function assignPlaces(event: MeetEvent, contenders: Contender[]): Placing[] {
  const placeable = contenders.filter(canPlace);
  const typed = typedPlacings(placeable);
  const taken = new Set(typed.flatMap(({ span }) => span));

  let last = 0;
  const nextFree = (): number => {
    do last++;
    while (taken.has(last));
    return last;
  };
  const untyped = placeable.filter(({ row, mark }) => row.place === undefined && mark.exact !== null);
  const derived = orderByMark(event, untyped).map(({ contenders: tier, undecided }): Placing => {
    const span = tier.map(nextFree);
    return { contenders: tier, undecided, span, place: span[0] ?? last };
  });

  return [...typed, ...derived].sort((a, b) => a.place - b.place);
}

export function typedPlacings(placeable: Contender[]): Placing[] {
  return [...groupBy(placeable, ({ row }) => row.place)].flatMap(([place, contenders]) =>
    place === undefined ? [] : [{ place, contenders, span: contenders.map((_, index) => place + index) }],
  );
}
