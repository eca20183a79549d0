import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { radius, spacing, useTheme } from '../../../theme';
import { sentence } from '../../../utils/wording';
import { useTextWidth } from '../form';

interface CheckRowProps {
  title: string;
  detail?: string;
  /** On the right: a time, a mark or a lane. */
  figure?: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({
  title,
  detail,
  figure,
  checked,
  disabled,
  onChange,
}: CheckRowProps): ReactElement {
  const { colors } = useTheme();
  const textsWidth = useTextWidth(140);
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={sentence(title, detail, figure)}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={checked ? 'accentText' : 'muted'}
      />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: textsWidth }]}>
          <Text variant="label">{title}</Text>
          {!!detail && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
        {!!figure && (
          <Text weight={600} tone="secondary" tabular>
            {figure}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
