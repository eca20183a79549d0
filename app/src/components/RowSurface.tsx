import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { perTheme, radius, spacing } from '../theme';
import { Box } from './primitives';
import { Touchable } from './Touchable';

export interface RowSurfaceProps {
  /** The whole row as one sentence, for a screen reader. */
  label?: string;
  onPress?: () => void;
  /** Tinted, as a followed school's rows are. */
  highlighted?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The ground that every row of a list stands on. */
export function RowSurface({ label, onPress, highlighted, style, ...rest }: RowSurfaceProps): ReactElement {
  const grounds = useGrounds();
  const look = [styles.row, highlighted ? grounds.highlighted : grounds.plain, style];
  if (onPress) return <Touchable aria-label={label} onPress={onPress} style={look} {...rest} />;
  return (
    <Box accessible={!!label} role={label ? 'group' : undefined} aria-label={label} style={look} {...rest} />
  );
}

const useGrounds = perTheme((colors) =>
  StyleSheet.create({
    plain: { backgroundColor: colors.surface, borderColor: colors.border },
    highlighted: { backgroundColor: colors.highlight, borderColor: colors.accent },
  }),
);

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
