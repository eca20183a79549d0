import { readDiscipline, type Round } from '@tfr/rules';
import type { FileEvent, FileRow } from '../model';
import { measureOfTitle } from '../text/marks';
import { quoted, readEach, Unreadable, type LineProblem } from '../text/problems';
import { readTitle } from '../text/titles';
import { readWind, roundOf } from '../text/values';
import { MOST_RECORD_LINES, titleOf } from './blocks';
import { addDetails } from './details';
import { noHeading, readHeading } from './heading';
import type { TextLine } from './html';
import { readRow, ROW_START } from './row';

// "Heptathlon: #4 Men High Jump Heptathlon"
const PART_TITLE = /^([^:]*athlon[^:]*): *#(\d+) +(.+)/i;
// "Finals", "Section  2  Wind: +1.1", "Heat 3 Preliminaries"
const SUBHEADING =
  /^[\s.]*(?:(?:section|heat|flight) +(\d+)\b *)?((?:semi-?|quarter-?)?finals?|preliminaries|prelims|semis)?[ .]*(?:wind: *(\S+).*)?(?:\(.*)?$/i;

// "Meet Record: M 10.33"
const RECORD_TAG = /: +(\S) +\d/;
const NO_TITLE = 'This result is under no event title that can be read';

/** Results in a report's preamble or among its team tables. */
export const strayResults = (lines: TextLine[]): LineProblem[] =>
  lines.flatMap(({ line, text }) =>
    ROW_START.test(text) && /\d[:-]\d\d\.\d|\d\.\d\d +\d/.test(text) ? { line, message: NO_TITLE } : [],
  );

/** One title's results. They make several events where the rounds are printed together. */
export function readEventBlock(
  [title, ...lines]: TextLine[],
  problems: LineProblem[],
  isSchool: (name: string) => boolean,
): FileEvent[] {
  if (!title) return [];
  const { number, name } = titleOf(title.text);
  const [, multi, partOrder, partName = name] = PART_TITLE.exec(name) ?? [];
  const titled = readTitle(partName);
  const measure = measureOfTitle(partName);
  let heading = noHeading(readDiscipline(partName).family === 'relay');
  let section: { round?: Round; heat?: number; wind?: number } = {};
  let row: FileRow | undefined;
  let hasRows = false;
  const tags = lines.slice(0, MOST_RECORD_LINES).flatMap(({ text }) => RECORD_TAG.exec(text)?.[1] ?? []);
  // Above a heading, even a line that starts with a number is a record.
  const isHeadless = !lines.some(({ text }) => readHeading(text));
  let [isAfterUnreadLine, isLost] = [false, false];
  const events = new Map<Round, FileEvent>();

  const currentEvent = (): FileEvent => {
    const round = section.round ?? titled.round ?? heading.round ?? 'final';
    const of = multi ?? titled.multi;
    const event = events.get(round) ?? {
      line: title.line,
      name: partName,
      number,
      round,
      placesAre: 'overall',
      rows: [],
      crossCountry: heading.hasPace || undefined,
      part: of ? { of, order: Number(partOrder) || undefined } : undefined,
    };
    events.set(round, event);
    return event;
  };

  readEach(lines, problems, (source) => {
    const newHeading = readHeading(source.text);
    const [, heat, round, wind] = SUBHEADING.exec(source.text) ?? [];
    if (newHeading) {
      heading = { ...newHeading, tags };
      hasRows = false;
    } else if (heat || round) {
      isAfterUnreadLine &&= !heat;
      section = {
        round: roundOf(round ?? '') ?? section.round,
        heat: Number(heat) || undefined,
        wind: readWind(wind),
      };
    } else if (row && addDetails(row, source, measure, heading)) {
      return;
    } else if (
      ROW_START.test(source.text) &&
      (heading.figures || hasRows || (isHeadless && /\d[.:-]\d\d/.test(source.text)))
    ) {
      // If this row cannot be read, its runners and attempts must not go to the row above.
      [row, hasRows] = [undefined, true];
      row = readRow(source, measure, heading, isSchool);
      // A new winner below a line that made no sense: that line was the title of another event.
      if (isAfterUnreadLine && (row.place === 1 || isLost)) {
        isLost = true;
        throw new Unreadable(NO_TITLE);
      }
      isAfterUnreadLine = false;
      row.heat ??= section.heat;
      row.wind ??= section.wind;
      currentEvent().rows.push(row);
    } else if (hasRows) {
      isAfterUnreadLine = true;
      // Whatever comes before the first row is record lines and notices.
      throw new Unreadable(`${quoted(source.text.trim())} is neither a result nor part of one`);
    }
  });
  return [...events.values()];
}
