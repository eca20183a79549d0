import latinExt from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import type { TextStyle } from 'react-native';
import icons from '../../generated/ionicons.woff2';
import type { FontWeight } from './typography';

// The browser fetches a file only once the page shows a character in its range. Later rules win.
const inter = (url: string, range: string): string =>
  `@font-face{font-family:Inter;font-weight:100 900;font-display:swap;src:url("${url}");unicode-range:${range}}`;

// A style sheet, not FontFace objects: capturing a share card embeds only fonts that a sheet names.
const sheet = document.createElement('style');
sheet.textContent = [
  inter(latin, 'U+0000-02FF,U+2000-22FF'),
  inter(latinExt, 'U+0100-02BA,U+1E00-1E9F'),
  inter(vietnamese, 'U+1EA0-1EF9'),
  `@font-face{font-family:Ionicons;font-display:block;src:url("${icons}")}`,
].join('');
document.head.append(sheet);

export const fontOf = (weight: FontWeight): TextStyle => ({
  fontFamily: 'Inter, system-ui, sans-serif',
  fontWeight: weight,
});

/** A browser swaps fonts in as they arrive, so results never wait for them. */
export const useFontsReady = (): boolean => true;
