import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const IS_IOS = Platform.OS === 'ios';

// One store, because KeyboardAvoidingView misses a keyboard that was already up when it mounted.
const useReportedHeight = create<number>(() => 0);

Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) => {
  Keyboard.scheduleLayoutAnimation(event);
  useReportedHeight.setState(event.endCoordinates.height, true);
});
Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', () =>
  useReportedHeight.setState(0, true),
);

/** How much of the window the keyboard covers. Drawn edge to edge, neither platform shrinks the app for it. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const height = useReportedHeight();
  // Android leaves out the navigation bar beneath the keyboard.
  return height > 0 && !IS_IOS ? height + bottom : height;
}
