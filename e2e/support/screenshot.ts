// npm run screenshot -- [--meet NAME] [--timer] [--size 390x844] [--text 200] [--out DIR] PATH...
// Pictures each path of the web build, light and dark. NAME is a real meet, or "track" or "xc" for an invented
// one that is under way. In a path, {meet} is the meet's id, and {event:TEXT} or {school:TEXT} is the id of the
// last one whose name holds TEXT.
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../../scripts/chromium';
import { generateChampionship, generateCrossCountry } from '../../server/src/demo/generate';
import { enterMeet, saveArrivals } from '../../server/src/demo/player';
import { loadRealMeet, startStandIn } from '../../server/test/support';
import { enlargeText } from './large-text';
import { signIn } from './sign-in';

const SETTLE_MS = 1_500;

const { values, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    meet: { type: 'string', default: 'track' },
    timer: { type: 'boolean', default: false },
    size: { type: 'string', default: '390x844' },
    text: { type: 'string' },
    out: { type: 'string', default: join(tmpdir(), 'tfr-screenshots') },
  },
});
const server = await startStandIn();
const timer = await server.newTimer();

async function load(name: string) {
  const generate = { track: generateChampionship, xc: generateCrossCountry }[name];
  if (!generate) return (await loadRealMeet(server.url, timer.token, name)).meetId;
  const plan = generate();
  const done = Math.floor(plan.contests.length * 0.8);
  await enterMeet(timer.api, plan, plan.contests.slice(0, done));
  const running = plan.contests[done]!;
  await saveArrivals(timer.api, running, running.arrivals.slice(0, running.arrivals.length * 0.8));
  return plan.meet.id;
}

const meet = await server.spectator('GET /meets/:id/snapshot', { id: await load(values.meet) });
const withIds = (path: string) =>
  path.replaceAll('{meet}', meet.meet.id).replace(/\{(event|school):(.*?)\}/g, (_, kind, text) => {
    const found = (kind === 'event' ? meet.events : meet.schools).findLast(({ name }) => name.includes(text));
    if (!found) throw new Error(`No ${kind} has "${text}" in its name`);
    return found.id;
  });

const [width = 390, height = 844] = values.size.split('x').map(Number);
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  ...PHONE,
  viewport: { width, height },
  deviceScaleFactor: 2,
  baseURL: server.url,
  serviceWorkers: 'block',
});
page.on('pageerror', (error) => console.error(error));
if (values.text) await enlargeText(page, Number(values.text) / 100);
if (values.timer) await signIn(page, timer);

for (const [index, path] of paths.entries()) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.goto(withIds(path));
    await page.waitForTimeout(SETTLE_MS);
    const file = join(values.out, `${index + 1}-${colorScheme}.png`);
    await page.screenshot({ path: file });
    console.log(`${file}  ${path}`);
  }
}
await browser.close();
await server.close();
