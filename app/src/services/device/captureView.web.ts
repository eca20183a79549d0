import { domToCanvas } from 'modern-screenshot';
import type { View } from 'react-native';
import type { PixelSize } from './captureView';
import type { OutgoingFile } from './outgoingFile';

export const pointsPerPixel = (): number => 1;

// Copying every computed style of every node is most of a capture's time. A card uses only these.
const STYLES =
  `position top left width height box-sizing display padding-left padding-right overflow-x overflow-y
  color font-family font-size font-weight line-height letter-spacing text-align white-space-collapse text-wrap-mode
  white-space direction text-rendering`.split(/\s+/);

export async function captureView(view: View, size: PixelSize): Promise<OutgoingFile['content']> {
  const node = view as unknown as HTMLElement;
  const canvas = await domToCanvas(node, {
    // The browser would measure the view as the preview shrinks it.
    ...size,
    includeStyleProperties: STYLES,
    filter: (child) => !(child instanceof HTMLImageElement),
  });
  await paintBeneath(canvas, node);
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('The browser could not encode the image');
  return new Uint8Array(await png.arrayBuffer());
}

/** The view's photo, then its background. Embedding a photo in the capture is slow, and Safari can drop it. */
async function paintBeneath(canvas: HTMLCanvasElement, node: HTMLElement): Promise<void> {
  const brush = canvas.getContext('2d') as CanvasRenderingContext2D;
  brush.globalCompositeOperation = 'destination-over';
  const photo = node.querySelector('img');
  if (photo) {
    await photo.decode();
    const frame = node.getBoundingClientRect();
    const { x, y, width, height } = photo.getBoundingClientRect();
    const scale = canvas.width / frame.width;
    brush.imageSmoothingQuality = 'high';
    brush.drawImage(photo, (x - frame.x) * scale, (y - frame.y) * scale, width * scale, height * scale);
  }
  brush.fillStyle = getComputedStyle(node).backgroundColor;
  brush.fillRect(0, 0, canvas.width, canvas.height);
}
