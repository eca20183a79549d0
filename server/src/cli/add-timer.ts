import type { Command } from 'commander';
import { Accounts } from '../auth/accounts';
import { askPassword } from './ask-password';
import { withStore } from './with-store';

export function addTimerCommand(program: Command): void {
  program
    .command('add-timer <email>')
    .description("make a timer's account; the password comes from a prompt or standard input")
    .action(async (email: string) => {
      const password = await askPassword();
      const timer = await withStore((db) => new Accounts(db).add(email, password));
      console.log(`${timer.email} can now sign in as a timer`);
    });
}
