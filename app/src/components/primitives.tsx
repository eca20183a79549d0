// What rows are built from. On a phone they are View and Text; `primitives.web.tsx` has lighter twins.
import type { ComponentType } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

export type BoxProps = Pick<ViewProps, 'style' | 'children'>;

/** A View that only lays out and paints. In a browser, absolute children and siblings need a real View. */
export const Box: ComponentType<BoxProps> = View;

/** Text with no type or colour of its own. */
export const BareText: ComponentType<TextProps> = Text;
