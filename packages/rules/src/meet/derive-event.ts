import { placeSplits } from '../cross-country/split-places';
import { scoreRace } from '../cross-country/team-scores';
import { schoolIdOf, type Roster } from '../model/competitor';
import type { EnteredRow, MeetEvent, ScoringSettings } from '../model/entered';
import { resultOrder } from '../model/order';
import type { EventResults, ResultRow } from '../model/view';
import { assignPlaces } from '../places/assign-places';
import type { Contender } from '../places/contender';
import { awardPoints } from '../points/award-points';
import { isScoring, pointsTableFor } from '../points/scoring-events';
import { readRows, type Reading } from './read-row';

/** One event's public results. To preview what publishing would award, pass it with `status: 'official'`. */
export function deriveEvent(
  event: MeetEvent,
  entered: EnteredRow[],
  settings: ScoringSettings,
  roster: Roster,
): EventResults {
  const readings = readRows(event, entered).sort((a, b) => a.row.seq - b.row.seq);
  const rowOf = new Map<Contender, ResultRow>(
    readings.map((reading) => [reading, freshRow(reading, roster)]),
  );
  const rows = [...rowOf.values()];

  const placed = assignPlaces(event, readings).map(({ contenders, place, span, undecided }) => {
    const tier = contenders.flatMap((contender) => rowOf.get(contender) ?? []);
    for (const row of tier) {
      row.place = place;
      if (tier.length > 1) row.tied = true;
      if (undecided) row.undecided = true;
    }
    return { rows: tier, span };
  });
  if (event.status === 'official' && isScoring(event)) {
    awardPoints(placed, pointsTableFor(event, settings), settings, roster);
  }
  placeSplits(rows);

  rows.sort(resultOrder);
  if (event.kind !== 'xc') return { rows };
  if (!isScoring(event)) return { rows, teams: [] };
  return { rows, teams: scoreRace(rows, event.distanceMiles, settings.xcTieBreak, roster) };
}

function freshRow({ row, unranked }: Reading, roster: Roster): ResultRow {
  const fresh = { ...unranked, schoolId: schoolIdOf(row, roster) };
  if (fresh.splits) fresh.splits = fresh.splits.map((split) => ({ ...split }));
  return fresh;
}
