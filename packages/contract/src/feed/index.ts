// Loads no zod, so that a spectator's bundle can import it.
export { diffMeet, patchMeet } from './meet-patch';
export * from './messages';
export * from './version';
