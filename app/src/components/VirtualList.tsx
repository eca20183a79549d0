// The phones' list. `VirtualList.web.tsx` is its twin in a browser.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCell } from './ListCell';
import { ROOM_ABOVE, type VirtualListProps } from './virtualListProps';

/** A screenful at once. By default the first rows are drawn two at a time, with a layout pass for each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };
const HOLDS_NO_PLACE = { disabled: true };

function scrollNearTop<Item>(list: FlashListRef<Item>, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const layout = index >= startIndex && index <= endIndex && list.getLayout(index);
  // scrollToIndex renders its way there in several steps, which is too slow for every Enter.
  if (!layout) return void list.scrollToIndex({ index, viewPosition: ROOM_ABOVE });
  const offset =
    list.getFirstItemOffset() + layout.y - (list.getWindowSize().height - layout.height) * ROOM_ABOVE;
  list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
}

/** The list holds its first visible row still, and a rounded offset can leave a sliver of the row above in view. */
function clearRowAbove<Item>(list: FlashListRef<Item>, index: number): void {
  const row = list.getLayout(index);
  if (!row) return;
  const top = row.y + list.getFirstItemOffset();
  const sliver = top - list.getAbsoluteLastScrollOffset();
  if (sliver >= 0 && sliver < 1) list.scrollToOffset({ offset: Math.floor(top) + 1, animated: false });
}

export function VirtualList<Item>({
  renderItem,
  header,
  footer,
  empty,
  drawDistance,
  opensAt,
  holdsPlace = true,
  dragHidesKeyboard,
  onRowsInView,
  ref,
  ...rest
}: VirtualListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const [initialIndex] = useState(opensAt);
  const [opening, setOpening] = useState(opensAt);
  const wasDragged = useRef(false);
  useImperativeHandle(ref, () => ({ reveal: (index) => list.current && scrollNearTop(list.current, index) }));

  // While it opens, FlashList moves the rows down to the opening one and leaves the rest where they were,
  // which can part or overlap them. A change in that row's height makes it place the rest again.
  const renderRow = useCallback<typeof renderItem>(
    (row) =>
      row.index === opening ? <View style={styles.opening}>{renderItem(row)}</View> : renderItem(row),
    [renderItem, opening],
  );

  function look(): void {
    const shown = list.current;
    if (!shown || rest.data.length === 0) return;
    if (initialIndex && !wasDragged.current) clearRowAbove(shown, initialIndex);
    if (!onRowsInView) return;
    const { startIndex, endIndex } = shown.computeVisibleIndices();
    const showsHeader = shown.getAbsoluteLastScrollOffset() < shown.getFirstItemOffset() - 1;
    onRowsInView(showsHeader ? undefined : Math.max(0, startIndex), endIndex);
  }

  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={dragHidesKeyboard ? 'on-drag' : 'none'}
      maintainVisibleContentPosition={holdsPlace ? undefined : HOLDS_NO_PLACE}
      drawDistance={Math.max(0, drawDistance)}
      overrideProps={FIRST_DRAW}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      initialScrollIndex={initialIndex}
      onLoad={() => setOpening(undefined)}
      onScrollBeginDrag={() => (wasDragged.current = true)}
      onScroll={look}
      onCommitLayoutEffect={look}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ opening: { paddingBottom: 4 } });
