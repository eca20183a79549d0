/** The circle whose rim divides a card: the picture lies inside it and the text outside. */
export interface Bend {
  cx: number;
  cy: number;
  r: number;
}

// Just off the card, so that the rim only ever rises, away from the text.
const CENTRE_X = -40;

export const bendAbove = (pictureBottom: number, radius: number): Bend => ({
  cx: CENTRE_X,
  cy: pictureBottom - radius,
  r: radius,
});

/** Path data for the whole card but the inside of the bend; to be filled by the even-odd rule. */
export const outsideOf = ({ cx, cy, r }: Bend, width: number, height: number): string =>
  `M0 0H${width}V${height}H0Z M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
