import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { CardPalette } from '../../../theme/cardColours';
import type { Bend } from './bend';

// Lane numbers as a groundsman paints them: strokes on a grid of 8 by 12, outermost lane first.
const LANE_NUMBERS = [
  'M2 0H6L8 2V4L6 6H2L0 8V10L2 12H6L8 10V8L6 6H2L0 4V2Z',
  'M0 0H8V2L3 12',
  'M7 0H2L0 2V10L2 12H6L8 10V7L6 5H0',
  'M8 0H0V5H6L8 7V10L6 12H0',
  'M6 12V0H5L0 8V9H9',
  'M0 0H6L8 2V4L6 6H2.500H6L8 8V10L6 12H0',
  'M0 2L2 0H6L8 2V4.500L0 10V12H8.500',
  'M1 2.500L4 0H5V12',
];
const LINE_WIDTH = 6;

interface TrackArtProps {
  bend: Bend;
  palette: CardPalette;
}

/** The first bend from above, with the staggered starts of a 400m. */
export function TrackArt({ bend, palette }: TrackArtProps): ReactElement {
  const { cx, cy, r } = bend;
  const depth = cy + r;
  const lane = Math.min(Math.max(depth / 6.5, 62), 130);
  const kerb = r - LANE_NUMBERS.length * lane;
  // A shallow picture shows only the start of the bend, so the starts move back to stay in it.
  const outerStart = Math.min(Math.acos(1 - depth / r) * 0.62, 0.62);

  return (
    <G>
      <Circle cx={cx} cy={cy} r={r} fill={palette.track} />
      <Circle cx={cx} cy={cy} r={kerb} fill={palette.ground} opacity={0.55} />
      {LANE_NUMBERS.map((digit, index) => {
        const outer = r - index * lane;
        const degrees = (outerStart * (1 - index * 0.1) * 180) / Math.PI;
        const size = lane / 22;
        return (
          <G key={digit} fill="none" stroke={palette.laneLine}>
            <Circle
              cx={cx}
              cy={cy}
              r={outer - lane / 2}
              stroke={palette.ground}
              strokeWidth={lane}
              opacity={index * 0.045}
            />
            <Circle cx={cx} cy={cy} r={outer - lane} strokeWidth={LINE_WIDTH} opacity={0.85} />
            <G
              transform={`translate(${cx} ${cy}) rotate(${-degrees}) translate(0 ${outer - lane / 2})`}
              opacity={0.85}
            >
              <Path d={`M0 ${-lane / 2}v${lane}`} strokeWidth={LINE_WIDTH * 1.5} />
              <Path d={digit} strokeWidth={2.1} transform={`scale(${size}) translate(-13 -6) skewX(-7)`} />
            </G>
          </G>
        );
      })}
    </G>
  );
}
