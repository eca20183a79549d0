import type { ParsedBody } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import { addDays, daysBetween, type Instant, type Meet, type MeetView } from '@tfr/rules';
import { addVenueDays } from '@tfr/rules/venue-time';
import { invalid, refuseFaults } from '../../refusal';
import type { Change } from '../change';
import { put } from '../edits';
import { checkSession, putSetup } from './setup-items';

/** Moving both dates alike takes the schedule along, and a new time zone keeps its times on the venue's clock. */
export const editMeet =
  (fields: ParsedBody<'PUT /meets/:id'>): Change =>
  (stored) => {
    const old = stored.meet;
    const meet = { ...old, ...fields, id: old.id };
    checkDates(meet);

    const startMove = daysBetween(old.startDate, meet.startDate);
    const days = startMove === daysBetween(old.endDate, meet.endDate) ? startMove : 0;
    const sessions = stored.sessions.map((session) => ({ ...session, day: addDays(session.day, days) }));
    refuseFaults(
      sessions.flatMap((session) =>
        checkSession(session, meet).map(({ message }) => ({
          path: session.day < meet.startDate ? 'startDate' : 'endDate',
          subject: `The session ${session.name}`,
          message,
        })),
      ),
    );
    if (days === 0 && meet.timeZone === old.timeZone) return [put('meet', meet)];

    const move = (instant: Instant): Instant => addVenueDays(instant, days, old.timeZone, meet.timeZone);
    return [
      put('meet', meet),
      ...sessions.map((session) => put('sessions', session)),
      ...stored.events.map((event) =>
        put('events', {
          ...event,
          scheduledAt: move(event.scheduledAt),
          movedFrom: event.movedFrom && move(event.movedFrom),
        }),
      ),
    ];
  };

/** The fields of a copy of `source`, and the changes that fill it. Athletes and results are last year's. */
export function copyOf(
  source: MeetView,
  { id, name, startDate }: Pick<Meet, 'id' | 'name' | 'startDate'>,
  newId: () => string,
): { meet: Meet; changes: Change[] } {
  const { status: _status, ...fields } = source.meet;
  const days = daysBetween(fields.startDate, startDate);
  const meet = { ...fields, id, name, startDate, endDate: addDays(fields.endDate, days) };
  checkDates(meet);
  const ids = new Map([...source.sessions, ...source.events].map((item) => [item.id, newId()]));
  const idFor = (old: string): string => ids.get(old) ?? old;

  const changes = putSetup({
    sessions: source.sessions.map((session) => ({
      ...session,
      id: idFor(session.id),
      day: addDays(session.day, days),
    })),
    events: source.events.map((event) => ({
      ...event,
      id: idFor(event.id),
      sessionId: idFor(event.sessionId),
      parentMultiId: event.parentMultiId && idFor(event.parentMultiId),
      scheduledAt: addVenueDays(event.scheduledAt, days, fields.timeZone),
    })),
    schools: source.schools.map((school) => ({ ...school, id: newId() })),
    records: source.records.map(({ entered: _entered, ...record }) => ({
      ...record,
      id: newId(),
      holder: record.holder.slice(0, LIMITS.nameLength),
    })),
  });
  return { meet, changes };
}

function checkDates({ startDate, endDate }: Meet): void {
  if (startDate < '1900' || startDate >= '2200') throw invalid('startDate', 'The year must be 1900 to 2199');
  if (endDate < startDate) throw invalid('endDate', 'A meet cannot end before it starts');
  if (daysBetween(startDate, endDate) >= LIMITS.daysPerMeet) {
    throw invalid('endDate', `A meet lasts at most ${LIMITS.daysPerMeet} days`);
  }
}
