import { measureOf } from '../marks/discipline';
import { MICRO } from '../marks/mark';
import { markOf } from '../marks/read-mark';
import { isWindAided } from '../marks/wind';
import type { EnteredRow, MeetEvent } from '../model/entered';
import type { ResultRow, Split } from '../model/view';
import { partPoints } from '../multi/part-points';
import { canPlace, type Contender } from '../places/contender';
import { definedFields } from '../util/collections';

export interface Reading extends Contender {
  /** The public row before anything that depends on other rows: places, points and its school. */
  unranked: ResultRow;
  /** The public row as it was last derived. */
  latest: ResultRow;
}

const readings = new WeakMap<EnteredRow, { context: string; reading: Reading }>();

/** Reads each row once, so that a save in a 3,000-runner race parses one mark and not 12,000. */
export function readRows(event: MeetEvent, rows: EnteredRow[]): Reading[] {
  const context = `${event.kind}/${event.gender}/${event.name}`;
  return rows.map((row) => {
    const known = readings.get(row);
    if (known?.context === context) return known.reading;
    const reading = readRow(event, row);
    readings.set(row, { context, reading });
    return reading;
  });
}

function readRow(event: MeetEvent, row: EnteredRow): Reading {
  const mark = markOf(row.markText, measureOf(event));
  const markValue = mark.official === null ? null : mark.official / MICRO;
  const holdsTypedPlace = row.place !== undefined && canPlace({ row, mark });
  const { id, seq, relay, wind, heat, lane, heatPlace, exhibition, nonScoring, attempts, note } = row;

  const unranked = definedFields<ResultRow>({
    id,
    seq,
    athleteId: row.athleteId ?? null,
    schoolId: '',
    place: null,
    markText: mark.text,
    markValue,
    status: mark.status,
    points: 0,
    multiPoints:
      event.kind === 'multi_part'
        ? partPoints(event, mark, row.multiPoints)
        : event.kind === 'multi'
          ? markValue
          : null,
    teamPlace: null,
    relay,
    wind,
    heat,
    lane,
    heatPlace,
    exhibition,
    nonScoring,
    attempts,
    note,
    windAided: (markValue !== null && isWindAided(event, wind)) || undefined,
    handTimed: mark.handTimed,
    splits: row.splits?.map(({ mile, elapsedText }): Split => {
      const elapsedSec = (markOf(elapsedText, 'time').official ?? 0) / MICRO;
      return { mile, elapsedText, elapsedSec, placeAtSplit: null };
    }),
    typedMark: row.markText === mark.text ? undefined : row.markText,
    placeTyped: holdsTypedPlace || undefined,
    idlePlace: holdsTypedPlace ? undefined : row.place,
    tieTyped: row.tied,
    handPoints: row.multiPoints,
  });
  return { row, mark, unranked, latest: unranked };
}
