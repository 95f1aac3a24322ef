/** Every service of a deployment, on free loopback ports. */
import { chmod } from 'node:fs/promises';

import getPort from 'get-port';

import { getApiUrl, runBackendCommand, startBackendProcess } from '../devBackend';
import type { ServerProcess } from '../serverProcess';
import { createPostgresCluster, type PostgresCluster } from './postgres';
import { startRedis } from './redis';

const DATA_SERVICE_NAMES = ['postgres', 'redis', 'standInRedis'] as const;
export const BACKEND_SERVICE_NAMES = ['firstApi', 'secondApi', 'worker', 'scheduler'] as const;

export type ServiceName =
  (typeof DATA_SERVICE_NAMES)[number] | (typeof BACKEND_SERVICE_NAMES)[number];

export interface Stack {
  apiUrls: [string, string];
  cluster: PostgresCluster;
  startService(name: ServiceName): Promise<void>;
  /** Ends the service with no chance to finish its work. */
  killService(name: ServiceName): Promise<void>;
}

const findFreePort = (): Promise<number> => getPort({ host: '127.0.0.1' });

/** Runs `task` on a new stack with its files in `directory`, then ends all of its processes. */
export async function runWithStack(
  directory: string,
  task: (stack: Stack) => Promise<void>,
): Promise<void> {
  const processes = new Map<ServiceName, ServerProcess>();

  async function killService(name: ServiceName): Promise<void> {
    // SIGQUIT also ends PostgreSQL's child processes, and makes its next start a crash recovery.
    await processes.get(name)?.stop(name === 'postgres' ? 'SIGQUIT' : 'SIGKILL');
  }

  try {
    // PostgreSQL may run as another user, who must reach its subdirectory.
    await chmod(directory, 0o711);
    const cluster = await createPostgresCluster(directory, await findFreePort());
    const redisPort = await findFreePort();
    const standInRedisPort = await findFreePort();
    const environment = {
      DATABASE_URL: cluster.databaseUrl,
      REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
      STAND_IN_REDIS_URL: `redis://127.0.0.1:${standInRedisPort}/0`,
      DEV_HOST: '127.0.0.1',
      API_PORT: String(await findFreePort()),
      S3_PORT: String(await findFreePort()),
      SMTP_PORT: String(await findFreePort()),
      // Each outage logs hundreds of expected errors.
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'CRITICAL',
    };
    const secondEnvironment = { ...environment, API_PORT: String(await findFreePort()) };
    const startFunctions: Record<ServiceName, () => Promise<ServerProcess>> = {
      postgres: cluster.start,
      redis: () => startRedis(directory, redisPort),
      standInRedis: () => startRedis(directory, standInRedisPort),
      firstApi: () => startBackendProcess('api', environment),
      secondApi: () => startBackendProcess('api', secondEnvironment),
      worker: () => startBackendProcess('worker', environment),
      scheduler: () => startBackendProcess('scheduler', environment),
    };
    const startService = async (name: ServiceName): Promise<void> => {
      processes.set(name, await startFunctions[name]());
    };

    for (const name of DATA_SERVICE_NAMES) await startService(name);
    await runBackendCommand('prepare', environment);
    for (const name of BACKEND_SERVICE_NAMES) await startService(name);
    const apiUrls: Stack['apiUrls'] = [getApiUrl(environment), getApiUrl(secondEnvironment)];
    await task({ apiUrls, cluster, startService, killService });
  } finally {
    await Promise.all([...processes.keys()].map(killService));
  }
}
