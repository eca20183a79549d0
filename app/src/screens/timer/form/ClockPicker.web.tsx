import type { ReactElement } from 'react';
import { CONTROL_HEIGHT, fontOf, radius, spacing, textVariants, useTheme } from '../../../theme';
import type { ClockPickerProps } from './clockPickerProps';

/** The native picker draws nothing on the web, where the browser has its own. */
export function ClockPicker({ mode, label, value, onChange }: ClockPickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...box,
        color: colors.text,
        backgroundColor: colors.surface,
        border: `1px solid ${colors.outline}`,
        outlineColor: colors.accentText,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

const box = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: CONTROL_HEIGHT,
  paddingInline: spacing.sm,
  borderRadius: radius.md,
  fontFamily: fontOf(400).fontFamily,
  fontSize: textVariants.heading.fontSize,
} as const;
