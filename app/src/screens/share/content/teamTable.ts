import { findById, GENDERS, isScoring, type MeetEvent, type ReportFilter } from '@tfr/rules';
import { eventTitle } from '../../../utils/wording';
import type { CardSource } from './cardContent';
import { filterTitle } from './common';

export interface PlacedTeam {
  schoolId: string;
  place: number | null;
  points: number;
}

/** A cross country race's low scores, or the meet's points for one gender and division. */
export interface TeamTable {
  title: string;
  /** Only the teams that hold a place. */
  teams: PlacedTeam[];
  race?: MeetEvent;
  filter: ReportFilter;
}

const placed = (teams: PlacedTeam[]): PlacedTeam[] => teams.filter(({ place }) => place !== null);

/** The table that was asked for, or the one that the event counts towards. */
export function teamTable({ view, request, t }: CardSource): TeamTable | undefined {
  const event = findById(view.events, request.eventId);
  if (event?.kind === 'xc') {
    const teams = (view.results[event.id]?.teams ?? []).map((team) => ({ ...team, points: team.score ?? 0 }));
    return { title: eventTitle(event, t), teams: placed(teams), race: event, filter: {} };
  }

  const scoredIn = request.gender ? request : event && isScoring(event) ? event : undefined;
  const gender = GENDERS.find((known) => known === scoredIn?.gender);
  if (!gender) return undefined;
  const filter = { gender, division: scoredIn?.division || null };
  const teams = view.standings[gender].filter(({ division = null }) => division === filter.division);
  return { title: filterTitle(filter, t), teams: placed(teams), filter };
}
