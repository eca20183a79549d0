import { groupBy, oncePer, type Athlete, type Roster, type School } from '@tfr/rules';
import { findAthletes, type FindingHints } from '@tfr/rules/entry';
import { athleteOrder, findSchools } from '@tfr/rules/search';

/** A school's heading, or an athlete. */
type RosterItem = { school: School; athletes: Athlete[] } | { athlete: Athlete };

export const rosterKey = (item: RosterItem): string => ('school' in item ? item.school.id : item.athlete.id);
export const rosterType = (item: RosterItem): string => ('school' in item ? 'school' : 'athlete');

export const athletesBySchool = oncePer((athletes: Athlete[]) =>
  groupBy([...athletes].sort(athleteOrder), (athlete) => athlete.schoolId),
);

/** The athletes that a name or bib finds, then each school that it finds, whole: with no query, every school. */
export function listAthletes(query: string, roster: Roster, hints: FindingHints): RosterItem[] {
  const schools = findSchools(query, roster.schools);
  const listedWhole = new Set(schools.map(({ id }) => id));
  const found = findAthletes(query, roster, hints).filter(({ schoolId }) => !listedWhole.has(schoolId));
  return [
    ...found.map((athlete) => ({ athlete })),
    ...schools.flatMap((school) => {
      const athletes = athletesBySchool(roster.athletes).get(school.id) ?? [];
      return athletes.length ? [{ school, athletes }, ...athletes.map((athlete) => ({ athlete }))] : [];
    }),
  ];
}
