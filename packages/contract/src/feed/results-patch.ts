import { resultOrder, xcTeamOrder, type EventResults, type XcTeam } from '@tfr/rules';
import { diffList, patchList, unlessEmpty } from './list-patch';
import type { ResultsPatch } from './messages';
import { findShifts, shiftPlaces } from './place-shifts';

export function diffResults(before: EventResults, after: EventResults): ResultsPatch | undefined {
  if (before === after) return undefined;
  const shifts = findShifts(before.rows, after.rows);
  const rows = diffList(shiftPlaces(before.rows, shifts), after.rows, (row) => row.id);
  if (!after.teams) return unlessEmpty({ shifts, rows, teams: before.teams && null });

  const teamDeltas = findTeamDeltas(before.teams ?? [], after.teams);
  const teams = diffList(addDeltas(before.teams ?? [], teamDeltas), after.teams, (team) => team.schoolId);
  return unlessEmpty({ shifts, rows, teamDeltas, teams: teams ?? (before.teams ? undefined : {}) });
}

export function patchResults(results: EventResults, patch: ResultsPatch | undefined): EventResults {
  if (!patch) return results;
  // Shifts and deltas alone can reorder a list, so they too are followed by a sort.
  const rows = patchList(
    shiftPlaces(results.rows, patch.shifts),
    patch.rows ?? (patch.shifts && {}),
    resultOrder,
  );
  if (patch.teams === null || !(patch.teams ?? results.teams)) return { rows };
  const moved = addDeltas(results.teams ?? [], patch.teamDeltas);
  return { rows, teams: patchList(moved, patch.teams ?? (patch.teamDeltas && {}), xcTeamOrder) };
}

/** A school's fifth finisher changes nearly every team's score and place. */
function findTeamDeltas(before: XcTeam[], after: XcTeam[]): ResultsPatch['teamDeltas'] {
  const afterBySchool = new Map(after.map((team) => [team.schoolId, team]));
  const deltasOf = (figure: 'score' | 'place'): number[] | undefined => {
    const deltas = before.map((team) => {
      const [old, now] = [team[figure], afterBySchool.get(team.schoolId)?.[figure]];
      return old === null || now == null ? 0 : now - old;
    });
    while (deltas.at(-1) === 0) deltas.pop();
    return unlessEmpty(deltas);
  };
  return unlessEmpty({ score: deltasOf('score'), place: deltasOf('place') });
}

function addDeltas(teams: XcTeam[], deltas: ResultsPatch['teamDeltas']): XcTeam[] {
  if (!deltas) return teams;
  return teams.map((team, index) => {
    const [score = 0, place = 0] = [deltas.score?.[index], deltas.place?.[index]];
    return score || place
      ? { ...team, score: (team.score ?? 0) + score, place: (team.place ?? 0) + place }
      : team;
  });
}
