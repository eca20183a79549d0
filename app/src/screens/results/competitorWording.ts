import {
  athleteName,
  competitorName,
  findById,
  measureOf,
  schoolIdOf,
  type Competitor,
  type Entry,
  type MeetEvent,
  type ResultRow,
  type Roster,
} from '@tfr/rules';
import type { TFunction } from 'i18next';
import { dotted, ordinal } from '../../utils/wording';

/** Runners go in heats and lanes; jumpers and throwers in flights and an order. */
export const groupingOf = (event: MeetEvent): 'heat' | 'flight' =>
  measureOf(event) === 'distance' ? 'flight' : 'heat';

export interface CompetitorWording {
  name: string;
  /** Left out for a relay, whose name is its school's. */
  school?: string;
  grade?: string;
  colour?: string;
  /** A relay's, in running order. */
  runners?: string;
}

export function competitorWording(competitor: Competitor, roster: Roster): CompetitorWording {
  const school = findById(roster.schools, schoolIdOf(competitor, roster));
  return {
    name: competitorName(competitor, roster),
    school: competitor.relay ? undefined : school?.name,
    grade: findById(roster.athletes, competitor.athleteId)?.grade ?? undefined,
    colour: school?.colour,
    runners: competitor.relay?.athleteIds
      .flatMap((id) => findById(roster.athletes, id) ?? [])
      .map(athleteName)
      .join(', '),
  };
}

/** "3rd" or "Tied for 3rd". */
export function placeWording(
  { place, tied }: Pick<ResultRow, 'place' | 'tied'>,
  t: TFunction,
): string | undefined {
  if (place === null) return undefined;
  return tied ? t('results.tiedFor', { place: ordinal(place, t) }) : ordinal(place, t);
}

/** "Heat 2 · Lane 4", or a field event's flight and order. */
export function positionWording(
  { heat, lane }: Pick<Entry, 'heat' | 'lane'>,
  event: MeetEvent,
  t: TFunction,
): string {
  const words = groupingOf(event);
  return dotted(
    !!heat && t(`results.${words}.number`, { n: heat }),
    !!lane && t(`results.${words}.lane`, { n: lane }),
  );
}
