// A meet's results and team scores as CSV.
import { athleteName, findById, formatTime, formatWind, GENDERS, isCrossCountryMeet } from '@tfr/rules';
import type { MeetEvent, MeetView } from '@tfr/rules';
import Papa from 'papaparse';

type Cell = string | number | null | undefined;

// Text that a spreadsheet would run as a formula gets a leading apostrophe. A plain wind reading is no formula.
const FORMULA = /^(?![+-]\d+\.\d$)[=+\-@\t\r]/;
// Without this mark, Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';

const toCsv = (headings: string, rows: Cell[][]): string =>
  `${BYTE_ORDER_MARK}${Papa.unparse([headings.split(','), ...rows], { escapeFormulae: FORMULA })}\r\n`;

const rounded = (points: number): number => Math.round(points * 100) / 100;

export function resultsCsv(view: MeetView): string {
  const rows = view.events.flatMap((event) =>
    (view.results[event.id]?.rows ?? []).map((row): Cell[] => {
      const athlete = findById(view.athletes, row.athleteId);
      const runners = row.relay?.athleteIds
        .flatMap((id) => findById(view.athletes, id) ?? [])
        .map(athleteName);
      return [
        ...[fullName(event, view), event.gender, event.division, event.round, event.status],
        ...[row.place, athlete?.first, athlete?.last, athlete?.grade, athlete?.bib],
        ...[findById(view.schools, row.schoolId)?.name, row.relay?.letter, runners?.join(', ')],
        ...[row.markText, row.wind === undefined ? null : formatWind(row.wind), row.heat, row.lane],
        ...[row.exhibition ? 'yes' : null, rounded(row.points) || null, row.multiPoints, row.teamPlace],
      ];
    }),
  );
  return toCsv(
    'Event,Gender,Division,Round,Event status,Place,First name,Last name,Grade,Bib,School,Relay,Runners,Mark,Wind,Heat,Lane,Exhibition,Points,Multi points,Team place',
    rows,
  );
}

/** The team tables, then each cross country race's own. */
export function teamScoresCsv(view: MeetView): string {
  const nameOf = (schoolId: string): string | undefined => findById(view.schools, schoolId)?.name;
  const tables = (isCrossCountryMeet(view.events) ? [] : GENDERS).flatMap((gender) =>
    view.standings[gender].map(({ division, place, schoolId, points }): Cell[] => [
      ...['', gender, division, place, nameOf(schoolId), rounded(points), '', 'official'],
    ]),
  );
  const races = view.events.flatMap(({ id, name, gender, division, status }) =>
    (view.results[id]?.teams ?? []).map(({ place, schoolId, score, teamTimeSec }): Cell[] => [
      ...[
        name,
        gender,
        division,
        place,
        nameOf(schoolId),
        score,
        teamTimeSec && formatTime(teamTimeSec),
        status,
      ],
    ]),
  );
  return toCsv('Race,Gender,Division,Place,School,Score,Team time,Status', [...tables, ...races]);
}

const fullName = (event: MeetEvent, { events }: MeetView): string =>
  [findById(events, event.parentMultiId)?.name, event.name].filter(Boolean).join(' ');
