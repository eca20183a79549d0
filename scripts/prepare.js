// Installs what is missing, then builds the named targets whose sources have changed.
// Usage: prepare.js [server] [web [--quick]] [package]
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ensureServerBuilt } from './build-server.js';
import { ensureWebBuilt, exportWeb } from './build-web.js';
import { ensureInstalled, INSTALLING } from './install.js';
import { DIST, WEB_BUILD } from './run.js';
import { STAMP } from './stale.js';

async function assemblePackage() {
  await ensureWebBuilt();
  rmSync(DIST, { recursive: true, force: true });
  await ensureServerBuilt();
  cpSync(WEB_BUILD, join(DIST, 'web'), { recursive: true, filter: (path) => !path.endsWith(STAMP) });
}

if (!process.env[INSTALLING]) {
  const wants = (word) => process.argv.includes(word);
  ensureInstalled();
  if (wants('server')) await ensureServerBuilt();
  if (wants('web')) await (wants('--quick') ? exportWeb() : ensureWebBuilt());
  if (wants('package')) await assemblePackage();
}
