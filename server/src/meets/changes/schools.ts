import type { newSchool } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import { findById, isUnattachedName, plainWords, type School } from '@tfr/rules';
import type { z } from 'zod';
import type { StoredMeet } from '../edits';

type SchoolInput = z.output<typeof newSchool> & { id: string };

// Far apart in hue, and each dark enough to carry white text.
const COLOURS = [
  ...['#1d4ed8', '#b91c1c', '#15803d', '#7e22ce', '#c2410c', '#0e7490', '#be185d', '#a16207'],
  ...['#1e3a8a', '#7f1d1d', '#4d7c0f', '#4f46e5', '#92400e', '#0f766e', '#a21caf', '#0369a1'],
] as const;
const UNATTACHED_COLOUR = '#64748b';
const FILLER_WORDS = new Set(['high', 'school', 'hs', 'the', 'of', 'at', 'and']);
const ABBREV_LENGTH = 4;

/** What a request leaves out keeps its stored value, or is made from the name, unlike the meet's others. */
export function buildSchools(inputs: SchoolInput[], { schools }: StoredMeet): School[] {
  const taken = [...schools, ...inputs];
  const abbrevs = new Set(taken.map(({ abbrev }) => abbrev));
  const uses = new Map<string | undefined, number>();
  const use = (colour: string | undefined): void => void uses.set(colour, (uses.get(colour) ?? 0) + 1);
  for (const { colour } of taken) use(colour);

  return inputs.map(({ id, name, ...given }) => {
    const old = findById(schools, id);
    const unattached = given.unattached ?? old?.unattached ?? isUnattachedName(name);
    const abbrev = given.abbrev || (given.abbrev === undefined && old?.abbrev) || freeAbbrev(name, abbrevs);
    const colour = given.colour ?? old?.colour ?? (unattached ? UNATTACHED_COLOUR : rarestColour(name, uses));
    abbrevs.add(abbrev);
    if (!given.colour && !old) use(colour);
    return { id, name, abbrev, colour, unattached };
  });
}

/** "Alder High School" is ALDE, "Alder Creek" ALCR, and "North Alder Creek" NAC. */
function freeAbbrev(name: string, taken: ReadonlySet<string | undefined>): string {
  const all = plainWords(name);
  const telling = all.filter((word) => !FILLER_WORDS.has(word));
  const words = (telling.length ? telling : all).slice(0, ABBREV_LENGTH);
  const lettersEach = Math.floor(ABBREV_LENGTH / words.length);
  const letters = words.flatMap((word) => [...word.toUpperCase()].slice(0, lettersEach));
  const stem = (length: number): string => fitted(letters, length) || 'TEAM'.slice(0, length);

  let abbrev = stem(LIMITS.abbrevLength);
  for (let n = 2; taken.has(abbrev); n++) abbrev = stem(LIMITS.abbrevLength - String(n).length) + n;
  return abbrev;
}

/** Whole letters only: some take two of a string's units. */
const fitted = (letters: string[], length: number): string =>
  letters.reduce((text, letter) => (text.length + letter.length <= length ? text + letter : text), '');

/** The search starts from the name, so a school tends to keep its colour from meet to meet. */
function rarestColour(name: string, uses: ReadonlyMap<string | undefined, number>): string {
  const start = Buffer.from(name).reduce((total, byte) => total + byte, 0) % COLOURS.length;
  const usesOf = (colour: string): number => uses.get(colour) ?? 0;
  return [...COLOURS.slice(start), ...COLOURS.slice(0, start)].reduce((best, colour) =>
    usesOf(colour) < usesOf(best) ? colour : best,
  );
}
