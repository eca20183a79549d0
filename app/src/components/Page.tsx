import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTheme } from '../theme';
import type { BoxProps } from './primitives';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The ground of a screen, with its wash of colour. */
export function Page({ style, children }: BoxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.washStart, colors.washMiddle, colors.washEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[{ backgroundColor: colors.page }, style]}
    >
      {children}
    </LinearGradient>
  );
}
