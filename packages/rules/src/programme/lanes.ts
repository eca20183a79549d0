import { disciplineOf } from '../marks/discipline';
import type { Entry, MeetEvent } from '../model/entered';

export type Position = Required<Pick<Entry, 'heat' | 'lane'>>;

export const USUAL_LANES = 8;

/** Sprints, hurdles and relays up to the 4x400m start in lanes. */
export function startsInLanes(event: Pick<MeetEvent, 'name' | 'kind' | 'relay'>): boolean {
  const { metres = Infinity } = disciplineOf(event);
  return event.kind !== 'xc' && metres <= (event.relay ? 1600 : 400);
}

/** From the middle of the track outwards: 4, 5, 3, 6, 2, 7, 1, 8. */
export function preferredLanes(laneCount: number): number[] {
  const middle = Math.ceil(laneCount / 2);
  return Array.from({ length: laneCount }, (_, seed) => middle + (seed % 2 ? (seed + 1) / 2 : -seed / 2));
}

/**
 * A heat and lane for each seed, best first. Qualifying heats are made equally strong, by zigzag; a final too
 * large for the track is run in sections, the fastest last.
 */
export function seedPositions(count: number, laneCount: number, isFinal: boolean): Position[] {
  const heats = Math.ceil(count / laneCount);
  const lanes = preferredLanes(laneCount);
  const perSection = Math.ceil(count / heats);
  return Array.from({ length: count }, (_, seed) => {
    if (isFinal) return { heat: heats - Math.floor(seed / perSection), lane: lanes[seed % perSection] ?? 0 };
    const [sweep, step] = [Math.floor(seed / heats), seed % heats];
    return { heat: sweep % 2 ? heats - step : step + 1, lane: lanes[sweep] ?? 0 };
  });
}

/** The lane after the last one in use, or the first of a new heat. */
export function nextPosition(last: Position | undefined, laneCount: number): Position {
  if (!last) return { heat: 1, lane: 1 };
  return last.lane < laneCount ? { heat: last.heat, lane: last.lane + 1 } : { heat: last.heat + 1, lane: 1 };
}
