import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { LEAN, type ShapePiece } from '../layout/blocks';

interface CardShapeProps {
  piece: ShapePiece;
  colour: string;
}

export function CardShape({ piece, colour }: CardShapeProps): ReactElement {
  const { kind, x, y, width, height, opacity } = piece;
  if (kind === 'disc' || kind === 'ring') {
    const paint = kind === 'disc' ? { fill: colour } : { fill: 'none', stroke: colour, strokeWidth: 3 };
    return <Circle cx={x + width / 2} cy={y + height / 2} r={width / 2} opacity={opacity} {...paint} />;
  }
  const lean = kind === 'slab' ? height * LEAN : 0;
  return (
    <Path d={`M${x + lean} ${y}H${x + width}l${-lean} ${height}H${x}Z`} fill={colour} opacity={opacity} />
  );
}
