import { resultsCsv, teamScoresCsv } from '@tfr/timing-files';
import type { Command } from 'commander';
import { connect, timerPassword, withServerFlags, type ServerFlags } from './connect';

export function exportCommand(program: Command): void {
  withServerFlags(program.command('export'))
    .description("print a meet's results as CSV")
    .option('--team-scores', 'the team scores instead')
    .action(async (flags: ServerFlags & { teamScores?: boolean }) => {
      const { api, meet } = await connect(flags, await timerPassword());
      const snapshot = await api('GET /meets/:id/snapshot', { id: meet.id });
      process.stdout.write(flags.teamScores ? teamScoresCsv(snapshot) : resultsCsv(snapshot));
    });
}
