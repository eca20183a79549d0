import { definedFields } from '@tfr/rules';
import type { FileEvent, FileRow } from '../model';
import { placesRestartInHeats } from '../text/places';

const whoIs = ({ first, last, school, bib, relay }: FileRow): string =>
  `${first}|${last}|${school}|${bib}|${relay?.letter}`;

/** Joins an event that runs over a page, or is printed by section and then again as one list. */
export function mergeBlocks(blocks: FileEvent[]): FileEvent[] {
  const events: FileEvent[] = [];
  const latest = new Map<string, FileEvent>();
  for (const block of blocks) {
    const key = [block.number, block.name, block.round, block.part?.order].join('|');
    const earlier = latest.get(key);
    if (earlier && (block.number || !haveOwnWinners(earlier, block))) {
      for (const row of block.rows) earlier.rows.push(row);
    } else {
      events.push(block);
      latest.set(key, block);
    }
  }
  for (const event of events) event.rows = withoutRepeats(event.rows);
  return events;
}

/** With no number to tell them apart, a second winner means a second event of the same name. */
function haveOwnWinners(earlier: FileEvent, later: FileEvent): boolean {
  const second = winnerOf(later);
  const first = second && winnerOf(earlier);
  return Boolean(first && first.heat === second.heat && first.who !== second.who);
}

/** `heat` is set where the list holds that heat alone. */
function winnerOf({ rows }: FileEvent): { who: string; heat?: number } | undefined {
  const winner = rows.find(({ place }) => place === 1);
  if (!winner || placesRestartInHeats(rows)) return undefined;
  return {
    who: whoIs(winner),
    heat: rows.every(({ heat }) => heat === winner.heat) ? winner.heat : undefined,
  };
}

/** A competitor printed twice with one mark is one row. With two marks, they are namesakes. */
function withoutRepeats(rows: FileRow[]): FileRow[] {
  const kept = new Map<string, FileRow>();
  for (const row of rows) {
    const key = `${whoIs(row)}|${row.mark}`;
    const earlier = kept.get(key);
    kept.delete(key);
    kept.set(key, earlier ? { ...earlier, ...definedFields(row) } : row);
  }
  return [...kept.values()];
}
