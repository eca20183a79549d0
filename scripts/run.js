// The scripts in plain JavaScript are those that may run before anything is installed.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = join(ROOT, 'app');
export const WEB_BUILD = join(APP, 'dist');
export const DIST = join(ROOT, 'dist');

/**
 * Runs a program to its end, and throws if it fails. It prints to stderr: stdout is the user's command's.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [settings]
 */
export function run(program, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: ['ignore', process.stderr, process.stderr],
    // On Windows npm and npx are batch files.
    shell: process.platform === 'win32' && ['npm', 'npx'].includes(program),
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) throw new Error(`"${program} ${args.join(' ')}" failed`, { cause: error });
}
