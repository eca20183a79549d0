import type { Command } from 'commander';
import { exportCommand } from './export';
import { importCommand } from './import';
import { readCommand } from './read';
import { watchCommand } from './watch';

export function fileCommands(program: Command): void {
  for (const addCommand of [readCommand, importCommand, watchCommand, exportCommand]) addCommand(program);
}
