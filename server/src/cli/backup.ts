import confirm from '@inquirer/confirm';
import type { Command } from 'commander';
import { replaceContents, withContents, type Contents } from '../backup/copy';
import { readBackup, writeBackup } from '../backup/file';
import { countOf } from '../refusal';
import { readSettings } from '../settings';
import type { Db } from '../store/schema';
import { claimAlone } from '../store/sqlite';
import { withStore } from './with-store';

interface ReplaceOptions {
  replace?: boolean;
}

const REPLACE = ['--replace', 'replace what the store holds without asking'] as const;

const inWords = (meets: number, timers: number): string | undefined =>
  timers ? `${countOf(meets, 'meet')} and ${countOf(timers, 'account')}` : undefined;

/** Undefined for an empty store. */
async function describeStore(db: Db): Promise<string | undefined> {
  const count = async (table: 'meets' | 'timers'): Promise<number> =>
    (await db.selectFrom(table).select(db.fn.countAll<number>().as('rows')).executeTakeFirstOrThrow()).rows;
  return inWords(await count('meets'), await count('timers'));
}

async function describeSource(db: Db): Promise<string> {
  const held = await describeStore(db);
  if (!held) throw new Error('The store is empty. Are DATA_DIR and DATABASE_URL those of the server?');
  return held;
}

/** Reads to the end, so that a bad file is refused before the store is touched. */
async function describeBackup(contents: Contents): Promise<string> {
  const counts = { meets: 0, timers: 0 };
  for await (const { table, rows } of contents) {
    if (table === 'meets' || table === 'timers') counts[table] += rows.length;
  }
  const held = inWords(counts.meets, counts.timers);
  if (!held) throw new Error('The backup is empty');
  return held;
}

async function askToReplace(db: Db, incoming: string, { replace }: ReplaceOptions): Promise<void> {
  const held = await describeStore(db);
  if (!held || replace) return;
  const change = `the store's ${held} with ${incoming}`;
  if (!process.stdin.isTTY) throw new Error(`This would replace ${change}. To do so, add --replace`);
  if (!(await confirm({ message: `Replace ${change}?`, default: false })))
    throw new Error('Nothing was changed');
}

const backUp = (file: string): Promise<void> =>
  withStore(async (db) => {
    const held = await describeSource(db);
    await withContents(db, (contents) => writeBackup(file, contents));
    console.log(`Backed up ${held} to ${file}`);
  });

async function restore(file: string, options: ReplaceOptions): Promise<void> {
  const incoming = await describeBackup(readBackup(file));
  await withStore(async (db) => {
    await askToReplace(db, incoming, options);
    await replaceContents(db, readBackup(file));
  });
  console.log(`Restored ${incoming}. Running servers and open phones load them by themselves`);
}

async function moveToPostgres(options: ReplaceOptions): Promise<void> {
  const { dataDir, databaseUrl } = readSettings();
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to move into');

  async function moveFrom(source: Db): Promise<void> {
    if (!(await claimAlone(source))) {
      throw new Error(`A server is using ${dataDir}. Stop it first, or its next saves would be left behind`);
    }
    const incoming = await describeSource(source);
    await withStore(async (target) => {
      await askToReplace(target, incoming, options);
      await withContents(source, (contents) => replaceContents(target, contents));
    });
    console.log(`Copied ${incoming}. Start the server with this DATABASE_URL; ${dataDir} is left as it was`);
  }
  await withStore(moveFrom, { dataDir });
}

export function backupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write the whole store to a new file; a server may be running')
    .action(backUp);
  program
    .command('restore <file>')
    .description("put a backup in place of the store's contents; a server may be running")
    .option(...REPLACE)
    .action(restore);
  program
    .command('move-to-postgres')
    .description('copy the embedded store in DATA_DIR into DATABASE_URL; stop the server first')
    .option(...REPLACE)
    .action(moveToPostgres);
}
