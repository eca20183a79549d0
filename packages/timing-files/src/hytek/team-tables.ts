import { oncePer } from '@tfr/rules';
import type { FileEvent, TeamTable } from '../model';
import { readTitle } from '../text/titles';
import type { TextLine } from './html';

const TABLE_TITLE = /\bteam (rankings|scores|standings)\b/i;
// "1) Alder High  93.50   2) Birch  90"
const RANKED_TEAMS = /(?:^|\s)\d{1,3}\) +(\S.{0,60}?) +(\d{0,4}[.,]?\d+)(?=\s+\d{1,3}\) |\s*$)/g;
// "1 Alder High  53  3 10 11 13 16"
const LISTED_TEAM =
  /^\s*\d{1,3} +(\p{L}.{0,60}?)(?: {2,}[A-Z]{1,5})? +(\d{1,4}(?:[.,]\d+)?)(?: +[\d(]|\s*$)/u;
// Under this title, a code follows the name: "1 Alder High  ALD  144.5"
const CODED_TITLE = /\b(female|male|combined) team scores/i;
const CODED_TEAM = /^\s*\d{1,3}\s+(\S.{0,60}?)(?:\s+[A-Z\d#&-]{1,5})?\s+(\d{1,4}(?:[.,]\d+)?)$/;
// "Female Team Scores - 2 Bantam Division"
const NUMBERED_DIVISION = /scores - +\d+ (.+) division$/i;

export const isTableTitle = (text: string): boolean => TABLE_TITLE.test(text);

const titleOf = oncePer(({ name }: FileEvent) => readTitle(name));

/** A table that names no gender or no division counts them all. */
export function isScoredIn({ gender, division, raceLine }: TeamTable, event: FileEvent): boolean {
  if (raceLine || event.crossCountry || event.part) return raceLine === event.line;
  return (!division || division === event.division) && (!gender || gender === titleOf(event).gender);
}

/** `lines` start at the table's title. `raceLine` is where the event above it starts. */
export function readTeamTable([title, ...lines]: TextLine[], raceLine?: number): TeamTable {
  const { gender, name } = readTitle(`${title?.text.split(TABLE_TITLE)[0]} ~`);
  const division = NUMBERED_DIVISION.exec(title?.text ?? '')?.[1] ?? name.replace(/^[-. ]+|[-~ ]+$/g, '');
  const isRace = lines.some(({ text }) => /total time/i.test(text));
  const teamLine = !isRace && CODED_TITLE.test(title?.text ?? '') ? CODED_TEAM : LISTED_TEAM;
  return {
    gender,
    division: /^(combined.*)?$/i.test(division) ? undefined : division,
    raceLine: isRace ? raceLine : undefined,
    teams: lines.flatMap((line) => {
      const text = line.text.replace(/(?<=\d) (?=\.\d)/g, '');
      const listed = teamLine.exec(text);
      return (listed ? [listed] : [...text.matchAll(RANKED_TEAMS)]).map(([, school = '', points = '']) => ({
        school,
        points: Number(points.replace(',', '.')),
      }));
    }),
  };
}
