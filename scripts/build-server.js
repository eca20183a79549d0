import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DIST, ROOT } from './run.js';
import { buildIfStale } from './stale.js';

export const BUILT_CLI = join(DIST, 'cli.js');

async function bundle() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const { outputFiles } = await build({
    entryPoints: { cli: join(ROOT, 'scripts/bin.js') },
    absWorkingDir: ROOT,
    outdir: DIST,
    bundle: true,
    // A command then loads only the libraries that it uses.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    write: false,
  });
  // Another command may be starting now: each file appears whole, and the entry after its chunks.
  mkdirSync(DIST, { recursive: true });
  const isEntry = ({ path }) => Number(path === BUILT_CLI);
  for (const { path, contents } of outputFiles.toSorted((a, b) => isEntry(a) - isEntry(b))) {
    writeFileSync(`${path}.${process.pid}`, contents, { mode: path === BUILT_CLI ? 0o755 : 0o644 });
    renameSync(`${path}.${process.pid}`, path);
  }
}

/** Bundles the server and the workspaces that it uses into dist/. */
export const ensureServerBuilt = () => buildIfStale('server', DIST, bundle);
