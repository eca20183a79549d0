// Derived places follow the marks by themselves. Typed places move only by the functions here.
import { readRows } from '../meet/read-row';
import type { EnteredRow, MeetEvent } from '../model/entered';
import { assignPlaces } from '../places/assign-places';
import { canPlace } from '../places/contender';

/** The place that each row holds now, typed or derived, by row id. */
export const placesHeld = (event: MeetEvent, rows: EnteredRow[]): Map<string, number> =>
  new Map(
    assignPlaces(event, readRows(event, rows)).flatMap(({ contenders, place }) =>
      contenders.map(({ row }) => [row.id, place] as const),
    ),
  );

/** The rows whose typed place is `from` or later, moved by `by`. */
export const shiftedPlaces = (rows: EnteredRow[], from: number, by: 1 | -1): EnteredRow[] =>
  rows.flatMap((row) =>
    row.place !== undefined && row.place >= from ? { ...row, place: row.place + by } : [],
  );

/**
 * The other rows that change when `before` becomes `after` (null when it is deleted). Those behind a row that
 * loses its place move up, and move down again when it is reinstated at `formerPlace`.
 */
export function placesFollowing(
  event: MeetEvent,
  rows: EnteredRow[],
  before: EnteredRow,
  after: EnteredRow | null,
  formerPlace = before.place,
): EnteredRow[] {
  const mayPlace = (row: EnteredRow | null): boolean =>
    row !== null && readRows(event, [row]).every(canPlace);
  if (mayPlace(before) === mayPlace(after)) return [];

  const held = placesHeld(event, rows);
  const others = rows.filter((row) => row.id !== before.id);
  const place = mayPlace(before) ? held.get(before.id) : formerPlace;
  if (place === undefined) return [];
  const level = others.filter((row) => held.get(row.id) === place);
  const tiedWith = level.filter((row) => row.place === place);

  if (mayPlace(before)) {
    const leftAlone = level.length === 1 ? tiedWith.map((row) => ({ ...row, tied: undefined })) : [];
    return [...leftAlone, ...shiftedPlaces(others, place + 1, -1)];
  }
  if (level.length === 0 || !after || after.place !== before.place) return [];
  if (!after.tied) return shiftedPlaces(others, place, 1);
  return [...tiedWith.map((row) => ({ ...row, tied: true })), ...shiftedPlaces(others, place + 1, 1)];
}
