import { formatPoints, groupBy, sumPoints, type ResultLine } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box, Button, Card, Meter, Text } from '../../components';
import { spacing } from '../../theme';
import { pointsText, sentence } from '../../utils/wording';

const BARS_AT_FIRST = 5;

/** A team's best events first. With one event there is nothing to compare, and so no chart. */
export function PointsChart({ lines, colour }: { lines: ResultLine[]; colour: string }): ReactElement | null {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const bars = [...groupBy(lines, ({ event }) => event)]
    .map(([event, ofEvent]) => ({ event, points: sumPoints(ofEvent.map(({ row }) => row)) }))
    .sort((a, b) => b.points - a.points);
  const [best, second] = bars;
  if (!best || !second) return null;
  const folds = bars.length > BARS_AT_FIRST;

  return (
    <Card style={folds && styles.aboveButton}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('scores.chart')}
      </Text>
      {bars.slice(0, showAll ? undefined : BARS_AT_FIRST).map(({ event, points }) => (
        <Box
          key={event.id}
          accessible
          role="img"
          aria-label={sentence(event.name, pointsText(points, t))}
          style={styles.bar}
        >
          <Box style={styles.caption}>
            <Text variant="caption" tone="secondary" style={styles.name}>
              {event.name}
            </Text>
            <Text variant="caption" weight={700} tabular>
              {formatPoints(points)}
            </Text>
          </Box>
          <Meter share={points / best.points} colour={colour} height={8} />
        </Box>
      ))}
      {folds && (
        <Button
          variant="plain"
          label={showAll ? t('scores.showFewer') : t('scores.showAll', { count: bars.length })}
          aria-expanded={showAll}
          onPress={() => setShowAll(!showAll)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  aboveButton: { paddingBottom: spacing.xs },
  bar: { gap: spacing.xs },
  caption: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  button: { marginTop: -spacing.sm },
});
