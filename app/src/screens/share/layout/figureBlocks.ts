// The mark or score, and the small print that belongs to it.
import type { CardFact, CardFigure, CardRecord } from '../content/cardContent';
import { cell, column, row, shape, tag, text, type Block } from './blocks';
import { TEXT_WIDTH, type Scale } from './sizes';
import { measure } from './typefaces';

const UNIT_SCALE = 0.36;
const UNIT_GAP = 0.04;
const NARROWEST_FACT = 150;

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

export function recordLine({ label, previous }: CardRecord, scale: Scale): Block {
  const size = scale.ribbon * 0.85;
  const badge = tag(label, { face: 'display', paint: 'onFill', size, width: TEXT_WIDTH / 2 }, 'gold');
  const room = { size: size * 0.8, wrappedSize: size * 0.6, width: TEXT_WIDTH - badge.width - scale.gap };
  return row(scale.gap * 0.7, [badge, text(previous, { face: 'label', paint: 'ink', ...room })]);
}

/** Labelled values side by side, between hairlines: splits, a relay's runners, the wind. */
export function factStrip(facts: CardFact[], scale: Scale): Block {
  const gap = scale.gap * 0.8;
  const width = (TEXT_WIDTH - (facts.length - 1) * (2 * gap + 2)) / facts.length;
  const size = scale.ribbon * 1.15;
  const cells = facts.map(({ label, value, about }) => {
    const room =
      about === 'name' ? { size: size * 0.72, wrappedSize: size * 0.72 } : { size, keepCase: true };
    const block = column(scale.gap * 0.45, [
      text(label, { face: 'label', paint: 'muted', size: size * 0.48, width }),
      text(value, { face: 'display', paint: 'ink', width, ...room }),
    ]);
    return cell(block, facts.length > 3 ? width : Math.max(block.width, NARROWEST_FACT), 'left');
  });
  const divider = shape('bar', 2, Math.max(0, ...cells.map(({ height }) => height)), 'ink', 0.25);
  return row(
    gap,
    cells.flatMap((block, index) => (index ? [divider, block] : [block])),
    0,
  );
}
