import type { PixelSize } from '../../../services/device/captureView';

/** Which part of a photo shows in the card's area for it. */
export interface Framing {
  /** 1 just covers the area. */
  zoom: number;
  /** The photo's centre from the area's, in pixels of the image. */
  x: number;
  y: number;
}

export const WHOLE_PHOTO: Framing = { zoom: 1, x: 0, y: 0 };
const MOST_ZOOM = 4;

const within = (least: number, value: number, most: number): number => Math.min(Math.max(value, least), most);

export function coveringSize(photo: PixelSize, area: PixelSize): PixelSize {
  const scale = Math.max(area.width / photo.width, area.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** The nearest framing that leaves no edge of the area bare. */
export function keptCovering(framing: Framing, photo: PixelSize, area: PixelSize): Framing {
  const zoom = within(1, framing.zoom, MOST_ZOOM);
  const { width, height } = coveringSize(photo, area);
  const spareX = (width * zoom - area.width) / 2;
  const spareY = (height * zoom - area.height) / 2;
  return { zoom, x: within(-spareX, framing.x, spareX), y: within(-spareY, framing.y, spareY) };
}

/** A drag, a pinch or a press: `zoom` multiplies about the area's centre, then `x` and `y` add. */
export const reframed = (from: Framing, { zoom = 1, x = 0, y = 0 }: Partial<Framing>): Framing => {
  const next = within(1, from.zoom * zoom, MOST_ZOOM);
  return { zoom: next, x: (from.x * next) / from.zoom + x, y: (from.y * next) / from.zoom + y };
};
