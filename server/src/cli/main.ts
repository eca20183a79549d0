#!/usr/bin/env node
import { Command } from 'commander';
import { commands } from './commands';

const program = new Command('track-field-results').description(
  'Live track & field and cross country results with team scores',
);
for (const addCommand of commands) addCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exitCode = 1;
}
