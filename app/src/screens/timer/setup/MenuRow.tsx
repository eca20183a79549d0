import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, IconButton, RowSurface, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { sentence } from '../../../utils/wording';

interface MenuRowProps {
  title: string;
  /** Above the title, in small type. */
  lead?: string;
  detail?: string;
  /** The status in words, and as a badge. */
  status: string;
  badge: ReactNode;
  unsent: number;
  onPress: () => void;
  onMenu: () => void;
}

/** A meet or an event on the timer's desk: one tap opens it, and the button beside it holds the rest. */
export function MenuRow(props: MenuRowProps): ReactElement {
  const { title, lead, detail, status, badge, unsent, onPress, onMenu } = props;
  const { t } = useTranslation();
  const unsentText = unsent > 0 && t('setup.unsent', { count: unsent });
  return (
    <RowSurface style={styles.row}>
      <Touchable
        aria-label={sentence(title, lead, status, detail, unsentText)}
        onPress={onPress}
        style={styles.main}
      >
        <View style={styles.texts}>
          {!!lead && (
            <Text variant="caption" weight={600} tone="secondary" tabular>
              {lead}
            </Text>
          )}
          <Text variant="heading">{title}</Text>
          {!!detail && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
        <View style={styles.badges}>
          {badge}
          {!!unsentText && <Badge tint="warning" icon="cloud-upload-outline" label={unsentText} />}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        tone="muted"
        label={t('setup.more', { name: title })}
        onPress={onMenu}
      />
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, padding: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 2 },
  badges: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '45%' },
});
