import { plainWords } from './names';

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['university', 'univ'],
  ['academy', 'acad'],
]);
const FILLERS = new Set(['the', 'and']);
const HIGH_SCHOOL = / ((senior |sr )?high( school| sch)?|s?hs|h s)$/;

/** Equal for two spellings of one school: "St. Mary's H.S." and "Saint Marys High School", but not "St Marys Prep". */
export const schoolKey = (name: string): string =>
  plainWords(name)
    .filter((word) => !FILLERS.has(word))
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join(' ')
    .replace(HIGH_SCHOOL, '') || name;

/** The ways that timers and their files write "no school". */
export const isUnattachedName = (name: string): boolean =>
  /^(unatt|unat?\b|individual$|none$|-*$)/i.test(name);
