import type { EnteredRow, MeetEvent } from '@tfr/rules';
import { checkPlaces } from '@tfr/rules/scoring';
import { sharesARow } from '../../../../services/outbox/changes';
import type { RowChange, Save } from '../../../../services/outbox/model';

interface Holding {
  hold: boolean;
  joinIds: string[];
}

/**
 * Halfway through a swap or a typed tie, two rows have one place, which the server would refuse. Such
 * changes are held, and go with the one that makes the places hold. `rows` is the event with `changes` in it.
 */
export function holdingOf(
  event: MeetEvent,
  rows: EnteredRow[],
  changes: RowChange[],
  saves: Save[],
): Holding {
  const blamed = new Set(checkPlaces(event, rows).map(({ rowId }) => rowId));
  const isBlamed = ({ id }: RowChange): boolean => blamed.has(id);
  const held = saves.filter(({ stop }) => stop?.kind === 'held');
  const heldChanges = held.flatMap((save) => save.changes);
  const joinIds = held.map(({ id }) => id);

  if (changes.some(isBlamed)) return { hold: true, joinIds };
  if (!heldChanges.some(isBlamed)) return { hold: false, joinIds };
  const vacated = new Set(heldChanges.flatMap(({ before }) => before?.place ?? []));
  const leansOnThem =
    sharesARow({ changes }, { changes: heldChanges }) ||
    changes.some(({ after }) => vacated.has(after?.place ?? 0));
  return leansOnThem ? { hold: true, joinIds } : { hold: false, joinIds: [] };
}
