import type { Command } from 'commander';
import { Accounts } from '../auth/accounts';
import { askPassword } from './ask-password';
import { withStore } from './with-store';

export function resetPasswordCommand(program: Command): void {
  program
    .command('reset-password <email>')
    .description('give a timer a new password, and sign out all their devices')
    .action(async (email: string) => {
      const password = await askPassword('New password:');
      await withStore((db) => new Accounts(db).setPassword(email, password));
      console.log(`${email} has a new password, and is signed out everywhere`);
    });
}
