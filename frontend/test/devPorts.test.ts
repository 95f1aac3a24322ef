import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { describePortConflicts } from '../../scripts/devPorts';

async function startServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { port: String(port), stopServer: () => once(server.close(), 'close') };
}

test('a port in use is reported with the variable that changes it', async () => {
  const { port, stopServer } = await startServer();
  const messages = await describePortConflicts(['API_PORT'], { API_PORT: port });
  await stopServer();

  expect(messages).toEqual([
    `Port ${port} is in use. Stop its process, or set API_PORT to a free port.`,
  ]);
});

test('a free port is not reported', async () => {
  const { port, stopServer } = await startServer();
  await stopServer();

  expect(await describePortConflicts(['API_PORT'], { API_PORT: port })).toEqual([]);
});
