import type { ErrorAnswer } from '@tfr/contract';
import { ApiError } from '@tfr/contract/client';
import { asTyped, competitorKey, type TypedRow } from '@tfr/rules';
import { combine, essentials, lineOf, replay, saysTheSame, sharesARow } from './changes';
import type { Save, Stop } from './model';

// Sign in again, wait, slow down: none of these is a verdict on the rows.
const TRY_AGAIN = [401, 408, 429];

export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500 && !TRY_AGAIN.includes(error.status);

/** The save after the server turned it down: stopped, or set to go again where nobody else changed its rows. */
export function afterRefusal(save: Save, answer: ErrorAnswer): Save {
  const { version, code, message } = answer;
  const refused: Save = { ...save, stop: { kind: 'refused', message, official: code === 'official' } };
  if (code !== 'clash' || version === undefined) return refused;

  const stored = (answer.rows ?? []).map((row) => essentials(asTyped(row)));
  const theirs: Record<string, TypedRow | null> = {};
  const changes = save.changes.filter((change) => {
    const row =
      stored.find(({ id }) => id === change.id) ??
      stored.find((each) => competitorKey(each) === lineOf(change));
    if (!row && !answer.deletedIds?.includes(change.id)) return true;
    // Another device typed the very same row, under an id of its own.
    if (saysTheSame(row ?? null, change.after)) return false;
    // Stored just as the timer saw it: the newer version is this timer's own earlier save.
    const isAsSeen = saysTheSame(row ?? null, change.before) && (!row || row.id === change.id);
    if (!isAsSeen) theirs[change.id] = row ?? null;
    return true;
  });

  if (Object.keys(theirs).length) return { ...save, changes, stop: { kind: 'clash', theirs, version } };
  const isNoFurther =
    changes.length === save.changes.length && changes.every((each) => each.baseVersion >= version);
  return isNoFurther
    ? refused
    : { ...save, changes: changes.map((each) => ({ ...each, baseVersion: version })) };
}

/** The timer's edits laid over the rows that they clashed with. */
export function overruling(save: Save, { theirs, version }: Extract<Stop, { kind: 'clash' }>): Save {
  const changes = save.changes.map((change) => {
    const row = theirs[change.id];
    const over =
      row === undefined ? change : { id: row?.id ?? change.id, before: row, after: replay(change, row) };
    return { ...over, baseVersion: version };
  });
  return { ...save, changes, stop: undefined };
}

/** Later saves of a refused save's rows cannot go without it, and may be what mends it. */
export function followersOf(refused: Save, later: Save[]): Save[] {
  const group = [refused];
  for (const save of later) if (group.some((member) => sharesARow(member, save))) group.push(save);
  return group.slice(1);
}

/** The saves as one, in the place of the last. */
export const joined = (earlier: Save[], last: Save): Save => ({
  ...last,
  changes: combine([...earlier, last].flatMap((save) => save.changes)),
});
