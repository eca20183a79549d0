import type { Round } from '@tfr/rules';
import { roundOf } from '../text/values';

export type FigureColumn = 'wind' | 'heat' | 'points';

/** What an event's column heading says about the rows under it. */
export interface Heading {
  isRelay: boolean;
  /** Where the school starts and the result ends, unless the report has lost its alignment. */
  aligned?: { school: number; resultEnd: number };
  /** Whether a seed, an earlier round or a pace can come before the result. */
  hasEarlierMark: boolean;
  hasPace: boolean;
  /** An age is not kept. */
  hasAge: boolean;
  round?: Round;
  /** The tags of the records above it. */
  tags?: string[];
  /** The columns after the result. Undefined where the report has no heading. */
  figures?: FigureColumn[];
}

const FIGURES: [RegExp, FigureColumn][] = [
  [/^wind$/i, 'wind'],
  [/^[hf]#$/i, 'heat'],
  [/^(points|pts|score)$/i, 'points'],
];
const RESULT = /^(finals?|prelims?|semis?|quarters?|time|mark|results?)$/i;
const HEADING = /^\s*(?:(?:pl\w*|#|bib#?|comp#)\s+)*(?:(name|athlete)\b.*?\s)?(school|team)\s/i;

export function readHeading(text: string): Heading | undefined {
  const match = HEADING.exec(text);
  if (!match) return undefined;
  const [start, name, school = ''] = match;
  const words = [...text.matchAll(/\S+/g)].filter(({ index }) => index >= start.length);
  const at = words.map(([word]) => RESULT.test(word)).lastIndexOf(true);
  const result = words[at];
  if (!result) return undefined;
  return {
    isRelay: !name,
    // "Yr" heads a page set in proportional type, whose columns drift once it is saved as text.
    aligned:
      /\S {3,}\S/.test(text) && !/ Yr /.test(text)
        ? { school: start.length - school.length - 1, resultEnd: result.index + result[0].length }
        : undefined,
    hasEarlierMark: words.slice(0, at).some(([word]) => !/^relay$/i.test(word)),
    hasPace: /\b(avg|pace)\b/i.test(text),
    hasAge: /\bage\b/i.test(text),
    round: roundOf(result[0]),
    figures: words
      .slice(at + 1)
      .flatMap(([word]) => FIGURES.find(([pattern]) => pattern.test(word))?.[1] ?? []),
  };
}

/** Some reports are posted with their headings cut away. */
export const noHeading = (isRelay: boolean): Heading => ({
  isRelay,
  hasEarlierMark: true,
  hasPace: false,
  hasAge: false,
});
