import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import type { ChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given: a checkbox. Left out: a button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const tone = selected ? 'onAccent' : 'secondary';
  const fill = { backgroundColor: selected ? colors.accentText : colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.target, style]}
      {...rest}
    >
      <Box style={[styles.pill, fill]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="caption" weight={600} tone={tone} style={styles.label}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}

/** One choice among chips. They scroll sideways, or with `wrap` run onto further lines. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  wrap = false,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  const chips = (
    <Box role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
