// Hy-Tek's printed results, as text or HTML.
import { groupBy, readDiscipline } from '@tfr/rules';
import { FileRefused, type FileEvent, type TeamTable, type TimingFile } from '../model';
import type { LineProblem } from '../text/problems';
import { cutNameKey } from '../text/schools';
import { splitBlocks, type Block } from './blocks';
import { readEventBlock, strayResults } from './event';
import { isHtml, linesOfHtml } from './html';
import { mergeBlocks } from './merge-blocks';
import { spellSchoolsOut } from './school-names';
import { racesScoredOtherwise, setDivisions, setScoring } from './scoring';
import { readTeamTable } from './team-tables';
import { completeRows } from './whole-event';

const SHORTEST_CUT_NAME = 10;
/** Each is set against every row, and no real meet has as many. */
const MOST_TABLES = 500;

/** Undefined if the text holds no event with a result. */
export function readHytekReport(text: string): TimingFile | undefined {
  const lines = isHtml(text)
    ? linesOfHtml(text)
    : text.split('\n').map((line, index) => ({ line: index + 1, text: line }));
  const blocks = splitBlocks(lines);
  const teamTables = readTables(blocks);
  if (teamTables.length > MOST_TABLES)
    throw new FileRefused(`A report holds at most ${MOST_TABLES} team tables`);

  const { printed, problems } = readEvents(blocks, teamTables, !/\S {3,}\S/.test(text));
  if (!printed.length && teamTables.length)
    throw new FileRefused('This report holds team scores and no results');
  if (!printed.length) return undefined;

  const isCrossCountryMeet = blocks[0]?.lines.some(({ text: line }) => /\bXC\b|cross[ -]country/i.test(line));
  const raceLines = new Set(teamTables.map(({ raceLine }) => raceLine));
  for (const event of printed) {
    const isRace = raceLines.has(event.line) || (isCrossCountryMeet && isLongRun(event));
    event.crossCountry ||= isRace || readDiscipline(event.name).family === 'cross_country' || undefined;
  }
  const events = mergeBlocks(printed);
  setDivisions(events, teamTables);
  spellSchoolsOut(events, teamTables);
  events.forEach(completeRows);
  setScoring(events, teamTables);
  return {
    format: 'hytek-results',
    events,
    teamTables,
    problems: problems.concat(racesScoredOtherwise(events, teamTables)),
  };
}

function readEvents(
  blocks: Block[],
  tables: TeamTable[],
  isUnaligned: boolean,
): { printed: FileEvent[]; problems: LineProblem[] } {
  const startOf = (school: string): string => cutNameKey(school).slice(0, SHORTEST_CUT_NAME);
  const known = new Set(tables.flatMap(({ teams }) => teams.map(({ school }) => startOf(school))));
  const read = (problems: LineProblem[] = []): { printed: FileEvent[]; problems: LineProblem[] } => {
    const printed = blocks.flatMap(({ kind, lines }) => {
      if (kind === 'event') return readEventBlock(lines, problems, (name) => known.has(startOf(name)));
      for (const stray of strayResults(lines)) problems.push(stray);
      return [];
    });
    return { printed, problems };
  };
  const reading = read();
  const athletes = isUnaligned
    ? reading.printed.flatMap(({ rows }) => rows.filter(({ relay }) => !relay))
    : [];
  if (athletes.filter(({ grade }) => !grade).length <= athletes.length / 2) return reading;

  // With no columns and no years, the schools that several athletes share show where longer names end.
  for (const [school, rows] of groupBy(athletes, (row) => row.school))
    if (new Set(rows.map(({ last }) => last)).size >= 3) known.add(startOf(school));
  return read();
}

function isLongRun({ name }: FileEvent): boolean {
  const { family, metres = 0 } = readDiscipline(name);
  return family === 'run' && metres >= 2_000;
}

function readTables(blocks: Block[]): TeamTable[] {
  let eventLine: number | undefined;
  return blocks.flatMap(({ kind, lines }) => {
    if (kind === 'event') eventLine = lines[0]?.line;
    const table = kind === 'table' ? readTeamTable(lines, eventLine) : undefined;
    return table?.teams.length ? [table] : [];
  });
}
