import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { fixedColors, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, so the switch inside is only its picture. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const track = { backgroundColor: value ? colors.accent : colors.outline };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text weight={500}>{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.picture}>
        {/* On the web, Switch holds an input of its own, which would nest one control in another. */}
        {Platform.OS === 'web' ? (
          <View style={[styles.track, track, value && styles.on]}>
            <View style={styles.knob} />
          </View>
        ) : (
          <Switch value={value} trackColor={{ true: colors.accent }} thumbColor={fixedColors.paper} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  texts: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
  track: { width: 46, padding: 2, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: 12, backgroundColor: fixedColors.paper },
});
