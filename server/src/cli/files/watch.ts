import { watch } from 'chokidar';
import type { Command } from 'commander';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { connect, timerPassword, Unreachable, withServerFlags, type ServerFlags } from './connect';
import { PostQueue, type QueueOptions } from './post-queue';

// A Lynx folder also holds the photos, which are large and no timing files.
const TIMING_FILE = /(^|[\\/])[^.~\\/][^\\/]*\.(lif|lff|evt|ppl|sch|csv|tsv|txt|html?)$/i;
/** A file counts as written once its size has held for this long. */
const SETTLE = { stabilityThreshold: 200, pollInterval: 40 };

/** Posts the folder's files, oldest first, then each as it is saved. Resolves once it is watching. */
export async function watchFolder(
  folder: string,
  options: QueueOptions & { poll?: boolean },
): Promise<{ close: () => Promise<void> }> {
  const queue = new PostQueue(options);
  const watcher = watch(folder, {
    depth: 0,
    awaitWriteFinish: SETTLE,
    usePolling: options.poll,
    alwaysStat: true,
  });
  let found: { path: string; savedAt: number }[] | undefined = [];
  watcher.on('error', (error) => options.print(`${folder}: ${(error as Error).message}`));
  watcher.on('all', (change, path, stats) => {
    if ((change !== 'add' && change !== 'change') || !TIMING_FILE.test(path)) return;
    if (found) found.push({ path, savedAt: stats?.mtimeMs ?? 0 });
    else queue.add(path);
  });
  await once(watcher, 'ready');
  for (const { path } of found.sort((a, b) => a.savedAt - b.savedAt)) queue.add(path, true);
  found = undefined;
  return { close: () => watcher.close().then(() => queue.close()) };
}

export function watchCommand(program: Command): void {
  withServerFlags(program.command('watch <folder>'))
    .description('post each timing file in a folder as it is saved')
    .option('--poll', 'look for changes on a timer, for a network drive that does not report them')
    .action(async (folder: string, flags: ServerFlags & { poll?: boolean }) => {
      if (!(await stat(folder).catch(() => undefined))?.isDirectory())
        throw new Error(`${folder} is not a folder`);
      const password = await timerPassword();
      // A wrong password or meet stops it at once; a lost connection does not.
      const first = await connect(flags, password).catch((error: unknown) => {
        if (!(error instanceof Unreachable)) throw error;
      });
      const print = (line: string): void => console.log(`${new Date().toTimeString().slice(0, 8)} ${line}`);
      await watchFolder(folder, {
        connect: () => connect({ ...flags, meet: first?.meet.id ?? flags.meet }, password),
        print,
        poll: flags.poll,
      });
      print(
        `Watching ${folder}${first ? ` for ${first.meet.name}` : '; no answer from the server yet'}. Ctrl+C stops`,
      );
    });
}
