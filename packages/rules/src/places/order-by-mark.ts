import { disciplineOf, measureOf } from '../marks/discipline';
import { betterFirst } from '../marks/mark';
import type { MeetEvent } from '../model/entered';
import { groupBy } from '../util/collections';
import { tiers } from '../util/compare';
import type { Contender } from './contender';
import { byCountback, byNextBestAttempt } from './field-tie-break';

/** Rows that share a place. */
export interface Tier<T extends Contender> {
  contenders: T[];
  /** Equal field marks with no attempts to separate them, which the timer has not called a tie. */
  undecided?: boolean;
}

/** Orders rows with no typed place by their marks, across all heats. */
export function orderByMark<T extends Contender>(event: MeetEvent, contenders: T[]): Tier<T>[] {
  const measure = measureOf(event);
  const byMark = (a: Contender, b: Contender): number =>
    betterFirst(measure, a.mark.exact ?? 0, b.mark.exact ?? 0);

  return tiers(contenders, byMark).flatMap((equals): Tier<T>[] => {
    if (equals.length === 1 || measure === 'points') return [{ contenders: equals }];
    if (event.kind === 'xc') return inOrderOfEntry(equals);
    return measure === 'time' ? byJudgesOrder(equals) : byAttempts(event, equals);
  });
}

const inOrderOfEntry = <T extends Contender>(equals: T[]): Tier<T>[] =>
  equals.sort((a, b) => a.row.seq - b.row.seq).map((contender) => ({ contenders: [contender] }));

/** Judges order only their own heat, so the first of each heat tie, then the second of each. */
function byJudgesOrder<T extends Contender>(equals: T[]): Tier<T>[] {
  const merged: Tier<T>[] = [];
  for (const heat of groupBy(equals, ({ row }) => row.heat).values()) {
    const isJudged = heat.every(({ row }) => row.heatPlace !== undefined);
    const order = isJudged ? tiers(heat, (a, b) => (a.row.heatPlace ?? 0) - (b.row.heatPlace ?? 0)) : [heat];
    order.forEach((level, index) => (merged[index] ??= { contenders: [] }).contenders.push(...level));
  }
  return merged;
}

function byAttempts<T extends Contender>(event: MeetEvent, equals: T[]): Tier<T>[] {
  if (equals.every(({ row }) => row.tied)) return [{ contenders: equals }];
  if (!equals.every(({ row }) => row.attempts?.length)) return [{ contenders: equals, undecided: true }];
  const compare = disciplineOf(event).family === 'vertical_jump' ? byCountback : byNextBestAttempt;
  return tiers(equals, (a, b) => compare(a.row.attempts ?? [], b.row.attempts ?? [])).map((contenders) => ({
    contenders,
  }));
}
