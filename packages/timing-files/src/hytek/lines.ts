// Undoes what pages, e-mail and pasted names do to a report's lines.
import { FileRefused } from '../model';
import type { TextLine } from './html';

const LONGEST_LINE = 400;
const PAGE_FURNITURE = /licensed to|contractor license|hy-tek|\bpage \d+\s*$|^\s*results$/i;
// "Finals ... (Event 2 Girls 100 Meter Dash)", which other reports print as "....Event 2 Girls 100 Meter Dash".
const CONTINUED_ROUND = /^[\w -]{0,40}\.{3} \((.+)\)$/;
const NAME_HEADING = /\bName +(\w+ +)?(School|Team) /;
/** The left column is at least this wide. */
const COLUMN_WIDTH = 45;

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
    const above = lines.at(-1);
    const hasRoom = above && above.text.length < LONGEST_LINE;
    if (hasRoom && ((isWrapped && isWrappedColumn(text)) || isRestOfRow(text, above.text)))
      above.text += `  ${text}`;
    else lines.push({ line, text: text.replace(CONTINUED_ROUND, '....$1') });
  }
  refuseTwoColumns(lines);
  return lines;
}

/** A few headings may follow other text because a line end was lost. In two columns, about half do. */
function refuseTwoColumns(lines: TextLine[]): void {
  const headings = lines.filter(({ text }) => NAME_HEADING.test(text));
  const onRight = headings.filter(({ text }) => text.lastIndexOf('Name ') > COLUMN_WIDTH);
  if (onRight.length > headings.length / 4)
    throw new FileRefused(
      `Line ${onRight[0]?.line} is printed in two columns. Save the report in one column`,
    );
}
