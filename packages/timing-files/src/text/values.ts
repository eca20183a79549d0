// Small values that several formats spell in several ways.
import { plainWords, type EventGender, type Round } from '@tfr/rules';
import { quoted, Unreadable } from './problems';

const GENDER_WORDS: [RegExp, EventGender][] = [
  [/^(m|b|men|mens|man|males?|boys?)$/, 'men'],
  [/^(f|w|g|women|womens|woman|females?|girls?|ladies)$/, 'women'],
  [/^(x|mixed|coed)$/, 'mixed'],
];

const ROUND_WORDS: [RegExp, Round][] = [
  [/^(p|q|prelim\w*|heats|trials|qualifying|quarter\w*)$/, 'prelim'],
  [/^(s|semis?|semifinals?)$/, 'semi'],
  [/^(f|finals?)$/, 'final'],
];

const meaningIn = <T>(words: [RegExp, T][], text: string): T | undefined => {
  const word = plainWords(text).join('');
  return words.find(([pattern]) => pattern.test(word))?.[1];
};

export const genderOf = (word: string): EventGender | undefined => meaningIn(GENDER_WORDS, word);
export const roundOf = (word: string): Round | undefined => meaningIn(ROUND_WORDS, word);

export function readGender(text = ''): EventGender | undefined {
  const gender = genderOf(text);
  if (text && !gender) throw new Unreadable(`${quoted(text)} is not a gender; use M or F`);
  return gender;
}

/** A place, heat or lane. Blank and 0 mean none; "3.", "3rd" and "3.0" are 3. */
export function readPosition(text = '', what: string): number | undefined {
  if (/^-*$/.test(text)) return undefined;
  const [, digits] = /^(\d{1,5})(?:[.,]0*|st|nd|rd|th)?$/i.exec(text) ?? [];
  if (!digits) throw new Unreadable(`The ${what} ${quoted(text)} is not a whole number`);
  return Number(digits) || undefined;
}

/** Spreadsheets add and drop leading zeros and group thousands, so "007" is 7. Bib 0 means none. */
export const readBib = (text = ''): string | undefined =>
  /^[1-9]\d*$/.test(text)
    ? text
    : text
        .replace(/^-+$|^#?0*/, '')
        .replace(/^(\d{1,3})[ ,.](\d{3})$/, '$1$2')
        .replace(/^(\d*)[.,]0+$/, '$1') || undefined;

/** Blank is unmeasured, not calm. */
export function readWind(text = ''): number | undefined {
  if (/^(nwi|n\/?a|-*)$/i.test(text)) return undefined;
  const [reading] =
    /^[+-]?\d{1,2}(?:\.\d+)?(?=$|[ ,(mw])/i.exec(
      text.replace(/^([^.,]*),(?=\d)/, '$1.').replace(/[–−]/, '-'),
    ) ?? [];
  if (!reading) throw new Unreadable(`The wind ${quoted(text)} is not a number like +1.2`);
  return Number(reading) + 0;
}

const SURNAME_PREFIX = /^(da|de|del|della|der|di|dos|du|la|le|mc|st\.?|van|von)$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

/** "Moss, Ada" or "Ada Moss". */
export function splitName(name: string): { first: string; last: string } {
  const comma = name.lastIndexOf(',');
  const afterComma = name.slice(comma + 1).trim();
  if (comma > 0 && !NAME_SUFFIX.test(afterComma))
    return { first: afterComma, last: name.slice(0, comma).trim() };

  const words = name.replace(',', '').split(' ');
  let start = words.length - 1;
  if (start > 1 && NAME_SUFFIX.test(words[start] ?? '')) start -= 1;
  while (start > 1 && SURNAME_PREFIX.test(words[start - 1] ?? '')) start -= 1;
  return { first: words.slice(0, start).join(' '), last: words.slice(start).join(' ') };
}
