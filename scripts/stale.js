import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

export const STAMP = '.sources';
const NOT_SOURCE = /^(\..*|node_modules|dist|generated|ios|android|test|.*\.test\.tsx?)$/;
const COMMON_SOURCES = ['packages', 'scripts'];

function filesUnder(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)) : [join(folder, entry.name)],
    );
}

/** Calls `build` unless `outputDir` was built from these very sources and packages. */
export async function buildIfStale(workspace, outputDir, build) {
  const sources = [workspace, ...COMMON_SOURCES].flatMap((folder) => filesUnder(join(ROOT, folder)));
  const hash = createHash('sha256');
  for (const file of [...sources, join(ROOT, 'package.json'), join(ROOT, 'package-lock.json')]) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(outputDir, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await build();
  writeFileSync(stamp, fingerprint);
}
