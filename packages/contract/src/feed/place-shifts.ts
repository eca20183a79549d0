// One finisher can move a thousand places in each column. A shift says so in a few bytes.
import { atPlace, findById, type ResultRow, type Split } from '@tfr/rules';
import { differingSpan, unlessEmpty } from './list-patch';
import type { Shift } from './messages';

export function findShifts(before: ResultRow[], after: ResultRow[]): Record<string, Shift> | undefined {
  const span = differingSpan(before, after);
  // Usually nobody has moved. If some have, the rows that stayed show where each shift ends.
  return shiftsBetween(span.before, span.after) && shiftsBetween(before, after);
}

function shiftsBetween(before: ResultRow[], after: ResultRow[]): Record<string, Shift> | undefined {
  // For each column, how far the holder of each old place has moved.
  const moves = new Map<string | number, number[]>();
  const note = (column: string | number, old: number | null, now: number | null | undefined): void => {
    if (old === null || now == null || !Number.isInteger(old)) return;
    const byPlace = moves.get(column) ?? [];
    byPlace[old] = now - old;
    moves.set(column, byPlace);
  };

  for (const old of before) {
    const now = findById(after, old.id);
    if (!now) continue;
    note('place', old.place, now.place);
    note('teamPlace', old.teamPlace, now.teamPlace);
    for (const { mile, placeAtSplit } of old.splits ?? []) {
      note(mile, placeAtSplit, now.splits?.find((split) => split.mile === mile)?.placeAtSplit);
    }
  }

  const shifts: Record<string, Shift> = {};
  for (const [column, byPlace] of moves) {
    byPlace.forEach((by, from) => {
      if (by !== (shifts[column]?.at(-1)?.[1] ?? 0)) (shifts[column] ??= []).push([from, by]);
    });
  }
  return unlessEmpty(shifts);
}

export function shiftPlaces(rows: ResultRow[], shifts: Record<string, Shift> | undefined): ResultRow[] {
  if (!shifts) return rows;
  const byMile = new Map(Object.entries(shifts).map(([column, steps]) => [Number(column), steps]));
  const shiftSplit = (split: Split): Split =>
    atPlace(split, shifted(split.placeAtSplit, byMile.get(split.mile)));
  return rows.map((row) => {
    const place = shifted(row.place, shifts.place);
    const teamPlace = shifted(row.teamPlace, shifts.teamPlace);
    const splits = row.splits?.map(shiftSplit);
    if (splits?.some((split, index) => split !== row.splits?.[index]))
      return { ...row, place, teamPlace, splits };
    return place === row.place && teamPlace === row.teamPlace ? row : { ...row, place, teamPlace };
  });
}

function shifted(place: number | null, steps: Shift | undefined): number | null {
  if (place === null || !steps) return place;
  let move = 0;
  for (const [from, by] of steps) {
    if (from > place) break;
    move = by;
  }
  return place + move;
}
