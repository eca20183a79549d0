import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

type DomStyle = [className: string, inline: CSSProperties | undefined];

/** How react-native-web's own components turn styles into an element's classes and inline style. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => DomStyle;

/** A tree of the style lists seen so far, with a branch for each style. */
interface Seen {
  resolved?: DomStyle;
  next?: WeakMap<object, Seen>;
}

const root: Seen = {};

function follow(from: Seen, style: unknown): Seen {
  if (!style) return from;
  if (Array.isArray(style)) return style.reduce(follow, from);
  const next = (from.next ??= new WeakMap());
  const seen = next.get(style) ?? {};
  next.set(style, seen);
  return seen;
}

/** In a browser only. Rows repeat the same styles, which react-native-web would merge again for every element. */
export const domStyle = (styles: unknown[]): DomStyle => (follow(root, styles).resolved ??= resolve(styles));
