import type { FileRow } from '../model';

/** True where each heat has its own winner, so that places do not rank the whole event. */
export function placesRestartInHeats(rows: FileRow[]): boolean {
  const winners = rows.filter(({ place }) => place === 1);
  return (
    new Set(winners.map(({ heat }) => heat)).size > 1 && new Set(winners.map(({ mark }) => mark)).size > 1
  );
}
