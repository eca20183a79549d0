import { StyleSheet, type TextStyle } from 'react-native';
import { remembered } from '../utils/remembered';

/** A style that depends on a few plain values, as a sheet: a browser would work an inline one out for each element. */
export const styleFor = <Args extends unknown[], Style extends TextStyle>(
  make: (...args: Args) => Style,
): ((...args: Args) => Style) =>
  remembered((...args: Args) => StyleSheet.create({ made: make(...args) }).made);
