import { competitorKey, groupBy, nullsLast, type Entry, type ResultRow } from '@tfr/rules';

export type ResultItem = { key: string } & (
  | { type: 'result'; row: ResultRow }
  | { type: 'entry'; entry: Entry }
  | { type: 'heat'; heat: number | undefined; wind: number | undefined }
  | { type: 'waiting'; count: number }
);

export type OverallItem = Exclude<ResultItem, { type: 'heat' }>;

const resultItem = (row: ResultRow): OverallItem => ({ type: 'result', key: row.id, row });
const entryItem = (entry: Entry): OverallItem => ({ type: 'entry', key: `entry ${entry.id}`, entry });

export const hasHeats = (lines: { heat?: number }[]): boolean =>
  new Set(lines.flatMap(({ heat }) => heat ?? [])).size > 1;

/** A race has one reading. Jumps have one each, and so none for their flight. */
function sharedWind(rows: ResultRow[]): number | undefined {
  const [wind, ...others] = new Set(rows.flatMap((row) => row.wind ?? []));
  return others.length ? undefined : wind;
}

function stillToCome(rows: ResultRow[], entries: Entry[]): Entry[] {
  if (entries.length === 0) return entries;
  const done = new Set(rows.map(competitorKey));
  return entries.filter((entry) => !done.has(competitorKey(entry)));
}

/** An event's list: its results, then its entrants who have none yet. */
export function overallItems(rows: ResultRow[], entries: Entry[]): OverallItem[] {
  const waiting = stillToCome(rows, entries);
  const items = rows.map(resultItem);
  if (waiting.length === 0) return items;
  return [...items, { type: 'waiting', key: 'waiting', count: waiting.length }, ...waiting.map(entryItem)];
}

/** The same, with both under their heats. */
export function heatItems(rows: ResultRow[], entries: Entry[]): ResultItem[] {
  const rowsOf = groupBy(rows, (row) => row.heat);
  const waitingIn = groupBy(stillToCome(rows, entries), (entry) => entry.heat);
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
