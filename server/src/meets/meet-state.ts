import type { MeetSnapshot } from '@tfr/contract/feed';
import { groupBy, venueDay, type Meet } from '@tfr/rules';
import { deriveMeet } from '@tfr/rules/scoring';
import {
  applyEdits,
  emptyMeet,
  isEventList,
  type EventList,
  type StoredEdit,
  type StoredMeet,
} from './edits';

/** By event id, then by item id: the version that last changed an entry or row, or deleted it. */
export type ItemVersions = Record<EventList, Record<string, ReadonlyMap<string, number>>>;

/** One version of a meet. It never changes; the next version shares all that it can with it. */
export interface MeetState {
  id: string;
  ownerId: string;
  version: number;
  entered: StoredMeet;
  itemVersions: ItemVersions;
  view: MeetSnapshot;
}

// The day of the last change, not the clock's, so that a version looks the same on every process.
const dayOf = (meet: Meet): string => venueDay(Date.parse(meet.updatedAt), meet.timeZone);

export function emptyState(meet: Meet, ownerId: string, version: number): MeetState {
  const entered = emptyMeet(meet);
  const view = { version, ...deriveMeet(entered, dayOf(meet)).view };
  return { id: meet.id, ownerId, version, entered, itemVersions: { entries: {}, rows: {} }, view };
}

export function nextState(state: MeetState, edits: StoredEdit[], version: number): MeetState {
  const entered = applyEdits(state.entered, edits);
  const view = { version, ...deriveMeet(entered, dayOf(entered.meet), state).view };
  return { ...state, version, entered, itemVersions: noteVersions(state.itemVersions, edits), view };
}

/** Its last day has ended since it last changed, so it is due a version that says "final". */
export const isOverdue = ({ view: { meet } }: MeetState, nowMs: number): boolean =>
  (meet.status === 'upcoming' || meet.status === 'live') &&
  // No venue's day ends before that day starts in UTC, and this test is far cheaper than the next.
  nowMs > Date.parse(meet.endDate) &&
  venueDay(nowMs, meet.timeZone) > meet.endDate;

function noteVersions(known: ItemVersions, edits: StoredEdit[]): ItemVersions {
  const next = { ...known };
  for (const [kind, ofKind] of groupBy(edits, (edit) => edit.kind)) {
    if (!isEventList(kind)) continue;
    next[kind] = { ...known[kind] };
    for (const [eventId, ofEvent] of groupBy(ofKind, (edit) => edit.eventId ?? '')) {
      const versions = new Map(known[kind][eventId]);
      for (const { id, version } of ofEvent) versions.set(id, version);
      next[kind][eventId] = versions;
    }
  }
  return next;
}
