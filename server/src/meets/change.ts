import { findById, type Instant } from '@tfr/rules';
import { notFound } from '../refusal';
import type { Edit, Items, MeetList, StoredMeet } from './edits';
import type { ItemVersions } from './meet-state';

export interface ChangeContext {
  now: Instant;
  /** The timer has agreed to change official figures, or to delete results. */
  confirmed: boolean;
  itemVersions: ItemVersions;
  newId: () => string;
}

/**
 * What a request does to a meet: the edits that it makes, or a thrown Refusal. Edits that alter nothing are
 * dropped later. Several changes may share one transaction, each seeing the meet as the one before left it.
 */
export type Change = (stored: StoredMeet, context: ChangeContext) => Edit[];

export const ITEM_NAMES = {
  meet: 'meet',
  sessions: 'session',
  events: 'event',
  schools: 'school',
  athletes: 'athlete',
  records: 'record standard',
  entries: 'entry',
  rows: 'result',
  importNotes: 'import note',
} as const;

export function existing<Kind extends MeetList>(stored: StoredMeet, kind: Kind, id: string): Items[Kind] {
  const item = findById(stored[kind] as Items[Kind][], id);
  if (!item) throw notFound(ITEM_NAMES[kind]);
  return item;
}

/** Whether any of these items changed after the version that a request was based on. */
export const changedSince = (
  versions: ReadonlyMap<string, number> | undefined,
  baseVersion: number | undefined,
): boolean =>
  baseVersion !== undefined && [...(versions?.values() ?? [])].some((version) => version > baseVersion);
