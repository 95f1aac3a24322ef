/** Runs the backend's dev entry on ports and a database of its own. */
import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const POETRY_ARGUMENTS = ['-C', resolve(__dirname, '../backend'), 'run', 'python', '-m', 'dev'];
const STARTUP_TIMEOUT_MS = 120_000;
const READINESS_POLL_INTERVAL_MS = 200;

export type BackendEnvironment = Record<
  'DATABASE_URL' | 'DEV_HOST' | 'API_PORT' | 'S3_PORT' | 'SMTP_PORT',
  string
>;
export type BackendProcessName = 'api' | 'worker' | 'scheduler' | 'services';

export interface BackendProcess {
  stop(signal?: NodeJS.Signals): Promise<void>;
}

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

async function runCommand(command: string, environment: BackendEnvironment): Promise<void> {
  await promisify(execFile)('poetry', [...POETRY_ARGUMENTS, command], {
    env: { ...process.env, ...environment },
  });
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function waitUntilReady(child: ChildProcess, apiUrl: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited(child) && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/ready`).catch(() => null);
    if (response?.ok) return;
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  child.kill();
  throw new Error(`The API at ${apiUrl} exited or was not ready in ${STARTUP_TIMEOUT_MS} ms`);
}

/** Starts one process of a prepared stack. For `api` it resolves once requests are served. */
export async function startBackendProcess(
  name: BackendProcessName,
  environment: BackendEnvironment,
): Promise<BackendProcess> {
  const child = spawn('poetry', [...POETRY_ARGUMENTS, name], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  if (name === 'api') await waitUntilReady(child, getApiUrl(environment));
  return {
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}

/** Starts `processNames` on an empty database. Stopping the result also drops that database. */
export async function startBackend(
  environment: BackendEnvironment,
  processNames: BackendProcessName[],
): Promise<BackendProcess> {
  const processes: BackendProcess[] = [];

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    await Promise.all(processes.map((backendProcess) => backendProcess.stop(signal)));
    await runCommand('drop', environment);
  }

  await runCommand('drop', environment);
  await runCommand('prepare', environment);
  try {
    for (const name of processNames) processes.push(await startBackendProcess(name, environment));
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
