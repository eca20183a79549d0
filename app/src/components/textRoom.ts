import { PixelRatio } from 'react-native';

/** A width that grows with the reader's text size. */
export const atTextSize = (points: number): number => points * PixelRatio.getFontScale();

/** For the words in a row that wraps: what would leave them less room than this goes beneath them. */
export const textRoom = (
  points: number,
): Record<'flexGrow' | 'flexShrink' | 'flexBasis' | 'minWidth', number> => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: atTextSize(points),
  minWidth: 0,
});
