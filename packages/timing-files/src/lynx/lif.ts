import type { FileEvent, FileRow, TimingFile } from '../model';
import type { CellLine } from '../text/cells';
import { checkedMark, markOrNone } from '../text/marks';
import { quoted, readEach, Unreadable, type LineProblem } from '../text/problems';
import { genderOf, readPosition } from '../text/values';
import { readEntrant, readHeader, readHeaderWind } from './lines';

/** FinishLynx: one heat of a race. */
export function readLif(header: CellLine, body: CellLine[], problems: LineProblem[]): TimingFile {
  const event = { ...readHeader(header, 'in_heat'), wind: readHeaderWind(header, problems) };
  const rows = readEach(body, problems, (line) => readFinisher(line, event));
  return { format: 'lif', events: [{ ...event, rows }], problems };
}

function readFinisher({ line, cells }: CellLine, event: FileEvent): FileRow {
  if (cells.length < 7) throw new Unreadable('The line ends before its time; the file may be cut short');
  const [placeOrStatus = '', , , , , , time = '', , , , splits = '', , gender = ''] = cells;
  const isStatus = /^\p{L}/u.test(placeOrStatus);
  if (isStatus && !markOrNone(placeOrStatus, 'time')) {
    throw new Unreadable(`${quoted(placeOrStatus)} is neither a place nor a status such as DNF`);
  }
  const place = isStatus ? undefined : readPosition(placeOrStatus, 'place');
  return {
    ...readEntrant(line, cells.slice(1), event),
    gender: genderOf(gender),
    place,
    mark: checkedMark(isStatus ? placeOrStatus : time || (place ? 'NT' : ''), 'time'),
    code: isStatus ? placeOrStatus : undefined,
    wind: event.wind,
    splits: readSplits(splits),
  };
}

/** "36.095 (36.095),1:51.359 (1:15.265)": times from the start, each with its lap. */
function readSplits(cell: string): string[] | undefined {
  const times = cell.includes('(') ? cell.split(/\([^()]*\)/) : cell.split(',');
  const splits = times.map((time) => time.replace(/^[,; ]+| +$/g, '')).filter(Boolean);
  return splits.length ? splits.map((split) => checkedMark(split, 'time')) : undefined;
}
