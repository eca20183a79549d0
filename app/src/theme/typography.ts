export type FontWeight = 400 | 500 | 600 | 700;

export const textVariants = {
  display: { fontSize: 28, lineHeight: 34, weight: 700 },
  headline: { fontSize: 20, lineHeight: 26, weight: 700 },
  title: { fontSize: 18, lineHeight: 24, weight: 700 },
  heading: { fontSize: 16, lineHeight: 22, weight: 600 },
  figure: { fontSize: 16, lineHeight: 22, weight: 700 },
  label: { fontSize: 14, lineHeight: 20, weight: 600 },
  body: { fontSize: 14, lineHeight: 20, weight: 400 },
  caption: { fontSize: 12, lineHeight: 16, weight: 400 },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;
