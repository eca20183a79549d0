// A CSV file: its headings say whether it holds results, entries, a roster or schools.
import { groupBy, MICRO, readDiscipline } from '@tfr/rules';
import type { FileEvent, FileRow, TimingFile } from '../model';
import { readEntries, readResults, readRoster, readSchools, type EntryLine, type ResultLine } from '../table';
import { findHeadings } from '../table/find-table';
import { checkedMark, markOrNone, measureOfTitle } from '../text/marks';
import { placesRestartInHeats } from '../text/places';
import { quoted, readEach, Unreadable, type LineProblem } from '../text/problems';

/** Undefined if the text has no line of headings. */
export function readSheet(text: string): TimingFile | undefined {
  const { layout } = findHeadings(text) ?? {};
  if (!layout) return undefined;
  if (layout.mark) {
    const { rows, problems } = readResults(text);
    const isNamed = rows.some(({ event }) => event);
    const results = readEach(rows, problems, (row) => {
      if (isNamed && !row.event) throw new Unreadable('The line names no event');
      return row;
    });
    return { format: 'csv', events: eventsOf(results, problems, 'overall'), problems };
  }
  if (layout.event) {
    const { rows, problems } = readEntries(text);
    const roster = rows.filter(({ event, last }) => !event && last);
    const entries = rows.filter(({ event, last }) => event || !last);
    return { format: 'csv', events: eventsOf(entries, problems, 'none'), roster, problems };
  }
  if (layout.last || (layout.name && (layout.school || layout.gender || layout.bib || layout.grade))) {
    const { rows, problems } = readRoster(text);
    return { format: 'csv', events: [], roster: rows, problems };
  }
  if (!layout.school && !layout.abbrev) return undefined;
  const { rows, problems } = readSchools(text);
  return { format: 'csv', events: [], schools: rows, problems };
}

type Line = EntryLine & Partial<ResultLine>;

function eventsOf(lines: Line[], problems: LineProblem[], placesAre: 'overall' | 'none'): FileEvent[] {
  const groups = groupBy(lines, ({ event, division, round }) =>
    [event.toLowerCase(), division, round].join('|'),
  );
  return [...groups.values()].flatMap((group) => {
    const [{ event: name, division, round, line } = { event: '', line: 0 }] = group;
    // A gender column splits "100m" into two events, but not "Mixed 100m" or a race that the file does not name.
    const isSplit = name && !/\b(mixed|co-?ed|boys|girls|(wo)?men)/i.test(name);
    return [...groupBy(group, ({ gender }) => (isSplit ? gender : undefined))].flatMap(
      ([gender, members]) => {
        const rows = readEach(members, problems, fileRow);
        const event = {
          line,
          name,
          gender,
          division,
          round,
          placesAre: placesRestartInHeats(rows) ? ('in_heat' as const) : placesAre,
        };
        return [...groupBy(rows, ({ heat }) => heat)].map(([heat, inHeat]) => ({
          ...event,
          heat,
          rows: inHeat,
        }));
      },
    );
  });
}

function fileRow({ event, division, round, relayLetter, markText = '', ...line }: Line): FileRow {
  const { family, metres } = readDiscipline(event);
  const isUnnamed = family === 'unknown' && !markOrNone(markText, 'time');
  const mark = checkedMark(markText, isUnnamed ? 'distance' : measureOfTitle(event));
  // A spreadsheet takes a typed 19:39 for hours and minutes, and saves 19:39:00. Nobody races below 0.5 m/s.
  if (/:\d\d:00$/.test(mark) && (markOrNone(mark, 'time')?.official ?? 0) / MICRO > 2 * (metres ?? 10_000)) {
    throw new Unreadable(`${quoted(mark)} reads as hours; format the column as text and type the time again`);
  }
  if (family !== 'relay') return { ...line, mark };
  const school = line.school || `${line.first} ${line.last}`.trim();
  return { ...line, mark, first: '', last: '', school, relay: { letter: relayLetter ?? 'A', runners: [] } };
}
