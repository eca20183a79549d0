import { findById } from '../util/collections';
import type { Athlete, Competitor, School } from './entered';

export interface Roster {
  athletes: Athlete[];
  schools: School[];
}

/** Equal for two rows or entries of one athlete, or of one school's relay letter. */
export const competitorKey = ({ athleteId, relay }: Competitor): string =>
  relay ? `${relay.schoolId}/${relay.letter}` : (athleteId ?? '');

export const schoolIdOf = ({ athleteId, relay }: Competitor, roster: Pick<Roster, 'athletes'>): string =>
  relay?.schoolId ?? findById(roster.athletes, athleteId)?.schoolId ?? '';

/** The unattached are listed under a school, but are no team. */
export const isTeam = (schoolId: string, roster: Roster): boolean =>
  findById(roster.schools, schoolId)?.unattached === false;

export const athleteName = ({ first, last }: Pick<Athlete, 'first' | 'last'>): string =>
  `${first} ${last}`.trim();

/** "Ada Moss", or "Alder High B" for a relay. */
export function competitorName({ athleteId, relay }: Competitor, roster: Roster): string {
  if (relay) return `${findById(roster.schools, relay.schoolId)?.name ?? ''} ${relay.letter}`.trim();
  const athlete = findById(roster.athletes, athleteId);
  return athlete ? athleteName(athlete) : '';
}
