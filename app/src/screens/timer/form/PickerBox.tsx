import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../../../components';
import { CONTROL_HEIGHT, radius, spacing, useTheme } from '../../../theme';
import { sentence } from '../../../utils/wording';

interface PickerBoxProps {
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text box, and opens a picker. */
export function PickerBox({ label, text, icon, onPress }: PickerBoxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={sentence(label, text)}
      onPress={onPress}
      style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Text variant="heading" weight={400} style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
