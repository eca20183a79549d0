import type { Measure } from '@tfr/rules';
import type { FilePerson, FileRow } from '../model';
import { tidy } from '../text/cells';
import { Unreadable } from '../text/problems';
import { readBib, splitName } from '../text/values';
import { printedMark, readFigures, wordsOf } from './figures';
import type { Heading } from './heading';
import type { TextLine } from './html';

export const ROW_START =
  /^\s*(\d{1,4}|-{2,3})\s+(?=#\s*\d|\d+ \p{L}[\p{L}']|[\p{L}'"(*?]|\d+(?:st|nd|rd|th)\b)/u;
const BIB = /^\s*(?:#\s*)?(\d+)(?= )/;
const GRADE = /^(?:\d{1,2}|FR|SO|JR|SR|Fr|So|Sr|Jr|GR|[MWF]\d{1,2})$/;
const GRADE_OR_YEAR = /^(?:\d{4}|[A-Z]{2}-\d)$/;

type Who = Omit<FilePerson, 'line'>;

const keptGrade = (text: string, { hasAge }: Heading): string | undefined =>
  !hasAge && GRADE.test(text) ? text : undefined;

/** `isSchool` knows the report's team tables, for rows where nothing else shows where the name ends. */
export function readRow(
  { line, text }: TextLine,
  measure: Measure,
  heading: Heading,
  isSchool: (name: string) => boolean,
): FileRow {
  const [start = '', place = ''] = ROW_START.exec(text) ?? [];
  const [bibText = '', bib] = BIB.exec(text.slice(start.length)) ?? [];
  const from = start.length + bibText.length;
  const { school: schoolColumn = 0, resultEnd } = heading.aligned ?? {};
  const isAligned = heading.isRelay
    ? /\S {3,}\S/.test(text)
    : /^ \S/.test(text.slice(schoolColumn - 1)) && / {2}| \w{1,2}$/.test(text.slice(from, schoolColumn - 1));

  const words = wordsOf(text).filter((word) => word.start >= from);
  const firstMark = words.findIndex((word, index) => {
    const isPastName = index > 0 && (!isAligned || word.start > schoolColumn);
    // A multi's total is a plain number, as a grade is.
    return isPastName && printedMark(word, measure) && (measure !== 'points' || word.text.length > 2);
  });
  if (firstMark < 0) throw new Unreadable('The row has no mark that can be read');
  const figures = readFigures(words.slice(firstMark), measure, heading, isAligned ? resultEnd : undefined);
  // A record's tag can stand alone in front of the mark.
  const left = text.slice(0, words[firstMark]?.start).replace(/ {2,}[A-Z*#@] $/, '');

  const who = heading.isRelay
    ? readTeam(left.slice(from))
    : isAligned && heading.aligned
      ? byColumns(left.slice(from, schoolColumn), left.slice(schoolColumn), heading)
      : byWords(left.slice(from), heading, isSchool);
  const isPlaced = /\d/.test(place);
  const hasMark = /\d/.test(figures.mark);
  return {
    line,
    ...who,
    ...figures,
    bib: readBib(bib),
    place: isPlaced ? Number(place) : undefined,
    exhibition: figures.exhibition || (hasMark && !isPlaced) || undefined,
  };
}

function readTeam(text: string): Who & Pick<FileRow, 'relay'> {
  const [, school = '', letter = 'A'] = /^(.*?)(?: ['‘’"]([A-Z])['’"].*)?$/.exec(tidy(text)) ?? [];
  return { first: '', last: '', school, relay: { letter, runners: [] } };
}

function byColumns(nameAndYear: string, school: string, heading: Heading): Who {
  // The year is set against the school's column; the name stops short of it.
  const [, year = ''] = /\s(\S{1,4}) $/.exec(nameAndYear) ?? [];
  const isYear = year.length <= 2 || GRADE.test(year) || GRADE_OR_YEAR.test(year);
  const name = isYear && year ? nameAndYear.slice(0, -year.length - 1) : nameAndYear;
  return {
    ...splitName(tidy(name)),
    grade: keptGrade(year, heading),
    school: tidy(school.split(/ {3,}/)[0] ?? ''),
  };
}

function byWords(text: string, heading: Heading, isSchool: (name: string) => boolean): Who {
  const words = tidy(text).split(' ');
  const person = (nameEnd: number, schoolStart: number): Who => ({
    ...splitName(words.slice(0, nameEnd).join(' ')),
    grade: schoolStart > nameEnd ? keptGrade(words[nameEnd] ?? '', heading) : undefined,
    school: words.slice(schoolStart).join(' '),
  });
  const isYear = (word = ''): boolean => GRADE.test(word) || GRADE_OR_YEAR.test(word);
  // "Bo Reed Jr 11": the later of two is the year.
  const year = words.findIndex(
    (word, at) => at > 0 && isYear(word) && !(/^[JS]r$/.test(word) && isYear(words[at + 1])),
  );
  if (year > 0) return person(year, year + 1);

  const [beforeGap = '', afterGap] = text.trim().split(/\s{2,}|\t/);
  const afterComma = words.findIndex((word) => word.endsWith(',')) + 2;
  const known = words.findIndex(
    (_, at) => at >= Math.max(2, afterComma) && isSchool(words.slice(at).join(' ')),
  );
  const nameEnd = afterGap ? beforeGap.split(' ').length : known > 0 ? known : Math.max(2, afterComma);
  return person(nameEnd, nameEnd);
}

/** "1) #41 Moss, Ada 11    2) Bo Reed SO" */
export function readRunners({ line, text }: TextLine, school: string, heading: Heading): FilePerson[] {
  return text.split(/(?:^|\s)\d\)/).flatMap((leg) => {
    const [bibText = '', bib] = BIB.exec(leg) ?? [];
    const words = tidy(leg.slice(bibText.length)).split(' ');
    const lastWord = words.at(-1) ?? '';
    const hasYear = words.length > 2 && (GRADE.test(lastWord) || GRADE_OR_YEAR.test(lastWord));
    const name = splitName((hasYear ? words.slice(0, -1) : words).join(' '));
    const grade = hasYear ? keptGrade(lastWord, heading) : undefined;
    return /\p{L}/u.test(name.last) ? [{ line, ...name, school, grade, bib: readBib(bib) }] : [];
  });
}
