import { colord } from 'colord';
import fc from 'fast-check';
import { cardFills, PHOTO_SHADE, photoPalette, presetPalettes, schoolPalette } from './cardColours';

function over(top, opacity, beneath) {
  const [above, below] = [colord(top).toRgb(), colord(beneath).toRgb()];
  const part = (name) => above[name] * opacity + below[name] * (1 - opacity);
  return colord({ r: part('r'), g: part('g'), b: part('b') }).toHex();
}

/** On the ground, and on a table's row, which is lighter. */
function faintest({ ink, muted, accent, onAccent }, ground) {
  const grounds = [ground, over(ink, 0.07, ground)];
  const contrasts = grounds.flatMap((behind) =>
    [ink, muted, accent].map((text) => colord(text).contrast(behind)),
  );
  return Math.min(...contrasts, colord(onAccent).contrast(accent));
}

test.each(Object.entries(presetPalettes))('text reads on %s', (_, palette) => {
  expect(faintest(palette, palette.ground)).toBeGreaterThanOrEqual(4.5);
});

test('text reads with any school colour', () => {
  const part = fc.integer({ min: 0, max: 255 });
  const colour = fc.record({ r: part, g: part, b: part }).map((rgb) => colord(rgb).toHex());
  fc.assert(
    fc.property(colour, (hex) => faintest(schoolPalette(hex), schoolPalette(hex).ground) >= 4.5),
    { seed: 7, numRuns: 500, examples: [['#ffff00'], ['#ffffff'], ['#000000']] },
  );
});

test.each(['#ffffff', '#000000'])('text reads on a photo that is all %s', (photo) => {
  expect(faintest(photoPalette, over(photoPalette.ground, PHOTO_SHADE, photo))).toBeGreaterThanOrEqual(4.5);
});

test('text reads on medals and the warning', () => {
  const { onFill, ...fills } = cardFills;
  for (const fill of Object.values(fills)) expect(colord(onFill).contrast(fill)).toBeGreaterThanOrEqual(4.5);
});
