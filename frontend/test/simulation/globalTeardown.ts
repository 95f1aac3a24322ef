export default function stopIntegrationBackend() {
  return globalThis.integrationBackend.stop();
}
