// Which saves may pass one that cannot go yet.
import { competitorKey, type TypedRow } from '@tfr/rules';
import { sharesARow } from './changes';
import { isWaiting, type RowChange, type Save } from './model';

const rowsOf = ({ before, after }: RowChange): TypedRow[] => [before, after].flatMap((row) => row ?? []);

export const hasInsert = ({ changes }: Save): boolean => changes.some(({ insert }) => insert);

/** What a save changes, and what it counts on being as the timer saw it. */
function footprintOf(save: Save): { changes: string[]; countsOn: unknown[] } {
  const { schools = [], athletes = [] } = save.newcomers ?? {};
  const rows = save.changes.flatMap(rowsOf);
  const inEvent = (what: string | number): string => `${save.eventId}/${what}`;
  // With no typed place, equal times in a chute are placed in the order they arrive.
  const own = rows.flatMap((row) => [competitorKey(row), row.place ?? (row.markText || row.id)].map(inEvent));
  const hasPlace = rows.some(({ place }) => place);
  const movesPlaces = hasInsert(save) || rows.some(({ place, tied }) => place && tied);
  const [anyPlace, everyPlace] = [inEvent('any place'), inEvent('every place')];
  return {
    changes: [
      ...own,
      ...(hasPlace ? [anyPlace] : []),
      ...(movesPlaces ? [everyPlace] : []),
      ...[...schools, ...athletes].map(({ id }) => id),
    ],
    countsOn: [
      ...own,
      ...(hasPlace ? [everyPlace] : []),
      ...(movesPlaces ? [anyPlace] : []),
      ...rows.flatMap(({ athleteId, relay }) => [athleteId, relay?.schoolId, ...(relay?.athleteIds ?? [])]),
      ...athletes.map(({ schoolId }) => schoolId),
    ],
  };
}

/** The waiting saves that neither are stuck nor depend on one that is. `unsent` is in order. */
export function freeToGo(unsent: Save[], isStuck: (save: Save) => boolean): Save[] {
  const unsettled = new Set<unknown>();
  return unsent.filter((save) => {
    const { changes, countsOn } = footprintOf(save);
    // Other stopped saves hold nothing back, since a later edit may be what mends them.
    const holdsBack = save.stop
      ? !!save.newcomers || hasInsert(save)
      : isStuck(save) || countsOn.some((key) => unsettled.has(key));
    if (holdsBack) for (const key of changes) unsettled.add(key);
    return !holdsBack && isWaiting(save);
  });
}

/** A later edit of the same rows that `save` can move up to, without passing a save that depends on it. */
export function nextEditOf(save: Save, later: Save[]): Save[] {
  const changed = new Set<unknown>(footprintOf(save).changes);
  const next = later.find((each) => footprintOf(each).countsOn.some((key) => changed.has(key)));
  return next && sharesARow(save, next) ? [next] : [];
}
