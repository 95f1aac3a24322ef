/** The addresses of the tests' own servers, which never collide with `npm run dev`. */
const basePort = Number(process.env.E2E_PORT ?? 18_080);

const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///postgres');
databaseUrl.pathname = `/twelveout_e2e_${basePort}`;

export const PREVIEW_PORT = basePort;
export const API_URL = `http://127.0.0.1:${basePort + 1}`;

export const BACKEND_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  DEV_HOST: '127.0.0.1',
  API_PORT: String(basePort + 1),
  S3_PORT: String(basePort + 2),
  SMTP_PORT: String(basePort + 3),
};
