// Cuts a report into its events and team tables.
import { readDiscipline } from '@tfr/rules';
import { tidy } from '../text/cells';
import { readTitle } from '../text/titles';
import { readHeading } from './heading';
import type { TextLine } from './html';
import { printedLines } from './lines';
import { isTableTitle } from './team-tables';

export interface Block {
  kind: 'preamble' | 'event' | 'table';
  /** The title comes first. */
  lines: TextLine[];
}

export const MOST_RECORD_LINES = 30;
const RULE = /^\s*[=_]{3,}\s*$|^\s*-{8,}\s*$/;
const NUMBERED_TITLE = /^[\s.]*Event\s+#?(\d+[A-Z]?)\s+(?=\S)/i;
const CONTINUED = /^\s*\.{3}/;

export function titleOf(text: string): { number?: string; name: string } {
  const [prefix = '', number] = NUMBERED_TITLE.exec(text) ?? [];
  const name = tidy(text.slice(prefix.length)).replace(/^\.+ ?|\s*\(?(cont['’]?d|continued)\.?\)?$/gi, '');
  return { number, name };
}

const isSameTitle = (text: string, other = ''): boolean => titleOf(text).name === titleOf(other).name;

function isEventTitle(text: string, next = ''): boolean {
  if (NUMBERED_TITLE.test(text)) return true;
  const isRuled = RULE.test(next) || CONTINUED.test(text);
  const startsWithGender = /^[\s.]*(wo)?(men|boys|girls|mixed)\b/i.test(text);
  if (!isRuled && !readHeading(next) && !startsWithGender) return false;
  // Record lines hold marks and dates, and a multi's grid is headed by "Points" and its parts.
  const hasFigures = /\d\/\d|: .*\d[.-]\d|^\s*(\d\)|points )|\(\d+\) +\(|\d[.:]\d\d(?! ?mi)/i.test(text);
  if ((hasFigures && !(isRuled && startsWithGender)) || readHeading(text)) return false;
  const { gender, name } = readTitle(tidy(text));
  const isKnown = readDiscipline(name).family !== 'unknown';
  return isRuled ? isKnown || gender !== undefined : isKnown && gender !== undefined;
}

export function splitBlocks(source: TextLine[]): Block[] {
  const lines = printedLines(source);
  let block: Block = { kind: 'preamble', lines: [] };
  const blocks = [block];
  // Each page of a printed report repeats the meet's name, and the title and records of an event that runs on.
  const preamble = new Set<string>();
  let records = new Set<string>();
  lines.forEach((line, index) => {
    const { text } = line;
    if (RULE.test(text)) return;
    if (CONTINUED.test(text) && block.kind === 'event' && isSameTitle(text, block.lines[0]?.text)) {
      const headingAt = block.lines.slice(0, MOST_RECORD_LINES).findIndex((each) => readHeading(each.text));
      records = new Set(block.lines.slice(0, Math.max(0, headingAt)).map((each) => each.text.trim()));
      return;
    }
    const kind = isTableTitle(text)
      ? 'table'
      : isEventTitle(text, lines[index + 1]?.text)
        ? 'event'
        : undefined;
    if (kind) blocks.push((block = { kind, lines: [] }));
    if (block.kind === 'preamble') preamble.add(text.trim());
    const isRepeated = preamble.has(text.trim()) || records.has(text.trim());
    if (kind || block.kind === 'preamble' || !isRepeated) block.lines.push(line);
  });
  return blocks;
}
