import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { globSync } from 'tinyglobby';
import which from 'which';

// Debian and Ubuntu keep the server's programs off the PATH.
const initdb =
  which.sync('initdb', { nothrow: true }) ??
  globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true }).at(0);

/** The folder of PostgreSQL's programs, if this machine has them. */
export const postgresBin: string | undefined = initdb && path.dirname(initdb);

/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65534, gid: 65534 };

export interface Postgres {
  /** Makes an empty database and gives its address. */
  createDatabase: () => Promise<string>;
  start: () => Promise<unknown>;
  stop: () => Promise<unknown>;
  remove: () => Promise<void>;
}

/** Starts a server of its own in a temporary folder, which listens only on a socket there. */
export async function startPostgres(): Promise<Postgres> {
  const folder = await mkdtemp(path.join(tmpdir(), 'pg-'));
  const user = process.getuid?.() === 0 ? NOBODY : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const env = { ...process.env, PGDATA: 'data', PGHOST: folder, PGPORT: '5432', PGUSER: 'test' };
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(program, args, {
      ...user,
      cwd: folder,
      env: { ...env, PATH: [postgresBin, process.env.PATH].join(path.delimiter) },
    });
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', `-h '' -k '${folder}'`);
  const stop = () => run('pg_ctl', 'stop', '-m', 'fast');

  await run('initdb', '--username=test', '--auth=trust', '--no-sync', '--no-locale');
  await start();
  return {
    async createDatabase() {
      const name = randomUUID();
      await run('createdb', name);
      return `postgres://test@${encodeURIComponent(folder)}:5432/${name}`;
    },
    start,
    stop,
    async remove() {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
}
