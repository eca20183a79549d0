export * from './days';
export * from './entrants';
export * from './lateness';
export * from './now';
export * from './rounds';
