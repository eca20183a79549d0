import { BackHandler, Platform } from 'react-native';

/** Offers Android's back button to `handle`, which says whether it dealt with it. Returns how to stop. */
export function watchBackButton(handle: () => boolean): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', handle);
  return () => subscription.remove();
}
