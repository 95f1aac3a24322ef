/** The addresses of the tests' own servers, which never collide with `npm run dev`. */
import { createBackendEnvironment, getApiUrl } from '../../scripts/devBackend';

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 18_080);
export const BACKEND_ENVIRONMENT = createBackendEnvironment('e2e', PREVIEW_PORT + 1);
export const API_URL = getApiUrl(BACKEND_ENVIRONMENT);
