import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { perTheme, radius, spacing } from '../theme';
import type { ChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { SideScroll } from './SideScroll';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given: a checkbox. Left out: a button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps): ReactElement {
  const fills = useFills();
  const tone = selected ? 'onAccent' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.target, style]}
      {...rest}
    >
      <Box style={[styles.pill, selected ? fills.selected : fills.plain]}>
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
  return wrap ? chips : <SideScroll>{chips}</SideScroll>;
}

const useFills = perTheme((colors) =>
  StyleSheet.create({
    plain: { backgroundColor: colors.surface, borderColor: colors.chipEdge },
    selected: { backgroundColor: colors.accentText, borderColor: colors.border },
  }),
);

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
});
