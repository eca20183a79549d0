import { eventFields } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import { scheduleOrder, sessionOrder, venueDay, type MeetEvent, type Round, type Session } from '@tfr/rules';
import { venueInstant } from '@tfr/rules/venue-time';
import { FileRefused } from '../model';
import { eventLabel, traitsOf, type Wanted } from './event-traits';
import { checked, type ImportInput, type Planning } from './planning';

const FIRST_START = '09:00';
const NOT_BEGUN = {
  movedFrom: null,
  status: 'scheduled',
  startedAt: null,
  publishedAt: null,
  correctedAt: null,
  version: 0,
} as const;

interface Place {
  session: Session;
  round: Round;
  /** Another round of the same event, whose name it shares. */
  otherRound?: MeetEvent;
}

/** No file says when its events are, so a new one starts with its session's last. */
export function newEvent(
  planning: Planning,
  events: MeetEvent[],
  wanted: Wanted,
  { session, round, otherRound }: Place,
): MeetEvent {
  const {
    meet: { meet },
    file,
    newId,
  } = planning.input;
  if (events.length >= LIMITS.eventsPerMeet)
    throw new FileRefused(`A meet holds at most ${LIMITS.eventsPerMeet} events`);
  const last = events
    .filter(({ sessionId }) => sessionId === session.id)
    .sort(scheduleOrder)
    .at(-1);
  const fields = checked(eventFields, {
    ...traitsOf(wanted, file.format, events),
    ...(otherRound && { name: otherRound.name, division: otherRound.division }),
    gender: wanted.gender ?? otherRound?.gender ?? 'mixed',
    round,
    sessionId: session.id,
    order: (last?.order ?? 0) + 1,
    scheduledAt: last?.scheduledAt ?? venueInstant(session.day, FIRST_START, meet.timeZone),
  });
  const event = { id: newId(), meetId: meet.id, ...fields, ...NOT_BEGUN };
  const isUnscored = !event.scoring && round === 'final' && !wanted.parent;
  planning.remember(`scoring|${event.id}`, String(event.scoring));
  planning.tell('added', 'event', isUnscored ? 'New event, not scored' : 'New event', eventLabel(event));
  return event;
}

/** Today's last session, or else the meet's first. A meet with none gets one, in `added`. */
export function sessionFor({ meet: { meet, sessions }, now, newId }: ImportInput, added: Session[]): Session {
  const today = venueDay(Date.parse(now), meet.timeZone);
  const inOrder = [...sessions, ...added].sort(sessionOrder);
  const session = inOrder.findLast(({ day }) => day === today) ?? inOrder[0];
  if (session) return session;
  const first = { id: newId(), day: meet.startDate, name: 'Main session', order: 0 };
  added.push(first);
  return first;
}
