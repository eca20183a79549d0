import { competitorKey, groupBy, nullsLast, type Entry, type ResultRow } from '@tfr/rules';

export type ResultItem = { key: string } & (
  | { type: 'result'; row: ResultRow }
  | { type: 'entry'; entry: Entry }
  | { type: 'heat'; heat: number | undefined; wind: number | undefined }
  | { type: 'waiting'; count: number }
);

const resultItem = (row: ResultRow): ResultItem => ({ type: 'result', key: row.id, row });
const entryItem = (entry: Entry): ResultItem => ({ type: 'entry', key: `entry ${entry.id}`, entry });

export const hasHeats = (lines: { heat?: number }[]): boolean =>
  new Set(lines.flatMap(({ heat }) => heat ?? [])).size > 1;

/** A race has one reading. Jumps have one each, and so none for their flight. */
function sharedWind(rows: ResultRow[]): number | undefined {
  const [wind, ...others] = new Set(rows.flatMap((row) => row.wind ?? []));
  return others.length ? undefined : wind;
}

/** An event's list: its results, and its entrants who have none yet. `byHeat` sets both under their heats. */
export function resultItems(rows: ResultRow[], entries: Entry[], byHeat: boolean): ResultItem[] {
  const done = new Set(rows.map(competitorKey));
  const waiting = entries.filter((entry) => !done.has(competitorKey(entry)));
  if (!byHeat) {
    const heading: ResultItem[] = waiting.length
      ? [{ type: 'waiting', key: 'waiting', count: waiting.length }]
      : [];
    return [...rows.map(resultItem), ...heading, ...waiting.map(entryItem)];
  }

  const rowsOf = groupBy(rows, (row) => row.heat);
  const waitingIn = groupBy(waiting, (entry) => entry.heat);
  return [...new Set([...rowsOf.keys(), ...waitingIn.keys()])]
    .sort(nullsLast)
    .flatMap((heat): ResultItem[] => {
      const ofHeat = rowsOf.get(heat) ?? [];
      return [
        { type: 'heat', key: `heat ${heat}`, heat, wind: sharedWind(ofHeat) },
        ...ofHeat.map(resultItem),
        ...(waitingIn.get(heat) ?? []).map(entryItem),
      ];
    });
}
