import { athleteName, findById, formatPoints, MVP_SORTS, mvpReport, type MvpOptions } from '@tfr/rules';
import { dotted } from '../../../utils/wording';
import type { CardSize } from '../layout/sizes';
import type { CardContent, CardRow, CardSource } from './cardContent';
import { filterTitle, leadingRows, placeAmong, pointsFrame, schoolName } from './common';

/** The top of the MVP Report, under the report's own filters. The ribbon names each of them. */
export function mvpCard(source: CardSource, size: CardSize): CardContent | undefined {
  const { view, request, t } = source;
  const sort = MVP_SORTS.find((known) => known === request.sort) ?? 'total';
  const options: MvpOptions = {
    gender: request.gender,
    division: request.division === '' ? null : request.division,
    schoolId: request.schoolId,
    relayLegs: request.relayLegs === 'true',
    sort,
  };
  const leaders = mvpReport(view, options);
  if (leaders.length === 0) return undefined;

  const ranks = leaders.map(({ rank }) => rank);
  const rows = leaders.map((leader): CardRow => {
    const split = { track: formatPoints(leader.trackPoints), field: formatPoints(leader.fieldPoints) };
    return {
      name: athleteName(findById(view.athletes, leader.athleteId) ?? { first: '', last: '' }),
      place: placeAmong(leader.rank, ranks, t),
      school: options.schoolId ? undefined : schoolName(view, leader.schoolId),
      value: formatPoints(leader[sort]),
      detail: t('share.card.mvpSplit', split),
    };
  });
  return {
    ...pointsFrame(source, options, leaders[0]?.schoolId),
    kind: 'mvp',
    ribbon: dotted(
      options.schoolId && schoolName(view, options.schoolId),
      filterTitle(options, t),
      t(`share.card.mvpSort.${sort}`),
      options.relayLegs && t('share.card.withRelays'),
    ),
    title: t('share.card.mvp'),
    ...leadingRows(rows, size.rows, t),
  };
}
