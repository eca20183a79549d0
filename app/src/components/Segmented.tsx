import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { haptics } from '../services/device/haptics';
import { perTheme, radius, spacing } from '../theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const fills = useFills();
  // In large text, equal widths would break words.
  const isLarge = PixelRatio.getFontScale() > 1.4;
  return (
    <Box role="radiogroup" aria-label={label} style={[styles.track, fills.track]}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'accentText' : 'secondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => {
              haptics.tap();
              onChange(option.value);
            }}
            style={[styles.segment, isLarge ? styles.fitted : styles.equal]}
          >
            <Box style={[styles.thumb, selected && fills.raised]}>
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text weight={selected ? 600 : 500} tone={tone} style={styles.label}>
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useFills = perTheme((colors, isDark) =>
  StyleSheet.create({
    track: { backgroundColor: colors.sunken },
    raised: {
      backgroundColor: isDark ? colors.tints.neutral.fill : colors.surface,
      boxShadow: colors.shadow,
    },
  }),
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  segment: { padding: spacing.xs },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, maxWidth: '100%' },
  thumb: {
    flexGrow: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.sm,
  },
  label: { maxWidth: '100%', textAlign: 'center' },
});
