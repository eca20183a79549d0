import type { FlashListRef } from '@shopify/flash-list';
import type { Day } from '@tfr/rules';
import { useRef, useState, type RefObject } from 'react';
import { indexOfDay, type ScheduleItem } from './scheduleItems';

interface DaysInView {
  list: RefObject<FlashListRef<ScheduleItem> | null>;
  /** The day of the first row in view. */
  topDay: Day | undefined;
  /** The same, or the day jumped to if that is too short to reach the top. */
  chosenDay: Day | undefined;
  /** To be called when the list has scrolled or changed. */
  look: () => void;
  goToIndex: (index: number) => void;
  goToDay: (day: Day) => void;
}

export function useDaysInView(items: ScheduleItem[], openingIndex: number): DaysInView {
  const list = useRef<FlashListRef<ScheduleItem>>(null);
  const [topDay, setTopDay] = useState(items[openingIndex]?.day);
  const [bottomDay, setBottomDay] = useState<Day>();
  const [askedDay, setAskedDay] = useState<Day>();

  function goToIndex(index: number): void {
    setAskedDay(items[index]?.day);
    void list.current?.scrollToIndex({ index });
  }

  return {
    list,
    topDay,
    chosenDay: askedDay && askedDay === bottomDay ? askedDay : topDay,
    look() {
      if (!list.current || items.length === 0) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      setTopDay(items[Math.max(0, startIndex)]?.day);
      setBottomDay(items[endIndex]?.day);
    },
    goToIndex,
    goToDay: (day) => goToIndex(indexOfDay(items, day)),
  };
}
