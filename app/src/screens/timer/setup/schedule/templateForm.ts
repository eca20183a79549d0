import { eventFields } from '@tfr/contract';
import {
  addDays,
  disciplineOf,
  findById,
  GENDERS,
  type Day,
  type MeetEvent,
  type MeetView,
  type Session,
} from '@tfr/rules';
import { planTemplate, TEMPLATES, type PlannedEvent } from '@tfr/rules/programme';
import { sessionInstant } from '@tfr/rules/venue-time';
import { z } from 'zod';
import { formatDay } from '../../../../utils/dates';
import { dayOptions, nextOrder } from '../options';
import { clockTime } from './eventForm';

export const GENDER_CHOICES = ['both', ...GENDERS] as const;

export const templateForm = eventFields.pick({ sessionId: true, division: true }).extend({
  template: z.enum(TEMPLATES),
  genders: z.enum(GENDER_CHOICES),
  time: clockTime,
  /** The names of the events that the timer has unticked. */
  leftOut: z.array(z.string()),
});

type TemplateChoice = z.output<typeof templateForm>;

type IdFor = (key: string) => string;

/** The meet's sessions, and a new one, named after its weekday, for each day that has none. */
export function possibleSessions({ meet, sessions }: MeetView, idFor: IdFor): Session[] {
  const newSession = (day: Day): Session => ({
    id: idFor(day),
    day,
    name: formatDay(day, { weekday: 'long' }),
    order: 0,
  });
  return dayOptions(meet).flatMap(({ value: day }) => {
    const held = sessions.filter((session) => session.day === day);
    return held.length ? held : [newSession(day)];
  });
}

interface TemplateLine {
  event: PlannedEvent;
  parts: PlannedEvent[];
  /** The meet has this event already. */
  held: boolean;
}

const isSameEvent = (held: MeetEvent, planned: PlannedEvent): boolean =>
  held.round === 'final' &&
  held.kind === planned.kind &&
  held.gender === planned.gender &&
  held.division === planned.division &&
  disciplineOf(held).key === disciplineOf(planned).key;

export function templateLines(view: MeetView, choice: TemplateChoice, idFor: IdFor): TemplateLine[] {
  const sessions = possibleSessions(view, idFor);
  const first = findById(sessions, choice.sessionId);
  if (!first) return [];
  const second = sessions.find(({ day }) => day === addDays(first.day, 1));
  const slotIn = ({ id, day }: Session): { sessionId: string; startsAt: string } => ({
    sessionId: id,
    startsAt: sessionInstant(day, choice.time, view.meet.timeZone),
  });
  const planned = planTemplate(choice.template, {
    level: view.meet.level,
    genders: choice.genders === 'both' ? ['women', 'men'] : [choice.genders],
    division: choice.division,
    firstDay: slotIn(first),
    secondDay: second && slotIn(second),
    firstOrder: nextOrder(view.events),
    idFor,
  });
  return planned
    .filter((event) => !event.parentMultiId)
    .map((event) => ({
      event,
      parts: planned.filter((part) => part.parentMultiId === event.id),
      // Its own id is there after a save whose answer was lost, and then the save may be repeated.
      held: view.events.some((other) => other.id !== event.id && isSameEvent(other, event)),
    }));
}
