import { colord } from 'colord';
import { useTheme } from './useTheme';

const DARKEST_ON_DARK = 48;
const LIGHTEST_ON_LIGHT = 72;

/** A school's colour, shifted only as far as it takes for navy to show on dark, or white on light. */
export function useSchoolColour(colour: string): string {
  const { isDark } = useTheme();
  const hsl = colord(colour).toHsl();
  const l = isDark ? Math.max(hsl.l, DARKEST_ON_DARK) : Math.min(hsl.l, LIGHTEST_ON_LIGHT);
  return l === hsl.l ? colour : colord({ ...hsl, l }).toHex();
}
