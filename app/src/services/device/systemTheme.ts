import { Appearance } from 'react-native';

/** Makes what the system draws (pickers, keyboards, share sheets) follow the reader's choice. */
export const setSystemTheme = (choice: 'system' | 'light' | 'dark'): void =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
