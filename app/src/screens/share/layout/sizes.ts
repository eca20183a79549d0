export const SIZE_NAMES = ['story', 'post', 'square'] as const;
export type SizeName = (typeof SIZE_NAMES)[number];

// Everything in this folder is in pixels of the finished image.
const CARD_WIDTH = 1080;
export const MARGIN = 72;
export const TEXT_WIDTH = CARD_WIDTH - 2 * MARGIN;

/** The largest that each part may be. A crowded card scales them all down together. */
export type Scale = Record<
  'ribbon' | 'lead' | 'title' | 'heading' | 'figure' | 'medal' | 'row' | 'step' | 'gap',
  number
>;

export interface CardSize {
  width: number;
  height: number;
  /** Clear of text. A story's ends lie under the controls of the app that shows it. */
  clearTop: number;
  clearBottom: number;
  /** The height left to the artwork, or to a photo, at the left edge. Only a crowded card leaves less. */
  artwork: number;
  photo: number;
  /** A photo fills this much of the card from the top, and has faded away by the end of it. */
  photoArea: { width: number; height: number };
  /** The most rows in a table, and in a list of a team's scorers. */
  rows: number;
  scorers: number;
  scorersBesideFigure: boolean;
  scale: Scale;
}

export const CARD_SIZES: Record<SizeName, CardSize> = {
  story: {
    width: CARD_WIDTH,
    height: 1920,
    clearTop: 250,
    clearBottom: 262,
    artwork: 430,
    photo: 820,
    photoArea: { width: CARD_WIDTH, height: 1400 },
    rows: 8,
    scorers: 5,
    scorersBesideFigure: false,
    scale: {
      ribbon: 56,
      lead: 104,
      title: 240,
      heading: 190,
      figure: 440,
      medal: 270,
      row: 124,
      step: 400,
      gap: 36,
    },
  },
  post: {
    width: CARD_WIDTH,
    height: 1350,
    clearTop: 48,
    clearBottom: 64,
    artwork: 290,
    photo: 600,
    photoArea: { width: CARD_WIDTH, height: 1080 },
    rows: 6,
    scorers: 5,
    scorersBesideFigure: true,
    scale: {
      ribbon: 50,
      lead: 88,
      title: 200,
      heading: 160,
      figure: 380,
      medal: 250,
      row: 108,
      step: 320,
      gap: 30,
    },
  },
  square: {
    width: CARD_WIDTH,
    height: 1080,
    clearTop: 40,
    clearBottom: 56,
    artwork: 200,
    photo: 440,
    photoArea: { width: CARD_WIDTH, height: 830 },
    rows: 5,
    scorers: 4,
    scorersBesideFigure: true,
    scale: {
      ribbon: 46,
      lead: 76,
      title: 170,
      heading: 130,
      figure: 330,
      medal: 230,
      row: 98,
      step: 260,
      gap: 26,
    },
  },
};
