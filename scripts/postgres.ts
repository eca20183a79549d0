import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { run } from './run.js';
import { findProgram, freePort, installWithApt, isRoot } from './system';

export interface Postgres {
  /** Its user may create databases. */
  url: string;
  stop(): void;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findInitdb(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return findProgram(
    'initdb',
    versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  );
}

/** TEST_DATABASE_URL where it is set, or else a throwaway PostgreSQL on loopback. */
export async function startPostgres(): Promise<Postgres> {
  if (process.env.TEST_DATABASE_URL) return { url: process.env.TEST_DATABASE_URL, stop: () => {} };
  const initdb = findInitdb() ?? (installWithApt('postgresql') && findInitdb());
  if (!initdb) {
    throw new Error(
      'PostgreSQL is missing and could not be installed. Install it so that initdb is on the PATH ' +
        '(sudo apt-get install postgresql, or brew install postgresql), or set TEST_DATABASE_URL.',
    );
  }

  const folder = mkdtempSync(join(tmpdir(), 'tfr-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  const user = isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const tool = (name: string, ...args: string[]): void =>
    run(join(dirname(initdb), name), ['--pgdata=data', ...args], {
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
      ...user,
    });

  const [password, port] = [randomUUID(), await freePort()];
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  tool(
    'initdb',
    '--username=tfr',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  tool(
    'pg_ctl',
    '--log=log',
    `--options=-h 127.0.0.1 -p ${port} -c unix_socket_directories= -N 300`,
    'start',
  );

  function stop(): void {
    process.off('exit', stop);
    tool('pg_ctl', '--mode=immediate', 'stop');
    rmSync(folder, { recursive: true });
  }
  process.on('exit', stop);
  return { url: `postgres://tfr:${password}@127.0.0.1:${port}/postgres`, stop };
}
