// Hy-Tek's semicolon entries. Birth dates, addresses and phone numbers are in the file, and are never read.
import { groupBy } from '@tfr/rules';
import { FileRefused, type FileEvent, type FilePerson, type FileRow, type TimingFile } from '../model';
import { SEPARATORS, splitCells, type CellLine } from '../text/cells';
import { quoted, readEach, Unreadable, type LineProblem } from '../text/problems';
import { readBib, readGender } from '../text/values';

interface Entry {
  row: FileRow;
  name: string;
  division: string;
}

const NAMED_EVENTS = new Map(
  Object.entries({
    HJ: 'High Jump',
    PV: 'Pole Vault',
    LJ: 'Long Jump',
    TJ: 'Triple Jump',
    SP: 'Shot Put',
    DT: 'Discus',
    HT: 'Hammer',
    JT: 'Javelin',
    WT: 'Weight Throw',
    DEC: 'Decathlon',
    HEP: 'Heptathlon',
    PENT: 'Pentathlon',
    IPENT: 'Indoor Pentathlon',
  }),
);
const RACE_STYLES: Record<string, string> = {
  H: 'm Hurdles',
  S: 'm Steeplechase',
  W: 'm Race Walk',
  MILE: ' Mile',
};
const MEDLEYS: Record<string, string> = { S: 'Sprint Medley', D: 'Distance Medley', H: 'Shuttle Hurdle' };

const isRecord = ({ cells }: CellLine): boolean => /^[DEIQRH]$/i.test(cells[0] ?? '') && cells.length >= 5;

/** Undefined if the text is not of this format. */
export function readHytekEntries(text: string): TimingFile | undefined {
  const separator = SEPARATORS.find((candidate) => {
    const start = splitCells(text, candidate, [], 30).filter(({ cells }) => cells.filter(Boolean).length > 2);
    return start.filter(isRecord).length > start.length / 2;
  });
  if (!separator) return undefined;

  const problems: LineProblem[] = [];
  const all = splitCells(text, separator, problems);
  const lines = all.slice(all.findIndex(isRecord));
  if (lines[0]?.cells[0]?.toUpperCase() === 'H') {
    throw new FileRefused(
      "This is Hy-Tek's semicolon results export. Save the results report as text or HTML instead",
    );
  }
  const roster: FilePerson[] = [];
  const entries = readEach(lines, problems, (source): Entry[] => {
    const type = source.cells[0]?.toUpperCase() ?? '';
    if (type === 'D' || type === 'E') return individual(source, type);
    if (type === 'Q' || type === 'R') return relay(source, type);
    if (type !== 'I') throw new Unreadable(`${quoted(type)} is not a kind of record; use D, E, I, Q or R`);
    roster.push(athlete(source, source.cells[22]));
    return [];
  }).flat();
  return { format: 'hytek-entries', events: eventsOf(entries), roster, problems };
}

function athlete({ line, cells }: CellLine, bib?: string): FilePerson {
  const [, last = '', first = '', , gender, , code = '', team, , grade] = cells;
  if (!last) throw new Unreadable("The athlete's last name is missing");
  const school = { school: team || code, schoolCode: code || undefined };
  return {
    line,
    first,
    last,
    ...school,
    gender: readGender(gender),
    grade: grade || undefined,
    bib: readBib(bib),
  };
}

function individual(source: CellLine, type: 'D' | 'E'): Entry[] {
  const [code = '', , , division = '', bib, , declaration = ''] = source.cells.slice(10);
  if (/^s$/i.test(declaration)) return [];
  return [
    {
      row: { ...athlete(source, type === 'D' ? bib : undefined), mark: '' },
      name: eventName(code),
      division,
    },
  ];
}

function relay({ line, cells }: CellLine, type: 'Q' | 'R'): Entry[] {
  const [, schoolCode = '', team, letter, gender, , code = '', , , division = '', , declaration = ''] = cells;
  if (type === 'Q' && /^s$/i.test(declaration)) return [];
  const school = team || schoolCode;
  const [start, width] = type === 'Q' ? [15, 8] : [10, 7];
  const runners: FilePerson[] = [];
  for (let at = start; at < cells.length; at += width) {
    const [last, first = '', , runnerGender, , , grade, bib] = cells.slice(at, at + width);
    if (!last) continue;
    const details = { gender: readGender(runnerGender), grade: grade || undefined, bib: readBib(bib) };
    runners.push({ line, first, last, school, schoolCode, ...details });
  }
  const squad = { letter: letter?.toUpperCase() || 'A', runners };
  const row = {
    line,
    first: '',
    last: '',
    school,
    schoolCode,
    gender: readGender(gender),
    mark: '',
    relay: squad,
  };
  return [{ row, name: relayName(code), division }];
}

function eventName(code: string): string {
  const [, length, style = ''] = /^(\d+)M?(H|S|W|MILE)?$/.exec(code.toUpperCase()) ?? [];
  const name = length ? `${length}${RACE_STYLES[style] ?? 'm'}` : NAMED_EVENTS.get(code.toUpperCase());
  if (!name) throw new Unreadable(`${quoted(code)} is not an event code, such as 100, 110H or LJ`);
  return name;
}

/** A relay's code is its whole length: 400 is the 4x100. */
function relayName(code: string): string {
  const [, length, style = ''] = /^(\d+)([SDH])?$/.exec(code.toUpperCase()) ?? [];
  if (!length) throw new Unreadable(`${quoted(code)} is not a relay code, such as 400 or 1600S`);
  return `${MEDLEYS[style] ?? `4x${Number(length) / 4}m`} Relay`;
}

function eventsOf(entries: Entry[]): FileEvent[] {
  const hasDivisions = new Set(entries.map(({ division }) => division).filter(Boolean)).size > 1;
  const divisionOf = ({ division }: Entry): string | undefined =>
    hasDivisions && division ? `Division ${division}` : undefined;
  const groups = groupBy(entries, (entry) => [entry.name, entry.row.gender, divisionOf(entry)].join());
  return [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map((first): FileEvent => ({
      line: first.row.line,
      name: first.name,
      gender: first.row.gender,
      division: divisionOf(first),
      placesAre: 'none',
      rows: group.map(({ row }) => row),
    })),
  );
}
