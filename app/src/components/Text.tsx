import type { ReactElement } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontOf, perTheme, textVariants, type FontWeight, type TextVariant } from '../theme';
import { BareText } from './primitives';

const TONES = ['text', 'secondary', 'muted', 'accentText', 'onAccent', 'error'] as const;
export type Tone = (typeof TONES)[number];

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
  const inks = useInks();
  return (
    <BareText
      maxFontSizeMultiplier={2}
      style={[
        sizes[variant],
        fonts[weight ?? textVariants[variant].weight],
        inks[tone],
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const sizes = StyleSheet.create(
  Object.fromEntries(Object.entries(textVariants).map(([variant, { weight, ...size }]) => [variant, size])),
);

const fonts = StyleSheet.create({ 400: fontOf(400), 500: fontOf(500), 600: fontOf(600), 700: fontOf(700) });

const useInks = perTheme((colors) =>
  StyleSheet.create(Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }]))),
);

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
