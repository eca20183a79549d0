import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsPainted } from '../hooks/useHasLasted';
import { column, spacing, styleFor } from '../theme';
import { Box } from './primitives';
import { useBottomClearance } from './useBottomClearance';
import { VirtualList } from './VirtualList';
import type { VirtualListProps } from './virtualListProps';

type Filled = 'renderItem' | 'keyExtractor' | 'header' | 'footer' | 'drawDistance';

export interface ListProps<Item> extends Omit<VirtualListProps<Item>, Filled> {
  renderItem: (row: { item: Item; index: number }) => ReactNode;
  keyExtractor?: (item: Item, index: number) => string;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Between rows. */
  gap?: number;
  drawDistance?: number;
}

const DRAW_DISTANCE = 250;

/** A virtualised list in the page's column and gutter, which ends clear of the tab bar. */
export function List<Item>({
  renderItem,
  keyExtractor,
  header,
  footer,
  gap = spacing.sm,
  ...rest
}: ListProps<Item>): ReactElement {
  const covered = useBottomClearance();
  // Until the rows in view have been painted, no others are drawn, not even those behind the tab bar.
  const drawDistance = useIsPainted() ? DRAW_DISTANCE : -covered;
  const renderCell = useCallback<VirtualListProps<Item>['renderItem']>(
    (row) => <Box style={[styles.cell, padded(gap)]}>{renderItem(row)}</Box>,
    [renderItem, gap],
  );
  // The first visible key is held still as rows come and go. With the first row's key fixed, a reader at the top
  // stays there and sees a new leader, and a filter in the header does not scroll itself away.
  const keyOf = useCallback(
    (item: Item, index: number) => (index === 0 ? 'top' : (keyExtractor?.(item, index) ?? String(index))),
    [keyExtractor],
  );
  return (
    <VirtualList
      drawDistance={drawDistance}
      keyExtractor={keyOf}
      renderItem={renderCell}
      header={<Box style={[styles.cell, styles.header, !!header && padded(gap)]}>{header}</Box>}
      footer={<Box style={[styles.cell, padded(covered + spacing.lg, gap)]}>{footer}</Box>}
      {...rest}
    />
  );
}

const padded = styleFor((paddingBottom: number, gap?: number) => ({ paddingBottom, gap }));

const styles = StyleSheet.create({
  cell: { ...column, marginHorizontal: 'auto', paddingHorizontal: spacing.md },
  header: { gap: spacing.sm, paddingTop: spacing.md },
});
