import { isUnreadable, readDiscipline, readMark } from '@tfr/rules';
import type { CellLine } from '../text/cells';
import { genderOf } from '../text/values';
import type { Column, Layout } from './columns';

export type TableKind = 'roster' | 'schools' | 'entries' | 'results';

const SAMPLE_LINES = 200;
const MOST_COLUMNS = 30;
const GRADE = /^([5-9]|1[0-2]|fr|so|jr|sr)\.?$/i;
const NUMBER = /^#?\d{1,6}$/;

const isMark = (cell: string): boolean =>
  !NUMBER.test(cell) && !(isUnreadable(readMark(cell, 'time')) && isUnreadable(readMark(cell, 'distance')));

const NUMBER_COLUMNS: Record<TableKind, Column[]> = {
  roster: ['bib'],
  schools: [],
  entries: ['heat', 'lane'],
  results: ['place', 'bib'],
};

/** With no headings, each column is known by what most of its cells look like, then by the usual order. */
export function guessLayout(lines: CellLine[], kind: TableKind): Layout {
  const sample = lines.slice(0, SAMPLE_LINES);
  const width = Math.min(MOST_COLUMNS, Math.max(0, ...sample.map(({ cells }) => cells.length)));
  let free = Array.from({ length: width }, (_, position) => ({
    position,
    cells: sample.map(({ cells }) => cells[position] ?? '').filter(Boolean),
  })).filter(({ cells }) => cells.length);
  const layout: Layout = {};

  const mostly = (cells: string[], fits: (cell: string) => boolean): boolean =>
    cells.filter(fits).length > cells.length * 0.6;
  const take = (column: Column, fits: (cell: string) => boolean): void => {
    const match = free.find(({ cells }) => mostly(cells, fits));
    if (match) layout[column] = [match.position];
    free = free.filter((candidate) => candidate !== match);
  };
  // Digits keep out birth dates, addresses and phone numbers.
  const isName = (cell: string): boolean => /^[^\d@]+$/.test(cell);
  const isSchool = (cell: string): boolean => /^\p{L}[^@]*$/u.test(cell);

  if (kind === 'schools') {
    take('colour', (cell) => /^#[0-9a-f]{6}$/i.test(cell));
    if (free.length > 1) take('abbrev', (cell) => /^[^a-z ]{1,6}$/.test(cell) && isSchool(cell));
    take('school', isSchool);
    take('abbrev', (cell) => cell.length <= 6);
    return layout;
  }

  take('gender', (cell) => genderOf(cell) !== undefined);
  take('grade', (cell) => GRADE.test(cell) && (kind === 'roster' || !NUMBER.test(cell)));
  if (kind !== 'roster') {
    take(kind === 'results' ? 'mark' : 'seed', isMark);
    take('event', (cell) => !NUMBER.test(cell) && readDiscipline(cell).family !== 'unknown');
  }
  for (const column of NUMBER_COLUMNS[kind]) take(column, (cell) => NUMBER.test(cell));

  const [names, ...others] = free.filter(({ cells }) => mostly(cells, isSchool));
  if (!others.length || mostly(names?.cells ?? [], (cell) => /[ ,]/.test(cell))) take('name', isName);
  else for (const column of ['first', 'last'] as const) take(column, isName);
  take('school', isSchool);
  return layout;
}
