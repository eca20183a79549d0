// Deriving and checking results: for the server, and for previews on the timer's screens.
export * from './checks/check-places';
export * from './checks/check-publish';
export * from './checks/check-row';
export * from './checks/problem';
export * from './meet/derive-event';
export * from './meet/derive-meet';
export * from './model/typed-row';
export * from './multi/part-points';
export * from './status/event-status';
