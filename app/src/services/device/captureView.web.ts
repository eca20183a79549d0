import { domToPng } from 'modern-screenshot';
import type { View } from 'react-native';
import type { PixelSize } from './captureView';

export const pointsPerPixel = (): number => 1;

// The size is given because the browser would measure the view as the preview shrinks it.
export const captureView = (view: View, size: PixelSize): Promise<string> =>
  domToPng(view as unknown as HTMLElement, size);
