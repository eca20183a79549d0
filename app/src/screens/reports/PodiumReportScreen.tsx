import { findById, PODIUM_DEPTHS, podiumReport, type ResultLine } from '@tfr/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, EmptyState, IconButton, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { eventTitle } from '../../utils/wording';
import { useMeetChoice } from '../meet/useMeetChoice';
import { withMeet } from '../meet/withMeet';
import { ResultsByEvent } from '../results/ResultsByEvent';
import { useReportFilter } from './useReportFilter';

export const PodiumReportScreen = withMeet(function PodiumReport({ view, meetId }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, controls] = useReportFilter(view);
  const [top = PODIUM_DEPTHS[0], setTop] = useMeetChoice<number>(meetId, 'podium depth');
  const lines = useMemo(
    () =>
      podiumReport(view, top, filter).flatMap(({ eventId, rows }): ResultLine[] => {
        const event = findById(view.events, eventId);
        return event ? rows.map((row) => ({ event, row })) : [];
      }),
    [view, top, filter],
  );
  const depths = PODIUM_DEPTHS.map((value) => ({ value, label: t('reports.podium.top', { n: value }) }));

  return (
    <Screen title={t('reports.PodiumReport.title')} subtitle={view.meet.name}>
      <ResultsByEvent
        view={view}
        lines={lines}
        actionFor={(event) => (
          <IconButton
            icon="share-outline"
            label={t('reports.podium.share', { name: eventTitle(event, t) })}
            onPress={() =>
              navigation.navigate('Share', { meetId, card: 'podium', eventId: event.id, top: String(top) })
            }
          />
        )}
        header={
          <>
            {controls}
            <ChipRow<number>
              label={t('reports.podium.depth')}
              options={depths}
              value={top}
              onChange={setTop}
            />
          </>
        }
        empty={
          <EmptyState icon="podium-outline" title={t('common.noResults')} message={t('reports.emptyHint')} />
        }
      />
    </Screen>
  );
});
