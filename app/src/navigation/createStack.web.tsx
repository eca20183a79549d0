// In a browser, the native stack wraps each screen in views for a header that we never show, and hides a covered
// screen with `display: none`, which throws its layout away. This one only piles the screens up.
import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { useEffect, type CSSProperties, type ReactNode } from 'react';

const SHOWN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
const COVERED: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...SHOWN, contentVisibility: 'hidden' }
  : { ...SHOWN, visibility: 'hidden' };

function Pile(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props as never);

  // A tap on the tab that is already open goes back to its first screen.
  useEffect(() => {
    const tab = navigation as unknown as Partial<
      NavigationProp<ParamListBase, string, undefined, never, object, { tabPress: object }>
    >;
    return tab.addListener?.('tabPress', () => {
      const { index, key } = navigation.getState();
      if (index > 0 && navigation.isFocused())
        navigation.dispatch({ ...StackActions.popToTop(), target: key });
    });
  }, [navigation]);

  return render(
    state.routes.map(({ key }, index) => (
      <div
        key={key}
        aria-hidden={index < state.index || undefined}
        style={index < state.index ? COVERED : SHOWN}
      >
        {descriptors[key]?.render()}
      </div>
    )),
  );
}

export const createStack = createNavigatorFactory(Pile);
