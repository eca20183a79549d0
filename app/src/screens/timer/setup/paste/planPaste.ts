import { newAthlete, newSchool, type BodyOf } from '@tfr/contract';
import { athleteName, definedFields, groupBy, plainWords } from '@tfr/rules';
import type { Athlete, EventGender, Roster, School } from '@tfr/rules';
import { readRoster, readSchools, type RosterLine } from '@tfr/timing-files/table';
import type { z } from 'zod';

type Batch = Required<Pick<BodyOf<'POST /meets/:id/setup'>, 'schools' | 'athletes'>>;

type PastedField = 'name' | 'abbrev' | 'first' | 'last' | 'grade' | 'bib';

export type Outcome = 'new' | 'changed' | 'known';

export type PasteProblem = { line: number } & (
  | { cause: 'no_school' | 'no_gender' }
  | { cause: 'unreadable'; message: string }
  | { cause: 'invalid'; field: PastedField; message: string }
);

export interface PastedLine {
  line: number;
  outcome: Outcome;
  name: string;
  details: string[];
  gender?: EventGender;
}

export interface PastePlan {
  /** Only what is new or changed, so that pasting twice makes no twins. */
  batch: Batch;
  lines: PastedLine[];
  problems: PasteProblem[];
}

interface PasteSettings {
  /** For the lines that name none. */
  schoolId?: string;
  gender?: EventGender;
  idFor: (key: string) => string;
}

const keyOf = (name: string): string => plainWords(name).join(' ') || name;

const emptyPlan = (unreadable: { line: number; message: string }[]): PastePlan => ({
  batch: { schools: [], athletes: [] },
  lines: [],
  problems: unreadable.map((problem) => ({ ...problem, cause: 'unreadable' })),
});

function passes(schema: z.ZodType, value: unknown, line: number, plan: PastePlan): boolean {
  const [issue] = schema.safeParse(value).error?.issues ?? [];
  if (issue)
    plan.problems.push({
      line,
      cause: 'invalid',
      field: issue.path[0] as PastedField,
      message: issue.message,
    });
  return !issue;
}

function outcomeOf<Thing extends object>(known: Thing | undefined, pasted: Thing): Outcome {
  if (!known) return 'new';
  return (Object.keys(pasted) as (keyof Thing)[]).some((field) => known[field] !== pasted[field])
    ? 'changed'
    : 'known';
}

export function planSchools(text: string, roster: Roster, { idFor }: PasteSettings): PastePlan {
  const { rows, problems } = readSchools(text);
  const plan = emptyPlan(problems);
  const byName = new Map<string, Batch['schools'][number]>(
    roster.schools.map((school) => [keyOf(school.name), school]),
  );
  for (const { line, name, abbrev, colour } of rows) {
    const key = keyOf(name);
    const known = byName.get(key);
    const school = { id: idFor(`school ${key}`), name, ...known, ...definedFields({ abbrev, colour }) };
    if (!passes(newSchool, school, line, plan)) continue;
    const outcome = outcomeOf(known, school);
    byName.set(key, school);
    if (outcome !== 'known') plan.batch.schools.push(school);
    plan.lines.push({ line, outcome, name: school.name, details: school.abbrev ? [school.abbrev] : [] });
  }
  return finished(plan);
}

export function planAthletes(text: string, roster: Roster, settings: PasteSettings): PastePlan {
  const { rows, problems } = readRoster(text);
  const plan = emptyPlan(problems);
  const schools = new Map<string, Pick<School, 'id' | 'name'>>([
    ...roster.schools.map((school) => [keyOf(school.abbrev), school] as const),
    ...roster.schools.map((school) => [keyOf(school.name), school] as const),
  ]);
  const chosenSchool = roster.schools.find(({ id }) => id === settings.schoolId);
  const namesakes = groupBy(roster.athletes, (athlete) => personKey(athlete.schoolId, athlete));
  const pastedBibs = new Set(rows.map((row) => personKey(row.bib ?? '', row)));

  for (const row of rows) {
    const { line, first, last, grade, bib } = row;
    const knownSchool = row.school ? schools.get(keyOf(row.school)) : chosenSchool;
    const school = knownSchool ?? { id: settings.idFor(`school ${keyOf(row.school)}`), name: row.school };
    const key = personKey(school.id, row);
    const known = samePerson(row, namesakes.get(key) ?? [], pastedBibs);
    const gender = row.gender ?? known?.gender ?? settings.gender;
    if (!school.name || !gender) {
      plan.problems.push({ line, cause: school.name ? 'no_gender' : 'no_school' });
      continue;
    }

    const id = settings.idFor(`athlete ${key} ${gender} ${bib}`);
    const base = known ?? { id, schoolId: school.id, first, last, gender, grade: null, bib: null };
    const athlete: Athlete = { ...base, grade: grade ?? base.grade, bib: bib ?? base.bib };
    if (!knownSchool && !passes(newSchool, school, line, plan)) continue;
    if (!passes(newAthlete, athlete, line, plan)) continue;

    if (!knownSchool) {
      schools.set(keyOf(school.name), school);
      plan.batch.schools.push(school);
    }
    const outcome = outcomeOf(known, athlete);
    namesakes.set(key, [...(namesakes.get(key) ?? []).filter((other) => other !== known), athlete]);
    if (outcome !== 'known') plan.batch.athletes.push(athlete);
    const details = [school.name, athlete.grade ?? [], athlete.bib ? `#${athlete.bib}` : []].flat();
    plan.lines.push({ line, outcome, name: athleteName(athlete), details, gender });
  }
  return finished(plan);
}

const personKey = (scope: string, person: Pick<Athlete, 'first' | 'last'>): string =>
  `${scope}/${keyOf(athleteName(person))}`;

/** Namesakes at one school are two people when their genders differ, or when the paste lists both bibs. */
function samePerson(row: RosterLine, namesakes: Athlete[], pastedBibs: Set<string>): Athlete | undefined {
  const candidates = namesakes.filter(({ gender }) => !row.gender || gender === row.gender);
  return (
    candidates.find(({ bib }) => bib === (row.bib ?? null)) ??
    candidates.find(({ bib }) => !bib || !row.bib || !pastedBibs.has(personKey(bib, row)))
  );
}

/** A later line about the same thing replaces an earlier one. */
const lastOfEach = <Thing extends { id?: string }>(things: Thing[]): Thing[] => [
  ...new Map(things.map((thing) => [thing.id, thing])).values(),
];

const finished = ({ batch, lines, problems }: PastePlan): PastePlan => ({
  batch: { schools: lastOfEach(batch.schools), athletes: lastOfEach(batch.athletes) },
  lines,
  problems: problems.sort((a, b) => a.line - b.line),
});
