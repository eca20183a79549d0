import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box, Text } from '../../components';
import { spacing } from '../../theme';

/** More than a school enters on the track. A big cross country squad is on the event's own screen. */
const MOST_NAMED = 15;

interface EntrantLinesProps {
  entrants: { name: string; detail: string }[];
  style: StyleProp<ViewStyle>;
}

export function EntrantLines({ entrants, style }: EntrantLinesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Box style={[styles.lines, style]}>
      {entrants.slice(0, MOST_NAMED).map(({ name, detail }, index) => (
        <Box key={index} style={styles.line}>
          <Text weight={500} style={styles.text}>
            {name}
          </Text>
          <Text weight={600} tone="secondary" tabular style={styles.text}>
            {detail}
          </Text>
        </Box>
      ))}
      {entrants.length > MOST_NAMED && (
        <Text tone="muted">{t('schedule.andMore', { count: entrants.length - MOST_NAMED })}</Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
