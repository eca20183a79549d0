import type { ReactElement, Ref } from 'react';

export interface ListHandle {
  /** Scrolls until the row is near the top. */
  reveal: (index: number) => void;
}

/** The share of the list's free height that stays above a revealed row. */
export const ROOM_ABOVE = 0.25;

/** What the phones' list and the browser's both do. */
export interface VirtualListProps<Item> {
  data: readonly Item[];
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  keyExtractor: (item: Item, index: number) => string;
  /** Rows of one type are alike in build and height. */
  getItemType?: (item: Item) => string;
  header: ReactElement;
  footer: ReactElement;
  empty?: ReactElement;
  /** How far past the screen's edge rows are drawn. Below 0, a browser's stop short of the bottom edge. */
  drawDistance: number;
  /** The row at the top when it opens. Later values move nothing: give it a new key to go elsewhere. */
  opensAt?: number;
  /** The first row in view is held still as rows come and go above it, unless this is false. */
  holdsPlace?: boolean;
  /** On a phone. */
  dragHidesKeyboard?: boolean;
  /** There is no first row while the header shows. */
  onRowsInView?: (first: number | undefined, last: number) => void;
  ref?: Ref<ListHandle>;
}
