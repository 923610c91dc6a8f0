import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createDatabaseIfMissing } from '../support/database';
import { freePort } from '../support/ports';

/** PostgreSQL refuses to run as root, so a root process runs it as the `postgres` user. */
function getClusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** A temporary PostgreSQL cluster that a test may restart. Requires initdb, pg_ctl, pg_dump and psql on PATH. */
export async function startCluster() {
  const owner = getClusterOwner();
  const directory = await mkdtemp(join(tmpdir(), 'bike-ski-log-cluster-'));
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await freePort();

  const runProgram = (program: string, ...args: string[]) =>
    promisify(execFile)(program, args, { cwd: directory, ...owner });
  const serverOptions = `-p ${port} -k ${directory} -c listen_addresses=127.0.0.1`;
  const start = () => runProgram('pg_ctl', '-D', 'data', '-l', 'log', '-w', '-o', serverOptions, 'start');
  const stop = (mode: 'fast' | 'immediate') => runProgram('pg_ctl', '-D', 'data', '-m', mode, '-w', 'stop');

  await runProgram('initdb', '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    start,
    stop,
    runProgram,
    async createDatabase(name: string): Promise<string> {
      const url = `postgres://postgres@127.0.0.1:${port}/${name}`;
      await createDatabaseIfMissing(url);
      return url;
    },
    async destroy(): Promise<void> {
      await stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
}
