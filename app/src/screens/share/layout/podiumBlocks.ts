// A ranking as the steps of a podium.
import type { CardRow } from '../content/cardContent';
import { centredOn, column, isCut, moved, row, shape, text, type Block } from './blocks';
import { fitText } from './fitText';
import { placePaints } from './headBlocks';
import { TEXT_WIDTH, type Scale } from './sizes';

const GAP = 14;
const MOST_STEPS = 4;
const SMALLEST_NAME = 38;
/** How much lower each place's step is than the one before. */
const DROP = 0.19;

const surnameOf = ({ parts, name }: CardRow): string => parts?.last ?? name;

function names(entry: CardRow, width: number, surnameSize: number, scale: Scale): Block {
  const large = { face: 'display', paint: 'ink', align: 'center', width } as const;
  const small = {
    ...large,
    face: 'label',
    size: scale.ribbon * 0.6,
    wrappedSize: scale.ribbon * 0.52,
  } as const;
  const lines = [
    text(entry.record, { ...small, paint: 'accent' }),
    text(entry.parts?.first, { ...large, size: surnameSize * 0.62 }),
    text(surnameOf(entry), { ...large, size: surnameSize, wrappedSize: surnameSize }),
    text(entry.school, { ...small, paint: 'muted' }),
  ];
  return column(scale.gap * 0.45, lines, 'center');
}

function riser({ place, value }: CardRow, width: number, scale: Scale): Block {
  const { fill, ink } = placePaints(place);
  if (!place && !value) return shape('bar', width, GAP, fill);
  const height = scale.step * (place ? 1 - DROP * Math.min(place.number - 1, 2) : 0.5);
  const style = { face: 'display', paint: ink, align: 'center', width: width - 2 * GAP } as const;
  const lines = [
    text(place?.short, { ...style, size: height * (value ? 0.56 : 0.8) }),
    text(value, { ...style, size: scale.step * 0.21, keepCase: true }),
  ];
  return centredOn(shape('bar', width, height, fill), column(height * 0.08, lines, 'center'));
}

/** The winner stands between second and third. Nothing, where a crowd or a long name needs a table. */
export function podiumSteps(rows: CardRow[], scale: Scale): Block | undefined {
  if (rows.length < 2 || rows.length > MOST_STEPS) return undefined;
  const width = (TEXT_WIDTH - (rows.length - 1) * GAP) / rows.length;
  const room = {
    face: 'display',
    width: width - 2 * GAP,
    size: scale.lead * 0.9,
    wrappedSize: scale.lead * 0.7,
  } as const;
  // Nobody's name is set larger than a rival's.
  const surnameSize = Math.min(...rows.map((entry) => fitText(surnameOf(entry).toUpperCase(), room).size));
  const [first, second, ...rest] = rows.map((entry) =>
    column(
      scale.gap * 0.7,
      [names(entry, room.width, surnameSize, scale), riser(entry, width, scale)],
      'center',
    ),
  );

  const winnerStandsAlone = rows[0]?.place?.number !== rows[1]?.place?.number;
  const steps = row(GAP, winnerStandsAlone ? [second, first, ...rest] : [first, second, ...rest], 1);
  return surnameSize < SMALLEST_NAME || isCut(steps) ? undefined : moved(steps, 0, scale.gap * 0.5);
}
