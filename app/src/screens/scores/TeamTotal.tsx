import { formatPoints, type School, type ScoringProgress, type Standing } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box, Card, SchoolMark, Text } from '../../components';
import { spacing, useTheme } from '../../theme';
import { pointsText, sentence } from '../../utils/wording';
import { placeWording } from '../results/competitorWording';
import { ScoringProgressBar } from './ScoringProgressBar';
import { gapWording, sharesPlace } from './teamTable';

interface TeamTotalProps {
  school: School;
  table: Standing[];
  progress: ScoringProgress;
}

export function TeamTotal({ school, table, progress }: TeamTotalProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const standing = table.find(({ schoolId }) => schoolId === school.id);
  const points = standing?.points ?? 0;
  const place = standing && placeWording({ place: standing.place, tied: sharesPlace(standing, table) }, t);
  const rank = place && t('scores.placeOf', { place, count: table.length });
  const gap = place && gapWording(standing, table, t);
  return (
    <Card>
      <Box
        accessible
        role="group"
        aria-label={sentence(t('scores.total'), pointsText(points, t), rank, gap)}
        style={styles.total}
      >
        <SchoolMark colour={school.colour} shape="bar" />
        <Box style={styles.points}>
          <Text variant="display" tabular>
            {formatPoints(points)}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('scores.total')}
          </Text>
        </Box>
        <Box style={styles.rank}>
          <Text variant="title">{rank}</Text>
          <Text variant="caption" tone="secondary">
            {gap}
          </Text>
        </Box>
      </Box>
      <Box style={[styles.progress, { borderColor: colors.border }]}>
        <ScoringProgressBar progress={progress} />
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  points: { flexGrow: 1 },
  rank: { flexShrink: 1, alignItems: 'flex-end', gap: spacing.xs },
  progress: { paddingTop: spacing.md, borderTopWidth: 1 },
});
