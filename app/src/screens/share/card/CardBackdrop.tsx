import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { PHOTO_SHADE, type CardPalette } from '../../../theme/cardColours';
import type { CardSize } from '../layout/sizes';
import { bendAbove, outsideOf } from './bend';
import { CourseArt } from './CourseArt';
import { TrackArt } from './TrackArt';

export type Picture = 'track' | 'course' | 'photo';

const BEND_RADIUS = 1750;
// A flatter bend hides less of a photo.
const PHOTO_BEND_RADIUS = 3400;
const RIM_WIDTH = 12;
const ECHO_LANES = Array.from({ length: 12 }, (_, index) => (index + 1) * 130);
const FAR_LANES = [56, 112, 168];
const FAR_BEND_GAP = 70;

interface CardBackdropProps {
  size: CardSize;
  pictureBottom: number;
  palette: CardPalette;
  picture: Picture;
}

/** The picture inside a track's bend, and the plain ground outside it on which all text stands. */
export function CardBackdrop({ size, pictureBottom, palette, picture }: CardBackdropProps): ReactElement {
  const shadeId = useId();
  const isPhoto = picture === 'photo';
  const bend = bendAbove(pictureBottom, isPhoto ? PHOTO_BEND_RADIUS : BEND_RADIUS);
  const rim = { fill: 'none', stroke: palette.accent, strokeWidth: RIM_WIDTH };
  // Only a story has enough room under its text for this to show.
  const farBend = {
    cx: size.width + 40,
    cy: size.height - size.clearBottom + FAR_BEND_GAP + BEND_RADIUS,
    r: BEND_RADIUS,
  };

  return (
    <G>
      <Defs>
        <LinearGradient
          id={shadeId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={pictureBottom}
          y2={size.photoArea.height - 4}
        >
          <Stop offset={0} stopColor={palette.ground} stopOpacity={PHOTO_SHADE} />
          <Stop offset={1} stopColor={palette.ground} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      {picture === 'track' && <TrackArt bend={bend} palette={palette} />}
      {picture === 'course' && <CourseArt bend={bend} palette={palette} />}
      <Path
        d={outsideOf(bend, size.width, size.height)}
        fillRule="evenodd"
        fill={isPhoto ? `url(#${shadeId})` : palette.ground}
      />
      {!isPhoto && (
        <G fill="none" stroke={palette.ink} strokeWidth={4} opacity={0.035}>
          {ECHO_LANES.map((offset) => (
            <Circle key={offset} {...bend} r={bend.r + offset} />
          ))}
        </G>
      )}
      <Circle {...bend} {...rim} />
      {size.clearBottom > FAR_BEND_GAP && (
        <G>
          <Circle {...farBend} {...rim} fill={palette.track} />
          {FAR_LANES.map((offset) => (
            <Circle
              key={offset}
              {...farBend}
              r={farBend.r - offset}
              fill="none"
              stroke={palette.laneLine}
              strokeWidth={5}
              opacity={0.85}
            />
          ))}
        </G>
      )}
    </G>
  );
}
