import type { Roster } from '../model/competitor';
import type { Athlete, EventGender, RelayTeam } from '../model/entered';
import { athleteWords, beginsAWord, matchesAll, schoolWords, searchWords } from '../search/words';
import { findById, oncePer } from '../util/collections';
import { ascending } from '../util/compare';

export interface FindingHints {
  gender: EventGender;
  /** The athletes who are expected in the event. */
  expected?: ReadonlySet<string>;
}

const plainBib = (bib: string): string =>
  bib
    .trim()
    .toLowerCase()
    .replace(/^#?0*(?=.)/, '');

const bibOf = oncePer((athlete: Athlete) => (athlete.bib === null ? undefined : plainBib(athlete.bib)));

export const suits = (athlete: Athlete, gender: EventGender): boolean =>
  gender === 'mixed' || athlete.gender === 'mixed' || athlete.gender === gender;

/** A school's possible relay teams, from A on, with no runners. */
export const relayTeamsOf = (schoolId: string): RelayTeam[] =>
  [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => ({ schoolId, letter, athleteIds: [] }));

/** By bib, or by the first letters of a name and school. The likeliest comes first. */
export function findAthletes(query: string, roster: Roster, { gender, expected }: FindingHints): Athlete[] {
  const typedWords = searchWords(query);
  if (typedWords.length === 0) return [];
  const typedBib = plainBib(query);

  const byName = (athlete: Athlete): boolean => {
    const own = athleteWords(athlete);
    if (!typedWords.some((typed) => beginsAWord(own, typed))) return false;
    const school = findById(roster.schools, athlete.schoolId);
    return matchesAll([...own, ...(school ? schoolWords(school) : [])], typedWords);
  };
  const doubt = (athlete: Athlete): number =>
    (bibOf(athlete) === typedBib ? 0 : 4) +
    (expected?.has(athlete.id) ? 0 : 2) +
    (suits(athlete, gender) ? 0 : 1);

  return roster.athletes
    .filter((athlete) => bibOf(athlete)?.startsWith(typedBib) || byName(athlete))
    .map((athlete) => ({ athlete, doubt: doubt(athlete) }))
    .sort((a, b) => a.doubt - b.doubt || ascending(a.athlete.last, b.athlete.last))
    .map(({ athlete }) => athlete);
}

/**
 * The one athlete that `query` stands for, where Enter can pick without a look: the wearer of that very bib,
 * or the only match for a name. Part of a bib is never enough, since 41 is not 412.
 */
export function certainAthlete(query: string, matches: Athlete[], hints: FindingHints): Athlete | undefined {
  const typedBib = plainBib(query);
  const candidates = /\d/.test(query) ? matches.filter((athlete) => bibOf(athlete) === typedBib) : matches;
  const narrowings = [
    candidates,
    candidates.filter((athlete) => hints.expected?.has(athlete.id)),
    candidates.filter((athlete) => suits(athlete, hints.gender)),
  ];
  return narrowings.find((athletes) => athletes.length === 1)?.[0];
}
