/** Ink and fill of a badge or notice. */
export interface Tint {
  text: string;
  fill: string;
}

export type TintName = 'success' | 'info' | 'neutral' | 'warning' | 'error' | 'live' | 'record';

const light = {
  /** For shapes only: as text on a light ground it is too faint. */
  accent: '#10b981',
  accentText: '#047857',
  onAccent: '#ffffff',
  page: '#f8fafb',
  surface: '#ffffff',
  /** A well inside a surface: the track of a segmented control or a bar. */
  sunken: '#e7ecf0',
  highlight: '#f0fdf4',
  text: '#111827',
  secondary: '#4b5563',
  muted: '#636b78',
  border: 'rgba(0,0,0,0.06)',
  chipEdge: 'rgba(0,0,0,0.12)',
  /** The edge of an input, which must be seen against the surface. */
  outline: '#8b93a1',
  markEdge: 'rgba(0,0,0,0.15)',
  error: '#b91c1c',
  scrim: 'rgba(0,0,0,0.5)',
  tabBar: 'rgba(255,255,255,0.95)',
  shadow: '0 2px 8px rgba(0,0,0,0.06)',
  washStart: 'rgba(16,185,129,0.08)',
  washMiddle: 'rgba(38,158,188,0)',
  washEnd: 'rgba(59,130,246,0.06)',
  tints: {
    success: { text: '#047857', fill: '#ecfdf5' },
    info: { text: '#1d4ed8', fill: '#eff6ff' },
    neutral: { text: '#4b5563', fill: '#f3f4f6' },
    warning: { text: '#92400e', fill: '#fef3c7' },
    error: { text: '#b91c1c', fill: '#fef2f2' },
    live: { text: '#ffffff', fill: '#dc2626' },
    record: { text: '#6d28d9', fill: '#f3e8ff' },
  } satisfies Record<TintName, Tint>,
};

export type Colors = typeof light;

const dark: Colors = {
  accent: '#10b981',
  accentText: '#34d399',
  onAccent: '#052e1f',
  page: '#0f1729',
  surface: '#162032',
  sunken: '#0b1220',
  highlight: '#0f3328',
  text: '#f1f5f9',
  secondary: '#cbd5e1',
  muted: '#94a3b8',
  border: 'rgba(255,255,255,0.06)',
  chipEdge: 'rgba(255,255,255,0.18)',
  outline: '#64748b',
  markEdge: 'rgba(255,255,255,0.3)',
  error: '#f87171',
  scrim: 'rgba(0,0,0,0.75)',
  tabBar: 'rgba(11,18,32,0.92)',
  shadow: '0 4px 12px rgba(0,0,0,0.15)',
  washStart: 'rgba(16,185,129,0.12)',
  washMiddle: 'rgba(38,158,188,0)',
  washEnd: 'rgba(59,130,246,0.08)',
  tints: {
    success: { text: '#6ee7b7', fill: '#064e3b' },
    info: { text: '#93c5fd', fill: '#1e3a5f' },
    neutral: { text: '#cbd5e1', fill: '#1e2d42' },
    warning: { text: '#fcd34d', fill: '#422006' },
    error: { text: '#f87171', fill: '#3b1520' },
    live: { text: '#ffffff', fill: '#dc2626' },
    record: { text: '#d8b4fe', fill: '#3b1d66' },
  },
};

export const palettes = { light, dark };

/** The same in both themes. `medals` is gold, silver, bronze. */
export const fixedColors = {
  medals: ['#ffd700', '#c0c0c0', '#cd7f32'],
  ink: '#111827',
  paper: '#ffffff',
} as const;
