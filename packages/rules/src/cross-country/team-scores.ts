import type { DraftRow } from '../meet/draft-row';
import { isTeam, type Roster } from '../model/competitor';
import type { XcTieBreak } from '../model/entered';
import { xcTeamOrder } from '../model/order';
import type { XcTeam } from '../model/view';
import { sum } from '../util/collections';
import { tiers } from '../util/compare';
import { finishersBySchool, XC_SCORERS, XC_TEAM_SIZE } from './race-figures';
import { breakTeamTie } from './team-tie-break';

type TeamTimes = Pick<XcTeam, 'teamTimeSec' | 'averageSec' | 'averageMileSec' | 'gapSec'>;

const NO_TIMES: TeamTimes = { teamTimeSec: null, averageSec: null, averageMileSec: null, gapSec: null };

/** Scores a race, and writes team places onto its draft rows, which are in finish order. */
export function scoreRace(
  rows: DraftRow[],
  distanceMiles: number | null,
  tieBreak: XcTieBreak,
  roster: Roster,
): XcTeam[] {
  const schools = [...finishersBySchool(rows)].filter(([schoolId]) => isTeam(schoolId, roster));
  const complete = schools.filter(([, finishers]) => finishers.length >= XC_SCORERS);
  const counted = new Set<DraftRow>();
  for (const [, finishers] of complete) for (const row of finishers.slice(0, XC_TEAM_SIZE)) counted.add(row);
  giveTeamPlaces(rows.filter((row) => counted.has(row)));

  const squads = complete.map(([schoolId, finishers]) => {
    const teamPlaces = finishers.slice(0, XC_TEAM_SIZE).map((row) => row.teamPlace ?? 0);
    return { schoolId, finishers, teamPlaces, score: sum(teamPlaces.slice(0, XC_SCORERS)) };
  });

  const teams: XcTeam[] = [];
  for (const equals of tiers(squads, (a, b) => a.score - b.score)) {
    for (const { squads: tier, outcome } of breakTeamTie(equals, tieBreak)) {
      const place = teams.length + 1;
      for (const { schoolId, finishers, score } of tier) {
        const times = teamTimes(finishers.slice(0, XC_SCORERS), distanceMiles);
        const team: XcTeam = { schoolId, finishers: finishers.length, place, score, ...times };
        teams.push(equals.length > 1 ? { ...team, tieBreak: outcome } : team);
      }
    }
  }
  for (const [schoolId, { length: finishers }] of schools) {
    if (finishers < XC_SCORERS) teams.push({ schoolId, finishers, place: null, score: null, ...NO_TIMES });
  }
  return teams.sort(xcTeamOrder);
}

/** Runners in a dead heat take the mean of the team places that they cover. */
function giveTeamPlaces(counted: DraftRow[]): void {
  let first = 0;
  counted.forEach((row, last) => {
    if (row.place === counted[last + 1]?.place) return;
    for (const level of counted.slice(first, last + 1)) level.teamPlace = (first + last) / 2 + 1;
    first = last + 1;
  });
}

function teamTimes(scorers: DraftRow[], distanceMiles: number | null): TeamTimes {
  if (scorers.some((row) => row.markValue === null)) return NO_TIMES;
  const hundredths = scorers.map((row) => Math.round((row.markValue ?? 0) * 100));
  const total = sum(hundredths);
  // In whole thousandths of a mile, so that a pace of exactly 5:00.0 is not rounded up by float error.
  const milliMiles = Math.round((distanceMiles ?? 0) * 1000);
  return {
    teamTimeSec: total / 100,
    averageSec: Math.ceil(total / XC_SCORERS) / 100,
    averageMileSec: milliMiles ? Math.ceil((total * 100) / (XC_SCORERS * milliMiles)) / 10 : null,
    gapSec: ((hundredths.at(-1) ?? 0) - (hundredths[0] ?? 0)) / 100,
  };
}
