// What every screen may need: the model, reading and showing marks, and groupings of published figures.
// Deriving official figures is in scoring.ts, which a spectator's bundle never loads.
export * from './cross-country/race-figures';
export * from './marks/discipline';
export * from './marks/mark';
export * from './marks/read-mark';
export { formatTime } from './marks/time';
export * from './marks/wind';
export * from './model/competitor';
export * from './model/entered';
export * from './model/order';
export * from './model/typed-row';
export * from './model/view';
export * from './multi/parts';
export * from './points/exact-sum';
export * from './points/scoring-events';
export * from './records/look-up';
export * from './reports/filter';
export * from './reports/medals';
export * from './reports/mvp';
export * from './reports/podium';
export * from './reports/sessions';
export * from './reports/team-score';
export * from './status/meet-status';
export * from './status/venue-day';
export * from './util/collections';
export * from './util/compare';
export * from './util/names';
