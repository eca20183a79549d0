// The one order of each list in a MeetView. Each is total, so a feed patch need not carry positions.
import { ascending, nullsLast } from '../util/compare';
import type { Entry, MeetEvent, RecordStandard, School, Session } from './entered';
import { RESULT_STATUSES, type ResultRow, type Standing, type XcTeam } from './view';

export const byId = (a: { id: string }, b: { id: string }): number => ascending(a.id, b.id);

export const sessionOrder = (a: Session, b: Session): number =>
  ascending(a.day, b.day) || a.order - b.order || byId(a, b);

export const scheduleOrder = (a: MeetEvent, b: MeetEvent): number =>
  ascending(a.scheduledAt, b.scheduledAt) || a.order - b.order || byId(a, b);

export const schoolOrder = (a: School, b: School): number => ascending(a.name, b.name) || byId(a, b);

export const recordOrder = (a: RecordStandard, b: RecordStandard): number =>
  ascending(a.eventName, b.eventName) || byId(a, b);

export const startListOrder = (a: Entry, b: Entry): number =>
  nullsLast(a.heat, b.heat) || nullsLast(a.lane, b.lane) || byId(a, b);

export const standingOrder = (a: Standing, b: Standing): number =>
  ascending(a.division ?? '', b.division ?? '') || b.points - a.points || ascending(a.schoolId, b.schoolId);

export const xcTeamOrder = (a: XcTeam, b: XcTeam): number =>
  nullsLast(a.place, b.place) || b.finishers - a.finishers || ascending(a.schoolId, b.schoolId);

/** Placed rows, then unplaced marks, then runners still on the course, then those with no result. */
export const resultOrder = (a: ResultRow, b: ResultRow): number =>
  nullsLast(a.place, b.place) ||
  (a.status === b.status ? 0 : RESULT_STATUSES.indexOf(a.status) - RESULT_STATUSES.indexOf(b.status)) ||
  (a.status === 'pending' ? courseOrder(a, b) : 0) ||
  a.seq - b.seq ||
  byId(a, b);

function courseOrder(a: ResultRow, b: ResultRow): number {
  const lastOfA = a.splits?.[a.splits.length - 1];
  const lastOfB = b.splits?.[b.splits.length - 1];
  return (lastOfB?.mile ?? 0) - (lastOfA?.mile ?? 0) || nullsLast(lastOfA?.elapsedSec, lastOfB?.elapsedSec);
}
