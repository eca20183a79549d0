import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, spacing, useTheme } from '../theme';

/** Holds a control in a Screen's `headerExtension`. */
export function HeaderBand({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.band, { borderColor: colors.border }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 1 },
  content: { ...column, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
