// Cuts a report into its events and team tables.
import { readDiscipline } from '@tfr/rules';
import { tidy } from '../text/cells';
import { readTitle } from '../text/titles';
import { readHeading } from './heading';
import type { TextLine } from './html';
import { ROW_START } from './row';
import { isTableTitle } from './team-tables';

export interface Block {
  kind: 'preamble' | 'event' | 'table';
  /** The title comes first. */
  lines: TextLine[];
}

const LONGEST_LINE = 400;
const RULE = /^\s*[=_]{3,}\s*$|^\s*-{8,}\s*$/;
const NUMBERED_TITLE = /^[\s.]*Event\s+#?(\d+[A-Z]?)\s+(?=\S)/i;
const PAGE_FURNITURE = /licensed to|contractor license|hy-tek|\bpage \d+\s*$/i;

export function titleOf(text: string): { number?: string; name: string } {
  const [prefix = '', number] = NUMBERED_TITLE.exec(text) ?? [];
  const name = tidy(text.slice(prefix.length)).replace(/^\.+ ?|\s*\(?(cont['’]?d|continued)\.?\)?$/gi, '');
  return { number, name };
}

function isEventTitle(text: string, next = ''): boolean {
  if (NUMBERED_TITLE.test(text)) return true;
  if (/\d\/\d|: .*\d[.-]\d|^\s*\d\)|\d[.:]\d\d(?! ?mi)/i.test(text) || readHeading(text)) return false;
  const isUnderlined = RULE.test(next) || readHeading(next) !== undefined;
  if (!isUnderlined && (ROW_START.test(text) || !/^[\s.]*(wo)?(men|boys|girls|mixed)\b/i.test(text)))
    return false;
  const { gender, name } = readTitle(tidy(text));
  const isKnown = readDiscipline(name).family !== 'unknown';
  return RULE.test(next) ? isKnown || gender !== undefined : isKnown && gender !== undefined;
}

/** An e-mailed report has its last column wrapped onto a line of its own. */
function unwrapped(lines: TextLine[]): TextLine[] {
  if (!lines.some(({ text }) => text.trim() === 'Points')) return lines;
  const joined: TextLine[] = [];
  for (const { line, text } of lines) {
    const above = joined.at(-1);
    if (above && /^\s*(Points|\d{0,2}\.?\d{1,2})\s*$/.test(text)) above.text += `  ${text}`;
    else joined.push({ line, text });
  }
  return joined;
}

export function splitBlocks(source: TextLine[]): Block[] {
  const lines = unwrapped(
    source
      .map(({ line, text }) => ({
        line,
        text: text
          .slice(0, LONGEST_LINE)
          .normalize()
          .replace(/[^\S\t ]/g, ' ')
          .trimEnd(),
      }))
      .filter(({ text }) => text && !PAGE_FURNITURE.test(text)),
  );
  let block: Block = { kind: 'preamble', lines: [] };
  const blocks = [block];
  // Each page of a printed report repeats the meet's name.
  const preamble = new Set<string>();
  lines.forEach((line, index) => {
    const { text } = line;
    if (RULE.test(text)) return;
    const kind = isTableTitle(text)
      ? 'table'
      : isEventTitle(text, lines[index + 1]?.text)
        ? 'event'
        : undefined;
    if (kind) blocks.push((block = { kind, lines: [] }));
    if (block.kind === 'preamble') preamble.add(text.trim());
    if (kind || block.kind === 'preamble' || !preamble.has(text.trim())) block.lines.push(line);
  });
  return blocks;
}
