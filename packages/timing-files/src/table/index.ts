// Reads a CSV file's text, or rows pasted from a spreadsheet. It imports nothing from Node, so it runs on a phone.
import { readEach, type LineProblem } from '../text/problems';
import type { Column } from './columns';
import { findTable, type TableLine } from './find-table';
import type { TableKind } from './guess-layout';
import { entryLine, resultLine, rosterLine, schoolLine } from './rows';
import type { EntryLine, ResultLine, RosterLine, SchoolLine } from './rows';

export { resultsCsv, teamScoresCsv } from './write';
export type { Column, EntryLine, LineProblem, ResultLine, RosterLine, SchoolLine };

export interface Table<Row> {
  rows: Row[];
  problems: LineProblem[];
  /** The columns that were found. Without headings they are a guess, so show the rows before saving them. */
  columns: Column[];
  hasHeadings: boolean;
  /** The lines above the headings. */
  titles: string[];
}

function readTable<Row>(text: string, kind: TableKind, readLine: (line: TableLine) => Row): Table<Row> {
  const { layout, hasHeadings, titles, lines, problems } = findTable(text, kind);
  const rows = readEach(lines, problems, readLine);
  problems.sort((a, b) => a.line - b.line);
  return { rows, problems, columns: Object.keys(layout) as Column[], hasHeadings, titles };
}

/** Without headings: name, then abbreviation and colour if known. */
export const readSchools = (text: string): Table<SchoolLine> => readTable(text, 'schools', schoolLine);

/** Without headings: a full name or first and last names, then the school; gender, grade and bib anywhere. */
export const readRoster = (text: string): Table<RosterLine> => readTable(text, 'roster', rosterLine);

/** Without headings: as a roster, with the event anywhere; whole numbers are the heat, then the lane. */
export const readEntries = (text: string): Table<EntryLine> => readTable(text, 'entries', entryLine);

/** Without headings: as a roster, with the event and mark anywhere; whole numbers are the place, then the bib. */
export const readResults = (text: string): Table<ResultLine> => readTable(text, 'results', resultLine);
