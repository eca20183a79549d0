import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { pointsPerPixel } from '../../../services/device/captureView';
import type { CardPalette } from '../../../theme/cardColours';
import type { CardContent } from '../content/cardContent';
import { layOutCard } from '../layout/layOutCard';
import type { CardSize } from '../layout/sizes';
import { CardFace } from './CardFace';
import { CardPhoto, type FramedPhoto } from './CardPhoto';

export interface ShareCardProps {
  content: CardContent;
  size: CardSize;
  palette: CardPalette;
  photo?: FramedPhoto;
  ref: Ref<View>;
}

/** The card at one screen pixel for each pixel of its image. The preview shrinks this very view. */
export function ShareCard({ content, size, palette, photo, ref }: ShareCardProps): ReactElement {
  const unit = pointsPerPixel();
  const hasPhoto = !!photo;
  const layout = useMemo(() => layOutCard(content, size, hasPhoto), [content, size, hasPhoto]);
  const picture = photo ? 'photo' : content.crossCountry ? 'course' : 'track';
  const frame = { width: size.width * unit, height: size.height * unit, backgroundColor: palette.ground };
  return (
    <View ref={ref} testID="share-card" collapsable={false} style={[styles.card, frame]}>
      {photo && <CardPhoto photo={photo} area={size.photoArea} unit={unit} />}
      <CardFace layout={layout} size={size} palette={palette} picture={picture} unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
