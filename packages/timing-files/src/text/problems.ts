/** A line that could not be read. Lines count from 1; 0 stands for the whole file. */
export interface LineProblem {
  line: number;
  message: string;
}

/** Thrown while reading a line, with the cause in words for the timer. */
export class Unreadable extends Error {}

/** Reads each line on its own, so that a bad one is reported and the others are kept. */
export function readEach<Line extends { line: number }, Row>(
  lines: Line[],
  problems: LineProblem[],
  read: (line: Line) => Row,
): Row[] {
  const rows: Row[] = [];
  for (const line of lines) {
    try {
      rows.push(read(line));
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      problems.push({ line: line.line, message: error.message });
    }
  }
  return rows;
}

const LONGEST_QUOTE = 60;

/** Safe to print: a file's control characters never reach a terminal. */
export const quoted = (text: string): string =>
  `"${text.slice(0, LONGEST_QUOTE).replace(/\p{Cc}/gu, ' ')}${text.length > LONGEST_QUOTE ? '…' : ''}"`;
