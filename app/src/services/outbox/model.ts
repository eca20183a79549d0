import type { Athlete, School, TypedRow } from '@tfr/rules';

/** Raise it when a stored Save or Draft changes shape. Items in another format are left as they are. */
export const STORED_FORMAT = 1;

export interface RowChange {
  id: string;
  /** The row as the timer saw it; null for a new one. */
  before: TypedRow | null;
  /** Null deletes it. */
  after: TypedRow | null;
  /** The event's version when the timer saw `before`. */
  baseVersion: number;
  /** A new row that pushes typed places down from its own. */
  insert?: boolean;
}

/** Why a save waits for the timer, and not for the network. */
export type Stop =
  /** Its places do not hold yet, as halfway through a swap. */
  | { kind: 'held' }
  | { kind: 'refused'; message: string; official: boolean }
  /** `theirs` holds the stored row for each change that clashes; null where it was deleted. */
  | { kind: 'clash'; theirs: Record<string, TypedRow | null>; version: number };

export interface Newcomers {
  /** The server gives each its abbreviation and colour. */
  schools: Pick<School, 'id' | 'name'>[];
  athletes: Athlete[];
}

interface OfEvent {
  id: string;
  meetId: string;
  eventId: string;
}

/** Changes that the server takes together or not at all. */
export interface Save extends OfEvent {
  /** The time it was made, in milliseconds, and always later than the saves before it. */
  order: number;
  changes: RowChange[];
  /** Added on the spot. Such a save has no changes. */
  newcomers?: Newcomers;
  stop?: Stop;
  /** The server fails on this save, with these words if it gave any. It is still tried again by itself. */
  failure?: { message?: string };
  /** Set once the server has it. It is kept until the phone's copy of the meet reaches this version. */
  savedVersion?: number;
}

/** What is typed but is no save yet. */
export interface Draft extends OfEvent {
  fields: Record<string, string>;
  /** The line that the text belongs to. Such a draft counts as an unsent row. */
  line?: string;
  /** A row with nothing to save yet, such as an athlete just put on the sheet. */
  blank?: TypedRow;
  /** The row and the event's version when typing began, so that a change made meanwhile is a clash. */
  began?: { row: TypedRow; baseVersion: number };
}

export interface OutboxState {
  /** In order. */
  saves: Save[];
  drafts: Record<string, Draft>;
  /** Whether the device has been read. */
  ready: boolean;
  /** Something could not be written to the device, or read from it. */
  deviceFailed: boolean;
}

export const EMPTY_OUTBOX: OutboxState = {
  saves: [],
  drafts: {},
  ready: false,
  deviceFailed: false,
};

export const isUnsent = (save: Save): boolean => save.savedVersion === undefined;
export const isWaiting = (save: Save): boolean => isUnsent(save) && !save.stop;
export const isInTrouble = (save: Save): boolean => !!(save.stop ?? save.failure);
