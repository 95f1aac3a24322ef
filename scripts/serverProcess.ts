import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { retryUntilSuccess } from './waiting';

const STARTUP_TIMEOUT_MS = 120_000;

export interface ServerProcess {
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ServerOptions extends SpawnOptions {
  /** Rejects until the process serves requests. */
  checkReadiness?: () => Promise<unknown>;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Starts a long-running process, which shares this one's standard error. */
export async function startServerProcess(
  command: string,
  commandArguments: string[],
  { checkReadiness, ...options }: ServerOptions,
): Promise<ServerProcess> {
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
  }

  try {
    await retryUntilSuccess(() => hasExited(child) || checkReadiness?.(), STARTUP_TIMEOUT_MS);
  } catch (error) {
    await stop();
    throw error;
  }
  if (hasExited(child)) {
    throw new Error(`${[command, ...commandArguments].join(' ')} exited before it was ready`);
  }
  return { pid: child.pid!, stop };
}
