import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { column, spacing, useTheme } from '../theme';
import { Box } from './primitives';

/** Holds a control in a Screen's `headerExtension`. */
export function HeaderBand({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Box style={[styles.band, { borderColor: colors.border }]}>
      <Box style={styles.content}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 1 },
  content: { ...column, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
