import type { MeetEvent } from '../model/entered';
import { disciplineOf } from './discipline';

const LEGAL_WIND = 2;
const LONGEST_WIND_RACE_METRES = 200;

/** Wind counts only in races up to 200m and in the long and triple jumps. */
export function windCounts(event: Pick<MeetEvent, 'name'>): boolean {
  const { family, metres = Infinity } = disciplineOf(event);
  if (family === 'run' || family === 'hurdles') return metres <= LONGEST_WIND_RACE_METRES;
  return family === 'horizontal_jump';
}

export const isWindAided = (event: Pick<MeetEvent, 'name'>, wind: number | undefined): boolean =>
  wind !== undefined && wind > LEGAL_WIND && windCounts(event);

/** Readings round up to the tenth: +2.03 is +2.1. */
export function formatWind(wind: number): string {
  const tenths = Math.ceil(Math.round(wind * 100) / 10);
  return `${tenths < 0 ? '-' : '+'}${(Math.abs(tenths) / 10).toFixed(1)}`;
}

/** The mark as results print it: "10.41w" when wind-aided. */
export const markLabel = (row: { markText: string; windAided?: boolean }): string =>
  row.windAided ? `${row.markText}w` : row.markText;
