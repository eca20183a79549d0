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

/** Two lines must be this much larger than one to be worth their height. */
const WRAP_GAIN = 1.15;

/** The largest setting of the text that fits: one line, or two where that is clearly larger. */
export function fitText(text: string, { face, width, size, wrappedSize }: TextRoom): FittedText {
  const widest = (lines: string[]): number => Math.max(...lines.map((line) => measure(line, face)));
  const setting = (lines: string[], largest: number): FittedText => ({
    lines,
    size: Math.floor(Math.min(Math.max(largest, SMALLEST_TEXT), width / widest(lines))),
  });
  const oneLine = setting([text], size);
  const breaks = wrappedSize ? breaksOf(text) : [];
  const [evenest] = [...breaks].sort((a, b) => widest(a) - widest(b));
  const twoLines = evenest && setting(evenest, wrappedSize ?? size);

  if (twoLines && twoLines.size >= SMALLEST_TEXT) {
    if (oneLine.size < SMALLEST_TEXT || twoLines.size > oneLine.size * WRAP_GAIN) return twoLines;
  }
  if (oneLine.size >= SMALLEST_TEXT) return oneLine;

  const ems = width / SMALLEST_TEXT;
  const fullest = breaks.filter(([first = '']) => measure(first, face) <= ems).pop() ?? [text];
  return { size: SMALLEST_TEXT, lines: fullest.map((line) => cutTo(ems, line, face)) };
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
