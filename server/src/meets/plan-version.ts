import { findById, type Instant } from '@tfr/rules';
import { dequal } from 'dequal';
import { randomUUID } from 'node:crypto';
import { conflict, listOf } from '../refusal';
import type { Change, ChangeContext } from './change';
import { applyEdits, findItem, put, type Edit, type StoredEdit, type StoredMeet } from './edits';
import { checkLimits } from './limits';
import { nextState, type MeetState } from './meet-state';
import { eventsWithAlteredFigures } from './official-figures';

export interface PlanOptions {
  now: Instant;
  confirmed?: boolean;
  /** Make a version even if no item changes. */
  always?: boolean;
}

export interface PlannedVersion {
  state: MeetState;
  edits: StoredEdit[];
}

/** The version that these changes lead to, checked and derived but not stored. Null if they alter nothing. */
export function planVersion(
  before: MeetState,
  changes: Change[],
  options: PlanOptions,
): PlannedVersion | null {
  const { now, confirmed = false, always } = options;
  const context = { now, confirmed, itemVersions: before.itemVersions, newId: randomUUID };
  const { stored, edits } = runChanges(before.entered, changes, context);
  if (!edits.length && !always) return null;
  checkLimits(stored);

  const planned = stamp(before, stored, edits, now);
  const altered = eventsWithAlteredFigures(before.view, planned.state.view);
  if (!altered.length) return planned;
  if (!confirmed) {
    const names = listOf(altered.map((event) => event.name));
    throw conflict(
      'needs_confirmation',
      `This changes official figures in ${names}, to be shown as corrected`,
    );
  }
  const corrections = altered.map((event) => put('events', { ...event, correctedAt: now }));
  return stamp(before, applyEdits(stored, corrections), [...edits, ...corrections], now);
}

function runChanges(
  original: StoredMeet,
  changes: Change[],
  context: ChangeContext,
): { stored: StoredMeet; edits: Edit[] } {
  let stored = original;
  const made = changes.flatMap((change) => {
    const edits = change(stored, context);
    stored = applyEdits(stored, edits);
    return edits;
  });
  const edits = lastPerItem(made).filter((edit) => !dequal(edit.value, findItem(original, edit) ?? null));
  return { stored, edits };
}

const lastPerItem = (edits: Edit[]): Edit[] => [
  ...new Map(edits.map((edit) => [`${edit.kind}/${edit.eventId}/${edit.id}`, edit])).values(),
];

/** Adds what every version changes: the meet's time, and the version of each event that was touched. */
function stamp(before: MeetState, stored: StoredMeet, changed: Edit[], now: Instant): PlannedVersion {
  const version = before.version + 1;
  const touched = new Set(changed.map((edit) => (edit.kind === 'events' ? edit.id : edit.eventId)));
  const events = [...touched].flatMap((id) => findById(stored.events, id) ?? []);
  const isRestamped = ({ kind, value }: Edit): boolean =>
    kind === 'meet' || (kind === 'events' && value !== null);
  const edits = [
    ...changed.filter((edit) => !isRestamped(edit)),
    ...events.map((event) => put('events', { ...event, version })),
    put('meet', { ...stored.meet, updatedAt: now }),
  ].map((edit) => ({ version, ...edit }));
  return { state: nextState(before, edits, version), edits };
}
