import type { PixelSize } from '../../../services/device/captureView';

/** Which part of a photo shows. It is the same in every card size. */
export interface Framing {
  /** 1 just covers the card. */
  zoom: number;
  /** The photo's centre from the card's, in pixels of the image. */
  x: number;
  y: number;
}

export const WHOLE_PHOTO: Framing = { zoom: 1, x: 0, y: 0 };
export const MOST_ZOOM = 4;

const within = (least: number, value: number, most: number): number => Math.min(Math.max(value, least), most);

export function coveringSize(photo: PixelSize, card: PixelSize): PixelSize {
  const scale = Math.max(card.width / photo.width, card.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** The nearest framing that leaves no edge of the card bare. */
export function keptOnCard(framing: Framing, photo: PixelSize, card: PixelSize): Framing {
  const zoom = within(1, framing.zoom, MOST_ZOOM);
  const { width, height } = coveringSize(photo, card);
  const spareX = (width * zoom - card.width) / 2;
  const spareY = (height * zoom - card.height) / 2;
  return { zoom, x: within(-spareX, framing.x, spareX), y: within(-spareY, framing.y, spareY) };
}

/** A drag, a pinch or a press: `zoom` multiplies about the card's centre, then `x` and `y` add. */
export const reframed = (from: Framing, { zoom = 1, x = 0, y = 0 }: Partial<Framing>): Framing => {
  const next = within(1, from.zoom * zoom, MOST_ZOOM);
  return { zoom: next, x: (from.x * next) / from.zoom + x, y: (from.y * next) / from.zoom + y };
};
