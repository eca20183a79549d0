// The right-hand side of a row: the result with its decorations, and the columns after it.
import type { Mark, Measure } from '@tfr/rules';
import type { FileRow } from '../model';
import { checkedMark, markOrNone, storedText } from '../text/marks';
import { Unreadable } from '../text/problems';
import { readWind } from '../text/values';
import type { FigureColumn, Heading } from './heading';

export interface Word {
  text: string;
  start: number;
  end: number;
}

interface PrintedMark extends Word {
  mark: Mark;
  /** x: placed but no scorer. X: exhibition. J: placed by a tie-break. */
  prefix: string;
  plain: string;
}

export type Figures = Pick<
  FileRow,
  'mark' | 'wind' | 'heat' | 'points' | 'exhibition' | 'nonScoring' | 'note'
>;

const STATUS = 'DNS|DNF|DQ|FS|SCR|NT|NH|NM|ND|NS|FOUL|FAIL|PASS';
const SHAPES: Record<Measure, string> = {
  time: String.raw`\d+(?::\d\d){0,2}[.,]\d+h?|\d+(?::\d\d){1,2}h?`,
  distance: String.raw`(?!0\d)\d+[-']\d+(?:[.,]\d+)?|\d+[.,]\d+m?`,
  points: String.raw`\d{2,5}`,
};
// After the mark come Q or q for advancing, and a record's tag, which may be any one character.
const decorated = (shape: string): RegExp => new RegExp(`^([xXJ*]{0,3})(${shape}|${STATUS})[^\\d\\s]{0,3}$`);
const PRINTED: Record<Measure, RegExp> = {
  time: decorated(SHAPES.time),
  distance: decorated(SHAPES.distance),
  points: decorated(SHAPES.points),
};
const MOST_POINTS = 20;
const CONVERSION = /^(\d+[-']\d|\d+[.,]\d+m)/;
const COLUMN_SHAPES: Record<FigureColumn, RegExp> = {
  wind: /^([+-]?\d{1,2}[.,]\d|NWI)$/,
  heat: /^\d{1,3}$/,
  points: /^(\d{1,4}|\d{0,3}[.,](\d\d?|\d{5,}))$/,
};

export function wordsOf(text: string, from = 0): Word[] {
  let end = from;
  return (text.slice(from).match(/\S+/g) ?? []).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { text: word, start, end };
  });
}

export function printedMark({ text, start, end }: Word, measure: Measure): PrintedMark | undefined {
  const match = PRINTED[measure].exec(text);
  if (!match) return undefined;
  const [, prefix = '', plain = ''] = match;
  const mark = markOrNone(plain, measure);
  return mark && { text, start, end, mark, prefix, plain };
}

const isInFeet = ({ plain }: PrintedMark): boolean => /[-']/.test(plain);

/** Whether the second of two marks is the result, and not a conversion, a tie-break time or points. */
function isResultAfter(first: PrintedMark, second: PrintedMark, { hasPace, figures }: Heading): boolean {
  const [earlier, later] = [first.mark.official, second.mark.official];
  if (hasPace || later === null) return true;
  if (earlier === null) return !(figures?.includes('wind') && COLUMN_SHAPES.wind.test(second.text));
  if (/[.,]\d{3,4}$/.test(second.plain) && !/[.,]\d{3}$/.test(first.plain)) return false;
  const ratio = later / earlier;
  if (isInFeet(first) !== isInFeet(second)) return /[m'-]/.test(second.plain) && Math.abs(ratio - 1) > 0.006;
  if (first.plain.endsWith('m')) return second.plain.endsWith('m');
  // A seed can be anything, so only a number that could be wind or points needs to be near it.
  const couldBeFigure =
    Number(second.text.replace(',', '.')) <= MOST_POINTS &&
    (figures ?? ['points' as const]).some((column) => COLUMN_SHAPES[column].test(second.text));
  return !couldBeFigure || (ratio > 0.6 && ratio < 4);
}

function findResult(
  words: Word[],
  measure: Measure,
  heading: Heading,
  resultEnd?: number,
): PrintedMark | undefined {
  const marks = words
    .slice(0, 4)
    .map((word) => printedMark(word, measure))
    .filter((mark) => mark !== undefined);
  const inColumn = resultEnd && marks.find(({ start, end }) => start < resultEnd && end >= resultEnd - 2);
  if (inColumn) return inColumn;
  const [first, second] = marks;
  // A record's tag may stand alone between two marks, but a number may not.
  const areNeighbours = !words.some(
    ({ start, text }) => first && second && start > first.start && start < second.start && /\d/.test(text),
  );
  return first && second && heading.hasEarlierMark && areNeighbours && isResultAfter(first, second, heading)
    ? second
    : first;
}

/** `words` start at the row's first mark. */
export function readFigures(words: Word[], measure: Measure, heading: Heading, resultEnd?: number): Figures {
  const result = findResult(words, measure, heading, resultEnd);
  if (!result) throw new Unreadable('The row has no mark that can be read');
  const figures: Figures = {
    mark: storedText(result.plain, result.mark, measure),
    exhibition: result.prefix.includes('X') || undefined,
    nonScoring: result.prefix.includes('x') || undefined,
  };

  // A mark's conversion comes before or after its wind, and has no heading.
  const rest = words
    .filter(({ start, text }) => start > result.start && !(measure === 'distance' && CONVERSION.test(text)))
    .map(({ text }) => text);
  if (/^([A-Zq*#@$%!&])$/.test(rest[0] ?? '')) rest.shift();
  // A third of a point is wide enough to touch the heat: "12.33333" is heat 1.
  const touching = heading.figures?.includes('heat')
    ? rest.findIndex((text) => /^\d{2,3}\.\d{5}$/.test(text))
    : -1;
  if (touching >= 0) rest.splice(touching, 1, ...(rest[touching]?.split(/(?=\d\.)/) ?? []));
  for (const column of heading.figures ?? ['points' as const]) {
    const [text = ''] = rest;
    if (!COLUMN_SHAPES[column].test(text)) continue;
    figures[column] = column === 'wind' ? readWind(text) : Number(text.replace(',', '.'));
    rest.shift();
  }
  // A printed page sets a tie's fraction apart: "1 .50". More digits are a tie-break time.
  if (figures.points && /^\.\d\d$/.test(rest[0] ?? '')) figures.points += Number(rest.shift());

  // What stands there is the second-best mark that broke a tie.
  if (figures.nonScoring && figures.points) figures.points = undefined;

  const finer = /(?<!\S)\(?([\d:]+[.,]\d{3,4})\)?(?!\S)/.exec(rest.join(' '))?.[1];
  const official = result.mark.official;
  if (finer && measure === 'time' && markOrNone(finer, 'time')?.official === official) {
    figures.mark = checkedMark(finer, 'time');
  }
  if (official === null && rest.length) figures.note = rest.join(' ');
  return figures;
}
