import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the reader has asked the system for less motion. */
export const useReducedMotion = create<boolean>(() => false);

const remember = (reduced: boolean): void => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);
