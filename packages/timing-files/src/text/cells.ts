import Papa from 'papaparse';
import type { LineProblem } from './problems';

export interface CellLine {
  line: number;
  cells: string[];
}

export const SEPARATORS = ['\t', ',', ';', '|'];

export const withPlainLineEnds = (text: string): string => text.replace(/\r*\n|\r/g, '\n');

export const tidy = (text: string): string =>
  text
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** The lines that hold anything, cut into tidy cells. `maxLines` is for a look at the start alone. */
export function splitCells(
  text: string,
  separator: string,
  problems: LineProblem[] = [],
  maxLines = 0,
): CellLine[] {
  const lines: CellLine[] = [];
  let nextLine = 1;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    preview: maxLines,
    step: ({ data, errors }) => {
      const line = nextLine;
      nextLine += data.join('').split('\n').length;
      const cells = data.map(tidy);
      if (errors.length) problems.push({ line, message: brokenQuote(line, nextLine - 1) });
      else if (cells.some(Boolean)) lines.push({ line, cells });
    },
  });
  return lines;
}

const brokenQuote = (first: number, last: number): string =>
  `A quotation mark is not closed${last > first ? `, so nothing up to line ${last} could be read` : ''}`;
