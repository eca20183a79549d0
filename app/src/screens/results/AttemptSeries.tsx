import { formatWind, type Attempt } from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { atTextSize, Box, Text } from '../../components';
import { spacing, textVariants, useTintStyles } from '../../theme';

/** Each jump or throw in order, or each bar height with its tries. The one that counts stands out. */
export function AttemptSeries({ attempts, best }: { attempts: Attempt[]; best: string }): ReactElement {
  const { neutral, success } = useTintStyles();
  const bestIndex = attempts.findIndex(({ mark }) => mark === best);
  const hasSecondLine = attempts.some(({ wind, tries }) => tries || wind !== undefined);
  return (
    <Box style={styles.series}>
      {attempts.map(({ mark, wind, tries }, index) => {
        const { ink, fill } = index === bestIndex ? success : neutral;
        const beneath = tries ?? (wind !== undefined && formatWind(wind));
        return (
          <Text
            key={index}
            variant="caption"
            weight={index === bestIndex ? 700 : 500}
            style={[
              styles.attempt,
              tries ? styles.bar : styles.round,
              hasSecondLine && !beneath && styles.lone,
              ink,
              fill,
            ]}
          >
            {beneath ? `${mark}\n${beneath}` : mark}
          </Text>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  series: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  round: { minWidth: '23.5%' },
  bar: { minWidth: '18.5%' },
  attempt: {
    textAlign: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: 6,
  },
  // Half a line lower, to stand midway beside cells of two lines.
  lone: { paddingTop: 3 + atTextSize(textVariants.caption.lineHeight / 2) },
});
