// The words that each thing is found by. A search matches when every typed word begins one of them.
import { readDiscipline, type Discipline } from '../marks/discipline';
import { athleteName } from '../model/competitor';
import type { Athlete, EventGender, MeetEvent, Round, School } from '../model/entered';
import { oncePer } from '../util/collections';
import { plainWords } from '../util/names';

const GENDER_WORDS: Record<EventGender, string[]> = {
  men: ['mens', 'boys'],
  women: ['womens', 'girls'],
  mixed: ['mixed'],
};
const ROUND_WORDS: Record<Round, string[]> = {
  prelim: ['prelims'],
  semi: ['semis', 'semifinals'],
  final: ['finals'],
};
const LONGEST_DASH = 400;

/** "10,000" and "4 x 100" are one word each. */
export const searchWords = (text: string): string[] =>
  plainWords(text.replace(/(\d),(\d{3})/g, '$1$2').replace(/(\d) ?[x×] ?(\d)/gi, '$1x$2'));

export const beginsAWord = (words: string[], typed: string): boolean =>
  words.some((word) => word.startsWith(typed));

export const matchesAll = (words: string[], typed: string[]): boolean =>
  typed.every((start) => beginsAWord(words, start));

export const athleteWords = oncePer((athlete: Athlete) => searchWords(athleteName(athlete)));

export const schoolWords = oncePer((school: School) => searchWords(`${school.name} ${school.abbrev}`));

/** Other people's names for a discipline, so that "100 meter dash" finds "100m" and "5k" finds "5000m". */
function otherSpellings({ key, family, metres }: Discipline): string[] {
  const spellings = searchWords(key);
  if (family === 'relay') spellings.push('relay');
  if (family === 'cross_country') spellings.push('xc');
  if (!metres || !Number.isInteger(metres)) return spellings;
  spellings.push('meters', 'metres');
  if (family === 'run') spellings.push(metres <= LONGEST_DASH ? 'dash' : 'run');
  if (family === 'cross_country') spellings.push(`${metres}m`);
  if (metres % 1000 === 0) spellings.push(`${metres / 1000}km`);
  return spellings;
}

export const eventWords = oncePer((event: MeetEvent) => [
  ...searchWords(`${event.name} ${event.division ?? ''}`),
  ...otherSpellings(readDiscipline(event.name)),
  ...GENDER_WORDS[event.gender],
  ...ROUND_WORDS[event.round],
]);
