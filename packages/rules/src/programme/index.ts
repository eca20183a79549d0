export * from './advancement';
export * from './contests';
export * from './lanes';
export { PROGRAMMES } from './running-orders';
export * from './scoring-presets';
export * from './templates';
