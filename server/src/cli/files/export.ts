import { routeUrl } from '@tfr/contract/client';
import type { Command } from 'commander';
import { connect, fetchFromServer, timerPassword, withServerFlags, type ServerFlags } from './connect';

export function exportCommand(program: Command): void {
  withServerFlags(program.command('export'))
    .description("print a meet's results as CSV")
    .option('--team-scores', 'the team scores instead')
    .action(async (flags: ServerFlags & { teamScores?: boolean }) => {
      const { baseUrl, token, meet } = await connect(flags, await timerPassword());
      const query = { table: flags.teamScores ? 'team-scores' : 'results' };
      const response = await fetchFromServer(
        routeUrl(baseUrl, 'GET /meets/:id/export', { id: meet.id, query }),
        {
          headers: { authorization: `Bearer ${token}` },
        },
      );
      if (!response.ok) throw new Error(`The server answered ${response.status}`);
      process.stdout.write(Buffer.from(await response.arrayBuffer()));
    });
}
