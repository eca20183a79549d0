import { measureOf } from '../marks/discipline';
import { markOf } from '../marks/read-mark';
import type { EnteredRow, MeetEvent } from '../model/entered';
import { placesHeld } from './moving-places';

/** The rows that change to tie `row` with a neighbour of equal mark or, failing that, with the one ahead. */
export function tie(event: MeetEvent, rows: EnteredRow[], row: EnteredRow): EnteredRow[] {
  const held = placesHeld(event, rows);
  const own = held.get(row.id);
  if (own === undefined) return [];
  const at = (place: number): EnteredRow[] => rows.filter(({ id }) => held.get(id) === place);

  // Already level by their marks: the flag is enough, and the place goes on following the marks.
  if (at(own).length > 1) return at(own).map((level) => ({ ...level, tied: true }));

  const places = [...held.values()];
  const ahead = at(Math.max(...places.filter((place) => place < own)));
  const behind = at(Math.min(...places.filter((place) => place > own)));
  const official = ({ markText }: EnteredRow): number | null => markOf(markText, measureOf(event)).official;
  const equal = [ahead, behind].find((tier) => tier.some((other) => official(other) === official(row)));
  const partners = equal ?? (ahead.length ? ahead : behind);
  const place = Math.min(own, ...partners.map(({ id }) => held.get(id) ?? own));
  return partners.length ? [...partners, row].map((member) => ({ ...member, place, tied: true })) : [];
}

/** The rows that change to take `row` out of its tie. It goes back to the place that its mark earns. */
export function untie(event: MeetEvent, rows: EnteredRow[], row: EnteredRow): EnteredRow[] {
  const held = placesHeld(event, rows);
  const partners = rows.filter(({ id, tied }) => tied && id !== row.id && held.get(id) === held.get(row.id));
  const freed = partners.length === 1 ? [row, ...partners] : [row];
  return freed.map((member, index) => {
    // With no time to go by, the order can only be typed.
    const isUntimed = markOf(member.markText, measureOf(event)).official === null;
    const byHand = member.place && member.place + (index === 0 ? partners.length : 0);
    return { ...member, tied: undefined, place: isUntimed ? byHand : undefined };
  });
}

/** Settles equal marks by hand: `first` takes the place that `level` share, and the rest the next one. */
export function putFirst(level: EnteredRow[], first: EnteredRow, place: number): EnteredRow[] {
  const rest = level.filter((row) => row.id !== first.id);
  // Two or more that are left stay undecided, so that the timer is asked about them in turn.
  const second = rest.length === 1 ? rest.map((row) => ({ ...row, place: place + 1, tied: undefined })) : [];
  return [{ ...first, place, tied: undefined }, ...second];
}
