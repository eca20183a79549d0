// Rows cut a school's name short or use a nickname, while relays and team tables spell it out.
import { isUnattachedName, groupBy, plainWords } from '@tfr/rules';
import type { FileEvent, FilePerson, FileRow, TeamTable } from '../model';
import { tidy } from '../text/cells';
import { cutNameKey } from '../text/schools';
import { squashed } from '../text/titles';
import { PointsLedger } from './points-ledger';

/** Past this, a report is no real meet, and comparing every pair of names would take too long. */
const MOST_SPELLINGS = 3_000;
/** Rows cut names at 12 characters, which may leave 11; team tables cut them at 25. */
const ROW_WIDTH = 11;
const TABLE_WIDTH = 24;

/** Rows under a spelling that is in no team table, and the schools that it looks like. */
interface Unsure {
  spelling: string;
  rows: FileRow[];
  candidates: string[];
}

const only = <T>(items: T[]): T | undefined => (items.length === 1 ? items[0] : undefined);
const personKey = ({ first, last }: FilePerson): string => `${first} ${last}`.toLowerCase();
const rename = (named: { school: string }[], school: string): void =>
  named.forEach((item) => (item.school = school));

/** Gives every row and table one spelling of each school, the fullest that the report has. */
export function spellSchoolsOut(events: FileEvent[], tables: TeamTable[]): void {
  const rows = events.flatMap((event) => event.rows);
  const relays = rows.filter(({ relay }) => relay);
  const spelledOut = groupBy([...tables.flatMap(({ teams }) => teams), ...relays], ({ school }) => school);
  const spellings = groupBy(
    rows.filter(({ relay, school }) => !relay && !isUnattachedName(school)),
    ({ school }) => school,
  );
  if (spellings.size + spelledOut.size > MOST_SPELLINGS) return;

  const schools = distinctSchools(spelledOut);
  const relaySchools = new Map<string, string>();
  for (const { relay, school } of relays)
    for (const runner of relay?.runners ?? []) relaySchools.set(personKey(runner), school);

  const unsure = [...spellings].flatMap(([spelling, group]) => {
    const [text, key] = [squashed(spelling), cutNameKey(spelling)];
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

  // A relay may go by a nickname too, and then its school is in no table.
  const tabled = new Set(tables.flatMap(({ teams }) => teams.map(({ school }) => school)));
  const nicknamed = [...groupBy(rows, ({ school }) => school)]
    .filter(([name, group]) => !tabled.has(name) && group.some(({ relay }) => relay))
    .map(([spelling, group]) => ({ spelling, rows: group, candidates: [] as string[] }));

  // A report has one short name for each school, so a school that has its own takes no nickname.
  const hasRows = new Set(rows.filter(({ relay }) => !relay).map(({ school }) => school));
  const names = schools.map(({ name }) => name);
  nameByPoints([...nicknamed, ...unsure], names, hasRows, new PointsLedger(events, tables));
  for (const { relay, school } of relays) rename(relay?.runners ?? [], school);
}

function nameByPoints(unsure: Unsure[], schools: string[], hasRows: Set<string>, ledger: PointsLedger): void {
  const settle = (rows: FileRow[], name?: string): boolean => {
    if (!name) return false;
    rename(rows, name);
    ledger.credit(name, rows);
    hasRows.add(name);
    return true;
  };
  const byPoints = ({ rows, candidates }: Unsure): string | undefined => {
    const owed = ledger.schoolsOwed(rows);
    return only(owed.filter((school) => candidates.includes(school))) ?? only(owed);
  };
  const byLikeness = ({ rows, candidates }: Unsure): string | undefined =>
    rows.some(({ relay }) => relay)
      ? undefined
      : only(candidates.filter((name) => !hasRows.has(name) && ledger.hasRoomFor(name, rows)));

  // Each name that is settled leaves fewer schools for the rest, so the surest way goes first, and again last.
  let open = unsure.map((each) => {
    const { spelling, candidates } = each;
    const nicknamed = (): string[] =>
      schools.filter((name) => name !== spelling && isNickname(spelling, name));
    return { ...each, candidates: candidates.length ? candidates : nicknamed() };
  });
  for (const schoolOf of [byPoints, byLikeness, byPoints])
    open = open.filter((each) => !settle(each.rows, schoolOf(each)));
  // A school's boys and girls may be two teams with one nickname.
  for (const { rows } of open)
    if (ledger.schoolsOwed(rows).length > 1)
      for (const part of ledger.byGender(rows)) settle(part, only(ledger.schoolsOwed(part)));
}

/** Merges spellings that differ in case, in "High School", or in where a table cut them. */
function distinctSchools(
  named: Map<string, { school: string }[]>,
): { name: string; text: string; key: string }[] {
  const schools: { name: string; text: string; key: string }[] = [];
  for (const [name, items] of [...named].sort(([a], [b]) => b.length - a.length)) {
    const [text, key] = [squashed(name), cutNameKey(name)];
    const fuller = schools.find(
      (school) => school.key === key || (name.length >= TABLE_WIDTH && school.text.startsWith(text)),
    );
    // A doubled space counts towards a table's width, so it stays until now.
    rename(items, fuller?.name ?? tidy(name));
    if (!fuller) schools.push({ name: tidy(name), text, key });
  }
  return schools;
}

/** The school whose relays these athletes also ran in. */
function schoolOfRunners(rows: FileRow[], relaySchools: Map<string, string>): string | undefined {
  const votes = [...new Set(rows.map(personKey))].flatMap((person) => relaySchools.get(person) ?? []);
  const [most = []] = [...groupBy(votes, (school) => school).values()].sort((a, b) => b.length - a.length);
  return most.length >= 2 && most.length > votes.length * 0.75 ? most[0] : undefined;
}

/** Its letters come in order from the start of a word: "Fenmouth" in "University of Fenmouth", "WTVL" in "Waterville". */
function isNickname(short: string, full: string): boolean {
  const text = squashed(short);
  const words = plainWords(full);
  const found = [...words.join('')].reduce(
    (count, letter) => (letter === text[count] ? count + 1 : count),
    0,
  );
  const isAbbreviation = found === text.length && words[0]?.[0] === text[0];
  return (
    text.length > 2 && (isAbbreviation || words.some((_, at) => words.slice(at).join('').startsWith(text)))
  );
}
