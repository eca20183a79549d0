import type { FlashListRef } from '@shopify/flash-list';
import type { Day } from '@tfr/rules';
import { useRef, useState, type ReactElement } from 'react';
import { List, type ListProps } from '../../components';
import type { ScheduleItem } from './scheduleItems';

interface ScheduleListProps extends Pick<ListProps<ScheduleItem>, 'renderItem' | 'header' | 'empty'> {
  items: ScheduleItem[];
  /** The row at the top when it opens. Later values move nothing: give it a new key to go elsewhere. */
  opensAt: number | undefined;
  /** The days of the first and last rows in view. There is no first while the header shows. */
  onDaysInView: (top: Day | undefined, bottom: Day | undefined) => void;
}

export function ScheduleList({ items, opensAt, onDaysInView, ...rest }: ScheduleListProps): ReactElement {
  const list = useRef<FlashListRef<ScheduleItem>>(null);
  const [initialIndex] = useState(opensAt);

  function look(): void {
    if (!list.current || items.length === 0) return;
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
      onScroll={look}
      onCommitLayoutEffect={look}
      {...rest}
    />
  );
}
