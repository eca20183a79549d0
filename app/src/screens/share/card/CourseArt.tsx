import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { CardPalette } from '../../../theme/cardColours';
import type { Bend } from './bend';

const CONTOURS = 20;
const POINTS = 160;

/** One closed contour of a hill. Its waves drift from level to level, so no two are alike and none cross. */
function contour(x: number, y: number, level: number): string {
  const points = Array.from({ length: POINTS }, (_, step) => {
    const angle = (2 * Math.PI * step) / POINTS;
    const waves =
      0.16 * Math.sin(2 * angle + 0.9 + level * 0.06) +
      0.09 * Math.sin(3 * angle - level * 0.13) +
      0.04 * Math.sin(7 * angle + level * 0.2);
    const radius = (level * 42 - 8) * (1 + waves);
    return `${(x + radius * 1.3 * Math.cos(angle)).toFixed(1)} ${(y + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

interface CourseArtProps {
  bend: Bend;
  palette: CardPalette;
}

/** A cross country course over the contours of a hill. The card's ground covers what spills past the bend. */
export function CourseArt({ bend, palette }: CourseArtProps): ReactElement {
  const depth = bend.cy + bend.r;
  const [x, y] = [340, depth * 0.42];
  const course = `M-20 ${depth * 0.82}C200 ${depth * 0.95} 130 ${y} ${x} ${y}S560 ${depth * 0.62} 700 ${depth * 0.3}S940 ${depth * 0.2} 1100 -20`;
  return (
    <G>
      <Circle {...bend} fill={palette.track} />
      {Array.from({ length: CONTOURS }, (_, index) => (
        <Path
          key={index}
          d={contour(x, y, index + 1)}
          fill={palette.laneLine}
          fillOpacity={0.012}
          stroke={palette.laneLine}
          strokeWidth={index % 4 === 3 ? 5 : 2.5}
          strokeOpacity={0.45}
        />
      ))}
      <Path d={course} fill="none" stroke={palette.ground} strokeWidth={12} strokeDasharray="30 16" />
      <Circle cx={x} cy={y} r={20} fill={palette.laneLine} stroke={palette.ground} strokeWidth={10} />
    </G>
  );
}
