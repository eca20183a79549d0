import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextPiece } from '../layout/blocks';
import { needsSystemFont, reachOf, TRACKING } from '../layout/typefaces';
import { FONT_OF } from './cardFonts';

// In ems. A line this tall clips no accent, and every platform centres Barlow's own 1.2 within it.
const LINE_HEIGHT = 1.6;
const BASELINE = 1.2;
// Room for an italic's overhang, and for kerning and rounding that the layout does not know of.
const SLACK = 0.3;
const SLACK_BEFORE = { left: 0, center: 0.5, right: 1 };
const OVERHANG = 0.1;

interface CardTextProps {
  piece: TextPiece;
  colour: string;
  /** Points for each pixel of the image. */
  unit: number;
}

export function CardText({ piece, colour, unit }: CardTextProps): ReactElement {
  const { text, face, size, align } = piece;
  const em = size * unit;
  const font = needsSystemFont(text)
    ? styles.system
    : { fontFamily: FONT_OF[face], letterSpacing: TRACKING[face] * em };
  const frame = {
    left: piece.x * unit - (OVERHANG + SLACK * SLACK_BEFORE[align]) * em,
    top: piece.y * unit + (reachOf(text).above - BASELINE) * em,
    width: piece.width * unit + (SLACK + 2 * OVERHANG) * em,
    paddingHorizontal: OVERHANG * em,
    fontSize: em,
    lineHeight: LINE_HEIGHT * em,
    textAlign: align,
    color: colour,
  };
  return (
    <Text testID="card-text" allowFontScaling={false} numberOfLines={1} style={[styles.line, font, frame]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', includeFontPadding: false, userSelect: 'none' },
  system: { fontWeight: '800' },
});
