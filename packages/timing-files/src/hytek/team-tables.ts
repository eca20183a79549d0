import type { TeamTable } from '../model';
import { tidy } from '../text/cells';
import { readTitle } from '../text/titles';
import type { TextLine } from './html';

const TABLE_TITLE = /\bteam (rankings|scores|standings)\b/i;
// "1) Alder High  93.50   2) Birch  90"
const RANKED_TEAMS = /(?:^|\s)\d{1,3}\) +(\S.{0,60}?) +(\d{0,4}[.,]?\d+)(?=\s+\d{1,3}\) |\s*$)/g;
// "1 Alder High  53  3 10 11 13 16", or "1 Alder High  ALD  144.5"
const LISTED_TEAM =
  /^\s*\d{1,3} +(\p{L}.{0,60}?)(?: {2,}[A-Z]{1,5})? +(\d{1,4}(?:[.,]\d+)?)(?: +[\d(]|\s*$)/u;

export const isTableTitle = (text: string): boolean => TABLE_TITLE.test(text);

/** `lines` start at the table's title. `raceLine` is where the event above it starts. */
export function readTeamTable([title, ...lines]: TextLine[], raceLine?: number): TeamTable {
  const { gender, name } = readTitle(`${title?.text.split(TABLE_TITLE)[0]} ~`);
  const division = name.replace(/^[-. ]+|[-~ ]+$/g, '');
  const isRace = lines.some(({ text }) => /total time/i.test(text));
  return {
    gender,
    division: /^(combined.*)?$/i.test(division) ? undefined : division,
    raceLine: isRace ? raceLine : undefined,
    teams: lines.flatMap(({ text }) => {
      const listed = LISTED_TEAM.exec(text);
      return (listed ? [listed] : [...text.matchAll(RANKED_TEAMS)]).map(([, school = '', points = '']) => ({
        school: tidy(school),
        points: Number(points.replace(',', '.')),
      }));
    }),
  };
}
