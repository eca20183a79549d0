import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { cardFills, type CardPalette } from '../../../theme/cardColours';
import type { CardLayout } from '../layout/layOutCard';
import type { CardSize } from '../layout/sizes';
import { CardBackdrop, type Picture } from './CardBackdrop';
import { CardShape } from './CardShape';
import { CardText } from './CardText';

interface CardFaceProps {
  layout: CardLayout;
  size: CardSize;
  palette: CardPalette;
  picture: Picture;
  /** Points for each pixel of the image. */
  unit: number;
}

/** All of a card but its photo, so that moving the photo redraws nothing else. */
export const CardFace = memo(function CardFace(props: CardFaceProps): ReactElement {
  const { layout, size, palette, picture, unit } = props;
  const paints = { ...palette, ...cardFills };
  // On a phone, Svg drops the fraction of a point from its size.
  const [width, height] = [Math.ceil(size.width * unit), Math.ceil(size.height * unit)];
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${width / unit} ${height / unit}`}>
        <CardBackdrop size={size} pictureBottom={layout.pictureBottom} palette={palette} picture={picture} />
        {layout.pieces.map(
          (piece, index) =>
            piece.kind !== 'text' && <CardShape key={index} piece={piece} colour={paints[piece.paint]} />,
        )}
      </Svg>
      {layout.pieces.map(
        (piece, index) =>
          piece.kind === 'text' && (
            <CardText key={index} piece={piece} colour={paints[piece.paint]} unit={unit} />
          ),
      )}
    </View>
  );
});
