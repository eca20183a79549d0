import { athleteName, competitorName, findById, type Competitor, type Roster } from '@tfr/rules';

export interface CompetitorProblem {
  field: 'athleteId' | 'relay';
  message: string;
}

/** Every id that a row or an entry names must be this meet's, and a relay's runners must be its school's. */
export function checkCompetitor({ athleteId, relay }: Competitor, roster: Roster): CompetitorProblem[] {
  if (athleteId && !findById(roster.athletes, athleteId)) {
    return [{ field: 'athleteId', message: 'That athlete is not in this meet' }];
  }
  if (!relay) return [];
  const school = findById(roster.schools, relay.schoolId);
  if (!school) return [{ field: 'relay', message: 'That school is not in this meet' }];
  return relay.athleteIds.flatMap((id, leg): CompetitorProblem[] => {
    const runner = findById(roster.athletes, id);
    if (runner?.schoolId === school.id) return [];
    const message = runner
      ? `${athleteName(runner)} does not run for ${school.name}`
      : `Runner ${leg + 1} is not in this meet`;
    return [{ field: 'relay', message }];
  });
}

/** "Row 4, Ada Moss". */
export const lineName = (noun: string, index: number, competitor: Competitor, roster: Roster): string =>
  [`${noun} ${index + 1}`, competitorName(competitor, roster)].filter(Boolean).join(', ');
