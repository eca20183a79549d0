import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, styleFor } from '../theme';
import { Box } from './primitives';
import { Text } from './Text';
import { atTextSize } from './textRoom';

export interface Stat {
  label: string;
  value: string;
  detail?: string;
  /** Sets the detail in the accent colour. */
  notable?: boolean;
}

interface StatCellsProps {
  stats: Stat[];
  cellWidth?: number;
  /** Larger figures, spread over the whole width. */
  spread?: boolean;
}

/** Small labelled figures side by side, which run onto further lines when there is no room. */
export function StatCells({ stats, cellWidth = 56, spread = false }: StatCellsProps): ReactElement {
  return (
    <Box style={styles.cells}>
      {stats.map(({ label, value, detail, notable }, index) => (
        // One text of three lines is quicker to lay out than three texts.
        <Text key={index} variant="caption" tone="muted" style={cellOf(cellWidth, spread)}>
          {`${label}\n`}
          <Text variant={spread ? 'label' : 'caption'} weight={600} tabular>
            {value}
          </Text>
          {!!detail && (
            <Text variant="caption" tone={notable ? 'accentText' : 'secondary'} tabular>
              {`\n${detail}`}
            </Text>
          )}
        </Text>
      ))}
    </Box>
  );
}

const cellOf = styleFor((minWidth: number, spread: boolean) => ({
  minWidth,
  flexGrow: spread ? 1 : 0,
  flexShrink: 0,
}));

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: atTextSize(spacing.sm) },
});
