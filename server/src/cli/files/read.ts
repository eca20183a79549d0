import { describeFile, readTimingFile } from '@tfr/timing-files';
import type { Command } from 'commander';
import { loadFile } from './load-file';

export function readCommand(program: Command): void {
  program
    .command('read <file>')
    .description('print a timing file as JSON')
    .action(async (path: string) => {
      const file = await readTimingFile(await loadFile(path));
      console.log(JSON.stringify(describeFile(file), null, 2));
      for (const { line, message } of file.problems) console.error(`Line ${line}: ${message}`);
    });
}
