import { createHash } from 'node:crypto';

import { createOAuthIdentity } from './createOAuthIdentity';

jest.mock('expo-application', () => ({ applicationId: 'com.example.twelveout' }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, data, { encoding = 'hex' } = {}) =>
      crypto.createHash('sha256').update(data).digest(encoding),
  };
});

const settings = {
  apiUrl: 'https://api.example.com',
  appleClientId: 'apple-client',
  googleClientId: 'google-client',
};
const fetchMock = jest.spyOn(globalThis, 'fetch');

function computeDigest(text, encoding = 'hex') {
  return createHash('sha256').update(text).digest(encoding);
}

/** The provider redirects with `responseParameters`, or the runner closes it when they are null. */
async function signIn(provider, responseParameters) {
  let query;
  let returnUrl;
  const browser = {
    async openAuthSession(authorizeUrl, url) {
      query = Object.fromEntries(new URL(authorizeUrl).searchParams);
      returnUrl = url;
      if (!responseParameters) return null;
      return `${url}?${new URLSearchParams({ state: query.state, ...responseParameters })}`;
    },
  };
  const credential = await createOAuthIdentity(settings, browser).requestCredential(provider);
  return { credential, query, returnUrl };
}

beforeEach(() => {
  fetchMock.mockImplementation(async () =>
    Response.json({ access_token: 'access-token', id_token: 'google-token' }),
  );
});

test('Apple posts to the backend, which returns to the app', async () => {
  const { query, returnUrl } = await signIn('apple', null);

  expect(query).toMatchObject({
    client_id: 'apple-client',
    redirect_uri: 'https://api.example.com/auth/apple/callback',
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
  });
  expect(returnUrl).toBe('twelveout://auth/apple');
});

test("Apple's credential holds the identity token and the authorization code", async () => {
  const { credential } = await signIn('apple', { code: 'code', id_token: 'apple-token' });

  expect(credential).toMatchObject({ identityToken: 'apple-token', authorizationCode: 'code' });
});

test("Google's code is exchanged with the PKCE verifier", async () => {
  const { credential, query } = await signIn('google', { code: 'code' });

  const [tokenUrl, { body }] = fetchMock.mock.calls[0];
  const form = Object.fromEntries(new URLSearchParams(body));
  expect(tokenUrl).toBe('https://oauth2.googleapis.com/token');
  expect(form).toMatchObject({
    client_id: 'google-client',
    code: 'code',
    redirect_uri: 'com.example.twelveout:/oauthredirect',
  });
  expect(computeDigest(form.code_verifier, 'base64url')).toBe(query.code_challenge);
  expect(credential.identityToken).toBe('google-token');
});

describe.each([
  ['apple', 'user_cancelled_authorize'],
  ['google', 'access_denied'],
])('%s', (provider, cancellationError) => {
  const success = { code: 'code', id_token: 'token' };

  test("receives the digest of the credential's nonce", async () => {
    const { credential, query } = await signIn(provider, success);

    expect(query.nonce).toBe(computeDigest(credential.nonce));
  });

  test('closing the browser cancels', async () => {
    expect((await signIn(provider, null)).credential).toBeNull();
  });

  test("declining on the provider's page cancels", async () => {
    expect((await signIn(provider, { error: cancellationError })).credential).toBeNull();
  });

  test('a response with another state is rejected', async () => {
    await expect(signIn(provider, { ...success, state: 'other' })).rejects.toMatchObject({
      code: 'state_mismatch',
    });
  });

  test('a provider error is rejected', async () => {
    await expect(signIn(provider, { error: 'server_error' })).rejects.toMatchObject({
      code: 'server_error',
    });
  });
});
