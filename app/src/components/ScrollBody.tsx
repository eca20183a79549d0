import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { column, spacing } from '../theme';
import { useBottomClearance } from './useBottomClearance';

/** The body of a screen that is not a list: it scrolls, in the page's column, clear of the tab bar. */
export function ScrollBody({ contentContainerStyle, ...rest }: ScrollViewProps): ReactElement {
  const paddingBottom = useBottomClearance() + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ content: { ...column, gap: spacing.md, padding: spacing.md } });
