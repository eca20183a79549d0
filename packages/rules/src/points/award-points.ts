import type { DraftRow } from '../meet/draft-row';
import type { Roster } from '../model/competitor';
import type { ScoringSettings } from '../model/entered';
import type { Placing } from '../places/assign-places';
import { sum } from '../util/collections';
import { ineligibleRows } from './eligibility';

/**
 * Writes points onto draft rows. Points slide down past ineligible rows: a row scores as its
 * place less the ineligible rows ahead of it, and rows that share a place split from there.
 */
export function awardPoints(
  placed: Placing<DraftRow>[],
  table: number[],
  settings: ScoringSettings,
  roster: Roster,
): void {
  const ineligible = ineligibleRows(
    placed.flatMap(({ contenders }) => contenders),
    settings,
    roster,
  );
  const passedOver: number[] = [];
  const slide = (place: number): number => place - passedOver.filter((ahead) => ahead < place).length;

  for (const { contenders: rows, span } of placed) {
    // Past this point nobody scores, so there is no missing share to explain.
    if (slide(span[0] ?? 0) > table.length) break;
    const scorers = rows.filter((row) => !ineligible.has(row));
    const places = span.slice(0, scorers.length).map(slide);
    const pool = sum(places.map((place) => table[place - 1] ?? 0));
    passedOver.push(...span.slice(scorers.length));

    for (const row of rows) {
      const reason = ineligible.get(row);
      if (reason) row.ineligible = reason;
      else if (pool > 0) Object.assign(row, { points: pool / places.length, award: { places, pool } });
    }
  }
}
