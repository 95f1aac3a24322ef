/** Starts the dev backend and the dev entry. Arguments go to `expo start`. */
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

import { DEFAULT_PORTS, describePortConflicts, type PortVariable } from './devPorts';

const BACKEND_COMMAND = 'poetry -C backend run python -m dev';
const BACKEND_PROCESSES = ['api', 'worker', 'scheduler', 'services'];

const apiUrl = `http://${process.env.DEV_HOST || '127.0.0.1'}:${process.env.API_PORT || DEFAULT_PORTS.API_PORT}`;
const expoArguments = process.argv.slice(2);

async function checkPorts(): Promise<void> {
  const variables: PortVariable[] = ['API_PORT', 'S3_PORT', 'SMTP_PORT'];
  // Expo's `--port` overrides RCT_METRO_PORT, and Expo checks that port itself.
  const hasPortArgument = expoArguments.some((argument) => /^(-p|--port)/.test(argument));
  if (!hasPortArgument) variables.push('RCT_METRO_PORT');
  const conflicts = await describePortConflicts(variables, process.env);
  if (conflicts.length > 0) {
    console.error(conflicts.join('\n'));
    process.exit(1);
  }
}

function prepareBackend(): void {
  const preparation = spawnSync(`${BACKEND_COMMAND} prepare`, { shell: true, stdio: 'inherit' });
  if (preparation.status !== 0) {
    console.error('The backend did not start. It needs Poetry 2 and `poetry -C backend install`.');
    process.exit(1);
  }
}

function startProcesses(): void {
  const { result } = concurrently(
    [
      ...BACKEND_PROCESSES.map((name) => ({ name, command: `${BACKEND_COMMAND} ${name}` })),
      {
        name: 'app',
        command: ['expo start dev', ...expoArguments].join(' '),
        cwd: 'frontend',
        env: {
          EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_PUBLIC_DEV_API_URL: apiUrl,
        },
        // Expo needs the terminal for its QR code and keyboard shortcuts.
        raw: true,
      },
    ],
    // Expo consumes Ctrl-C and exits with 0, which must stop the backend too.
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );

  result.catch(() => {
    process.exitCode = 1;
  });
}

void checkPorts().then(() => {
  prepareBackend();
  startProcesses();
});
