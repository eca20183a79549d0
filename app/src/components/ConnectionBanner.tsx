import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useConnection } from '../hooks/useConnection';
import { useHasLasted } from '../hooks/useHasLasted';
import { t } from '../i18n';
import { spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

/** Most drops mend sooner than this, and a banner for each would jolt the rows beneath it. */
const GRACE_MS = 1_500;

function offlineText(updatedAt: number | null): string {
  if (updatedAt === null) return t('connection.offline');
  const when = new Date(updatedAt);
  const time = when.toLocaleTimeString(undefined, { hour: '2-digit', minute: '2-digit' });
  if (when.toDateString() === new Date().toDateString()) return t('connection.offlineSince', { time });
  const day = when.toLocaleDateString(undefined, { month: 'short', day: 'numeric' });
  return t('connection.offlineSinceDay', { time, day });
}

/** Says when what is on screen may be out of date. The live region stays, so that changes are announced. */
export function ConnectionBanner(): ReactElement {
  const { tints } = useTheme().colors;
  const { state, updatedAt } = useConnection();
  const offline = state === 'offline';
  const shown = useHasLasted(state !== 'live', GRACE_MS) || offline;
  const { text: color, fill } = offline ? tints.warning : tints.info;
  return (
    <Box role="status" aria-live="polite">
      {shown && (
        <Box style={[styles.banner, { backgroundColor: fill }]}>
          <Icon name={offline ? 'cloud-offline-outline' : 'sync-outline'} size={16} color={color} />
          <Text variant="caption" weight={600} tabular style={[styles.text, { color }]}>
            {offline ? offlineText(updatedAt) : t('connection.reconnecting')}
          </Text>
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
