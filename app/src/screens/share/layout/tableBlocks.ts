// Rankings: a table of rows, or the steps of a podium.
import type { CardRow } from '../content/cardContent';
import { cell, centredOn, column, layered, moved, row, shape, text, type Block } from './blocks';
import { fitText } from './fitText';
import { placePaints } from './headBlocks';
import { TEXT_WIDTH, type Scale } from './sizes';
import { measure } from './typefaces';

const ROW_GAP = 0.09;
const STEP_GAP = 14;
const MOST_STEPS = 4;
const SMALLEST_STEP_NAME = 38;

const detailOf = ({ record, school, detail }: CardRow): string =>
  [record, school, detail].filter(Boolean).join(' · ');

function placeSlab({ place }: CardRow, height: number): Block {
  const { fill, ink } = placePaints(place);
  const width = height * 1.05;
  const paint = place?.medal && place.number <= 3 ? ink : 'ink';
  const numeral = text(place?.short, { face: 'display', paint, size: height * 0.62, width: width * 0.68 });
  return centredOn(
    paint === 'ink' ? shape('slab', width, height, 'ink', 0.1) : shape('slab', width, height, fill),
    numeral,
  );
}

export function table(rows: CardRow[], height: number, width: number): Block {
  const padding = height * 0.26;
  const valueSize = height * 0.66;
  const widestValue = Math.max(0, ...rows.map(({ value = '' }) => measure(value, 'display') * valueSize));
  const valueWidth = Math.min(widestValue + 1, width * 0.3);

  const lines = rows.map((entry) => {
    const slab = entry.place && placeSlab(entry, height);
    const left = (slab ? slab.width - padding * 0.3 : padding * 0.3) + padding;
    const room = width - left - valueWidth - 2 * padding;
    const detail = detailOf(entry);
    const names = column(height * 0.09, [
      text(entry.name, { face: 'display', paint: 'ink', size: height * (detail ? 0.48 : 0.56), width: room }),
      text(detail, {
        face: 'label',
        paint: entry.record ? 'accent' : 'muted',
        size: height * 0.26,
        width: room,
      }),
    ]);
    const value = text(entry.value, {
      face: 'display',
      paint: 'accent',
      size: valueSize,
      width: valueWidth,
      align: 'right',
      keepCase: true,
    });
    return layered(
      shape('slab', width, height, 'ink', 0.07),
      slab,
      moved(cell(names, room, 'left', height), left, 0),
      cell(value, width - padding * 1.2, 'right', height),
    );
  });
  return column(height * ROW_GAP, lines);
}

const stepWidth = (count: number): number => (TEXT_WIDTH - (count - 1) * STEP_GAP) / count;

function surnameRoom(
  count: number,
  size: number,
): { face: 'display'; size: number; wrappedSize: number; width: number } {
  return { face: 'display', size, wrappedSize: size * 0.7, width: stepWidth(count) - 2 * STEP_GAP };
}

/** A crowded podium, or one with a very long name, reads better as a table. */
export const fitsOnSteps = (rows: CardRow[]): boolean =>
  rows.length > 1 &&
  rows.length <= MOST_STEPS &&
  rows.every(
    ({ name, parts }) =>
      fitText((parts?.last ?? name).toUpperCase(), surnameRoom(rows.length, 80)).size >= SMALLEST_STEP_NAME,
  );

function step(entry: CardRow, count: number, scale: Scale): Block {
  const { place, parts } = entry;
  const width = stepWidth(count);
  const room = { width: width - 2 * STEP_GAP, align: 'center' } as const;
  const small = {
    ...room,
    face: 'label',
    size: scale.ribbon * 0.6,
    wrappedSize: scale.ribbon * 0.52,
  } as const;
  const names = column(
    scale.gap * 0.42,
    [
      text(entry.record, { ...small, paint: 'accent' }),
      text(parts?.first, { ...room, face: 'display', paint: 'ink', size: scale.lead * 0.5 }),
      text(parts?.last ?? entry.name, {
        ...surnameRoom(count, scale.lead * 0.9),
        paint: 'ink',
        align: 'center',
      }),
      text(entry.school, { ...small, paint: 'muted' }),
    ],
    'center',
  );

  const { fill, ink } = placePaints(place);
  const height = scale.step * (place ? 1 - 0.19 * Math.min(place.number - 1, 2) : 0.5);
  const onStep = { ...room, face: 'display', paint: ink } as const;
  const numerals = column(
    height * 0.08,
    [
      text(place?.short, { ...onStep, size: height * (entry.value ? 0.6 : 0.8) }),
      text(entry.value, { ...onStep, size: scale.step * 0.25, keepCase: true }),
    ],
    'center',
  );
  const riser = numerals.pieces.length
    ? centredOn(shape('bar', width, height, fill), numerals)
    : shape('bar', width, STEP_GAP, fill);
  return column(scale.gap * 0.7, [names, riser], 'center');
}

/** The winner stands between second and third. */
export function podiumSteps(rows: CardRow[], scale: Scale): Block {
  const [first, second, ...rest] = rows.map((entry) => step(entry, rows.length, scale));
  const winnerStandsAlone = rows[0]?.place && rows[0].place.number !== rows[1]?.place?.number;
  return row(STEP_GAP, winnerStandsAlone ? [second, first, ...rest] : [first, second, ...rest], 1);
}
