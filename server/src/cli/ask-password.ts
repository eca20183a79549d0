import prompt from '@inquirer/password';
import { text } from 'node:stream/consumers';

/** From a prompt, or the first line of standard input. Never an argument, which other users could see. */
export async function askPassword(message = 'Password:'): Promise<string> {
  if (process.stdin.isTTY) return prompt({ message, mask: true });
  return (await text(process.stdin)).replace(/\r?\n.*/s, '');
}
