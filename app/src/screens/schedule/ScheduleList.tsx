import type { FlashListRef } from '@shopify/flash-list';
import type { Day } from '@tfr/rules';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, type ListProps } from '../../components';
import { spacing } from '../../theme';
import type { ScheduleItem } from './scheduleItems';

interface ScheduleListProps extends Pick<ListProps<ScheduleItem>, 'renderItem' | 'header' | 'empty'> {
  items: ScheduleItem[];
  /** The row at the top when it opens. Later values move nothing: give it a new key to go elsewhere. */
  opensAt: number | undefined;
  /** The days of the first and last rows in view. There is no first while the header shows. */
  onDaysInView: (top: Day | undefined, bottom: Day | undefined) => void;
}

export function ScheduleList({
  items,
  opensAt,
  onDaysInView,
  renderItem,
  ...rest
}: ScheduleListProps): ReactElement {
  const list = useRef<FlashListRef<ScheduleItem>>(null);
  const [initialIndex] = useState(opensAt);
  const [isLoaded, setLoaded] = useState(false);
  const wasDragged = useRef(false);

  // The list holds its first visible row still, and a rounded offset can leave a sliver of the row above in view.
  function clearRowAbove(shown: FlashListRef<ScheduleItem>): void {
    const row = initialIndex && !wasDragged.current && shown.getLayout(initialIndex);
    if (!row) return;
    const top = row.y + shown.getFirstItemOffset();
    const sliver = top - shown.getAbsoluteLastScrollOffset();
    if (sliver >= 0 && sliver < 1) shown.scrollToOffset({ offset: Math.floor(top) + 1, animated: false });
  }

  function look(): void {
    if (!list.current || items.length === 0) return;
    clearRowAbove(list.current);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    const showsHeader =
      !!rest.header && list.current.getAbsoluteLastScrollOffset() < list.current.getFirstItemOffset() - 1;
    onDaysInView(showsHeader ? undefined : items[Math.max(0, startIndex)]?.day, items[endIndex]?.day);
  }

  return (
    <List
      ref={list}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      initialScrollIndex={initialIndex}
      // While it opens, FlashList moves the rows down to the opening one and leaves the rest where they were,
      // which can part or overlap them. A change in that row's height makes it place the rest again.
      renderItem={(info) => (
        <View style={[styles.row, !isLoaded && info.index === initialIndex && styles.opening]}>
          {renderItem(info)}
        </View>
      )}
      onLoad={() => setLoaded(true)}
      onScrollBeginDrag={() => (wasDragged.current = true)}
      gap={spacing.xs}
      onScroll={look}
      onCommitLayoutEffect={look}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.xs }, opening: { paddingBottom: spacing.xs } });
