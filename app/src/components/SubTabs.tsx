import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '../services/device/haptics';
import { column, spacing, useTheme } from '../theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SubTabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Box style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Box role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          const tone = selected ? 'accentText' : 'muted';
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={selected}
              onPress={() => {
                haptics.tap();
                onChange(option.value);
              }}
              style={[styles.tab, selected && { borderColor: colors.accent }]}
            >
              {option.icon && <Icon name={option.icon} tone={tone} />}
              <Text
                variant="caption"
                weight={600}
                tone={tone}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  label: { textAlign: 'center' },
});
