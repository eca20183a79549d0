// Rows cut a school's name short or use a nickname, while relays and team tables spell it out.
import { groupBy, plainWords, sum } from '@tfr/rules';
import type { FileEvent, FilePerson, FileRow, TeamTable } from '../model';
import { isUnattached, schoolKey } from '../text/schools';
import { squashed } from '../text/titles';

/** Past this, a report is no real meet, and comparing every pair of names would take too long. */
const MOST_SPELLINGS = 3_000;
/** Rows cut names at 12 characters, which may leave 11; team tables cut them at 25. */
const ROW_WIDTH = 11;
const TABLE_WIDTH = 24;

const only = <T>(items: T[]): T | undefined => (items.length === 1 ? items[0] : undefined);
const personKey = ({ first, last }: FilePerson): string => squashed(`${first} ${last}`);
const rename = (named: { school: string }[], school: string): void =>
  named.forEach((item) => (item.school = school));

/** Gives every row and table one spelling of each school, the fullest that the report has. */
export function spellSchoolsOut(events: FileEvent[], tables: TeamTable[]): void {
  const rows = events.flatMap((event) => event.rows);
  const relays = rows.filter(({ relay }) => relay);
  const spelledOut = groupBy([...tables.flatMap(({ teams }) => teams), ...relays], ({ school }) => school);
  const spellings = groupBy(
    rows.filter(({ relay, school }) => !relay && !isUnattached(school)),
    ({ school }) => school,
  );
  if (spellings.size + spelledOut.size > MOST_SPELLINGS) return;

  const schools = distinctSchools(spelledOut);
  for (const { relay, school } of relays) rename(relay?.runners ?? [], school);
  const runners = relays.flatMap(({ relay }) => relay?.runners ?? []);
  const relaySchools = new Map(runners.map((runner) => [personKey(runner), runner.school]));

  const unsure = [...spellings].flatMap(([spelling, group]) => {
    const [text, key] = [squashed(spelling), schoolKey(spelling)];
    const same = schools.filter((school) => school.key === key);
    const longer = schools.filter((school) => school.key !== key && school.text.startsWith(text));
    const isCut = spelling.length >= ROW_WIDTH;
    const candidates = [...same, ...(isCut || !same.length ? longer : [])].map(({ name }) => name);
    // One cut-short spelling can stand for two schools, and a relay leg then shows whose runner this is.
    for (const row of group)
      row.school = candidates.find((name) => name === relaySchools.get(personKey(row))) ?? spelling;
    const rest = group.filter(({ school }) => school === spelling);
    const name =
      (same.length || isCut ? only(candidates) : undefined) ?? schoolOfRunners(group, relaySchools);
    if (name) rename(rest, name);
    return name ? [] : [{ spelling, rows: rest, candidates }];
  });

  const scoredRows = new Set(events.flatMap((event) => (event.part || event.crossCountry ? [] : event.rows)));
  const missing = missingPoints(scoredRows, tables);
  for (const { spelling, rows: group, candidates } of unsure) {
    const points = sum(group.map((row) => (scoredRows.has(row) ? (row.points ?? 0) : 0)));
    const owed = [...missing].flatMap(([name, lack]) =>
      points && Math.abs(lack - points) < 0.2 ? name : [],
    );
    const alike = candidates.length
      ? candidates
      : schools.flatMap(({ name }) => (isNickname(spelling, name) ? name : []));
    // A school whose points are all accounted for cannot also have these.
    const possible = alike.filter((name) => !points || (missing.get(name) ?? points) > 0.2);
    const name = only(owed.filter((school) => alike.includes(school))) ?? only(owed) ?? only(possible);
    if (name) rename(group, name);
  }
}

/** Merges spellings that differ in case, in "High School", or in where a table cut them. */
function distinctSchools(
  named: Map<string, { school: string }[]>,
): { name: string; text: string; key: string }[] {
  const schools: { name: string; text: string; key: string }[] = [];
  for (const [name, items] of [...named].sort(([a], [b]) => b.length - a.length)) {
    const [text, key] = [squashed(name), schoolKey(name)];
    const fuller = schools.find(
      (school) => school.key === key || (name.length >= TABLE_WIDTH && school.text.startsWith(text)),
    );
    if (fuller) rename(items, fuller.name);
    else schools.push({ name, text, key });
  }
  return schools;
}

/** The school whose relays these athletes also ran in. */
function schoolOfRunners(rows: FileRow[], relaySchools: Map<string, string>): string | undefined {
  const votes = [...new Set(rows.map(personKey))].flatMap((person) => relaySchools.get(person) ?? []);
  const [most = []] = [...groupBy(votes, (school) => school).values()].sort((a, b) => b.length - a.length);
  return most.length >= 2 && most.length > votes.length * 0.75 ? most[0] : undefined;
}

/** For each school in the team tables, the points that no row under its full name accounts for. */
function missingPoints(rows: Set<FileRow>, tables: TeamTable[]): Map<string, number> {
  // A table may be printed twice.
  const distinct = new Map(
    tables.flatMap(({ gender, division, raceLine, teams }) =>
      raceLine ? [] : teams.map((team) => [[gender, division, team.school].join(), team] as const),
    ),
  );
  const missing = new Map<string, number>();
  for (const { school, points } of distinct.values())
    missing.set(school, (missing.get(school) ?? 0) + points);
  for (const { school, points = 0 } of rows) {
    if (missing.has(school)) missing.set(school, (missing.get(school) ?? 0) - points);
  }
  return missing;
}

/** "Fenmouth" for "University of Fenmouth", "MDI" for "Mount Desert Island High School". */
function isNickname(short: string, full: string): boolean {
  const words = plainWords(full);
  const initials = words.flatMap((word) => (word === 'of' ? [] : word.slice(0, 1))).join('');
  const text = squashed(short);
  return (
    text.length > 2 &&
    (initials.startsWith(text) || words.some((_, at) => words.slice(at).join('').startsWith(text)))
  );
}
