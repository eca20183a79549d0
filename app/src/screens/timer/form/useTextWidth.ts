import { useWindowDimensions } from 'react-native';

/** A width that holds the same text at any text size. Text grows to twice its size at most. */
export const useTextWidth = (points: number): number =>
  points * Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
