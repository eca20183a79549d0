import { findById, medalReport, type MedalRow, type MeetView } from '@tfr/rules';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Box,
  EmptyState,
  List,
  PlaceDisc,
  RankingLine,
  RowSurface,
  Screen,
  Text,
  textRoom,
} from '../../components';
import { useIsFollowed } from '../../hooks/useFollows';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { sentence } from '../../utils/wording';
import { withMeet } from '../meet/withMeet';
import { placeWording } from '../results/competitorWording';
import { useReportFilter } from './useReportFilter';

const METALS = ['gold', 'silver', 'bronze'] as const;

export const MedalReportScreen = withMeet(function MedalReport({ view }) {
  const { t } = useTranslation();
  const [filter, controls] = useReportFilter(view);
  const rows = useMemo(() => medalReport(view, filter), [view, filter]);
  const columns = (
    <Box aria-hidden style={[styles.counts, styles.headings]}>
      {METALS.map((metal, index) => (
        <Box key={metal} style={styles.count}>
          <PlaceDisc place={index + 1} medal />
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1}>
            {t(`reports.medals.${metal}`)}
          </Text>
        </Box>
      ))}
    </Box>
  );
  return (
    <Screen title={t('reports.MedalReport.title')} subtitle={view.meet.name}>
      <List
        data={rows}
        renderItem={({ item }) => (
          <MedalLine
            view={view}
            row={item}
            tied={rows.some((other) => other !== item && other.rank === item.rank)}
          />
        )}
        header={
          <>
            {controls}
            {rows.length > 0 && columns}
          </>
        }
        empty={
          <EmptyState icon="medal-outline" title={t('common.noResults')} message={t('reports.emptyHint')} />
        }
      />
    </Screen>
  );
});

function MedalLine({ view, row, tied }: { view: MeetView; row: MedalRow; tied: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const school = findById(view.schools, row.schoolId);
  const followed = useIsFollowed(school);
  return (
    <RowSurface
      label={sentence(
        placeWording({ place: row.rank, tied }, t),
        school?.name,
        t('reports.medals.spoken', { ...row }),
      )}
      highlighted={followed}
      onPress={() => navigation.navigate('School', { meetId: view.meet.id, schoolId: row.schoolId })}
    >
      <Box style={styles.counts}>
        <Box style={textRoom(136)}>
          <RankingLine
            place={row.rank}
            tied={tied}
            colour={school?.colour}
            title={school?.name ?? ''}
            followed={followed}
          />
        </Box>
        <Box style={styles.counts}>
          {METALS.map((metal) => (
            <Box key={metal} style={styles.count}>
              <Text variant="figure" maxFontSizeMultiplier={1.5} tone={row[metal] ? 'text' : 'muted'}>
                {row[metal]}
              </Text>
            </Box>
          ))}
        </Box>
      </Box>
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center' },
  headings: { paddingTop: spacing.xs, paddingRight: spacing.md + 1 },
  count: { width: 44, alignItems: 'center' },
});
