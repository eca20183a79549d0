import { daysBetween, findById, scheduleOrder, type Instant, type MeetEvent, type Session } from '@tfr/rules';
import { addVenueDays } from '@tfr/rules/venue-time';
import { invalid } from '../../refusal';
import { existing, type Change } from '../change';
import { put, type Edit, type StoredMeet } from '../edits';
import { movedTo } from './events';

const programmeOf = ({ events }: StoredMeet, sessionId: string): MeetEvent[] =>
  events.filter((event) => event.sessionId === sessionId).sort(scheduleOrder);

/** The named events trade slots among themselves; any others of the session keep theirs. */
export const reorderSession =
  (sessionId: string, eventIds: string[]): Change =>
  (stored) => {
    const slots = programmeOf(stored, existing(stored, 'sessions', sessionId).id);
    const waiting = eventIds.map((id, index) => {
      const event = slots.find((slot) => slot.id === id);
      if (!event) throw invalid(`eventIds.${index}`, 'That event is not in this session');
      if (eventIds.indexOf(id) < index) throw invalid(`eventIds.${index}`, `${event.name} is listed twice`);
      return event;
    });
    const firstOrder = Math.min(...slots.map(({ order }) => order));
    return slots.map((slot, index) => {
      const event = (eventIds.includes(slot.id) && waiting.shift()) || slot;
      return put('events', { ...movedTo(event, slot.scheduledAt, stored.meet), order: firstOrder + index });
    });
  };

export const delayFrom =
  (eventId: string, scheduledAt: Instant): Change =>
  (stored) => {
    const first = existing(stored, 'events', eventId);
    const delayMs = Date.parse(scheduledAt) - Date.parse(first.scheduledAt);
    const later = programmeOf(stored, first.sessionId).filter(
      (event) => scheduleOrder(event, first) > 0 && event.status === 'scheduled',
    );
    return [first, ...later].map((event) =>
      put(
        'events',
        movedTo(event, new Date(Date.parse(event.scheduledAt) + delayMs).toISOString(), stored.meet),
      ),
    );
  };

/** A session that moves to another day takes its events along, at the same times on the venue's clock. */
export function followSession({ id, day }: Session, stored: StoredMeet): Edit[] {
  const { meet, sessions } = stored;
  const days = daysBetween(findById(sessions, id)?.day ?? day, day);
  if (days === 0) return [];
  return programmeOf(stored, id).map((event) =>
    put('events', movedTo(event, addVenueDays(event.scheduledAt, days, meet.timeZone), meet)),
  );
}
