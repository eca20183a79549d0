import type { Measure } from '@tfr/rules';
import type { FilePerson, FileRow } from '../model';
import { tidy } from '../text/cells';
import { Unreadable } from '../text/problems';
import { readBib, splitName } from '../text/values';
import { printedMark, readFigures, wordsOf } from './figures';
import type { Heading } from './heading';
import type { TextLine } from './html';

export const ROW_START = /^\s*(\d{1,4}|-{1,3})\s+(?=#\s*\d|\d+ *\p{L}|[\p{L}'"(*?])/u;
const BIB = /^\s*(?:#\s*)?(\d+)(?= )/;
// Without the #, a number is the start of a club's name.
const TEAM_BIB = /^#\s*(\d+)(?= )/;
const GRADE = /^(?:\d{1,2}|FR|SO|JR|SR|Fr|So|Sr|Jr|GR|[MWF]\d{1,2})$/;
const GRADE_OR_YEAR = /^(?:\d{4}|[A-Z]{2}-\d|--)$/;

type Who = Omit<FilePerson, 'line'>;

const isYear = (word = ''): boolean => GRADE.test(word) || GRADE_OR_YEAR.test(word);

function person(name: string, year: string, school: string, { hasAge }: Heading): Who {
  const { first, last } = splitName(name);
  return { first, last, school, grade: !hasAge && GRADE.test(year) ? year : undefined };
}

/** `isSchool` knows the report's team tables, for rows where nothing else shows where the name ends. */
export function readRow(
  { line, text }: TextLine,
  measure: Measure,
  heading: Heading,
  isSchool: (name: string) => boolean,
): FileRow {
  const [start = '', place = ''] = ROW_START.exec(text) ?? [];
  const [bibText = '', bib] = (heading.isRelay ? TEAM_BIB : BIB).exec(text.slice(start.length)) ?? [];
  const from = start.length + bibText.length;
  const { school: schoolColumn = 0, resultEnd } = heading.aligned ?? {};
  const isAligned = heading.isRelay
    ? /\S {3,}\S/.test(text)
    : /^ \S/.test(text.slice(schoolColumn - 1)) && / {2}| \w{1,2}$/.test(text.slice(from, schoolColumn - 1));

  const words = wordsOf(text, from);
  const firstMark = words.findIndex((word, index) => {
    const isPastName = index > 0 && (!isAligned || word.start > schoolColumn);
    // In "Alder - NH", NH is a state.
    if (/^N[DHM]$/.test(word.text) && /[-,]$/.test(words[index - 1]?.text ?? '')) return false;
    // A multi's total is a plain number, as a grade is.
    return isPastName && printedMark(word, measure) && (measure !== 'points' || word.text.length > 2);
  });
  if (firstMark < 0) throw new Unreadable('The row has no mark that can be read');
  const figures = readFigures(words.slice(firstMark), measure, heading, isAligned ? resultEnd : undefined);
  // A record's tag stands alone in front of a mark that has a Q after it.
  const tag =
    /q$/i.test(words[firstMark]?.text ?? '') && heading.tags?.includes(words[firstMark - 1]?.text ?? '');
  const left = text.slice(0, words[tag ? firstMark - 1 : firstMark]?.start).replace(/ {2,}[A-Z*#@] $/, '');

  const who = heading.isRelay
    ? readTeam(left.slice(from))
    : isAligned && heading.aligned
      ? byColumns(left.slice(from, schoolColumn), left.slice(schoolColumn), heading)
      : byWords(left.slice(from), heading, isSchool);
  const isPlaced = /\d/.test(place);
  figures.exhibition ||= (/\d/.test(figures.mark) && !isPlaced) || undefined;
  return Object.assign(who, figures, {
    line,
    bib: readBib(bib),
    place: isPlaced ? Number(place) : undefined,
  });
}

function readTeam(text: string): Who & Pick<FileRow, 'relay'> {
  const [, school = '', letter = ''] = /^(.*?)(?: ['‘’"]([A-Z])['’"].*)?$/.exec(tidy(text)) ?? [];
  return { first: '', last: '', school, relay: { letter, runners: [] } };
}

function byColumns(nameAndYear: string, school: string, heading: Heading): Who {
  // The year is set against the school's column; the name stops short of it.
  const [, year = ''] = /\s(\S{1,4}) $/.exec(nameAndYear) ?? [];
  const hasYear = year && (year.length <= 2 || isYear(year));
  const name = hasYear ? nameAndYear.slice(0, -year.length - 1) : nameAndYear;
  return person(tidy(name), year, tidy(school.split(/ {3,}/)[0] ?? ''), heading);
}

function byWords(text: string, heading: Heading, isSchool: (name: string) => boolean): Who {
  const words = tidy(text).split(' ');
  const cutAt = (nameEnd: number, year = ''): Who =>
    person(
      words.slice(0, nameEnd).join(' '),
      year,
      words.slice(year ? nameEnd + 1 : nameEnd).join(' '),
      heading,
    );
  // In "Bo Reed Jr 11" the later of two is the year, and "Bo Reed Alder 2040" has none.
  const year = words.findIndex(
    (word, at) =>
      at > 0 &&
      (at <= 2 || at < words.length - 1) &&
      isYear(word) &&
      !(/^[JS]r$/i.test(word) && isYear(words[at + 1])),
  );
  if (year > 0) return cutAt(year, words[year]);

  const [beforeGap = '', afterGap] = text.trim().split(/\s{2,}|\t/);
  const afterComma = words.findIndex((word) => word.endsWith(',')) + 2;
  const known = words.findIndex(
    (_, at) => at >= Math.max(2, afterComma) && isSchool(words.slice(at).join(' ')),
  );
  const nameEnd = afterGap ? beforeGap.split(' ').length : known > 0 ? known : Math.max(2, afterComma);
  return cutAt(nameEnd);
}

/** "1) #41 Moss, Ada 11    2) Bo Reed SO" */
export function readRunners({ line, text }: TextLine, school: string, heading: Heading): FilePerson[] {
  return text
    .split(/(?:^|\s)\d\)/)
    .filter((leg) => /\p{L}/u.test(leg))
    .map((leg) => {
      const [bibText = '', bib] = BIB.exec(leg) ?? [];
      const words = tidy(leg.slice(bibText.length)).split(' ');
      const year = words.length > 2 && isYear(words.at(-1)) ? words.pop() : '';
      return Object.assign(person(words.join(' '), year ?? '', school, heading), { line, bib: readBib(bib) });
    });
}
