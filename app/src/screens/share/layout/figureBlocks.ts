// The mark or score, and the small print that belongs to it.
import type { CardFact, CardFigure, CardRecord } from '../content/cardContent';
import { cell, column, isCut, row, shape, tag, text, type Block } from './blocks';
import { TEXT_WIDTH, type Scale } from './sizes';
import { measure } from './typefaces';

const UNIT_SCALE = 0.36;
const UNIT_GAP = 0.04;
const NARROWEST_FACT = 180;

export function figure({ value, unit = '' }: CardFigure, largest: number, width: number): Block {
  const ems = measure(value, 'display') + (unit ? UNIT_GAP + measure(unit, 'display') * UNIT_SCALE : 0);
  const size = Math.min(largest, width / ems);
  const style = { face: 'display', paint: 'accent', keepCase: true, width } as const;
  return row(
    size * UNIT_GAP,
    [text(value, { ...style, size }), text(unit, { ...style, size: size * UNIT_SCALE })],
    1,
  );
}

export const figureOverUnit = ({ value, unit }: CardFigure, size: number, width: number): Block =>
  column(size * 0.07, [
    figure({ value }, size, width),
    text(unit, { face: 'display', paint: 'accent', size: size * 0.2, width }),
  ]);

export function recordLine({ label, previous }: CardRecord, scale: Scale): Block {
  const size = scale.ribbon * 0.85;
  const badge = tag(label, { face: 'display', paint: 'onFill', size, width: TEXT_WIDTH / 2 }, 'gold');
  const room = { size: size * 0.8, wrappedSize: size * 0.6, width: TEXT_WIDTH - badge.width - scale.gap };
  return row(scale.gap * 0.7, [badge, text(previous, { face: 'label', paint: 'ink', ...room })]);
}

function fact({ label, value, about }: CardFact, scale: Scale, width: number): Block {
  const size = scale.ribbon * 1.25;
  const room = about === 'name' ? { size: size * 0.62, wrappedSize: size * 0.62 } : { size, keepCase: true };
  return column(scale.gap * 0.45, [
    text(label, { face: 'label', paint: 'muted', size: size * 0.45, width }),
    text(value, { face: 'display', paint: 'ink', width, ...room }),
  ]);
}

export const factColumn = (facts: CardFact[], scale: Scale): Block =>
  column(
    scale.gap,
    facts.map((one) => fact(one, scale, NARROWEST_FACT)),
  );

/** Labelled values side by side: splits, a relay's runners, the wind. Long names go two to a line. */
export function factStrip(facts: CardFact[], scale: Scale): Block {
  const oneLine = factLine(facts, scale);
  return isCut(oneLine)
    ? column(scale.gap * 0.8, [factLine(facts.slice(0, 2), scale), factLine(facts.slice(2), scale)])
    : oneLine;
}

function factLine(facts: CardFact[], scale: Scale): Block {
  const gap = scale.gap * 0.8;
  const count = Math.max(facts.length, 2);
  const width = (TEXT_WIDTH - (count - 1) * (2 * gap + 2)) / count;
  const cells = facts.map((one) => {
    const block = fact(one, scale, width);
    const huddles = facts.length <= 2 && one.about !== 'name';
    return cell(block, huddles ? Math.max(block.width, NARROWEST_FACT) : width, 'left');
  });
  const divider = shape('bar', 2, Math.max(0, ...cells.map(({ height }) => height)), 'ink', 0.25);
  return row(
    gap,
    cells.flatMap((block, index) => (index ? [divider, block] : [block])),
    0,
  );
}
