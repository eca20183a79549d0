import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Box } from './primitives';
import { Text } from './Text';
import { textRoom } from './textRoom';

interface SectionHeadingProps {
  title: string;
  /** On the right, in small type: a count or a wind reading. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps): ReactElement {
  return (
    <Box style={styles.row}>
      <Text role="heading" aria-level={2} variant="heading" style={textRoom(110)}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" tone="secondary" tabular>
          {detail}
        </Text>
      )}
      {action}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
