import type { Nonce } from '../../src/adapters/identity/nonce';
import type { Network } from '../../src/adapters/network/types';
import type { CredentialIssuer } from './identity';

/** Calls one of the routes that only the backend's dev entry serves. */
export async function postToDevBackend<Result>(
  network: Network,
  path: `/dev/${string}`,
  body: object,
): Promise<Result> {
  const response = await network.fetch(
    new Request(`${network.apiUrl}${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  );
  if (!response.ok) {
    throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Obtains identity tokens that the dev backend signs, and then verifies like real ones. */
export function createDevCredentialIssuer(
  network: Network,
  createNonce: () => Promise<Nonce>,
): CredentialIssuer {
  return async (provider, account) => {
    const { secret, digest } = await createNonce();
    const { identityToken, authorizationCode } = await postToDevBackend<{
      identityToken: string;
      authorizationCode: string;
    }>(network, '/dev/identity-tokens', { provider, ...account, nonce: digest });
    return provider === 'apple'
      ? { provider, identityToken, nonce: secret, authorizationCode }
      : { provider, identityToken, nonce: secret };
  };
}
