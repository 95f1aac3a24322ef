import { once } from 'node:events';
import { connect } from 'node:net';

import { type ServerProcess, startServerProcess } from '../serverProcess';

async function checkPort(port: number): Promise<void> {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
}

/** Starts a Redis on loopback that writes no file, so a restart loses every queued task. */
export function startRedis(directory: string, port: number): Promise<ServerProcess> {
  return startServerProcess(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    { cwd: directory, checkReadiness: () => checkPort(port) },
  );
}
