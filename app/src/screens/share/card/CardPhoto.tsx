import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { PixelSize } from '../../../services/device/captureView';
import type { Photo } from '../../../services/device/pickPhoto';
import { coveringSize, keptOnCard, type Framing } from './photoFraming';

// A phone decodes a photo at its view's size. A larger view, scaled down, keeps detail for zooming in.
const DETAIL = 1.5;

export interface FramedPhoto extends Photo {
  framing: Framing;
}

interface CardPhotoProps {
  photo: FramedPhoto;
  card: PixelSize;
  unit: number;
}

export function CardPhoto({ photo, card, unit }: CardPhotoProps): ReactElement {
  const cover = coveringSize(photo, card);
  const { zoom, x, y } = keptOnCard(photo.framing, photo, card);
  const [width, height] = [cover.width * DETAIL * unit, cover.height * DETAIL * unit];
  return (
    <Image
      source={{ uri: photo.uri }}
      accessibilityLabel=""
      cachePolicy="none"
      style={{
        position: 'absolute',
        left: (card.width * unit - width) / 2,
        top: (card.height * unit - height) / 2,
        width,
        height,
        transform: [{ translateX: x * unit }, { translateY: y * unit }, { scale: zoom / DETAIL }],
      }}
    />
  );
}
