/** Offered to a timer who picks a school's colour. */
export const TEAM_COLOURS = {
  red: '#dc2626',
  maroon: '#7f1d1d',
  orange: '#ea580c',
  gold: '#eab308',
  green: '#15803d',
  teal: '#0d9488',
  sky: '#38bdf8',
  blue: '#1d4ed8',
  navy: '#172554',
  purple: '#6d28d9',
  silver: '#9ca3af',
  black: '#111111',
} as const;
