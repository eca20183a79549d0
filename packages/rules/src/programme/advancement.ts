import { measureOf } from '../marks/discipline';
import { markOf } from '../marks/read-mark';
import type { MeetEvent } from '../model/entered';
import type { ResultRow } from '../model/view';
import { groupBy } from '../util/collections';
import { nullsLast, tiers } from '../util/compare';

export interface AdvancementRule {
  /** How many go through from each heat by place. */
  perHeat: number;
  /** How many of the rest go through by mark. */
  byMark: number;
}

export interface Qualifier {
  row: ResultRow;
  by: 'place' | 'mark';
}

/** More athletes are level than there are spots left. Only the referee can say who goes through. */
export interface LastSpotTie {
  /** The heat whose last automatic spot is tied; null for the last spot by mark. */
  heat: number | null;
  spots: number;
  rows: ResultRow[];
  settled: boolean;
}

export interface Advancement {
  /** In seeding order: heat winners by mark, then the seconds, and so on, then those through by mark. */
  qualifiers: Qualifier[];
  ties: LastSpotTie[];
}

/** As many by place as leaves two spots by time, and at least each heat's winner where they fit. */
export function usualRule(heats: number, spots: number): AdvancementRule {
  if (heats < 2 || heats > spots) return { perHeat: 0, byMark: spots };
  const perHeat = Math.max(1, Math.floor((spots - 2) / heats));
  return { perHeat, byMark: spots - perHeat * heats };
}

const heatOf = (row: ResultRow): number => row.heat ?? 1;
const byPlace = (a: ResultRow, b: ResultRow): number => nullsLast(a.place, b.place);
const exactTime = (row: ResultRow): number | null => markOf(row.typedMark ?? row.markText, 'time').exact;

/** Who goes through from a round. `admitted` holds the ids of the tied rows that the referee has let in. */
export function advance(
  round: Pick<MeetEvent, 'name' | 'kind'>,
  rows: ResultRow[],
  { perHeat, byMark }: AdvancementRule,
  admitted: ReadonlySet<string> = new Set(),
): Advancement {
  const ties: LastSpotTie[] = [];

  const take = (order: ResultRow[][], count: number, heat: number | null): ResultRow[] => {
    const taken: ResultRow[] = [];
    for (const level of order) {
      const spots = count - taken.length;
      if (spots <= 0) break;
      if (level.length <= spots) {
        taken.push(...level);
        continue;
      }
      const chosen = level.filter((row) => admitted.has(row.id));
      ties.push({ heat, spots, rows: level, settled: chosen.length >= spots });
      return [...taken, ...chosen];
    }
    return taken;
  };

  const markOrder = measureOf(round) === 'time' ? timeOrder : placeOrder;
  const placed = rows.filter((row) => row.place !== null);
  const heats = [...groupBy(placed, heatOf)].sort(([a], [b]) => a - b);
  const fromHeats = heats.map(([heat, field]) => take(placeOrder(field), perHeat, heat));

  const deepest = Math.max(0, ...fromHeats.map((taken) => taken.length));
  const automatic = Array.from({ length: deepest }, (_, index) =>
    markOrder(fromHeats.flatMap((taken) => taken[index] ?? [])).flat(),
  ).flat();
  const through = new Set(automatic);
  const rest = placed.filter((row) => !through.has(row) && row.markValue !== null);

  const qualifiers = [
    ...automatic.map((row): Qualifier => ({ row, by: 'place' })),
    ...take(markOrder(rest), byMark, null).map((row): Qualifier => ({ row, by: 'mark' })),
  ];
  return { qualifiers, ties };
}

const placeOrder = (rows: ResultRow[]): ResultRow[][] => tiers(rows, byPlace);

/** By thousandths. The judges' order separates equal times only when all ran in one heat. */
const timeOrder = (rows: ResultRow[]): ResultRow[][] =>
  tiers(rows, (a, b) => nullsLast(exactTime(a), exactTime(b))).flatMap((equals) =>
    new Set(equals.map(heatOf)).size === 1 ? placeOrder(equals) : [equals],
  );
