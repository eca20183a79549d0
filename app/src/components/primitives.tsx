// What screens are built from. On a phone they are View, Text and Pressable; `primitives.web.tsx` has lighter twins.
import type { AriaAttributes, ComponentType, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';

type Spoken = 'role' | 'accessible' | 'aria-hidden' | 'aria-label' | 'aria-live';

export type BoxProps = Pick<ViewProps, Spoken | 'style' | 'testID' | 'children'>;

export interface BareButtonProps
  extends
    BoxProps,
    Pick<
      ViewProps,
      'accessibilityHint' | 'tabIndex' | `aria-${'busy' | 'checked' | 'expanded' | 'selected'}`
    >,
    Pick<AriaAttributes, 'aria-current'> {
  disabled?: boolean;
  onPress?: () => void;
}

/** A View that only lays out, paints and has a role. In a browser, absolute children and siblings need a real View. */
export const Box: ComponentType<BoxProps> = View;

/** Text with no type or colour of its own. */
export const BareText: ComponentType<TextProps> = Text;

/** A control with no look but the pressed one. */
export function BareButton({ style, ...rest }: BareButtonProps): ReactElement {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
