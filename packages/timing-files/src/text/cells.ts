import Papa from 'papaparse';
import type { LineProblem } from './problems';

export interface CellLine {
  line: number;
  cells: string[];
}

export const SEPARATORS = ['\t', ',', ';', '|'];

// Far past any name or mark, which the limits then refuse, and short enough to search quickly.
const LONGEST_CELL = 200;
const LONGEST_SPLITS = 2_000;
const START_LENGTH = 20_000;

export const withPlainLineEnds = (text: string): string => text.replace(/\r{0,2}\n|\r/g, '\n');

export const tidy = (text: string): string =>
  /[^ -~]| {2}/.test(text)
    ? text
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize()
    : text.trim();

/** The lines that hold anything, cut into tidy cells. `maxLines` is for a look at the start alone. */
export function splitCells(
  text: string,
  separator: string,
  problems: LineProblem[] = [],
  maxLines = 0,
): CellLine[] {
  const lines: CellLine[] = [];
  let nextLine = 1;
  Papa.parse<string[]>(maxLines ? text.slice(0, START_LENGTH) : text, {
    delimiter: separator,
    newline: '\n',
    preview: maxLines,
    step: ({ data, errors }) => {
      const line = nextLine;
      nextLine += data.join('').split('\n').length;
      const cells = data.map((cell) =>
        tidy(cell.slice(0, /^ ?[\d:]+[.,]\d+ ?[(,]/.test(cell.slice(0, 20)) ? LONGEST_SPLITS : LONGEST_CELL)),
      );
      if (errors.length) problems.push({ line, message: brokenQuote(line, nextLine - 1) });
      else if (cells.some(Boolean)) lines.push({ line, cells });
    },
  });
  return lines;
}

const brokenQuote = (first: number, last: number): string =>
  `A quotation mark is not closed${last > first ? `, so nothing up to line ${last} could be read` : ''}`;
