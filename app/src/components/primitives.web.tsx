// react-native-web gives each View, Text and Pressable a dozen hooks, for touches, measuring and accessibility. A
// screenful of results has hundreds that need none of them, and these twins draw those as plain elements.
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { styleFor } from '../theme';
import { domStyle } from './domStyle';
import type { BareButtonProps, BoxProps } from './primitives';

export function Box({ style, accessible, testID, ...rest }: BoxProps): ReactElement {
  const [className, inline] = domStyle([resets.box$raw, style]);
  return <div className={className} style={inline} data-testid={testID} {...rest} />;
}

export function BareText(props: TextProps & { 'aria-level'?: number }): ReactElement {
  const { style, children, maxFontSizeMultiplier, numberOfLines, role, ...rest } = props;
  const { 'aria-hidden': hidden, 'aria-level': level, ...more } = rest;
  if (Object.keys(more).length > 0) return <Text {...props} />;
  const [className, inline] = domStyle([resets.text$raw, numberOfLines && clampedTo(numberOfLines), style]);
  return (
    <span role={role} aria-level={level} aria-hidden={hidden} className={className} style={inline}>
      {children}
    </span>
  );
}

/** Whatever its role, a button element answers Enter and the space bar. Its pressed look is in `index.html`. */
export function BareButton(props: BareButtonProps): ReactElement {
  const { style, onPress, accessible, accessibilityHint, testID, ...rest } = props;
  const [className, inline] = domStyle([resets.button$raw, style, rest.disabled && resets.inert]);
  return (
    <button
      type="button"
      className={className}
      style={inline}
      data-testid={testID}
      onClick={() => onPress?.()}
      {...rest}
    />
  );
}

const clampedTo = styleFor((lines: number) => {
  const cut =
    lines > 1
      ? { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lines }
      : { whiteSpace: 'nowrap', wordWrap: 'normal' };
  return { ...cut, maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis' } as object;
});

const BORDERLESS = { boxSizing: 'border-box', border: '0 solid black' } as const;
const BOX = {
  ...BORDERLESS,
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
  alignContent: 'flex-start',
  minWidth: 0,
  minHeight: 0,
} as const;

// `$raw` makes one class of each, which any other style overrides.
const resets = StyleSheet.create({
  box$raw: BOX,
  button$raw: {
    ...BOX,
    position: 'relative',
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
    touchAction: 'manipulation',
  } as object,
  inert: { cursor: 'auto' },
  text$raw: {
    ...BORDERLESS,
    unicodeBidi: 'plaintext',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
});
