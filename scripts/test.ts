// Every check, with its time. `npm test -- STEP...` runs only those. A failure does not stop the later steps.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { ensureWebBuilt } from './build-web.js';
import { ensureChromium } from './chromium';
import { exportApp } from './expo.js';
import { startPostgres } from './postgres';
import { APP, run } from './run.js';

const STEPS: Record<string, () => void | Promise<void>> = {
  lint: () => run('npm', ['run', '-s', 'lint']),
  format: () => run('npx', ['prettier', '--check', '.']),
  types: () => run('npm', ['run', '-s', 'typecheck']),
  unit: () => run('npx', ['vitest', 'run'], { env: { TEST_DATABASE_URL: undefined } }),
  async postgres() {
    const { url, stop } = await startPostgres();
    try {
      run('npx', ['vitest', 'run', 'server/test'], { env: { TEST_DATABASE_URL: url } });
    } finally {
      stop();
    }
  },
  app: () => run('npx', ['jest'], { cwd: APP }),
  web: ensureWebBuilt,
  async browser() {
    await ensureWebBuilt();
    ensureChromium();
    run('npx', ['playwright', 'test']);
  },
  phones() {
    const folder = mkdtempSync(join(tmpdir(), 'tfr-phones-'));
    // Hermes ships no compiler for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    try {
      exportApp(['ios', 'android'], folder, ...flags);
    } finally {
      rmSync(folder, { recursive: true, force: true });
    }
  },
};

const wanted = process.argv.slice(2);
const unknown = wanted.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

// An exit, unlike a signal, stops PostgreSQL.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));

const summary: Record<string, { passed: boolean; seconds: number }> = {};
for (const [name, step] of Object.entries(STEPS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  console.log(`\n== ${name}`);
  const start = performance.now();
  let passed = true;
  try {
    await step();
  } catch (error) {
    console.error((error as Error).message);
    passed = false;
    process.exitCode = 1;
  }
  // Lets a signal that came during the step be handled.
  await setTimeout(1);
  summary[name] = { passed, seconds: Math.round((performance.now() - start) / 1000) };
}
console.table(summary);
