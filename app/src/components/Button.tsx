import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { haptics } from '../services/device/haptics';
import { CONTROL_HEIGHT, radius, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ink, ...look } = {
    primary: { ink: colors.onAccent, backgroundColor: colors.accentText },
    secondary: { ink: colors.accentText, borderColor: colors.accentText },
    plain: { ink: colors.accentText },
    danger: { ink: colors.tints.error.text, backgroundColor: colors.tints.error.fill },
  }[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[styles.button, look, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant="label" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
