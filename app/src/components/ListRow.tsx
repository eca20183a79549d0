import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { RowSurface, type RowSurfaceProps } from './RowSurface';
import { Text } from './Text';
import { textRoom } from './textRoom';

interface ListRowProps extends RowSurfaceProps {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the place of the chevron. A row that can be pressed must hold no other control. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  children,
  ...surface
}: ListRowProps): ReactElement {
  return (
    <RowSurface {...surface}>
      <Box style={styles.line}>
        {icon ? <Icon name={icon} tone="accentText" /> : leading}
        <Box style={[styles.texts, textRoom(trailing ? 100 : 0)]}>
          <Text variant="label">{title}</Text>
          {!!detail && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </Box>
        {trailing ?? (surface.onPress && <Icon name="chevron-forward" size={16} tone="muted" />)}
      </Box>
      {children}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { gap: 2 },
});
