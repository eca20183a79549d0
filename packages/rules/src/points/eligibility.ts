import type { DraftRow } from '../meet/draft-row';
import { competitorKey, isTeam, type Roster } from '../model/competitor';
import type { ScoringSettings } from '../model/entered';
import type { IneligibleReason } from '../model/view';
import { ascending } from '../util/compare';

/** Finds the placed rows that keep their place but may not score. */
export function ineligibleRows(
  placedRows: DraftRow[],
  settings: ScoringSettings,
  roster: Roster,
): Map<DraftRow, IneligibleReason> {
  const reasons = new Map<DraftRow, IneligibleReason>();
  const scorers = new Map<string, number>();
  const cap = settings.scorersPerSchool ?? Infinity;
  // Team-mates tied across the cap go by id, so that the order of entry never matters.
  const inOrder = [...placedRows].sort(
    (a, b) => (a.place ?? 0) - (b.place ?? 0) || ascending(competitorKey(a.row), competitorKey(b.row)),
  );

  for (const draft of inOrder) {
    const { row, schoolId } = draft;
    if (row.nonScoring) reasons.set(draft, 'non_scoring');
    else if (row.relay) {
      if (settings.onlyARelayScores && row.relay.letter !== 'A') reasons.set(draft, 'not_a_relay');
    } else if (isTeam(schoolId, roster)) {
      const count = (scorers.get(schoolId) ?? 0) + 1;
      scorers.set(schoolId, count);
      if (count > cap) reasons.set(draft, 'school_cap');
    }
  }
  return reasons;
}
