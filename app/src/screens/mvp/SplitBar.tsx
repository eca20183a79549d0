import { formatPoints, type MvpRow } from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Text } from '../../components';
import { t } from '../../i18n';
import { radius, spacing, useTheme } from '../../theme';

const PARTS = ['trackPoints', 'fieldPoints'] as const;

interface SplitBarProps {
  points: Pick<MvpRow, 'trackPoints' | 'fieldPoints' | 'total'>;
  /** The total that fills the bar. */
  most: number;
  height?: number;
  /** For a row whose own figure is only one of the parts. */
  withTotal?: boolean;
}

/** Track and field points as one bar, with both written beneath. */
export function SplitBar({ points, most, height = 6, withTotal = false }: SplitBarProps): ReactElement {
  const { colors } = useTheme();
  const fills = { trackPoints: colors.accent, fieldPoints: colors.tints.info.text };
  const figure = (part: keyof typeof points): ReactElement => (
    <Text
      variant="caption"
      tone={points[part] ? 'secondary' : 'muted'}
      weight={points[part] ? 600 : 400}
      tabular
    >
      {`${t(`mvp.sort.${part}`)} ${formatPoints(points[part])}`}
    </Text>
  );
  return (
    <Box style={styles.block}>
      <Box style={[styles.bar, { height, backgroundColor: colors.sunken }]}>
        {PARTS.filter((part) => points[part] > 0).map((part) => (
          <Box
            key={part}
            testID={part}
            style={[styles.part, { width: `${(points[part] / most) * 100}%`, backgroundColor: fills[part] }]}
          />
        ))}
      </Box>
      <Box style={styles.figures}>
        {PARTS.map((part) => (
          <Box key={part} style={styles.figure}>
            <Box style={[styles.dot, { backgroundColor: points[part] ? fills[part] : colors.sunken }]} />
            {figure(part)}
          </Box>
        ))}
        {withTotal && figure('total')}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  // In a browser, a Box is otherwise painted beneath the leader's glow.
  block: { gap: 6, position: 'relative' },
  bar: { flexDirection: 'row', gap: 2, borderRadius: radius.pill },
  part: { flexShrink: 1, minWidth: 4, borderRadius: radius.pill },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
