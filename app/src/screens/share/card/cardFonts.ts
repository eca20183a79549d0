import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_800ExtraBold_Italic } from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import type { Face } from '../layout/typefaces';

/** The widths in layout/typefaces.ts are those of these two files. */
export const CARD_FONTS = { BarlowCondensed_600SemiBold, BarlowCondensed_800ExtraBold_Italic };

export const FONT_OF: Record<Face, keyof typeof CARD_FONTS> = {
  display: 'BarlowCondensed_800ExtraBold_Italic',
  label: 'BarlowCondensed_600SemiBold',
};
