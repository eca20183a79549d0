import { groupBy, isUnattachedName, sum, type ResultRow } from '@tfr/rules';
import { isScoredIn } from '../hytek/team-tables';
import type { FileEvent } from '../model';
import { GENDER_LABELS } from './event-traits';
import type { Planning } from './planning';
import type { Schools } from './schools';

/** Team tables round thirds, and the errors add up. */
const ROUNDING = 0.1;
const MOST_NAMED = 3;

/** Says where a report's results will not give the team scores that it prints, whatever the cause. */
export function checkTeamTables(
  planning: Planning,
  schools: Schools,
  scored: Map<FileEvent, ResultRow[]>,
): void {
  for (const table of planning.input.file.teamTables ?? []) {
    const rows = [...scored].flatMap(([event, derived]) => (isScoredIn(table, event) ? derived : []));
    if (!rows.length) continue;
    const bySchool = groupBy(rows, ({ schoolId }) => schoolId);
    const teams = table.teams.filter(({ school }) => !isUnattachedName(school));
    const differences = [...groupBy(teams, ({ school }) => school)].flatMap(([school, listed]) => {
      const [id = ''] = schools.candidateIds({ school });
      const [printed, ours] = [totalOf(listed), totalOf(bySchool.get(id) ?? [])];
      return Math.abs(printed - ours) > ROUNDING ? `${school} will have ${ours}, not ${printed}` : [];
    });
    if (!differences.length) continue;
    const rest = differences.splice(MOST_NAMED);
    if (rest.length) differences.push(`and ${rest.length} more`);
    const title = [table.gender && GENDER_LABELS[table.gender], table.division, 'Team Scores'];
    planning.tell(
      'note',
      'event',
      `These results do not add up to the report's team table: ${differences.join('; ')}`,
      title.filter(Boolean).join(' '),
    );
  }
}

const totalOf = (scores: { points: number }[]): number =>
  Math.round(sum(scores.map(({ points }) => points)) * 100) / 100;
