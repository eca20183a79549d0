// The top of a card: what it is about, and whose it is.
import type { CardContent, CardPlace } from '../content/cardContent';
import {
  cell,
  centredOn,
  column,
  layered,
  moved,
  row,
  shape,
  tag,
  text,
  type Block,
  type Paint,
} from './blocks';
import { TEXT_WIDTH, type Scale } from './sizes';

const MEDALS: Paint[] = ['gold', 'silver', 'bronze'];

/** The fill for a place, and the ink that reads on it. */
export function placePaints(place: CardPlace | undefined): { fill: Paint; ink: Paint } {
  const medal = place?.medal && MEDALS[place.number - 1];
  return medal ? { fill: medal, ink: 'onFill' } : { fill: 'accent', ink: 'onAccent' };
}

function medal(place: CardPlace, diameter: number): Block {
  const paints = placePaints(place);
  // Any other place is only outlined: filled with a yellow or white accent, it would pass for a medal.
  const isMedal = paints.fill !== 'accent';
  const [fill, paint] = isMedal ? [paints.fill, paints.ink] : [paints.ink, paints.fill];
  const face = 'display';
  const numeral = text(String(place.number), { face, paint, size: diameter * 0.58, width: diameter * 0.46 });
  const suffix = text(place.suffix, { face, paint, size: diameter * 0.2, width: diameter * 0.22 });
  const caption = text(place.caption, { face: 'label', paint, size: diameter * 0.12, width: diameter * 0.5 });
  const disc = centredOn(
    shape('disc', diameter, diameter, fill),
    shape('ring', diameter * 0.9, diameter * 0.9, paint, isMedal ? 0.35 : 1),
  );
  return centredOn(
    disc,
    column(diameter * 0.05, [row(diameter * 0.02, [numeral, suffix], 0), caption], 'center'),
  );
}

/** The ribbon and the line above the title. A medal stands at their right, and rises into the picture. */
function opening({ ribbon, lead, place }: CardContent, scale: Scale): Block {
  const width = place ? TEXT_WIDTH - scale.medal - scale.gap : TEXT_WIDTH;
  const size = scale.ribbon;
  const lines = column(scale.gap, [
    tag(ribbon, { face: 'display', paint: 'onAccent', size, wrappedSize: size * 0.8, width }, 'accent'),
    text(lead, { face: 'display', paint: 'ink', size: scale.lead, width }),
  ]);
  if (!place) return lines;
  const disc = cell(medal(place, scale.medal), TEXT_WIDTH, 'right');
  return layered(lines, moved(disc, 0, lines.height - scale.medal - scale.gap * 0.3));
}

export function head(content: CardContent, scale: Scale): Block {
  const isList = content.kind !== 'result' && content.kind !== 'team';
  // With no figure, the name is the card's hero.
  const size = isList ? scale.heading : scale.title * (content.figure ? 1 : 1.4);
  const title = text(content.title, {
    face: 'display',
    paint: 'ink',
    size,
    wrappedSize: size * 0.72,
    width: TEXT_WIDTH,
  });
  const school = text(content.school, {
    face: 'label',
    paint: 'muted',
    size: scale.ribbon,
    wrappedSize: scale.ribbon * 0.75,
    width: TEXT_WIDTH,
  });
  return column(scale.gap * (content.lead ? 0.7 : 1), [
    opening(content, scale),
    column(scale.gap * 0.8, [title, school]),
  ]);
}
