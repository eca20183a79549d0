import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../services/device/keyboard';

/** What covers the bottom of a screen: the tab bar, or else the home bar. A keyboard hides them both. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const bars = useContext(BottomTabBarHeightContext) ?? bottom;
  return useKeyboardHeight() > 0 ? 0 : bars;
}
