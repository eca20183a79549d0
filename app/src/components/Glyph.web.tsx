import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import codePoints from '../../generated/ionicons.codepoints';
import { styleFor } from '../theme';
import { BareText } from './primitives';

interface GlyphProps extends TextProps {
  name: string;
  size: number;
  color: string;
}

/** Draws from the small font that the build cuts from Ionicons: see `icon-font.js`. */
export function Glyph({ name, size, color, style, ...rest }: GlyphProps): ReactElement {
  const codePoint = codePoints[name];
  return (
    <BareText style={[styles.glyph, boxOf(size, color), style]} {...rest}>
      {codePoint && String.fromCodePoint(codePoint)}
    </BareText>
  );
}

const boxOf = styleFor((size: number, color: string) => ({
  color,
  fontSize: size,
  lineHeight: size,
  width: size,
}));

const styles = StyleSheet.create({ glyph: { fontFamily: 'Ionicons', userSelect: 'none', flexShrink: 0 } });
