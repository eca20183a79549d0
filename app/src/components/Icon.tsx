import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme } from '../theme';
import { Glyph } from './Glyph';
import type { Tone } from './Text';

/** Any Ionicons name. Write it out whole: the web build keeps only names that it finds in the source. */
export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour that is no tone, such as a tint's. */
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'secondary', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
