import type { ErrorAnswer } from '@tfr/contract';
import { ApiError } from '@tfr/contract/client';
import { asTyped, competitorKey, type TypedRow } from '@tfr/rules';
import { isUnreachable } from '../api/errors';
import { combine, essentials, lineOf, replay, saysTheSame, sharesARow } from './changes';
import type { Save, Stop } from './model';
import { hasInsert, nextEditOf } from './order';

// Sign in again, wait, slow down: none of these is a verdict on the rows.
const TRY_AGAIN = [401, 408, 429];

export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500 && !TRY_AGAIN.includes(error.status);

export const isServerFault = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status >= 500 && !isUnreachable(error);

interface Aftermath {
  outcome: Save;
  /** Later edits of the same rows. They may be what mends the save, so it goes again as one with them. */
  menders: Save[];
}

export function refused(save: Save, later: Save[], { answer }: ApiError): Aftermath {
  const outcome = afterRefusal({ ...save, failure: undefined }, answer);
  return { outcome, menders: outcome.stop ? followersOf(save, later) : [] };
}

export function failed(save: Save, later: Save[], error: unknown): Aftermath {
  // After silence the save may be stored, and joined to a later edit it would clash with itself.
  if (!isServerFault(error)) return { outcome: { ...save, failure: {} }, menders: [] };
  return {
    outcome: { ...save, failure: { message: error.message } },
    menders: nextEditOf(save, later),
  };
}

/** Stopped, or set to go again where nobody else changed its rows. */
function afterRefusal(save: Save, answer: ErrorAnswer): Save {
  const { version, code, message } = answer;
  const stopped: Save = { ...save, stop: { kind: 'refused', message, official: code === 'official' } };
  if (code !== 'clash' || version === undefined) return stopped;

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
    ? stopped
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

export function followersOf(first: Save, later: Save[]): Save[] {
  // The places in later saves count on the room that an insert makes, so it must stay ahead of them.
  if (hasInsert(first)) return nextEditOf(first, later);
  const group = [first];
  for (const save of later) if (group.some((member) => sharesARow(member, save))) group.push(save);
  return group.slice(1);
}

/** The saves as one, in the place of the last. */
export const joined = (earlier: Save[], last: Save): Save => ({
  ...last,
  changes: combine([...earlier, last].flatMap((save) => save.changes)),
});
