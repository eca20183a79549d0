import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, spacing } from '../theme';
import { ListCell } from './ListCell';
import { Box } from './primitives';
import { useBottomClearance } from './useBottomClearance';

export interface ListProps<Item> extends FlashListProps<Item> {
  renderItem: ListRenderItem<Item>;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** Between rows. */
  gap?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A screenful at once. By default the first rows are drawn two at a time, with a layout pass for each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };

/** The phones' default. The web's is twice this. */
const DRAW_DISTANCE = 250;
const DRAW_AHEAD_AFTER_MS = 200;

/** How far past the screen's edge rows are drawn: not at all, until those on screen have been shown. */
function useDrawDistance(): number {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDistance(DRAW_DISTANCE), DRAW_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return distance;
}

/** A virtualised list in the page's column and gutter, which ends clear of the tab bar. */
export function List<Item>({
  renderItem,
  keyExtractor,
  header,
  footer,
  empty,
  gap = spacing.sm,
  ...rest
}: ListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance() + spacing.lg;
  const drawDistance = useDrawDistance();
  const renderCell = useCallback<ListRenderItem<Item>>(
    (info) => <Box style={[styles.cell, { paddingBottom: gap }]}>{renderItem(info)}</Box>,
    [renderItem, gap],
  );
  // FlashList holds the first visible key still as rows come and go. With the first row's key fixed, a reader at
  // the top stays there and sees a new leader, and a filter in the header does not scroll itself away.
  const keyOf = useCallback(
    (item: Item, index: number) => (index === 0 ? 'top' : (keyExtractor?.(item, index) ?? String(index))),
    [keyExtractor],
  );
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      drawDistance={drawDistance}
      overrideProps={FIRST_DRAW}
      keyExtractor={keyOf}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View style={[styles.cell, styles.header, !!header && { paddingBottom: gap }]}>{header}</View>
      }
      ListFooterComponent={<View style={[styles.cell, { gap, paddingBottom }]}>{footer}</View>}
      ListEmptyComponent={empty}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  cell: { ...column, paddingHorizontal: spacing.md },
  header: { gap: spacing.sm, paddingTop: spacing.md },
});
