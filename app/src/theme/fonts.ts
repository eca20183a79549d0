import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './typography';

const FILES = {
  // An icon drawn before its font is in has no size, and the screen would shift as each arrives.
  ...Ionicons.font,
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
};

export const fontOf = (weight: FontWeight): TextStyle => ({ fontFamily: `Inter${weight}` });

/** A font that fails to load leaves the system's in its place, so failure counts as ready. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
