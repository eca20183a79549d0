import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { cardFills, type CardPalette } from '../../../theme/cardColours';
import type { CardLayout } from '../layout/layOutCard';
import { bendAbove, outsideOf } from './bend';
import { CardShape } from './CardShape';
import { CardText } from './CardText';
import { CourseArt } from './CourseArt';
import { TrackArt } from './TrackArt';

export type Picture = 'track' | 'course' | 'photo';

// A flatter bend hides less of a photo.
const BEND_RADIUS: Record<Picture, number> = { track: 1750, course: 1750, photo: 3400 };
const ECHO_LANES = Array.from({ length: 12 }, (_, index) => (index + 1) * 130);

interface CardFaceProps {
  layout: CardLayout;
  palette: CardPalette;
  picture: Picture;
  /** Points for each pixel of the image. */
  unit: number;
}

/** All of a card but its photo, so that moving the photo redraws nothing else. */
export const CardFace = memo(function CardFace({
  layout,
  palette,
  picture,
  unit,
}: CardFaceProps): ReactElement {
  const { width, height, pieces } = layout;
  const bend = bendAbove(layout.pictureBottom, BEND_RADIUS[picture]);
  const paints = { ...palette, ...cardFills };
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width={width * unit} height={height * unit} viewBox={`0 0 ${width} ${height}`}>
        {picture === 'track' && <TrackArt bend={bend} palette={palette} />}
        {picture === 'course' && <CourseArt bend={bend} palette={palette} />}
        <Path
          d={outsideOf(bend, width, height)}
          fillRule="evenodd"
          fill={palette.ground}
          opacity={palette.groundOpacity}
        />
        {picture !== 'photo' &&
          ECHO_LANES.map((offset) => (
            <Circle
              key={offset}
              {...bend}
              r={bend.r + offset}
              fill="none"
              stroke={palette.track}
              strokeWidth={4}
              opacity={0.13}
            />
          ))}
        <Circle {...bend} fill="none" stroke={palette.accent} strokeWidth={12} />
        {pieces.map(
          (piece, index) =>
            piece.kind !== 'text' && <CardShape key={index} piece={piece} colour={paints[piece.paint]} />,
        )}
      </Svg>
      {pieces.map(
        (piece, index) =>
          piece.kind === 'text' && (
            <CardText key={index} piece={piece} colour={paints[piece.paint]} unit={unit} />
          ),
      )}
    </View>
  );
});
