import { definedFields } from '@tfr/rules';
import type { FileEvent, FileRow } from '../model';
import { placesRestartInHeats } from '../text/places';

const whoIs = ({ first, last, school, bib, relay }: FileRow): string =>
  `${first}|${last}|${school}|${bib}|${relay?.letter}`;

/** Joins an event that runs over a page, or is printed by section and then again as one list. */
export function mergeBlocks(blocks: FileEvent[]): FileEvent[] {
  const events: FileEvent[] = [];
  const latest = new Map<string, { event: FileEvent; winner?: string }>();
  for (const block of blocks) {
    const key = [block.number, block.name, block.round, block.part?.order].join('|');
    const earlier = latest.get(key);
    const first = block.rows.find(({ place, heat }) => place === 1 && !heat);
    const winner = first && whoIs(first);
    // With no number to tell them apart, a second winner means a second event of the same name.
    const isTwin = winner && earlier?.winner && winner !== earlier.winner && !block.number;
    if (earlier && !isTwin) {
      for (const row of block.rows) earlier.event.rows.push(row);
    } else {
      events.push(block);
      latest.set(key, { event: block, winner });
    }
  }
  return events.map((event) => {
    const rows = withoutRepeats(event.rows);
    return { ...event, rows, placesAre: placesRestartInHeats(rows) ? 'in_heat' : 'overall' };
  });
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
