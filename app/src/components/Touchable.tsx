import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const SPACE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export function Touchable({ role = 'button', style, disabled, ...rest }: TouchableProps): ReactElement {
  // In a browser, Pressable answers the space bar only for buttons.
  const keyboard = Platform.OS === 'web' &&
    SPACE_ROLES.includes(role) &&
    !disabled && {
      onKeyDown(event: GestureResponderEvent & { key: string }): void {
        if (event.key !== ' ') return;
        event.preventDefault();
        rest.onPress?.(event);
      },
    };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...keyboard}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
