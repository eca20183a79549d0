#!/usr/bin/env node
import { Command } from 'commander';
import { serveCommand } from './serve';

// A server keeps V8's young heap at the size that it has on starting, which loading every command could double.
const commands = process.argv[2] === 'serve' ? [serveCommand] : (await import('./commands')).commands;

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
