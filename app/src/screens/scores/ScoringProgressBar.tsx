import type { ScoringProgress } from '@tfr/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box, Meter, Text } from '../../components';
import { spacing } from '../../theme';
import { pointsText } from '../../utils/wording';

export const isComplete = ({ scoredEvents, scoringEvents }: ScoringProgress): boolean =>
  scoredEvents === scoringEvents;

/** How much of the team race has been run, and how much is left to win. */
export function ScoringProgressBar({
  progress,
  action,
}: {
  progress: ScoringProgress;
  action?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { scoredEvents, scoringEvents, pointsRemaining } = progress;
  return (
    <Box style={styles.block}>
      <Box style={styles.line}>
        <Box style={styles.texts}>
          <Text variant="label">{t('scores.progress', { scored: scoredEvents, count: scoringEvents })}</Text>
          <Text variant="caption" tone="secondary">
            {isComplete(progress)
              ? t('scores.complete')
              : t('scores.remaining', { points: pointsText(pointsRemaining, t) })}
          </Text>
        </Box>
        {action}
      </Box>
      {!isComplete(progress) && <Meter share={scoredEvents / scoringEvents} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
