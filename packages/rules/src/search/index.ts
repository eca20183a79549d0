import type { Athlete, MeetEvent, School } from '../model/entered';
import { ascending } from '../util/compare';
import { athleteWords, eventWords, matchesAll, schoolWords, searchWords } from './words';

export * from './words';

export const SEARCH_GROUPS = ['events', 'athletes', 'schools'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export interface Searchable {
  events: MeetEvent[];
  athletes: Athlete[];
  schools: School[];
}

export const athleteOrder = (a: Athlete, b: Athlete): number =>
  ascending(a.last, b.last) || ascending(a.first, b.first);

/** Every school for an empty query. */
export function findSchools(query: string, schools: School[]): School[] {
  const typed = searchWords(query);
  return schools.filter((school) => matchesAll(schoolWords(school), typed));
}

/** Nothing for a query with no letter or digit. */
export function searchMeet(query: string, { events, athletes, schools }: Searchable): Searchable {
  const typed = searchWords(query);
  if (typed.length === 0) return { events: [], athletes: [], schools: [] };
  return {
    events: events.filter((event) => matchesAll(eventWords(event), typed)),
    athletes: athletes.filter((athlete) => matchesAll(athleteWords(athlete), typed)).sort(athleteOrder),
    schools: findSchools(query, schools),
  };
}
