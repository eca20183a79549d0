import { formatWind, type Attempt } from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Text } from '../../components';
import { spacing, useTintStyles } from '../../theme';

/** Each jump or throw in order, or each bar height with its tries. The one that counts stands out. */
export function AttemptSeries({ attempts, best }: { attempts: Attempt[]; best: string }): ReactElement {
  const { neutral, success } = useTintStyles();
  const bestIndex = attempts.findIndex(({ mark }) => mark === best);
  return (
    <Box style={styles.series}>
      {attempts.map(({ mark, wind, tries }, index) => {
        const { ink, fill } = index === bestIndex ? success : neutral;
        const beneath = tries ?? (wind !== undefined && formatWind(wind));
        return (
          <Box key={index} style={[styles.attempt, tries ? styles.bar : styles.round, fill]}>
            <Text variant="caption" weight={index === bestIndex ? 700 : 500} style={ink}>
              {mark}
            </Text>
            {!!beneath && (
              <Text variant="caption" style={ink}>
                {beneath}
              </Text>
            )}
          </Box>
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: 6,
  },
});
