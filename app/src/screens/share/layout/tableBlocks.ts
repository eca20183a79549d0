// A ranking as a table of rows.
import type { CardRow } from '../content/cardContent';
import {
  accentRoom,
  cell,
  centredOn,
  column,
  isCut,
  layered,
  moved,
  row,
  shape,
  text,
  type Block,
} from './blocks';
import { placePaints } from './headBlocks';
import { measure } from './typefaces';

const ROW_GAP = 0.09;

/** The small line under a name. A school too long to share it gets lines of its own. */
function detailLine({ record, school, detail }: CardRow, size: number, width: number): Block {
  const style = { face: 'label', paint: 'muted', size, width } as const;
  const badge = text(record, { ...style, paint: 'accent' });
  const figures = text(detail, { ...style, paint: 'ink' });
  const left = width - row(size, [badge, figures]).width - size;
  const oneLine = row(size * 0.8, [badge, text(school, { ...style, width: left }), figures], 1);
  if (!isCut(oneLine)) return oneLine;
  return column(size * 0.3, [
    text(school, { ...style, wrappedSize: size * 0.8 }),
    row(size * 0.8, [badge, figures]),
  ]);
}

function placeSlab({ place }: CardRow, width: number, height: number): Block {
  const { fill, ink } = placePaints(place);
  const paint = place?.medal && place.number <= 3 ? ink : 'ink';
  const numeral = text(place?.short, { face: 'display', paint, size: width * 0.6, width: width * 0.68 });
  return centredOn(
    paint === 'ink' ? shape('slab', width, height, 'ink', 0.1) : shape('slab', width, height, fill),
    numeral,
  );
}

export function table(rows: CardRow[], height: number, width: number): Block {
  const padding = height * 0.26;
  const slabWidth = height * 1.05;
  const valueSize = height * 0.66;
  const widestValue = Math.max(0, ...rows.map(({ value = '' }) => measure(value, 'display') * valueSize));
  const valueWidth = Math.min(widestValue + 1, width * 0.3);

  const lines = rows.map((entry) => {
    const left = (entry.place ? slabWidth - padding * 0.3 : padding * 0.3) + padding;
    const room = width - left - valueWidth - 2 * padding;
    const detail = detailLine(entry, height * 0.26, room);
    const sizes = detail.height
      ? { size: height * 0.48 }
      : { size: height * 0.56, wrappedSize: height * 0.34 };
    const names = column(height * 0.09, [
      text(entry.name, { face: 'display', paint: 'ink', width: room, ...sizes }),
      detail,
    ]);
    const value = text(entry.value, {
      face: 'display',
      paint: 'accent',
      size: valueSize,
      width: valueWidth,
      align: 'right',
      keepCase: true,
    });
    // Text has a smallest size, so a tight row may have to grow around it.
    const rowHeight = Math.max(height, names.height + height * 0.14);
    return layered(
      shape('slab', width, rowHeight, 'ink', 0.07),
      entry.place && placeSlab(entry, slabWidth, rowHeight),
      moved(cell(names, room, 'left', rowHeight), left, -accentRoom(names) / 2),
      cell(value, width - padding * 1.2, 'right', rowHeight),
    );
  });
  return column(height * ROW_GAP, lines);
}
