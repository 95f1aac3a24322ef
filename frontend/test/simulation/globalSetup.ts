import { startBackend } from '../../../scripts/devBackend';
import { BACKEND_ENVIRONMENT } from './stack';

export default async function startIntegrationBackend() {
  globalThis.integrationBackend = await startBackend(BACKEND_ENVIRONMENT, [
    'services',
    'worker',
    'api',
  ]);
}
