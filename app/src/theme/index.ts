export { fontOf, useFontsReady } from './fonts';
export * from './metrics';
export * from './palette';
export * from './perTheme';
export * from './typography';
export * from './useTheme';
export * from './useReducedMotion';
export * from './useSchoolFill';
export { styleFor } from './styleFor';
