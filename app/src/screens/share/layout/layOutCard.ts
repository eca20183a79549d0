import type { CardContent } from '../content/cardContent';
import { cell, column, isCut, layered, moved, row, shape, tag, text, type Block, type Piece } from './blocks';
import { factColumn, factStrip, figure, figureOverUnit, recordLine } from './figureBlocks';
import { head } from './headBlocks';
import { podiumSteps } from './podiumBlocks';
import { MARGIN, TEXT_WIDTH, type CardSize, type Scale } from './sizes';
import { table } from './tableBlocks';

export interface CardLayout {
  /** Where the picture gives way to the ground behind the text, at the left edge. */
  pictureBottom: number;

  pieces: Piece[];
}

const PICTURE_GAP = 56;
const SMALL_PRINT = 26;
const SHRINK = 0.97;
/** Below this, the picture gives up room before the text shrinks any more. */
const TIGHT = 0.72;
const TIGHTEST = 0.4;

/** The text stands on the card's foot and grows upwards. What it does not need goes to the picture. */
export function layOutCard(content: CardContent, size: CardSize, hasPhoto: boolean): CardLayout {
  for (let factor = 1; ; factor *= SHRINK) {
    const block = wholeCard(content, size, scaled(size.scale, factor));
    const top = size.height - size.clearBottom - block.height;
    const { pieces } = moved(block, MARGIN, top);
    const pictureBottom = top - PICTURE_GAP;

    const leavesPicture = pictureBottom >= (hasPhoto ? size.photo : size.artwork);
    const staysClear = pieces.every(({ y }) => y >= size.clearTop);
    if ((staysClear && (leavesPicture || factor < TIGHT)) || factor < TIGHTEST)
      return { pictureBottom, pieces };
  }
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
    hasSideFacts(content) ? undefined : factStrip(content.facts, scale),
    foot(content, scale),
  ]);
}

function body(content: CardContent, size: CardSize, scale: Scale): Block | undefined {
  if (content.kind === 'result') return markOf(content, scale);
  if (content.kind === 'team') return scoreAndScorers(content, size, scale);
  const steps = content.kind === 'podium' && podiumSteps(content.rows, scale);
  if (steps) return steps;

  // Few rows may be taller. Lower ones have smaller figures, which leaves a long name more room.
  const heights = content.rows.length > 4 ? [1, 0.85] : [1.2, 1, 0.85];
  const tables = heights.map((height) => table(content.rows, scale.row * height, TEXT_WIDTH));
  return column(scale.gap * 0.6, [
    tables.find((one) => !isCut(one)) ?? tables[tables.length - 1],
    text(content.moreRows, { face: 'label', paint: 'muted', size: SMALL_PRINT, width: TEXT_WIDTH }),
  ]);
}

/** A sprint's or a jump's short mark leaves room for its wind beside it. */
const hasSideFacts = ({ kind, figure: mark, facts }: CardContent): boolean =>
  kind === 'result' &&
  !!mark &&
  mark.value.length <= 5 &&
  facts.length <= 2 &&
  facts.every(({ about }) => about !== 'name');

function markOf(content: CardContent, scale: Scale): Block | undefined {
  if (!content.figure) return undefined;
  const facts = factColumn(hasSideFacts(content) ? content.facts : [], scale);
  const gap = facts.width && scale.gap * 1.5;
  return row(gap, [figure(content.figure, scale.figure, TEXT_WIDTH - facts.width - gap), facts], 1);
}

function scoreAndScorers(content: CardContent, size: CardSize, scale: Scale): Block {
  const beside = size.scorersBesideFigure && (content.figure?.value.length ?? 0) <= 3;
  const scoreWidth = beside ? TEXT_WIDTH * 0.46 : TEXT_WIDTH;
  const score =
    content.figure &&
    (beside ? figureOverUnit : figure)(content.figure, scale.figure * (beside ? 1.15 : 0.85), scoreWidth);
  const width = beside && score ? TEXT_WIDTH - score.width - scale.gap * 2 : TEXT_WIDTH;
  const scorers = column(scale.gap * 0.5, [
    text(content.rowsLabel, { face: 'label', paint: 'muted', size: SMALL_PRINT, width }),
    table(content.rows, scale.row * (beside ? 0.76 : 0.68), width),
  ]);
  return beside ? row(scale.gap * 2, [score, scorers]) : column(scale.gap * 1.25, [score, scorers]);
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
    column(scale.gap * 0.75, [atEnds(meet, day), atEnds(standing, signature)]),
  ]);
}

function atEnds(left: Block, right: Block): Block {
  if (!left.pieces.length) return right;
  const { height } = layered(left, right);
  return layered(cell(left, TEXT_WIDTH, 'left', height), cell(right, TEXT_WIDTH, 'right', height));
}
