// The three files that meet software hands to Lynx before racing starts.
import type { FileEvent, FilePerson, TimingFile } from '../model';
import type { CellLine } from '../text/cells';
import { readEach, Unreadable } from '../text/problems';
import { genderOf, readBib } from '../text/values';
import { hasHeatKey, readEntrant, readHeader, type LynxLines } from './lines';

/** lynx.evt: each heat's header, then its entrants. */
export function readStartLists({ lines, problems }: LynxLines): TimingFile {
  const events: FileEvent[] = [];
  readEach(lines, problems, (source) => {
    if (hasHeatKey(source)) return events.push(readHeader(source, 'none'));
    const heat = events.at(-1);
    // An entrant's line starts with a comma, or with a space or tab that has been trimmed away.
    const cells = source.cells[0] ? source.cells : source.cells.slice(1);
    if (!heat || cells.length < 3) throw new Unreadable('This is neither a heat nor an entrant');
    return heat.rows.push(readEntrant(source.line, cells, heat));
  });
  return { format: 'evt', events, problems };
}

/** lynx.ppl: everyone in the meet. */
export function readPeople({ lines, problems }: LynxLines): TimingFile {
  const roster = readEach(lines, problems, ({ line, cells }): FilePerson => {
    const [bib, last = '', first = '', school = '', , gender = ''] = cells;
    if (!last) throw new Unreadable("The athlete's last name is missing");
    return { line, first, last, school, bib: readBib(bib), gender: genderOf(gender) };
  });
  return { format: 'ppl', events: [], roster, problems };
}

/** lynx.sch: heats in running order, with no clock times. */
export function readSchedule({ lines, problems }: LynxLines): TimingFile {
  const runningOrder = readEach(lines, problems, (source: CellLine) => {
    if (!hasHeatKey(source)) throw new Unreadable('This is not an event, a round and a heat');
    const { line, number = '', roundNumber = 0, heat = 0 } = readHeader(source, 'none');
    return { line, number, roundNumber, heat };
  });
  return { format: 'sch', events: [], runningOrder, problems };
}
