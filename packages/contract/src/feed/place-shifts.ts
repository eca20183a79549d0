// One finisher can move a thousand places in each column. A shift says so in a few bytes.
import type { ResultRow, Split } from '@tfr/rules';
import { unlessEmpty } from './list-patch';
import type { Shift } from './messages';

export function findShifts(before: ResultRow[], after: ResultRow[]): Record<string, Shift> | undefined {
  const afterById = new Map(after.map((row) => [row.id, row]));
  const moves = new Map<string | number, Shift>();
  const note = (column: string | number, old: number | null, now: number | null | undefined): void => {
    if (old === null || now == null) return;
    const known = moves.get(column);
    if (known) known.push([old, now - old]);
    else moves.set(column, [[old, now - old]]);
  };

  for (const old of before) {
    const now = afterById.get(old.id);
    if (!now) continue;
    note('place', old.place, now.place);
    note('teamPlace', old.teamPlace, now.teamPlace);
    for (const { mile, placeAtSplit } of old.splits ?? []) {
      note(mile, placeAtSplit, now.splits?.find((split) => split.mile === mile)?.placeAtSplit);
    }
  }

  const shifts: Record<string, Shift> = {};
  for (const [column, all] of moves) {
    if (all.some(([, by]) => by !== 0)) shifts[column] = stepsOf(all);
  }
  return unlessEmpty(shifts);
}

function stepsOf(moves: Shift): Shift {
  const steps: Shift = [];
  for (const move of moves.sort(([a], [b]) => a - b)) {
    if (move[1] !== (steps.at(-1)?.[1] ?? 0)) steps.push(move);
  }
  return steps;
}

export function shiftPlaces(rows: ResultRow[], shifts: Record<string, Shift> | undefined): ResultRow[] {
  if (!shifts) return rows;
  const shiftSplit = (split: Split): Split => {
    const placeAtSplit = shifted(split.placeAtSplit, shifts[split.mile]);
    return placeAtSplit === split.placeAtSplit ? split : { ...split, placeAtSplit };
  };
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
