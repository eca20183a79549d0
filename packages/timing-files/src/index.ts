export { describeFile } from './describe';
export * from './model';
export { checkFileSize, readTimingFile, readTimingText } from './read-file';
export type { LineProblem } from './text/problems';
export { resultsCsv, teamScoresCsv } from './table/write';
export { planImport, type ImportPlan } from './import';
export { deletionNotes } from './import/hand-edits';
