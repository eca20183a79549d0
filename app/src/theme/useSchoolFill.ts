import { colord } from 'colord';
import type { ViewStyle } from 'react-native';
import { remembered } from '../utils/remembered';
import { useTheme } from './useTheme';

// Perceived brightness, from 0 to 1.
const DARKEST_ON_DARK = 0.38;
const LIGHTEST_ON_LIGHT = 0.8;

const shifted = remembered((colour: string, isDark: boolean): ViewStyle => {
  const shade = colord(colour);
  const brightness = shade.brightness();
  const wanted = isDark ? Math.max(brightness, DARKEST_ON_DARK) : Math.min(brightness, LIGHTEST_ON_LIGHT);
  return { backgroundColor: shade.lighten(wanted - brightness).toHex() };
});

/** A school's colour as a fill, shifted only as far as it takes for navy to show on dark, or white on light. */
export const useSchoolFill = (colour: string): ViewStyle => shifted(colour, useTheme().isDark);
