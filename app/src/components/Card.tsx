import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...rest }: CardProps): ReactElement {
  const { colors } = useTheme();
  const look = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: colors.shadow },
    style,
  ];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.lg, borderWidth: 1 },
});
