import type { EventStatus, Instant, MeetEvent } from '../model/entered';

export type StatusMove = 'publish' | 'unofficial' | 'reopen';

const MOVES: Record<StatusMove, { from: EventStatus[]; to: EventStatus }> = {
  publish: { from: ['scheduled', 'in_progress', 'unofficial'], to: 'official' },
  unofficial: { from: ['in_progress'], to: 'unofficial' },
  reopen: { from: ['official'], to: 'unofficial' },
};

/** The event after a timer's move: the same object when it is there already, null when it may not go. */
export function moveStatus(event: MeetEvent, move: StatusMove, now: Instant): MeetEvent | null {
  const { from, to } = MOVES[move];
  if (event.status === to) return event;
  if (!from.includes(event.status)) return null;
  if (to !== 'official') return { ...event, status: to };
  return event.publishedAt
    ? { ...event, status: to, correctedAt: now }
    : { ...event, status: to, publishedAt: now };
}

/** The first mark starts an event, and a part's first mark starts its multi. */
export const withFirstMark = (event: MeetEvent, now: Instant): MeetEvent =>
  event.status === 'scheduled' ? { ...event, status: 'in_progress', startedAt: now } : event;
