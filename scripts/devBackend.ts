/** Runs the backend's dev entry on ports and a database of its own. */
import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { type ServerProcess, startServerProcess } from './serverProcess';

const POETRY_ARGUMENTS = ['-C', resolve(__dirname, '../backend'), 'run', 'python', '-m', 'dev'];

export type BackendEnvironment = Record<
  'DATABASE_URL' | 'DEV_HOST' | 'API_PORT' | 'S3_PORT' | 'SMTP_PORT',
  string
>;
export type BackendProcessName = 'api' | 'worker' | 'scheduler' | 'services';

export type BackendProcess = Pick<ServerProcess, 'stop'>;

/** Uses `apiPort` and the two ports after it, and a database on the server of DATABASE_URL. */
export function createBackendEnvironment(name: string, apiPort: number): BackendEnvironment {
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///postgres');
  databaseUrl.pathname = `/twelveout_${name}_${apiPort}`;
  return {
    DATABASE_URL: databaseUrl.href,
    DEV_HOST: '127.0.0.1',
    API_PORT: String(apiPort),
    S3_PORT: String(apiPort + 1),
    SMTP_PORT: String(apiPort + 2),
  };
}

export function getApiUrl(environment: BackendEnvironment): string {
  return `http://${environment.DEV_HOST}:${environment.API_PORT}`;
}

export async function runBackendCommand(
  command: string,
  environment: BackendEnvironment,
): Promise<void> {
  await promisify(execFile)('poetry', [...POETRY_ARGUMENTS, command], {
    env: { ...process.env, ...environment },
  });
}

async function checkApiReadiness(environment: BackendEnvironment): Promise<void> {
  const { ok, url, status } = await fetch(`${getApiUrl(environment)}/ready`);
  if (!ok) throw new Error(`${url} returned ${status}`);
}

/** Starts one process of a prepared stack. For `api` it resolves once requests are served. */
export function startBackendProcess(
  name: BackendProcessName,
  environment: BackendEnvironment,
): Promise<ServerProcess> {
  return startServerProcess('poetry', [...POETRY_ARGUMENTS, name], {
    env: { ...process.env, ...environment },
    checkReadiness: name === 'api' ? () => checkApiReadiness(environment) : undefined,
  });
}

/** Starts `processNames` on an empty database. Stopping the result also drops that database. */
export async function startBackend(
  environment: BackendEnvironment,
  processNames: BackendProcessName[],
): Promise<BackendProcess> {
  const processes: BackendProcess[] = [];

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    await Promise.all(processes.map((backendProcess) => backendProcess.stop(signal)));
    await runBackendCommand('drop', environment);
  }

  await runBackendCommand('drop', environment);
  await runBackendCommand('prepare', environment);
  try {
    for (const name of processNames) processes.push(await startBackendProcess(name, environment));
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
