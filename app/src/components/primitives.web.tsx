// react-native-web gives each View and Text a dozen hooks, for touches, measuring and accessibility. A
// screenful of results has hundreds that need none of them, and these twins draw those as plain elements.
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { BoxProps } from './primitives';

/** How react-native-web's own components turn styles into an element's classes and inline style. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | undefined];

export function Box({ style, children }: BoxProps): ReactElement {
  const [className, inline] = resolve([resets.box$raw, style]);
  return (
    <div className={className} style={inline}>
      {children}
    </div>
  );
}

export function BareText(props: TextProps): ReactElement {
  const { style, children, maxFontSizeMultiplier, 'aria-hidden': hidden, ...more } = props;
  if (Object.keys(more).length > 0) return <Text {...props} />;
  const [className, inline] = resolve([resets.text$raw, style]);
  return (
    <span dir="auto" aria-hidden={hidden} className={className} style={inline}>
      {children}
    </span>
  );
}

const BORDERLESS = { boxSizing: 'border-box', border: '0 solid black' } as const;

// `$raw` makes one class of each, which any other style overrides.
const resets = StyleSheet.create({
  box$raw: {
    ...BORDERLESS,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
  },
  text$raw: {
    ...BORDERLESS,
    position: 'relative',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
});
