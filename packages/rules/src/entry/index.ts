// The timer's desk: reading a keypad, moving places, and finding competitors.
export { bestAttempt } from '../marks/attempts';
export * from './finding';
export * from './keyed-mark';
export * from './keyed-wind';
export * from './moving-places';
export * from './ties';
