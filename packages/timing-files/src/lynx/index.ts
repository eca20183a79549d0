import type { TimingFile } from '../model';
import type { CellLine } from '../text/cells';
import { measureOfTitle } from '../text/marks';
import { readLff } from './lff';
import { readLif } from './lif';
import { filledCells, hasHeatKey, isPerson, lynxLines } from './lines';
import { readPeople, readSchedule, readStartLists } from './lists';

const mostly = (lines: CellLine[], fits: (line: CellLine) => boolean): boolean =>
  lines.filter(fits).length > lines.length / 2;

/** Tells the five Lynx files apart. Undefined if the text is none of them. */
export function readLynx(text: string): TimingFile | undefined {
  const found = lynxLines(text);
  const [header, ...body] = found?.lines ?? [];
  if (!found || !header) return undefined;

  if (!hasHeatKey(header)) {
    // Results with no headings look alike, but have a mark after the school.
    const isPeople = mostly(found.lines, (line) => isPerson(line) && !/\d[.:,-]\d/.test(line.cells[4] ?? ''));
    return isPeople ? readPeople(found) : undefined;
  }
  if (mostly(found.lines, (line) => hasHeatKey(line) && filledCells(line) === 3)) return readSchedule(found);

  const [, , , name = '', unit = ''] = header.cells;
  const hasStartTime = Boolean(header.cells[10]);
  const hasResults = body.some(({ cells }) => cells[6] || /^(dn[fs]|dq|scr|fs)$/i.test(cells[0] ?? ''));
  if (/^(metric|english|imperial)$/i.test(unit) || (hasResults && measureOfTitle(name) === 'distance')) {
    return readLff(header, body, found.problems);
  }
  if (hasStartTime || hasResults) return readLif(header, body, found.problems);
  return /\p{L}/u.test(name) ? readStartLists(found) : undefined;
}
