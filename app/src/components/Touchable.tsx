import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme';
import { BareButton, type BareButtonProps } from './primitives';

export type TouchableProps = BareButtonProps;

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export function Touchable({ role = 'button', style, ...rest }: TouchableProps): ReactElement {
  return (
    <BareButton role={role} style={[styles.target, style, rest.disabled && styles.disabled]} {...rest} />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
});
