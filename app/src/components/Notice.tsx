import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS = {
  info: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
} as const satisfies Record<string, IconName>;

interface NoticeProps {
  tint?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  /** Buttons that act on the notice. */
  children?: ReactNode;
}

export function Notice({ tint = 'info', icon, title, message, children }: NoticeProps): ReactElement {
  const { text: color, fill } = useTheme().colors.tints[tint];
  // iOS has no live regions, and a failed save must be heard.
  useEffect(() => {
    if (tint === 'error' && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [tint, message]);
  return (
    <View
      role={tint === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon ?? ICONS[tint]} color={color} />
      <View style={styles.texts}>
        {!!title && (
          <Text variant="label" style={{ color }}>
            {title}
          </Text>
        )}
        <Text style={{ color }}>{message}</Text>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
});
