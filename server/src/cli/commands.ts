import type { Command } from 'commander';
import { addTimerCommand } from './add-timer';
import { backupCommands } from './backup';
import { demoCommand } from './demo';
import { fileCommands } from './files';
import { resetPasswordCommand } from './reset-password';
import { serveCommand } from './serve';

export const commands: ((program: Command) => void)[] = [
  serveCommand,
  demoCommand,
  addTimerCommand,
  resetPasswordCommand,
  backupCommands,
  fileCommands,
];
