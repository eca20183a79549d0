// Hy-Tek's printed results, as text or HTML.
import { readDiscipline } from '@tfr/rules';
import { FileRefused, type FileEvent, type TeamTable, type TimingFile } from '../model';
import { cutNameKey } from '../text/schools';
import { splitBlocks, type Block } from './blocks';
import { readEventBlock, strayResults } from './event';
import { isHtml, linesOfHtml } from './html';
import { mergeBlocks } from './merge-blocks';
import { spellSchoolsOut } from './school-names';
import { setDivisions, setScoring } from './scoring';
import { readTeamTable } from './team-tables';

const SHORTEST_CUT_NAME = 10;

/** Undefined if the text holds no event with a result. */
export function readHytekReport(text: string): TimingFile | undefined {
  const lines = isHtml(text)
    ? linesOfHtml(text)
    : text.split('\n').map((line, index) => ({ line: index + 1, text: line }));
  const blocks = splitBlocks(lines);
  const teamTables = readTables(blocks);

  const keys = teamTables.flatMap(({ teams }) => teams.map(({ school }) => cutNameKey(school)));
  const knownStarts = new Set(keys.map((key) => key.slice(0, SHORTEST_CUT_NAME)));
  const isSchool = (name: string): boolean => knownStarts.has(cutNameKey(name).slice(0, SHORTEST_CUT_NAME));
  const problems = blocks.flatMap(({ kind, lines: within }) =>
    kind === 'event' ? [] : strayResults(within),
  );
  const printed = blocks.flatMap((block) =>
    block.kind === 'event' ? readEventBlock(block.lines, problems, isSchool) : [],
  );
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
  spellSchoolsOut(events, teamTables);
  setDivisions(events, teamTables);
  setScoring(events, teamTables);
  return { format: 'hytek-results', events, teamTables, problems };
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
