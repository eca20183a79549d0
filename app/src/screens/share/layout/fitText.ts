import { measure, type Face } from './typefaces';

/** Smaller than this cannot be read in a feed, so longer text is cut short instead. */
export const SMALLEST_TEXT = 22;

export interface TextRoom {
  face: Face;
  width: number;
  /** The size of the text where it fits. */
  size: number;
  /** Allows two lines, at no more than this size. */
  wrappedSize?: number;
}

export interface FittedText {
  lines: string[];
  size: number;
}

/** The largest setting of the text that fits: one line, or two where that is clearly larger. */
export function fitText(text: string, { face, width, size, wrappedSize }: TextRoom): FittedText {
  const setting = (lines: string[], largest: number): FittedText => ({
    lines,
    size: Math.floor(Math.min(largest, ...lines.map((line) => width / measure(line, face)))),
  });
  const oneLine = setting([text], size);
  const twoLines = wrappedSize ? breaksOf(text).map((lines) => setting(lines, wrappedSize)) : [];
  const imbalance = ({ lines }: FittedText): number => Math.max(...lines.map((line) => measure(line, face)));
  const [wrapped] = twoLines.sort((a, b) => imbalance(a) - imbalance(b));
  const best = wrapped && wrapped.size > oneLine.size * 1.15 ? wrapped : oneLine;

  if (best.size >= SMALLEST_TEXT) return best;
  return { size: SMALLEST_TEXT, lines: best.lines.map((line) => cutTo(width / SMALLEST_TEXT, line, face)) };
}

/** Every way to break the text in two, after a space or a hyphen. */
const breaksOf = (text: string): string[][] =>
  [...text.matchAll(/[ -](?=.)/g)].map(({ index }) => [
    text.slice(0, index + 1).trim(),
    text.slice(index + 1).trim(),
  ]);

function cutTo(ems: number, line: string, face: Face): string {
  const letters = [...line];
  let cut = line;
  while (measure(cut, face) > ems && letters.pop()) cut = `${letters.join('').trimEnd()}…`;
  return cut;
}
