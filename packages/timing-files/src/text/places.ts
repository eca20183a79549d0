import type { FileRow } from '../model';

const differ = (rows: FileRow[], field: 'heat' | 'mark'): boolean =>
  rows.some((row) => row[field] !== rows[0]?.[field]);

/** True where each heat has its own winner, so that places do not rank the whole event. */
export function placesRestartInHeats(rows: FileRow[]): boolean {
  const inPlace = (wanted: number): FileRow[] => rows.filter(({ place }) => place === wanted);
  const winners = inPlace(1);
  // Winners with one mark may be a tie, but a tie leaves nobody second.
  return differ(winners, 'heat') && (differ(winners, 'mark') || differ(inPlace(2), 'heat'));
}
