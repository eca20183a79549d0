// How the search index files things: under the first two letters of each word, then by their meet's date.
// A search reads one such run from its newest end, and stops once it has enough.
import { schoolKey, type Meet } from '@tfr/rules';
import {
  athleteWords,
  beginsAWord,
  eventWords,
  schoolWords,
  type Searchable,
  type SearchGroup,
} from '@tfr/rules/search';
import type { SearchTermsTable } from './schema';

type ItemOf<Kind extends SearchGroup> = Searchable[Kind][number];

const WORDS_OF: { [Kind in SearchGroup]: (item: ItemOf<Kind>) => string[] } = {
  events: eventWords,
  athletes: athleteWords,
  schools: schoolWords,
};

/** Nothing is filed under these, or a search for Mendoza would read every race in "meters". */
const COMMON_WORDS: Record<SearchGroup, string[]> = {
  events: ['mens', 'boys', 'womens', 'girls', 'meters', 'metres', 'dash', 'run', 'finals', 'varsity'],
  athletes: [],
  schools: ['high', 'school'],
};

const isTelling = (kind: SearchGroup, word: string): boolean => !beginsAWord(COMMON_WORDS[kind], word);
const termOf = (word: string): string => [...word].slice(0, 2).join('');

/** The run that holds whatever these words can find: that of the longest word that things are filed under. */
export function termToRead(kind: SearchGroup, typed: string[]): string {
  const longestFirst = typed.toSorted((a, b) => b.length - a.length);
  return termOf(longestFirst.find((word) => isTelling(kind, word)) ?? longestFirst[0] ?? '');
}

/** A school is also filed under its whole name, for those who follow it. */
export const schoolNameTerm = (name: string): string => `=${schoolKey(name)}`;

export function searchLines<Kind extends SearchGroup>(
  meet: Pick<Meet, 'id' | 'startDate'>,
  kind: Kind,
  item: ItemOf<Kind>,
): SearchTermsTable[] {
  const words = [...new Set(WORDS_OF[kind](item))];
  const terms = new Set(words.filter((word) => isTelling(kind, word)).map(termOf));
  if ('unattached' in item) terms.add(schoolNameTerm(item.name));
  const line = { kind, day: meet.startDate, meet_id: meet.id, id: item.id, words: ` ${words.join(' ')}` };
  return [...terms].map((term) => ({ term, ...line }));
}
