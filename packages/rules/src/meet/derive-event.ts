import { placeSplits } from '../cross-country/split-places';
import { scoreRace } from '../cross-country/team-scores';
import { schoolIdOf, type Roster } from '../model/competitor';
import type { EnteredRow, MeetEvent, ScoringSettings } from '../model/entered';
import { resultOrder } from '../model/order';
import type { EventResults, ResultRow, XcTeam } from '../model/view';
import { assignPlaces } from '../places/assign-places';
import type { Contender } from '../places/contender';
import { awardPoints, type PlacedTier } from '../points/award-points';
import { isScoring, pointsTableFor } from '../points/scoring-events';
import { sameFields } from '../util/collections';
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

  const placed = assignPlaces(event, readings).map(({ contenders, place, span, undecided }) => {
    const tier = contenders.map((contender) => rowOf.get(contender) as ResultRow);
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
  placeSplits([...rowOf.values()]);

  const teams = event.kind === 'xc' && raceTeams(event, placed, settings, roster);

  const listed = readings.map((reading) => settled(reading, rowOf.get(reading) as ResultRow));
  return { rows: listed.sort(resultOrder), ...(teams && { teams }) };
}

function raceTeams(
  race: MeetEvent,
  placed: PlacedTier[],
  settings: ScoringSettings,
  roster: Roster,
): XcTeam[] {
  if (!isScoring(race)) return [];
  const finishers: ResultRow[] = [];
  for (const { rows } of placed) finishers.push(...rows);
  return scoreRace(finishers, race.distanceMiles, settings.xcTieBreak, roster);
}

function freshRow({ row, unranked, latest }: Reading, roster: Roster): ResultRow {
  const fresh = { ...unranked, schoolId: schoolIdOf(row, roster) };
  if (latest.splits) fresh.splits = latest.splits;
  return fresh;
}

/** The row as last derived if nothing in it has changed, so that the feed finds what did by identity alone. */
function settled(reading: Reading, fresh: ResultRow): ResultRow {
  if (!sameFields(reading.latest, fresh)) reading.latest = fresh;
  return reading.latest;
}
