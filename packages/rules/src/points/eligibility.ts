import { competitorKey, isTeam, type Roster } from '../model/competitor';
import type { ScoringSettings } from '../model/entered';
import type { IneligibleReason, ResultRow } from '../model/view';
import { ascending } from '../util/compare';

/** Finds the placed rows that keep their place but may not score. */
export function ineligibleRows(
  placedRows: ResultRow[],
  settings: ScoringSettings,
  roster: Roster,
): Map<ResultRow, IneligibleReason> {
  const reasons = new Map<ResultRow, IneligibleReason>();
  const scorers = new Map<string, number>();
  const cap = settings.scorersPerSchool ?? Infinity;
  // Team-mates tied across the cap go by id, so that the order of entry never matters.
  const inOrder = [...placedRows].sort(
    (a, b) => (a.place ?? 0) - (b.place ?? 0) || ascending(competitorKey(a), competitorKey(b)),
  );

  for (const row of inOrder) {
    if (row.nonScoring) reasons.set(row, 'non_scoring');
    else if (row.relay) {
      if (settings.onlyARelayScores && row.relay.letter !== 'A') reasons.set(row, 'not_a_relay');
    } else if (isTeam(row.schoolId, roster)) {
      const count = (scorers.get(row.schoolId) ?? 0) + 1;
      scorers.set(row.schoolId, count);
      if (count > cap) reasons.set(row, 'school_cap');
    }
  }
  return reasons;
}
