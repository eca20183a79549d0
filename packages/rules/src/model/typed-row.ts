import { definedFields } from '../util/collections';
import type { EnteredRow } from './entered';
import type { ResultRow } from './view';

/** A public row as its timer typed it. */
export function asTyped(row: ResultRow): EnteredRow {
  const { id, seq, relay, wind, heat, lane, heatPlace, exhibition, nonScoring, attempts, note } = row;
  return definedFields({
    id,
    seq,
    relay,
    wind,
    heat,
    lane,
    heatPlace,
    exhibition,
    nonScoring,
    attempts,
    note,
    athleteId: row.athleteId ?? undefined,
    markText: row.typedMark ?? row.markText,
    place: row.placeTyped ? (row.place ?? undefined) : row.idlePlace,
    tied: row.tieTyped,
    multiPoints: row.handPoints,
    splits: row.splits?.map(({ mile, elapsedText }) => ({ mile, elapsedText })),
  });
}
