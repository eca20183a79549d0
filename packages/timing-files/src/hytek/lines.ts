// Undoes what pages, e-mail and pasted names do to a report's lines.
import { FileRefused } from '../model';
import type { TextLine } from './html';

const LONGEST_LINE = 400;
const PAGE_FURNITURE = /licensed to|contractor license|hy-tek|\bpage \d+\s*$|^\s*results$/i;
// "Finals ... (Event 2 Girls 100 Meter Dash)", which other reports print as "....Event 2 Girls 100 Meter Dash".
const CONTINUED_ROUND = /^[\w -]{0,40}\.{3} \((.+)\)$/;
// A column heading to the right of other text, unless that is a record that lost its line end.
const SECOND_COLUMN = /^(?!.*: ) *\S.{30,} Name +(\w+ +)?(School|Team) /;

/** An e-mailed report has its last column wrapped onto a line of its own. */
const isWrappedColumn = (text: string): boolean => /^\s*(Points|\d{0,2}\.?\d{1,2})\s*$/.test(text);

/** A name that was pasted in with a line end breaks its row: "4 Moss", then ", Ada  Alder  12.41". */
const isRestOfRow = (text: string, above: string): boolean =>
  /^\s*(\d+|--)( [\p{L}',-]+){1,3}$/u.test(above) &&
  /^\s*(, )?\p{L}[^:]*\p{Ll} .*(\d[.:-]\d\d|\b[A-Z]{2,4}$)/u.test(text);

export function printedLines(source: TextLine[]): TextLine[] {
  const isWrapped = source.some(({ text }) => text.trim() === 'Points');
  const lines: TextLine[] = [];
  for (const { line, text: raw } of source) {
    const text = raw
      .slice(0, LONGEST_LINE)
      .normalize()
      .replace(/[^\S\t ]/g, ' ')
      .trimEnd();
    if (!text || PAGE_FURNITURE.test(text)) continue;
    if (SECOND_COLUMN.test(text))
      throw new FileRefused(`Line ${line} is printed in two columns. Save the report in one column`);
    const above = lines.at(-1);
    const hasRoom = above && above.text.length < LONGEST_LINE;
    if (hasRoom && ((isWrapped && isWrappedColumn(text)) || isRestOfRow(text, above.text)))
      above.text += `  ${text}`;
    else lines.push({ line, text: text.replace(CONTINUED_ROUND, '....$1') });
  }
  return lines;
}
