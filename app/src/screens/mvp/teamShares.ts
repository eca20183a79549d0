import { GENDERS, isCrossCountryMeet, sumShares, type MeetView, type MvpLine } from '@tfr/rules';
import { teamTable } from '../scores/teamTable';

export interface TeamShare {
  own: number;
  team: number;
}

/**
 * An athlete's points in one division, beside each team total that they went into. The unattached have no team,
 * and a cross country meet's team scores are not sums of these points.
 */
export function teamShares(view: MeetView, lines: MvpLine[]): TeamShare[] {
  if (isCrossCountryMeet(view.events)) return [];
  return GENDERS.flatMap((gender) => {
    const own = lines.filter(({ event }) => event.gender === gender);
    const [first] = own;
    const standing =
      first &&
      teamTable(view, gender, first.event.division).find(({ schoolId }) => schoolId === first.row.schoolId);
    return standing ? [{ own: sumShares(own.map(({ share }) => share)), team: standing.points }] : [];
  });
}
