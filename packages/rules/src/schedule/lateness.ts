// How late a session runs. Only races tell: they follow one another on one track, whereas a field event runs
// alongside, and its first mark is often saved only when it is over.
import { disciplineOf, METRES_PER_MILE } from '../marks/discipline';
import type { Instant, MeetEvent } from '../model/entered';

const MINUTE_MS = 60_000;
const WINNING_METRES_PER_MINUTE = 330;
/** Lateness is an estimate, told in steps of this many minutes. Less than one step is on time. */
const STEP = 5;
/** A race that has had no mark for this long says more about the timer than about the track. */
const LONGEST_SILENCE = 120;
/** A move or a first mark further off than this is a new date, or results typed in afterwards. */
export const LONGEST_DELAY = 6 * 60;

export interface Lateness {
  /** Minutes behind the times that spectators first saw. */
  minutes: number;
  /** The part of that which the timer has not yet put into the schedule. */
  unannounced: number;
}

export const minutesBetween = (from: Instant, to: Instant): number =>
  (Date.parse(to) - Date.parse(from)) / MINUTE_MS;

/** About how long after the gun a race's first mark can exist. */
export function minutesToFinish(race: MeetEvent): number {
  const metres = race.distanceMiles ? race.distanceMiles * METRES_PER_MILE : disciplineOf(race).metres;
  return (metres ?? 0) / WINNING_METRES_PER_MINUTE;
}

const credible = (minutes: number): number => (minutes > 0 && minutes <= LONGEST_DELAY ? minutes : 0);
const inSteps = (minutes: number): number => (minutes < STEP ? 0 : Math.round(minutes / STEP) * STEP);

const putBackBy = ({ movedFrom, scheduledAt }: MeetEvent): number =>
  credible(minutesBetween(movedFrom ?? scheduledAt, scheduledAt));

const lateAt = (race: MeetEvent, firstMark: Instant): number =>
  minutesBetween(race.scheduledAt, firstMark) - minutesToFinish(race);

/** Of one session's races in order, those still to run. One that is past its time and has been overtaken is not. */
export function racesToCome(races: MeetEvent[], now: Instant): MeetEvent[] {
  const lastBegun = races.findLastIndex(({ status }) => status !== 'scheduled');
  return races.filter(
    (race, index) => race.status === 'scheduled' && (index > lastBegun || race.scheduledAt > now),
  );
}

/** From one session's races in order: how the last one started, how long the next is overdue, and the timer's moves. */
export function sessionLateness(races: MeetEvent[], now: Instant): Lateness {
  const toCome = racesToCome(races, now);
  const [next] = toCome;
  if (!next) return { minutes: 0, unannounced: 0 };

  // Two races that swap places delay nothing, so only a move that all the rest share counts.
  const announced = Math.min(...toCome.map(putBackBy));
  const last = races.slice(0, races.indexOf(next)).findLast(({ startedAt }) => startedAt);
  const announcedSince = last ? Math.max(0, announced - putBackBy(last)) : 0;
  const carried = last?.startedAt ? Math.max(0, credible(lateAt(last, last.startedAt)) - announcedSince) : 0;
  const overdue = lateAt(next, now);
  if (overdue - carried > LONGEST_SILENCE) return { minutes: 0, unannounced: 0 };

  const unannounced = inSteps(Math.max(carried, overdue));
  return { minutes: Math.round(announced) + unannounced, unannounced };
}
