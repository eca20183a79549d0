import { readDiscipline } from '@tfr/rules';
import { SEPARATORS, splitCells, withPlainLineEnds, type CellLine } from '../text/cells';
import type { LineProblem } from '../text/problems';
import { layoutOfHeadings, type Column, type Layout } from './columns';
import { guessLayout, type TableKind } from './guess-layout';

export interface TableLine {
  line: number;
  cell: (column: Column) => string;
}

export interface FoundTable {
  layout: Layout;
  hasHeadings: boolean;
  /** The lines above the headings. */
  titles: string[];
  lines: TableLine[];
  problems: LineProblem[];
}

const LINES_SEARCHED = 30;

const sizeOf = (layout: Layout): number => Object.keys(layout).length;

/** The line near the top that, cut at some separator, names the most columns. */
export function findHeadings(text: string): (CellLine & { separator: string; layout: Layout }) | undefined {
  return SEPARATORS.flatMap((separator) =>
    splitCells(text, separator, [], LINES_SEARCHED).map((line) => ({
      ...line,
      separator,
      layout: layoutOfHeadings(line.cells),
    })),
  )
    .filter(({ layout, cells }) => {
      const namesSomeone = layout.last ?? layout.name ?? layout.school ?? layout.bib;
      return namesSomeone && sizeOf(layout) >= Math.min(2, cells.filter(Boolean).length);
    })
    .sort((a, b) => sizeOf(b.layout) - sizeOf(a.layout) || a.line - b.line)[0];
}

// A comma comes last, since "Moss, Ada" and "10,41" hold one.
const likelySeparator = (text: string): string => ['\t', ';', '|'].find((mark) => text.includes(mark)) ?? ',';

export function findTable(typed: string, kind: TableKind): FoundTable {
  const text = withPlainLineEnds(typed);
  const headings = findHeadings(text);
  const problems: LineProblem[] = [];
  const all = splitCells(text, headings?.separator ?? likelySeparator(text), problems);
  const headingLine = headings?.line ?? 0;
  const headingText = headings?.cells.join();
  // Long reports repeat their headings on every page.
  const body = all.filter(({ line, cells }) => line > headingLine && cells.join() !== headingText);
  const layout = headings?.layout ?? guessLayout(body, kind);
  const titles = all
    .filter(({ line }) => line < headingLine)
    .map(({ cells }) => cells.filter(Boolean).join(' '));

  // With no Event column, a line that names an event holds for the rows below it.
  const hasEventTitles = !layout.event && (kind === 'entries' || kind === 'results');
  let eventTitle = hasEventTitles ? (titles.filter(namesEvent).at(-1) ?? '') : '';
  const lines = body.flatMap(({ line, cells }): TableLine[] => {
    const [alone = '', another] = cells.filter(Boolean);
    if (hasEventTitles && !another && namesEvent(alone)) {
      eventTitle = alone;
      return [];
    }
    // Merged cells give a result's event only on its first row.
    if (kind === 'results') eventTitle = cells[layout.event?.[0] ?? -1] || eventTitle;
    const event = eventTitle;
    const cell = (column: Column): string =>
      layout[column]?.map((position) => cells[position]).find(Boolean) ?? (column === 'event' ? event : '');
    return [{ line, cell }];
  });
  return { layout, hasHeadings: Boolean(headings), titles, lines, problems };
}

const namesEvent = (text: string): boolean => readDiscipline(text).family !== 'unknown';
