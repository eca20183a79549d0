import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PixelSize } from '../../../services/device/captureView';
import type { Photo } from '../../../services/device/pickPhoto';
import { coveringSize, keptCovering, type Framing } from './photoFraming';

// A phone decodes a photo at its view's size. A larger view, scaled down, keeps detail for zooming in.
const DETAIL = 1.5;

export interface FramedPhoto extends Photo {
  framing: Framing;
}

interface CardPhotoProps {
  photo: FramedPhoto;
  area: PixelSize;
  unit: number;
}

export function CardPhoto({ photo, area, unit }: CardPhotoProps): ReactElement {
  const cover = coveringSize(photo, area);
  const { zoom, x, y } = keptCovering(photo.framing, photo, area);
  const [width, height] = [cover.width * DETAIL * unit, cover.height * DETAIL * unit];
  return (
    <View style={{ width: area.width * unit, height: area.height * unit, overflow: 'hidden' }}>
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel=""
        cachePolicy="none"
        style={{
          position: 'absolute',
          left: (area.width * unit - width) / 2,
          top: (area.height * unit - height) / 2,
          width,
          height,
          transform: [{ translateX: x * unit }, { translateY: y * unit }, { scale: zoom / DETAIL }],
        }}
      />
    </View>
  );
}
