/** A PostgreSQL cluster that belongs to one test run. */
import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import which from 'which';

import { type ServerProcess, startServerProcess } from '../serverProcess';

const runProgram = promisify(execFile);

export interface PostgresCluster {
  databaseUrl: string;
  start(): Promise<ServerProcess>;
  createBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
}

/** Debian keeps the server's programs off PATH, in the directory that pg_config names. */
function findProgram(name: string): string {
  const pgConfigPath = which.sync('pg_config', { nothrow: true });
  const path =
    pgConfigPath && execFileSync(pgConfigPath, ['--bindir'], { encoding: 'utf8' }).trim();
  return (path && which.sync(name, { path, nothrow: true })) || which.sync(name);
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function getServerUser(): { uid: number; gid: number } | null {
  if (process.getuid?.() !== 0) return null;
  const readId = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Creates the cluster's files under `parentDirectory`. Its server listens only on loopback. */
export async function createPostgresCluster(
  parentDirectory: string,
  port: number,
): Promise<PostgresCluster> {
  const dataDirectory = join(parentDirectory, 'postgres');
  const backupPath = join(parentDirectory, 'backup.dump');
  const databaseUrl = `postgresql://postgres@127.0.0.1:${port}/twelveout`;
  const user = getServerUser();
  const options = { ...user, cwd: dataDirectory };

  await mkdir(dataDirectory);
  if (user) await chown(dataDirectory, user.uid, user.gid);
  const initdbArguments = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];
  await runProgram(findProgram('initdb'), [...initdbArguments, dataDirectory], options);

  return {
    databaseUrl,
    start: () =>
      startServerProcess(
        findProgram('postgres'),
        ['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '--unix-socket-directories='],
        {
          ...options,
          stdio: 'ignore',
          checkReadiness: () => runProgram(findProgram('pg_isready'), ['--dbname', databaseUrl]),
        },
      ),
    async createBackup() {
      const dumpArguments = ['--format=custom', '--file', backupPath, databaseUrl];
      await runProgram(findProgram('pg_dump'), dumpArguments);
    },
    async restoreBackup() {
      const restoreArguments = ['--clean', '--single-transaction', '--dbname', databaseUrl];
      await runProgram(findProgram('pg_restore'), [...restoreArguments, backupPath]);
    },
  };
}
