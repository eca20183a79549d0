import { eventFields } from '@tfr/contract';
import { measureOfDiscipline, plainWords, readDiscipline, type MeetView } from '@tfr/rules';
import { milesOf } from '@tfr/rules/programme';
import { addMinutes, venueClock, type ClockTime } from '@tfr/rules/venue-time';
import { z } from 'zod';

export const clockTime = z.iso.time({ precision: -1 });

export const eventForm = eventFields.omit({ scheduledAt: true, order: true }).extend({ time: clockTime });

export type TypedEvent = z.input<typeof eventForm>;
export type ParsedEvent = z.output<typeof eventForm>;

const FIRST_START: ClockTime = '09:00';
const MINUTES_BETWEEN_EVENTS = 10;

/** Just after the last event of a session. */
export function nextFreeTime({ meet, events }: MeetView, sessionId: string | undefined): ClockTime {
  const last = events.filter((event) => event.sessionId === sessionId).at(-1);
  return last ? timeAfter(last.scheduledAt, meet.timeZone) : FIRST_START;
}

export const timeAfter = (start: string, timeZone: string): ClockTime =>
  venueClock(addMinutes(start, MINUTES_BETWEEN_EVENTS), timeZone).time;

type Guess = Partial<Pick<TypedEvent, 'gender' | 'kind' | 'relay' | 'round' | 'distanceMiles'>>;

/** What an event's name says about its other fields. */
export function guessFromName(name: string): Guess {
  const says = (pattern: RegExp): boolean => plainWords(name).some((word) => pattern.test(word));
  const discipline = readDiscipline(name);
  const { family, metres } = discipline;
  const isCourse = family === 'cross_country' || (family === 'run' && says(/^\d+k$/));
  const kinds = { time: 'track', distance: 'field', points: 'multi' } as const;
  const genders = [
    says(/^(women|girl)s?$/) && 'women',
    says(/^(men|boy)s?$/) && 'men',
    says(/^mixed$/) && 'mixed',
  ] as const;
  return {
    gender: genders.find(Boolean) || undefined,
    kind: isCourse ? 'xc' : kinds[measureOfDiscipline(discipline)],
    relay: family === 'relay',
    round: says(/^prelim/) ? 'prelim' : says(/^semi/) ? 'semi' : 'final',
    distanceMiles: metres && metres >= 1000 ? milesOf(metres) : null,
  };
}
