import { markOf, windCounts, type Attempt } from '@tfr/rules';
import type { FileEvent, FileRow, TimingFile } from '../model';
import type { CellLine } from '../text/cells';
import { checkedMark, markOrNone } from '../text/marks';
import { quoted, readEach, Unreadable, type LineProblem } from '../text/problems';
import { readPosition, readWind } from '../text/values';
import { readEntrant, readHeader } from './lines';

const FIRST_ATTEMPT = 7;
const TRIES = /^[xop-]{0,3}r?$/i;

/** FieldLynx: one flight of a field event. It holds every attempt, and no best mark. */
export function readLff(header: CellLine, body: CellLine[], problems: LineProblem[]): TimingFile {
  const event = readHeader(header, 'stale');
  const upperCells = header.cells.map((cell) => cell.toUpperCase());
  const heights = upperCells.includes('SH')
    ? header.cells.slice(upperCells.indexOf('SH') + 1).filter((cell) => cell && !/^EH$/i.test(cell))
    : undefined;
  const rows = readEach(body, problems, (line) => readCompetitor(line, event, heights));
  rows.sort((a, b) => (a.place ?? Infinity) - (b.place ?? Infinity) || a.line - b.line);
  return { format: 'lff', events: [{ ...event, rows }], problems };
}

function readCompetitor({ line, cells }: CellLine, event: FileEvent, heights?: string[]): FileRow {
  if (cells.length < FIRST_ATTEMPT)
    throw new Unreadable('The line ends before its school; the file may be cut short');
  const [, bib = '', order = '', eventPlace, ...names] = cells;
  const entrant = readEntrant(line, [bib, order, ...names], event);
  if (!bib && !order && !names[0]) throw new Unreadable('The line names nobody');
  const series = cells.slice(FIRST_ATTEMPT);
  const status = series.find((cell) => /^(dns|dnf|dq|scr|nh|nm|nd)$/i.test(cell));
  if (status) return { ...entrant, mark: status.toUpperCase() };

  const attempts = heights ? barHeights(series, heights) : throwsOrJumps(series, windCounts(event));
  const valid = attempts.filter(({ tries = 'O' }) => tries.includes('O'));
  const [best] = valid.filter(lengthOf).sort((a, b) => lengthOf(b) - lengthOf(a));
  const hasFailed = attempts.some(({ mark, tries }) => mark === 'FOUL' || tries?.includes('X'));
  return {
    ...entrant,
    place: best && readPosition(eventPlace, 'place'),
    mark: best?.mark ?? (hasFailed ? (heights ? 'NH' : 'NM') : ''),
    wind: best?.wind,
    attempts: best || hasFailed ? attempts : undefined,
  };
}

const lengthOf = ({ mark }: Attempt): number => markOf(mark, 'distance').official ?? 0;

function barHeights(series: string[], heights: string[]): Attempt[] {
  return series.flatMap((tries, index) => {
    if (!tries) return [];
    const height = heights[index];
    if (!TRIES.test(tries)) throw new Unreadable(`${quoted(tries)} is not a bar's tries, such as XO`);
    if (!height) throw new Unreadable('The line has more bars than the header has heights');
    return [{ mark: checkedMark(height, 'distance'), tries: tries.toUpperCase().replace(/^[P-]+$/, 'P') }];
  });
}

function throwsOrJumps(series: string[], hasWind: boolean): Attempt[] {
  return series.flatMap((mark, index): Attempt[] => {
    if (index % 2 || !mark) return [];
    if (/^(p|pass|-+|r)$/i.test(mark)) return [{ mark: 'PASS' }];
    const text = /^[fx]$/i.test(mark) ? 'FOUL' : checkedMark(mark, 'distance');
    // FieldLynx fills in -0.0 where nothing was measured; calm is +0.0.
    const reading = series[index + 1] ?? '';
    const isMeasured = hasWind && !/^[-−]0([.,]0+)?$/.test(reading) && markOrNone(text, 'distance')?.official;
    const wind = isMeasured ? readWind(reading) : undefined;
    return [wind === undefined ? { mark: text } : { mark: text, wind }];
  });
}
