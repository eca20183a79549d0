export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;

/** Keeps content to a centred column on a wide window. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
