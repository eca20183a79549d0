import { windCounts } from '@tfr/rules';
import type { FileEvent, FileRow } from '../model';
import { SEPARATORS, splitCells, type CellLine } from '../text/cells';
import { readEach, type LineProblem } from '../text/problems';
import { readBib, readPosition, readWind } from '../text/values';

export interface LynxLines {
  lines: CellLine[];
  problems: LineProblem[];
}

const LINES_SEARCHED = 30;
const ID = /^\d{1,10}[a-z]?$/i;
const COUNT = /^\d{1,4}$/;

/** Event, round and heat: the key that starts a heat's header and each line of a schedule. */
export const hasHeatKey = ({ cells: [event = '', round = '', heat = ''] }: CellLine): boolean =>
  ID.test(event) && COUNT.test(round) && COUNT.test(heat);

export const isPerson = ({ cells }: CellLine): boolean =>
  ID.test(cells[0] ?? '') && cells.length > 3 && /^\p{L}\D*$/u.test(`${cells[1]}${cells[2]}`);

export const filledCells = ({ cells }: CellLine): number => cells.filter(Boolean).length;

/** A spreadsheet may save the whole numbers that start a line as "1.0". */
const withWholeKeys = (cell: string, at: number): string =>
  at < 3 ? cell.replace(/^(\d+)[.,]0+$/, '$1') : cell;

/** The lines from the first that starts a Lynx file, or undefined if none does. */
export function lynxLines(text: string): LynxLines | undefined {
  const rawLines = text.split('\n');
  // One line at a time, so that a stray inch mark spoils its own line and no other.
  const cut = (lines: string[], separator: string, problems: LineProblem[] = []): CellLine[] =>
    lines.flatMap((raw, index) => {
      const isComment =
        /^\s*"?;/.test(raw) && (separator !== ';' || raw.split(';').filter(Boolean).length < 3);
      if (isComment) return [];
      const broken: LineProblem[] = [];
      const found = splitCells(raw, separator, broken);
      problems.push(...broken.map((problem) => ({ ...problem, line: index + 1 })));
      return found.map(({ cells }) => ({ line: index + 1, cells: cells.map(withWholeKeys) }));
    });

  const [start] = SEPARATORS.flatMap((separator) => {
    const first = cut(rawLines.slice(0, LINES_SEARCHED), separator).find(
      (line) => hasHeatKey(line) || isPerson(line),
    );
    return first ? [{ separator, line: first.line }] : [];
  }).sort((a, b) => a.line - b.line);
  if (!start) return undefined;

  const problems: LineProblem[] = [];
  const all = cut(rawLines, start.separator, problems);
  const isTitle = (line: CellLine): boolean => filledCells(line) <= 2 && /\p{L}/u.test(line.cells.join());
  for (const above of all.filter((line) => line.line < start.line && !isTitle(line))) {
    problems.push({ line: above.line, message: 'This line is above the start of the file and was not read' });
  }
  return { lines: all.filter(({ line }) => line >= start.line), problems };
}

export function readHeader({ line, cells }: CellLine, placesAre: FileEvent['placesAre']): FileEvent {
  const [number = '', round, heat, name = ''] = cells;
  return {
    line,
    name,
    number: number.replace(/^0+(?=\d)/, ''),
    roundNumber: Number(round),
    heat: Number(heat),
    placesAre,
    rows: [],
  };
}

/** A gauge may add its own fields after the reading, and reads on through races where wind does not count. */
export function readHeaderWind(header: CellLine, problems: LineProblem[]): number | undefined {
  const [, , , name = '', wind = ''] = header.cells;
  if (!windCounts({ name })) return undefined;
  return readEach([header], problems, () => readWind(wind.replace(/^,.*/, '')))[0];
}

const RELAY_TEAM = /^(?:(.*\S) )?'?([A-Z])'?$/;

/** `cells` are bib, lane, last name, first name and affiliation. */
export function readEntrant(line: number, cells: string[], { heat }: FileEvent): FileRow {
  const [bib, lane, last = '', first = '', school = ''] = cells;
  const entrant = {
    line,
    mark: '',
    bib: readBib(bib),
    lane: readPosition(lane, 'lane'),
    heat: heat || undefined,
  };
  // A relay has its school as the last name, and its team code and letter as the affiliation.
  const [, schoolCode, letter] = (last && !first && RELAY_TEAM.exec(school)) || [];
  return letter
    ? { ...entrant, first: '', last: '', school: last, schoolCode, relay: { letter, runners: [] } }
    : { ...entrant, first, last, school };
}
