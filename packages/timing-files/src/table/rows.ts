import type { EventGender, Round } from '@tfr/rules';
import { quoted, Unreadable } from '../text/problems';
import { readBib, readGender, readPosition, readWind, roundOf, splitName } from '../text/values';
import type { TableLine } from './find-table';

export interface SchoolLine {
  line: number;
  name: string;
  abbrev?: string;
  /** Like "#1d4ed8". */
  colour?: string;
}

export interface RosterLine {
  line: number;
  first: string;
  last: string;
  /** Empty where the table names none. */
  school: string;
  gender?: EventGender;
  grade?: string;
  bib?: string;
}

/** A relay has a school and no name; a row may also hold a bib alone. */
export interface EntryLine extends RosterLine {
  event: string;
  division?: string;
  round?: Round;
  heat?: number;
  lane?: number;
  relayLetter?: string;
}

export interface ResultLine extends EntryLine {
  /** As typed: the rules package reads it once the event is known. */
  markText: string;
  place?: number;
  tied?: boolean;
  wind?: number;
  exhibition?: boolean;
}

export function schoolLine({ line, cell }: TableLine): SchoolLine {
  const name = cell('school') || cell('name');
  if (!name) throw new Unreadable("The school's name is missing");
  const [, hex] = /^#?([0-9a-f]{6})$/i.exec(cell('colour')) ?? [];
  if (cell('colour') && !hex) throw new Unreadable(`${quoted(cell('colour'))} is not a colour like #1d4ed8`);
  return { line, name, abbrev: cell('abbrev') || undefined, colour: hex && `#${hex.toLowerCase()}` };
}

function person({ line, cell }: TableLine): RosterLine {
  return {
    line,
    ...(cell('last') || cell('first')
      ? { first: cell('first'), last: cell('last') }
      : splitName(cell('name'))),
    school: cell('school') || cell('abbrev'),
    gender: readGender(cell('gender')),
    // A four-digit "year" may be a year of birth.
    grade: /\d{4}/.test(cell('grade')) ? undefined : cell('grade').replace(/[.,]0+$/, '') || undefined,
    bib: readBib(cell('bib')),
  };
}

export function rosterLine(source: TableLine): RosterLine {
  const athlete = person(source);
  if (!athlete.last) throw new Unreadable("The athlete's last name is missing");
  return athlete;
}

export function entryLine(source: TableLine): EntryLine {
  const { cell } = source;
  if (/^(sub|grand )?totals?:?$/i.test(cell('event'))) throw new Unreadable('A line of totals is no result');
  const entrant = person(source);
  if (!entrant.last && !entrant.bib && !entrant.school) {
    throw new Unreadable('The line names no athlete, bib or school');
  }
  const round = roundOf(cell('round'));
  if (cell('round') && !round) {
    throw new Unreadable(`${quoted(cell('round'))} is not a round; use prelim, semi or final`);
  }
  return {
    ...entrant,
    event: cell('event'),
    division: cell('division') || undefined,
    round,
    heat: readPosition(cell('heat'), 'heat'),
    lane: readPosition(cell('lane'), 'lane'),
    relayLetter: /^'?([A-Z])'?$/i.exec(cell('relay'))?.[1]?.toUpperCase(),
  };
}

export function resultLine(source: TableLine): ResultLine {
  const { cell } = source;
  // Some sheets put DNF or DQ where the place would be, and mark a tie as "T3" or "3=".
  const status = /^[a-z]{2,4}$/i.test(cell('place')) ? cell('place') : '';
  const place = cell('place').replace(/^[t=]|[t=]$/i, '');
  return {
    ...entryLine(source),
    markText: status || cell('mark'),
    place: status ? undefined : readPosition(place, 'place'),
    tied: (!status && place !== cell('place')) || undefined,
    wind: readWind(cell('wind')),
    exhibition: /^(x|y|yes|true|1)$/i.test(cell('exhibition')) || undefined,
  };
}
