import getPort from 'get-port';

export const DEFAULT_PORTS = {
  API_PORT: 8000,
  S3_PORT: 9000,
  SMTP_PORT: 1025,
  RCT_METRO_PORT: 8081,
};

export type PortVariable = keyof typeof DEFAULT_PORTS;

/** Returns one message for each of `variables` whose port is in use. */
export async function describePortConflicts(
  variables: PortVariable[],
  environment: Record<string, string | undefined>,
): Promise<string[]> {
  const messages: string[] = [];
  for (const variable of variables) {
    const port = Number(environment[variable] || DEFAULT_PORTS[variable]);
    if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
      messages.push(`Port ${port} is in use. Stop its process, or set ${variable} to a free port.`);
    }
  }
  return messages;
}
