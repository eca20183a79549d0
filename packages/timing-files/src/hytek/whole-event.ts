// What a row does not say by itself, and the event's other rows show.
import {
  groupBy,
  isUnattachedName,
  markOf,
  nullsLast,
  ranked,
  XC_SCORERS,
  XC_TEAM_SIZE,
  type Measure,
} from '@tfr/rules';
import type { FileEvent, FileRow } from '../model';
import { measureOfTitle } from '../text/marks';
import { placesRestartInHeats } from '../text/places';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function completeRows(event: FileEvent): void {
  const { rows, name, crossCountry } = event;
  const measure = measureOfTitle(name);
  const hasPoints = rows.some(({ points }) => points);
  if (measure === 'distance') readInches(rows);
  if (rows.some(({ relay }) => relay)) letterRelays(rows);
  if (crossCountry && rows.some(({ points }) => points === 1)) markNonScorers(rows);
  const isByPoints = hasPoints && !event.part && !crossCountry;
  if (!placesRestartInHeats(rows)) {
    if (isByPoints) breakTiesByPoints(rows);
  } else if (isByPoints) rankAcrossHeats(rows, measure);
  else event.placesAre = 'in_heat';
}

/** Among marks in feet, "10.50" is 0-10.50. Metres have an "m". */
function readInches(rows: FileRow[]): void {
  if (rows.filter(({ mark }) => mark.includes('-')).length <= rows.length / 2) return;
  for (const row of rows)
    if (/^(\d|1[01])\.\d\d$/.test(row.mark)) row.mark = `0-${row.mark.padStart(5, '0')}`;
}

/** Where a report prints no letters, a school's second team is its B. */
function letterRelays(rows: FileRow[]): void {
  for (const teams of groupBy(rows, ({ school }) => school).values()) {
    const free = [...LETTERS].filter((letter) => !teams.some(({ relay }) => relay?.letter === letter));
    for (const { relay } of teams) if (relay) relay.letter ||= free.shift() ?? 'A';
  }
}

/** A full squad's runner with no team place was not running for it, as with alumni or guests. */
function markNonScorers(rows: FileRow[]): void {
  for (const [school, squad] of groupBy(
    rows.filter(({ place }) => place),
    (row) => row.school,
  )) {
    if (squad.length < XC_SCORERS || isUnattachedName(school)) continue;
    let counted = 0;
    for (const row of squad) {
      if (row.points) counted++;
      else if (counted < XC_TEAM_SIZE) row.nonScoring = true;
    }
  }
}

/** A judges' decision can change the points and leave the printed place shared. */
function breakTiesByPoints(rows: FileRow[]): void {
  for (const [place, sharers] of groupBy(
    rows.filter((row) => row.place && row.points),
    (row) => row.place ?? 0,
  )) {
    const points = sharers.map((row) => Math.round((row.points ?? 0) * 10)).sort((a, b) => b - a);
    for (const row of sharers) row.place = place + points.indexOf(Math.round((row.points ?? 0) * 10));
  }
}

/** Beyond the judges' order within a heat, only their points show how equal marks were placed. */
function rankAcrossHeats(rows: FileRow[], measure: Measure): void {
  const sign = measure === 'time' ? 1 : -1;
  const equalInHeat = groupBy(
    rows.filter(({ place }) => place),
    ({ heat, mark }) => `${heat}|${markOf(mark, measure).official}`,
  );
  const placed = [...equalInHeat.values()]
    .flatMap((equals) => ranked(equals, (a, b) => nullsLast(a.place, b.place)))
    .flatMap(([row, judged]) => {
      const { official, exact } = markOf(row.mark, measure);
      return official ? [{ row, judged, official: sign * official, exact: sign * (exact ?? 0) }] : [];
    });
  const ranking = ranked(
    placed,
    (a, b) =>
      a.official - b.official ||
      (a.row.heat === b.row.heat ? a.judged - b.judged : 0) ||
      (b.row.points ?? 0) - (a.row.points ?? 0) ||
      a.exact - b.exact ||
      // Two that the judges parted cannot both tie with one from another heat.
      a.judged - b.judged,
  );
  for (const row of rows) row.place = undefined;
  for (const [{ row }, place] of ranking) row.place = place;
}
