import { plainWords } from '@tfr/rules';

// Where a table has several of a column's headings, the earlier one here wins if its cell is filled.
// Birth dates, addresses and phone numbers have no column, so they are never read.
const HEADINGS = {
  first: 'firstname first givenname given forename fname athletefirstname athletefirst',
  last: 'lastname last surname familyname lname athletelastname athletelast',
  name: 'athletename fullname athlete name runner competitor participant student',
  school: 'schoolname teamname clubname school team club affiliation college institution',
  abbrev: 'abbreviation abbrev abbr teamcode schoolcode shortname',
  colour: 'colour color teamcolour teamcolor schoolcolour schoolcolor',
  gender: 'gender sex mf',
  grade: 'grade gr yr year class schoolyear',
  bib: 'bib bibnumber bibno competitornumber compno comp hip number no',
  event: 'eventname event race discipline eventcode',
  division: 'division div level',
  round: 'round',
  heat: 'heat section flight heatnumber',
  lane: 'lane ln position order',
  relay: 'relayletter letter relay squad',
  seed: 'seed seedmark seedtime entrymark entrytime',
  mark: 'mark result finishtime finaltime officialtime time performance finals final best distance height status',
  place: 'place overallplace overall pl pos rank',
  wind: 'wind windms',
  exhibition: 'exhibition exh',
} as const;

export type Column = keyof typeof HEADINGS;
/** Each column's cell positions, best first. */
export type Layout = Partial<Record<Column, number[]>>;

const COLUMNS = Object.entries(HEADINGS).map(([column, headings]) => ({
  column: column as Column,
  headings: headings.split(' '),
}));

export function layoutOfHeadings(cells: string[]): Layout {
  const found = cells.map((cell) => plainWords(cell).join(''));
  const layout: Layout = {};
  for (const { column, headings } of COLUMNS) {
    const positions = headings.map((heading) => found.indexOf(heading)).filter((position) => position >= 0);
    if (positions.length) layout[column] = positions;
  }
  // Beside "First name", a plain "Name" is the last name.
  return layout.first && !layout.last && layout.name ? { ...layout, last: layout.name } : layout;
}
