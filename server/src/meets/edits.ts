import {
  findById,
  groupBy,
  withItems,
  type Athlete,
  type EnteredMeet,
  type EnteredRow,
  type Entry,
  type Meet,
  type MeetEvent,
  type RecordStandard,
  type School,
  type Session,
} from '@tfr/rules';

export interface StoredRow extends EnteredRow {
  /** What a timing file last said of this row. It is never published, and outlives a timer's edits. */
  imported?: unknown;
}

/** What an import asked to have remembered, such as the school that a spelling means. It is never published. */
interface ImportNote {
  id: string;
  value: string;
}

export interface StoredMeet extends EnteredMeet {
  importNotes: ImportNote[];
  rows: Record<string, StoredRow[]>;
}

export interface Items {
  meet: Meet;
  sessions: Session;
  events: MeetEvent;
  schools: School;
  athletes: Athlete;
  records: RecordStandard;
  entries: Entry;
  rows: StoredRow;
  importNotes: ImportNote;
}

export type ItemKind = keyof Items;
export type EventList = 'entries' | 'rows';
export type MeetList = Exclude<ItemKind, EventList | 'meet' | 'importNotes'>;

/** One item's new value, or null to delete it. */
export type Edit = {
  [Kind in ItemKind]: { kind: Kind; id: string; eventId: string | null; value: Items[Kind] | null };
}[ItemKind];

export type StoredEdit = Edit & { version: number };

export const put = <Kind extends Exclude<ItemKind, EventList>>(kind: Kind, value: Items[Kind]): Edit =>
  ({ kind, id: value.id, eventId: null, value }) as Edit;

export const drop = (kind: MeetList, id: string): Edit => ({ kind, id, eventId: null, value: null });

export const putIn = <Kind extends EventList>(kind: Kind, eventId: string, value: Items[Kind]): Edit =>
  ({ kind, id: value.id, eventId, value }) as Edit;

export const dropFrom = (kind: EventList, eventId: string, id: string): Edit => ({
  kind,
  id,
  eventId,
  value: null,
});

export const isEventList = (kind: ItemKind): kind is EventList => kind === 'entries' || kind === 'rows';

export const emptyMeet = (meet: Meet): StoredMeet => ({
  meet,
  sessions: [],
  events: [],
  schools: [],
  athletes: [],
  records: [],
  entries: {},
  rows: {},
  importNotes: [],
});

type Item = Items[ItemKind];

/** The item that an edit would replace. */
export function findItem(stored: StoredMeet, { kind, id, eventId }: Edit): Item | undefined {
  if (kind === 'meet') return stored.meet;
  return findById<Item>(isEventList(kind) ? (stored[kind][eventId ?? ''] ?? []) : stored[kind], id);
}

/** Every list and item that the edits leave alone stays the same object, so that derivation reuses it. */
export function applyEdits(stored: StoredMeet, edits: Edit[]): StoredMeet {
  const next = { ...stored };
  for (const [kind, ofKind] of groupBy(edits, (edit) => edit.kind)) {
    if (kind === 'meet') {
      next.meet = ofKind.at(-1)?.value as Meet;
    } else if (isEventList(kind)) {
      const lists: Record<string, Item[]> = { ...stored[kind] };
      for (const [eventId, ofEvent] of groupBy(ofKind, (edit) => edit.eventId ?? '')) {
        const list = editList(lists[eventId] ?? [], ofEvent);
        if (list.length) lists[eventId] = list;
        else delete lists[eventId];
      }
      Object.assign(next, { [kind]: lists });
    } else {
      Object.assign(next, { [kind]: editList<Item>(stored[kind], ofKind) });
    }
  }
  return next;
}

export const editList = <T extends Item>(items: T[], edits: Edit[]): T[] =>
  withItems(items, new Map(edits.map(({ id, value }) => [id, value as T | null])));
