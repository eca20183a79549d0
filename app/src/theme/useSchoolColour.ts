import { colord } from 'colord';
import { useTheme } from './useTheme';

// Perceived brightness, from 0 to 1.
const DARKEST_ON_DARK = 0.38;
const LIGHTEST_ON_LIGHT = 0.8;

/** A school's colour, shifted only as far as it takes for navy to show on dark, or white on light. */
export function useSchoolColour(colour: string): string {
  const { isDark } = useTheme();
  const shade = colord(colour);
  const brightness = shade.brightness();
  const wanted = isDark ? Math.max(brightness, DARKEST_ON_DARK) : Math.min(brightness, LIGHTEST_ON_LIGHT);
  return shade.lighten(wanted - brightness).toHex();
}
