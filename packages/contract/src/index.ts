// This loads zod. A spectator's screens import only types from here, and code from ./client, ./feed and ./limits.
export * from './routes';
export * from './routes/auth';
export type { ImportChoices, ImportPreview, ImportQuestion, PreviewLine } from './routes/files';
export type { HistoryStep } from './routes/results';
export type { Route, RouteTable } from './routes/route';
export * as fields from './schemas/fields';
export * from './schemas/rows';
export * from './schemas/setup';
export * as views from './schemas/views';
export type { ErrorAnswer, MeetSummary } from './schemas/views';
