import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportApp } from './expo.js';
import { WEB_BUILD } from './run.js';
import { buildIfStale } from './stale.js';

async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: WEB_BUILD,
    globPatterns: ['**/*.{js,css,html,ttf,woff2,png,ico}'],
    swDest: join(WEB_BUILD, 'sw.js'),
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api(\/|$)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** The app in app/dist, with its service worker. */
export async function exportWeb() {
  exportApp(['web'], WEB_BUILD);
  await writeServiceWorker();
}

export const ensureWebBuilt = () =>
  buildIfStale('app', WEB_BUILD, async () => {
    await exportWeb();
    const names = await readdir(WEB_BUILD, { recursive: true });
    const compressible = names.filter((name) => /\.(js|css|ttf)$/.test(name));
    await Promise.all(compressible.map((name) => precompress(join(WEB_BUILD, name))));
  });
