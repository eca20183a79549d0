import type { ResultStatus } from '../model/view';

export type Measure = 'time' | 'distance' | 'points';

/**
 * Marks are held as integers, because 2.03 * 100 is not 203: times in microseconds and distances in
 * micrometres, which divide a quarter inch exactly.
 */
export const MICRO = 1_000_000;

export interface Mark {
  status: ResultStatus;
  /** The official mark in the unit and precision it was entered in, or a label such as DNF. */
  text: string;
  /** The rounded, official mark in millionths. Null for a label. */
  official: number | null;
  /** Before rounding; it orders equal times. */
  exact: number | null;
  handTimed?: boolean;
}

export interface UnreadableMark {
  problem: string;
}

export const isUnreadable = (reading: Mark | UnreadableMark): reading is UnreadableMark =>
  'problem' in reading;

/** Negative when `a` is the better mark. */
export const betterFirst = (measure: Measure, a: number, b: number): number =>
  measure === 'time' ? a - b : b - a;

/** "12" and "34" as 12.34, in millionths. */
export const millionths = (whole: string, decimals = ''): number =>
  Number(whole) * MICRO + Number(decimals.padEnd(6, '0'));
