import type { ReactElement } from 'react';
import { TOUCH_TARGET, useTheme } from '../../theme';
import type { SliderProps } from './sliderProps';

/** The browser's own, since the package's web slider cannot be reached by keyboard or screen reader. */
export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(Number(event.target.value))}
      style={{
        width: '100%',
        height: TOUCH_TARGET,
        margin: 0,
        accentColor: colors.accentText,
        colorScheme: isDark ? 'dark' : 'light',
      }}
      {...range}
    />
  );
}
