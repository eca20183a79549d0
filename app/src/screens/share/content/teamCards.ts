import {
  competitorName,
  formatPoints,
  formatTime,
  groupBy,
  NO_RESULTS,
  sumPoints,
  teamScoreLines,
  topSeven,
  XC_SCORERS,
  type MeetEvent,
  type ReportFilter,
} from '@tfr/rules';
import { dotted } from '../../../utils/wording';
import type { CardSize } from '../layout/sizes';
import type { CardContent, CardFact, CardPlace, CardRow, CardSource } from './cardContent';
import { eventFrame, leadingRows, placeAmong, pointsFrame, schoolName } from './common';
import { requestedRow } from './resultCard';
import { resultRow } from './resultRows';
import { teamTable, type PlacedTeam, type TeamTable } from './teamTable';

const frameOf = (source: CardSource, table: TeamTable, schoolId?: string): ReturnType<typeof eventFrame> =>
  table.race ? eventFrame(source, table.race, schoolId) : pointsFrame(source, table.filter, schoolId);

const placeIn = ({ t }: CardSource, table: TeamTable, team: PlacedTeam): CardPlace | undefined =>
  placeAmong(
    team.place,
    table.teams.map(({ place }) => place),
    t,
  );

/** The leading teams. */
export function standingsCard(source: CardSource, size: CardSize): CardContent | undefined {
  const table = teamTable(source);
  if (!table?.teams.length) return undefined;
  const rows = table.teams.map((team) => ({
    name: schoolName(source.view, team.schoolId),
    place: placeIn(source, table, team),
    value: formatPoints(team.points),
  }));
  return {
    ...frameOf(source, table, source.request.schoolId ?? table.teams[0]?.schoolId),
    kind: 'standings',
    ribbon: table.title,
    title: source.t('share.card.standings'),
    ...leadingRows(rows, size.rows, source.t),
  };
}

/** One school's place, score and scorers: the school asked for, the result's, or the leader. */
export function teamCard(source: CardSource, size: CardSize): CardContent | undefined {
  const { view, request, t } = source;
  const table = teamTable(source);
  const schoolId = request.schoolId ?? (request.resultId ? requestedRow(source) : table?.teams[0])?.schoolId;
  const team = table?.teams.find((other) => other.schoolId === schoolId);
  if (!table || !team) return undefined;

  return {
    ...frameOf(source, table, team.schoolId),
    kind: 'team',
    ribbon: dotted(table.title, t('share.card.teamScore')),
    title: schoolName(view, team.schoolId),
    place: placeIn(source, table, team),
    figure: { value: formatPoints(team.points), unit: t('share.card.points') },
    ...(table.race
      ? scoringFive(source, table.race, team.schoolId)
      : {
          rowsLabel: t('share.card.topScorers'),
          rows: topScorers(source, table.filter, team.schoolId).slice(0, size.scorers),
        }),
  };
}

/** Each athlete's points over all their events. A relay is a scorer of its own. */
function topScorers({ view }: CardSource, filter: ReportFilter, schoolId: string): CardRow[] {
  const scorers = groupBy(teamScoreLines(view, schoolId, filter), ({ row }) => row.athleteId ?? row.id);
  return [...scorers.values()]
    .flatMap((lines) => {
      const [first] = lines;
      if (!first) return [];
      const name = first.row.relay ? first.event.name : competitorName(first.row, view);
      return [{ name, points: sumPoints(lines.map(({ row }) => row)) }];
    })
    .sort((a, b) => b.points - a.points)
    .map(({ name, points }) => ({ name, value: formatPoints(points) }));
}

function scoringFive(
  source: CardSource,
  race: MeetEvent,
  schoolId: string,
): Pick<CardContent, 'rowsLabel' | 'rows' | 'facts'> {
  const { view, t } = source;
  const results = view.results[race.id] ?? NO_RESULTS;
  const team = results.teams?.find((other) => other.schoolId === schoolId);
  const times = [
    ['teamTime', team?.teamTimeSec],
    ['average', team?.averageSec],
    ['gap', team?.gapSec],
  ] as const;
  return {
    rowsLabel: t('share.card.fiveScorers'),
    rows: topSeven(results, schoolId)
      .slice(0, XC_SCORERS)
      .map((row) => {
        const { name, place, value } = resultRow(source, race, row);
        return { name, place, value };
      }),
    facts: times.flatMap(([name, seconds]): CardFact[] =>
      seconds == null
        ? []
        : [
            {
              about: 'mark',
              label: t(`share.card.${name}`),
              value:
                seconds < 60 ? t('share.card.seconds', { time: formatTime(seconds) }) : formatTime(seconds),
            },
          ],
    ),
  };
}
