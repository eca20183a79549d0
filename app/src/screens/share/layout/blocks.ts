// A card is laid out as blocks of pieces, each at a fixed position. The renderer only draws them.
import type { cardFills } from '../../../theme/cardColours';
import { fitText, type TextRoom } from './fitText';
import { CAP_HEIGHT, measure, needsSystemFont, reachOf, type Face } from './typefaces';

export type Paint = 'ink' | 'muted' | 'accent' | 'onAccent' | keyof typeof cardFills;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  paint: Paint;
}

/** One line. Its box is the extent of its ink. */
export interface TextPiece extends Box {
  kind: 'text';
  text: string;
  face: Face;
  size: number;
  align: Align;
}

/** A slab leans like the italic type. */
export interface ShapePiece extends Box {
  kind: 'slab' | 'bar' | 'disc' | 'ring';
  opacity?: number;
}

export type Piece = TextPiece | ShapePiece;
export type Align = 'left' | 'center' | 'right';

export interface Block {
  width: number;
  height: number;
  pieces: Piece[];
}

/** Whether any of its text had to be cut short. */
export const isCut = ({ pieces }: Block): boolean =>
  pieces.some((piece) => piece.kind === 'text' && piece.text.endsWith('…'));

export const LEAN = 0.16;
const SHARE_OF_SLACK: Record<Align, number> = { left: 0, center: 0.5, right: 1 };

export const shape = (
  kind: ShapePiece['kind'],
  width: number,
  height: number,
  paint: Paint,
  opacity?: number,
): Block => ({
  width,
  height,
  pieces: [{ kind, x: 0, y: 0, width, height, paint, opacity }],
});

export const moved = (block: Block, x: number, y: number): Block => ({
  width: block.width + x,
  height: block.height + y,
  pieces: block.pieces.map((piece) => ({ ...piece, x: piece.x + x, y: piece.y + y })),
});

/** How far accents rise above the first line's capitals. The eye centres text without them. */
export const accentRoom = ({ pieces: [first] }: Block): number =>
  first?.kind === 'text' && !needsSystemFont(first.text)
    ? (reachOf(first.text).above - CAP_HEIGHT) * first.size
    : 0;

type Optional = Block | undefined;
const present = (blocks: Optional[]): Block[] =>
  blocks.filter((block): block is Block => block !== undefined && block.pieces.length > 0);

/** Drawn in order, one over another. */
export function layered(...layers: Optional[]): Block {
  const blocks = present(layers);
  return {
    width: Math.max(0, ...blocks.map(({ width }) => width)),
    height: Math.max(0, ...blocks.map(({ height }) => height)),
    pieces: blocks.flatMap(({ pieces }) => pieces),
  };
}

/** Top to bottom. A missing block leaves no gap. */
export function column(gap: number, blocks: Optional[], align: Align = 'left'): Block {
  const { width } = layered(...blocks);
  return present(blocks).reduce(
    (above, block, index) =>
      layered(
        above,
        moved(block, (width - block.width) * SHARE_OF_SLACK[align], index && above.height + gap),
      ),
    layered(),
  );
}

/** Left to right. `drop` is where a shorter block sits: 0 at the top, 1 at the bottom. */
export function row(gap: number, blocks: Optional[], drop = 0.5): Block {
  const { height } = layered(...blocks);
  return present(blocks).reduce(
    (before, block, index) =>
      layered(before, moved(block, index && before.width + gap, (height - block.height) * drop)),
    layered(),
  );
}

/** The block inside a cell of this size, in the middle of its height. */
export const cell = (block: Block, width: number, align: Align, height = block.height): Block => ({
  ...moved(block, (width - block.width) * SHARE_OF_SLACK[align], (height - block.height) / 2),
  width,
  height,
});

export const centredOn = (ground: Block, block: Block): Block =>
  layered(ground, cell(block, ground.width, 'center', ground.height));

export interface TextStyle extends TextRoom {
  paint: Paint;
  align?: Align;
  /** Marks keep their small letters: 10.41w. */
  keepCase?: boolean;
}

export function text(words: string | undefined, style: TextStyle): Block {
  if (!words) return layered();
  const { face, paint, align = 'left' } = style;
  const tidy = words.normalize().replace(/\s+/g, ' ').trim();
  const { lines, size } = fitText(style.keepCase ? tidy : tidy.toUpperCase(), style);
  const blocks = lines.map((line): Block => {
    const { above, below } = reachOf(line);
    const box = { width: measure(line, face) * size, height: (above + below) * size };
    return { ...box, pieces: [{ kind: 'text', text: line, face, size, align, paint, x: 0, y: 0, ...box }] };
  });
  return column(6 + size * 0.11, blocks, align);
}

/** A line of text on a slab of its own. */
export function tag(words: string, style: TextStyle, fill: Paint): Block {
  const padding = style.size * 0.55;
  const label = text(words, { ...style, width: style.width - 2 * padding });
  const height = Math.max(label.height, style.size * CAP_HEIGHT) + style.size * 0.72;
  return centredOn(shape('slab', label.width + 2 * padding, height, fill), label);
}
