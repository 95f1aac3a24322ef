import {
  type BackendProcess,
  createBackendEnvironment,
  getApiUrl,
} from '../../../scripts/devBackend';

declare global {
  /** Passed from Jest's global set-up to its teardown. */
  var integrationBackend: BackendProcess;
}

const apiPort = Number(process.env.INTEGRATION_PORT ?? 18_090);

export const BACKEND_ENVIRONMENT = createBackendEnvironment('integration', apiPort);
export const API_URL = getApiUrl(BACKEND_ENVIRONMENT);
