import type { Gender, MeetView, Standing } from '@tfr/rules';
import type { TFunction } from 'i18next';
import { pointsText } from '../../utils/wording';

/** The standings of one gender and division, best first. */
export const teamTable = (
  view: Pick<MeetView, 'standings'>,
  gender: Gender,
  division: string | null,
): Standing[] => view.standings[gender].filter((standing) => (standing.division ?? null) === division);

export const sharesPlace = (standing: Standing, table: Standing[]): boolean =>
  standing.place !== null && table.some((other) => other !== standing && other.place === standing.place);

/** How far a team is behind the leader, or the leader ahead of the rest. */
export function gapWording(standing: Standing, table: Standing[], t: TFunction): string {
  if (standing.place === null) return t('scores.noPoints');
  const rival = table.find((other) => other !== standing);
  if (!rival) return '';
  const gap = standing.points - rival.points;
  if (gap === 0) return t('scores.level');
  return t(gap > 0 ? 'scores.ahead' : 'scores.behind', { points: pointsText(Math.abs(gap), t, 'pts') });
}
