import { competitorName, findById, markLabel, type EventResults, type Roster } from '@tfr/rules';
import type { TFunction } from 'i18next';

export interface EventLeader {
  place: 1;
  tied: boolean;
  title: string;
  detail: string | undefined;
  colour: string | undefined;
  figure: string;
}

/** Whoever is first in an event, as a RankingLine shows it. */
export function eventLeader(
  results: EventResults | undefined,
  roster: Roster,
  t: TFunction,
): EventLeader | undefined {
  const [leader, ...level] = results?.rows.filter((row) => row.place === 1) ?? [];
  if (!leader) return undefined;
  const school = findById(roster.schools, leader.schoolId);
  const name = competitorName(leader, roster);
  const tied = level.length > 0;
  return {
    place: 1,
    tied,
    title: tied ? t('meet.results.sharedLead', { name, count: level.length }) : name,
    detail: leader.relay || tied ? undefined : school?.name,
    colour: school?.colour,
    figure: markLabel(leader),
  };
}
