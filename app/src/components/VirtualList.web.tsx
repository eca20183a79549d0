// FlashList draws a browser's first screen in four passes, each with its own layout. Here the rows stand in the
// page's flow, so they are in place as soon as they are drawn, and in reading order.
import { dequal } from 'dequal/lite';
import {
  memo,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { RowLayout } from './rowLayout';
import { ROOM_ABOVE, type VirtualListProps } from './virtualListProps';

/** Drawn before any height is known. The rest of the screenful follows in the same frame. */
const FIRST_ROWS = 3;

/** The first row in view. */
interface Held {
  key: string | undefined;
  index: number;
}

/** How many rows are drawn before that one, and from it on. */
interface Drawn extends Held {
  before: number;
  from: number;
}

/** A row to scroll to. It is aimed at until the rows around it have been measured. */
interface Goal {
  index: number;
  roomAbove: number;
}

type Row = Parameters<VirtualListProps<unknown>['renderItem']>[0];

const Cell = memo(function Cell({ draw, ...row }: Row & { draw: (row: Row) => ReactElement }): ReactElement {
  return draw(row);
});

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const {
    data,
    keyExtractor,
    getItemType,
    drawDistance,
    opensAt,
    holdsPlace = true,
    onRowsInView,
    ref,
  } = props;
  const rows = useMemo(
    () => data.map((item, index) => ({ key: keyExtractor(item, index), type: getItemType?.(item) ?? '' })),
    [data, keyExtractor, getItemType],
  );
  const [drawn, setDrawn] = useState<Drawn>({
    key: undefined,
    index: opensAt ?? 0,
    before: 0,
    from: FIRST_ROWS,
  });
  function indexNow({ key, index }: Held): number {
    const moved = holdsPlace ? rows.findIndex((row) => row.key === key) : -1;
    return moved >= 0 ? moved : Math.min(index, rows.length);
  }
  const first = indexNow(drawn);
  const start = Math.max(0, first - drawn.before);

  const [layout] = useState(() => new RowLayout());
  const scroller = useRef<HTMLDivElement>(null);
  // Apart from `drawn`, which may still be on its way to the page when the next scroll event comes.
  const held = useRef<Held & { top: number }>(undefined);
  const goal = useRef<Goal>(opensAt === undefined ? undefined : { index: opensAt, roomAbove: 0 });

  /** Measures what is drawn, keeps the reader's place, and draws whatever that leaves missing. */
  function settle(): void {
    const port = scroller.current;
    if (!port?.clientHeight) return;
    const [header, space] = port.children as unknown as [HTMLElement, HTMLElement];
    const heightOf = (box: Element): number => box.getBoundingClientRect().height;
    const above = heightOf(header);
    const { clientHeight, scrollTop } = port;
    layout.place(rows, start, Array.from(space.children[0]?.children ?? [], heightOf));
    space.style.cssText = `box-sizing:border-box;height:${layout.height}px;padding-top:${layout.topOf(start)}px`;

    let offset = scrollTop;
    if (goal.current) {
      const { index, roomAbove } = goal.current;
      const free = clientHeight - (layout.topOf(index + 1) - layout.topOf(index));
      offset = Math.ceil(above + layout.topOf(index) - free * roomAbove);
    } else if (held.current) offset += above + layout.topOf(indexNow(held.current)) - held.current.top;
    if (Math.abs(offset - scrollTop) >= 0.5) {
      port.scrollTop = offset;
      offset = port.scrollTop;
    }

    const top = offset - above;
    const index = layout.indexAt(top + 1);
    const next = {
      key: rows[index]?.key,
      index,
      before: index - layout.indexAt(top + 1 - Math.max(0, drawDistance)),
      from: layout.indexAt(top + clientHeight + drawDistance) + 1 - index,
    };
    const showsHeader = top < -1;
    held.current = showsHeader ? undefined : { key: next.key, index, top: above + layout.topOf(index) };
    if (dequal(next, drawn)) goal.current = undefined;
    else setDrawn(next);
    onRowsInView?.(showsHeader ? undefined : index, layout.indexAt(top + clientHeight));
  }

  useLayoutEffect(settle);
  const onResize = useEffectEvent(settle);
  useLayoutEffect(() => {
    const port = scroller.current as HTMLElement;
    const observer = new ResizeObserver(onResize);
    for (const box of [port, port.children[0], port.children[1]?.children[0]])
      observer.observe(box as Element);
    return () => observer.disconnect();
  }, []);
  useImperativeHandle(ref, () => ({
    reveal(index) {
      goal.current = { index, roomAbove: ROOM_ABOVE };
      settle();
    },
  }));

  return (
    <div ref={scroller} onScroll={settle} style={SCROLLER}>
      {props.header}
      <div>
        <div>
          {data.slice(start, first + drawn.from).map((item, nth) => (
            <Cell
              key={rows[start + nth]?.key}
              draw={props.renderItem as never}
              item={item}
              index={start + nth}
            />
          ))}
        </div>
      </div>
      {data.length === 0 && props.empty}
      {props.footer}
    </div>
  );
}

const SCROLLER = { flex: 1, overflow: 'hidden auto', contain: 'strict' } as const;
