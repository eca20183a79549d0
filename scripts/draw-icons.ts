// Draws the app's icons and splash image into app/assets. Run: npx tsx scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { fixedColors, palettes } from '../app/src/theme/palette';
import { launchOptions } from './chromium';

const { paper, medals } = fixedColors;
const { accent, accentText } = palettes.light;

/** Three lanes round a bend, and a runner in gold who leads off it. Fits a circle of radius 480. */
function mark(lanes: string, runner: string): string {
  const lane = (radius: number, from: number, to: number): string =>
    `<path d="M${from} ${radius} H-70 a${radius} ${radius} 0 0 1 0 ${-2 * radius} H${to}"/>`;
  return `<g transform="skewX(-12)">
    <g fill="none" stroke="${lanes}" stroke-width="62" stroke-linecap="round">
      ${lane(280, 290, 150)}${lane(175, 290, 100)}${lane(70, 290, 50)}
    </g></g>
    <circle cx="318" cy="-280" r="50" fill="${runner}"/>`;
}

const ground = (corner: number): string => `
  <linearGradient id="turf" x2="1" y2="1"><stop stop-color="${accent}"/><stop offset="1" stop-color="${accentText}"/></linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" rx="${corner}" fill="url(#turf)"/>`;

const scaled = (scale: number, art: string): string => `<g transform="scale(${scale})">${art}</g>`;
const inColour = mark(paper, medals[0]);

// Android crops an adaptive icon to as little as the middle 61%.
const IMAGES: Record<string, [pixels: number, art: string]> = {
  icon: [1024, ground(0) + scaled(0.92, inColour)],
  'adaptive-background': [512, ground(0)],
  'adaptive-foreground': [512, scaled(0.6, inColour)],
  'adaptive-monochrome': [512, scaled(0.6, mark(paper, paper))],
  splash: [512, ground(512) + scaled(0.8, inColour)],
  favicon: [96, ground(220) + inColour],
};

const browser = await chromium.launch(launchOptions());
for (const [name, [pixels, art]] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<svg viewBox="-512 -512 1024 1024" style="position:fixed;inset:0">${art}</svg>`);
  const path = fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url));
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path, omitBackground: name !== 'icon' });
}
await browser.close();
