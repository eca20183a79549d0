import { disciplineOf } from '../marks/discipline';
import type { MeetEvent } from '../model/entered';

const roundsOf = (event: MeetEvent, events: MeetEvent[]): MeetEvent[] =>
  events.filter(
    (other) =>
      other.gender === event.gender &&
      other.division === event.division &&
      other.kind === event.kind &&
      disciplineOf(other).key === disciplineOf(event).key,
  );

/** The earlier rounds of an event, the latest first. */
export function earlierRounds(event: MeetEvent, events: MeetEvent[]): MeetEvent[] {
  const earlier = { prelim: [], semi: ['prelim'], final: ['semi', 'prelim'] }[event.round];
  const rounds = roundsOf(event, events);
  return earlier.flatMap((round) => rounds.filter((other) => other.round === round));
}

/** The final that a prelim or semi leads to. Of several, it is the first that does not come before it. */
export function finalOf(event: MeetEvent, events: MeetEvent[]): MeetEvent | undefined {
  if (event.round === 'final') return undefined;
  const finals = roundsOf(event, events).filter(({ round }) => round === 'final');
  return finals.find(({ scheduledAt }) => scheduledAt >= event.scheduledAt) ?? finals.at(-1);
}
