import type { CardContent } from '../content/cardContent';
import { cell, column, layered, moved, row, shape, tag, text, type Block, type Piece } from './blocks';
import { factStrip, figure, recordLine } from './figureBlocks';
import { head } from './headBlocks';
import { MARGIN, TEXT_WIDTH, type CardSize, type Scale } from './sizes';
import { fitsOnSteps, podiumSteps, table } from './tableBlocks';

export interface CardLayout {
  width: number;
  height: number;
  /** Where the picture gives way to the ground behind the text, at the left edge. */
  pictureBottom: number;
  pieces: Piece[];
}

const PICTURE_GAP = 56;
const SMALL_PRINT = 26;
const SHRINK = 0.97;
/** Below this the small print would outgrow its rows, so the picture gives up room instead. */
const TIGHTEST = 0.72;

/** The text stands on the card's foot and grows upwards. What it does not need goes to the picture. */
export function layOutCard(content: CardContent, size: CardSize): CardLayout {
  const bottom = size.height - size.clearBottom;
  const room = bottom - size.picture - PICTURE_GAP;
  let factor = 1;
  let block = wholeCard(content, size, size.scale);
  while (block.height > room && factor > TIGHTEST) {
    factor *= SHRINK;
    block = wholeCard(content, size, scaled(size.scale, factor));
  }
  const top = bottom - block.height;
  const { pieces } = moved(block, MARGIN, top);
  return { width: size.width, height: size.height, pictureBottom: top - PICTURE_GAP, pieces };
}

function scaled(scale: Scale, factor: number): Scale {
  const entries = Object.entries(scale).map(([part, size]) => [part, size * factor]);
  return Object.fromEntries(entries) as Scale;
}

function wholeCard(content: CardContent, size: CardSize, scale: Scale): Block {
  return column(scale.gap * 1.25, [
    head(content, scale),
    body(content, size, scale),
    column(
      scale.gap * 0.4,
      content.records.map((record) => recordLine(record, scale)),
    ),
    factStrip(content.facts, scale),
    foot(content, scale),
  ]);
}

function body(content: CardContent, size: CardSize, scale: Scale): Block | undefined {
  if (content.kind === 'result') return content.figure && figure(content.figure, scale.figure, TEXT_WIDTH);
  if (content.kind === 'team') return scoreAndScorers(content, size, scale);
  if (content.kind === 'podium' && fitsOnSteps(content.rows)) return podiumSteps(content.rows, scale);
  return column(scale.gap * 0.6, [
    table(content.rows, scale.row, TEXT_WIDTH),
    text(content.moreRows, { face: 'label', paint: 'muted', size: SMALL_PRINT, width: TEXT_WIDTH }),
  ]);
}

function scoreAndScorers(content: CardContent, size: CardSize, scale: Scale): Block {
  const beside = size.scorersBesideFigure && content.rows.length > 0;
  const scoreWidth = beside ? TEXT_WIDTH * 0.42 : TEXT_WIDTH;
  const score = content.figure && figure(content.figure, scale.figure * 0.85, scoreWidth);
  const width = beside && score ? TEXT_WIDTH - score.width - scale.gap * 1.5 : TEXT_WIDTH;
  const scorers = column(scale.gap * 0.5, [
    text(content.rowsLabel, { face: 'label', paint: 'muted', size: SMALL_PRINT, width }),
    table(content.rows, scale.row * 0.68, width),
  ]);
  return beside ? row(scale.gap * 1.5, [score, scorers]) : column(scale.gap * 1.25, [score, scorers]);
}

/** The meet and its date, then how far the figures can be trusted. */
function foot({ meetName, date, status, brand }: CardContent, scale: Scale): Block {
  const small = { face: 'label', paint: 'muted', size: SMALL_PRINT } as const;
  const meetSize = scale.ribbon * 0.78;
  const day = text(date, {
    ...small,
    paint: 'ink',
    size: meetSize * 0.85,
    width: TEXT_WIDTH * 0.36,
    align: 'right',
  });
  const meet = text(meetName, {
    face: 'display',
    paint: 'ink',
    size: meetSize,
    wrappedSize: meetSize * 0.9,
    width: TEXT_WIDTH - day.width - scale.gap,
  });
  const signature = text(brand, { ...small, width: TEXT_WIDTH * 0.3, align: 'right' });
  const width = TEXT_WIDTH - signature.width - scale.gap;
  const standing = status.official
    ? text(status.label, { ...small, width })
    : tag(status.label, { face: 'label', paint: 'onFill', size: SMALL_PRINT * 1.25, width }, 'warning');

  return column(scale.gap * 0.75, [
    shape('bar', TEXT_WIDTH, 2, 'ink', 0.3),
    column(scale.gap * 0.6, [atEnds(meet, day), atEnds(standing, signature)]),
  ]);
}

function atEnds(left: Block, right: Block): Block {
  if (!left.pieces.length) return right;
  const { height } = layered(left, right);
  return layered(cell(left, TEXT_WIDTH, 'left', height), cell(right, TEXT_WIDTH, 'right', height));
}
