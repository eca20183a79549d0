import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontOf, textVariants, useTheme, type FontWeight, type TextVariant } from '../theme';

export type Tone = 'text' | 'secondary' | 'muted' | 'accentText' | 'onAccent' | 'error';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** Digits of equal width, so that marks line up. The `figure` variant always has them. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  tabular = variant === 'figure',
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { weight: usualWeight, ...size } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[size, fontOf(weight ?? usualWeight), { color: colors[tone] }, tabular && styles.tabular, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
