import { colord, extend, type Colord } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

/** The colours of one share card. They do not follow the app's light or dark theme. */
export interface CardPalette {
  /** Behind the text. */
  ground: string;

  track: string;
  laneLine: string;
  ink: string;
  muted: string;
  accent: string;
  onAccent: string;
}

/** The same on every card. Each is a fill that carries `onFill` text. */
export const cardFills = {
  gold: '#ffd700',
  silver: '#d4d8de',
  bronze: '#dd9450',
  warning: '#fcd34d',
  onFill: '#111827',
} as const;

const WHITE = '#ffffff';
const NEAR_BLACK = '#0c0e13';
const ACCENT_CONTRAST = 6;

const dark = (ground: string, track: string, accent: string): CardPalette => ({
  ground,

  track,
  laneLine: colord(track).contrast(WHITE) < 2 ? ground : WHITE,
  ink: WHITE,
  muted: colord({ h: colord(ground).hue(), s: 14, l: 80 }).toHex(),
  accent,
  onAccent: ground,
});

export const presetPalettes = {
  midnight: dark('#081333', '#1d4fe0', '#d9ff3d'),
  cinder: dark('#25090a', '#cf3a22', '#ffc98a'),
  infield: dark('#04231b', '#059669', '#7dffc0'),
  violet: dark('#190a33', '#7433e0', '#ffcf33'),
  chalk: {
    ground: '#f6f1e7',

    track: '#d8432a',
    laneLine: WHITE,
    ink: '#15171f',
    muted: '#4a4c55',
    accent: '#b02711',
    onAccent: WHITE,
  },
} satisfies Record<string, CardPalette>;

export type PresetName = keyof typeof presetPalettes;

function lightenedToRead(colour: Colord, ground: string): string {
  let accent = colour;
  while (accent.contrast(ground) < ACCENT_CONTRAST) accent = accent.lighten(0.02);
  return accent.toHex();
}

/** The track is the school's very colour; the ground is its deepest shade, and the accent a tint that reads. */
export function schoolPalette(hex: string): CardPalette {
  const colour = colord(hex);
  const { h, s, l } = colour.toHsl();
  // The shades of yellow and orange are olive and brown, so those schools get black.
  const ground = h > 15 && h < 90 ? NEAR_BLACK : colord({ h, s: Math.min(s, 70), l: 10 }).toHex();
  const track = l < 16 ? colord({ h, s, l: 16 }).toHex() : hex;
  // The tints of red are pink and those of grey are dull, so those schools get white.
  const hasNoTint = s < 10 || h >= 325 || h <= 15;
  return dark(ground, track, hasNoTint ? WHITE : lightenedToRead(colour, ground));
}

/** The least that the ground covers a photo: enough for text to read over pure white. */
export const PHOTO_SHADE = 0.78;

export const photoPalette: CardPalette = {
  ...dark(NEAR_BLACK, NEAR_BLACK, '#d9ff3d'),

  muted: '#e2e5ea',
};
