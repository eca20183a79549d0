import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import codePoints from '../../generated/ionicons.codepoints';
import { BareText } from './primitives';

interface GlyphProps extends TextProps {
  name: string;
  size: number;
  color: string;
}

/** Draws from the small font that the build cuts from Ionicons: see `icon-font.js`. */
export function Glyph({ name, size, color, style, ...rest }: GlyphProps): ReactElement {
  const codePoint = codePoints[name];
  const box = { color, fontSize: size, lineHeight: size, width: size };
  return (
    <BareText style={[styles.glyph, box, style]} {...rest}>
      {codePoint && String.fromCodePoint(codePoint)}
    </BareText>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'Ionicons', userSelect: 'none', flexShrink: 0 } });
