import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { OutgoingFile } from './outgoingFile';

export interface PixelSize {
  width: number;
  height: number;
}

/** Lay a view out at this many points for each pixel of its image, and the capture needs no rescaling. */
export const pointsPerPixel = (): number => 1 / PixelRatio.get();

/** Draws the view into a PNG of exactly this size. */
export async function captureView(
  view: View,
  { width, height }: PixelSize,
): Promise<OutgoingFile['content']> {
  // iOS takes the size in points and answers with a bare path; Android takes pixels and gives a uri.
  const ratio = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const file = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    width: width / ratio,
    height: height / ratio,
  });
  return { uri: Platform.OS === 'ios' ? `file://${file}` : file };
}
