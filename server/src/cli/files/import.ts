import type { ImportQuestion } from '@tfr/contract';
import { Option, type Command } from 'commander';
import { basename } from 'node:path';
import { createInterface } from 'node:readline/promises';
import { connect, timerPassword, withServerFlags, type ServerFlags } from './connect';
import { loadFile } from './load-file';
import { previewText } from './preview-text';

interface ImportFlags extends ServerFlags {
  yes?: boolean;
  all?: boolean;
  answer?: string[];
  official?: 'reopen' | 'leave';
  overwrite?: boolean;
}

export function importCommand(program: Command): void {
  withServerFlags(program.command('import <file>'))
    .description('show what a timing file would change in a meet, then save it')
    .option('-y, --yes', 'save without asking')
    .option('--all', 'list every addition')
    .option(
      '--answer <number>',
      "an option's number; repeat it for each question, in order",
      (number, earlier: string[] = []) => [...earlier, number],
    )
    .addOption(
      new Option('--official <choice>', 'what to do with official events that would change').choices([
        'reopen',
        'leave',
      ]),
    )
    .option('--overwrite', 'let the file replace what was changed by hand')
    .action(importFile);
}

async function importFile(path: string, flags: ImportFlags): Promise<void> {
  const file = (await loadFile(path)).toString('base64');
  const { api, meet } = await connect(flags, await timerPassword());
  const answers: Record<string, string> = {};
  const body = { file, answers, official: flags.official, overwrite: flags.overwrite };
  const given = [...(flags.answer ?? [])];

  for (;;) {
    const preview = await api('POST /meets/:id/import/preview', { id: meet.id, body });
    // An answer can raise or settle other questions, so they are taken one at a time.
    const open = preview.questions.find(({ answer }) => answer === undefined);
    if (open) {
      answers[open.id] = await answerTo(open, given.shift());
      continue;
    }
    console.log(previewText(preview, flags.all ?? false));
    if (!flags.yes && !/^y/i.test((await ask(`Save this to ${meet.name}? [y/N] `)) ?? '')) {
      throw new Error(`Nothing was saved${process.stdin.isTTY ? '' : '; add --yes to save'}`);
    }
    await api('POST /meets/:id/import', {
      id: meet.id,
      body: { ...body, previewId: preview.id, name: basename(path) },
    });
    return console.log(`Saved to ${meet.name}. Results stay unofficial until you publish them`);
  }
}

async function answerTo({ text, options }: ImportQuestion, given: string | undefined): Promise<string> {
  const question = [text, ...options.map(({ label }, index) => `  ${index + 1}. ${label}`)].join('\n');
  const option = options[Number(given ?? (await ask(`${question}\nNumber: `))) - 1];
  if (!option)
    throw new Error(`${question}\nNothing was saved. Answer with a number, or with --answer NUMBER`);
  return option.id;
}

/** Undefined with no terminal to ask at. */
async function ask(prompt: string): Promise<string | undefined> {
  if (!process.stdin.isTTY) return undefined;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  return terminal.question(prompt).finally(() => terminal.close());
}
