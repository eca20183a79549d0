import { placeSplits } from '../cross-country/split-places';
import { scoreRace } from '../cross-country/team-scores';
import type { Roster } from '../model/competitor';
import type { EnteredRow, MeetEvent, ScoringSettings } from '../model/entered';
import { resultOrder } from '../model/order';
import type { EventResults } from '../model/view';
import { assignPlaces } from '../places/assign-places';
import { awardPoints } from '../points/award-points';
import { isScoring, pointsTableFor } from '../points/scoring-events';
import { DraftRow, settle } from './draft-row';
import { readRows } from './read-row';

/** One event's public results. To preview what publishing would award, pass it with `status: 'official'`. */
export function deriveEvent(
  event: MeetEvent,
  entered: EnteredRow[],
  settings: ScoringSettings,
  roster: Roster,
): EventResults {
  const drafts = readRows(event, entered)
    .map((reading) => new DraftRow(reading, roster))
    .sort((a, b) => a.row.seq - b.row.seq);

  const placings = assignPlaces(event, drafts);
  const placed: DraftRow[] = [];
  for (const { contenders, place, undecided } of placings) {
    for (const draft of contenders) {
      draft.place = place;
      if (contenders.length > 1) draft.tied = true;
      if (undecided) draft.undecided = true;
      placed.push(draft);
    }
  }
  const scores = isScoring(event);
  if (scores && event.status === 'official') {
    awardPoints(placings, pointsTableFor(event, settings), settings, roster);
  }
  placeSplits(drafts);
  const teams =
    event.kind === 'xc' &&
    (scores ? scoreRace(placed, event.distanceMiles, settings.xcTieBreak, roster) : []);

  // Already in order but for ties and the unplaced, which leaves the sort little to do.
  const rows = placed.concat(drafts.filter(({ place }) => place === null)).map(settle);
  return { rows: rows.sort(resultOrder), ...(teams && { teams }) };
}
