import { existsSync } from 'node:fs';
import { chromium, type BrowserContextOptions, type LaunchOptions } from '@playwright/test';
import { run } from './run.js';
import { findProgram, installWithApt } from './system';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

function findChromium(): string | undefined {
  const candidates = [...NAMES.map((name) => findProgram(name)), chromium.executablePath()];
  return process.env.CHROMIUM_PATH || candidates.find((path) => path && existsSync(path));
}

export function ensureChromium(): void {
  if (findChromium() || installWithApt('chromium')) return;
  run('npx', ['playwright', 'install', 'chromium']);
}

/** The flags keep the browser from calling out on its own. */
export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
});
