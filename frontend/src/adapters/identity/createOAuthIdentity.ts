import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import type { Browser } from '../browser/types';
import { createNonce } from './nonce';
import type { Identity, IdentityCredential } from './types';

interface OAuthSettings {
  apiUrl: string;
  /** Apple's Services ID. */
  appleClientId: string;
  /** Google's client ID for the current platform. */
  googleClientId: string;
}

const APPLE_ENDPOINTS = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
/** Apple posts its response to the backend, which redirects here. */
const APPLE_RETURN_URL = 'twelveout://auth/apple';
const CANCELLATION_ERRORS = ['user_cancelled_authorize', 'access_denied'];

/** Checks `state` and returns the redirect's parameters, or null when the runner cancelled. */
function parseRedirect(
  request: AuthRequest,
  redirectUrl: string | null,
): Record<string, string> | null {
  if (redirectUrl === null) return null;
  const result = request.parseReturnUrl(redirectUrl);
  if (result.type === 'success') return result.params;
  if (result.type !== 'error' || CANCELLATION_ERRORS.includes(result.params.error ?? '')) {
    return null;
  }
  throw result.error;
}

function requireValue(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Sign-in failed: ${name} is missing`);
  return value;
}

export function createOAuthIdentity(settings: OAuthSettings, browser: Browser): Identity {
  async function requestAppleCredential(): Promise<IdentityCredential | null> {
    const nonce = await createNonce();
    const request = new AuthRequest({
      clientId: requireValue('appleClientId', settings.appleClientId),
      redirectUri: `${settings.apiUrl}/auth/apple/callback`,
      responseType: 'code id_token',
      scopes: ['email'],
      usePKCE: false,
      extraParams: { response_mode: 'form_post', nonce: nonce.digest },
    });
    const authorizeUrl = await request.makeAuthUrlAsync(APPLE_ENDPOINTS);
    const redirectUrl = await browser.openAuthSession(authorizeUrl, APPLE_RETURN_URL);
    const parameters = parseRedirect(request, redirectUrl);
    if (!parameters) return null;
    return {
      provider: 'apple',
      identityToken: requireValue('id_token', parameters.id_token),
      authorizationCode: requireValue('code', parameters.code),
      nonce: nonce.secret,
    };
  }

  async function requestGoogleCredential(): Promise<IdentityCredential | null> {
    const nonce = await createNonce();
    const client = {
      clientId: requireValue('googleClientId', settings.googleClientId),
      redirectUri: `${applicationId}:/oauthredirect`,
    };
    const request = new AuthRequest({
      ...client,
      scopes: ['openid', 'email'],
      prompt: Prompt.SelectAccount,
      extraParams: { nonce: nonce.digest },
    });
    const authorizeUrl = await request.makeAuthUrlAsync(GOOGLE_ENDPOINTS);
    const redirectUrl = await browser.openAuthSession(authorizeUrl, client.redirectUri);
    const parameters = parseRedirect(request, redirectUrl);
    if (!parameters) return null;
    const { idToken } = await exchangeCodeAsync(
      {
        ...client,
        code: requireValue('code', parameters.code),
        extraParams: { code_verifier: requireValue('code_verifier', request.codeVerifier) },
      },
      GOOGLE_ENDPOINTS,
    );
    return {
      provider: 'google',
      identityToken: requireValue('id_token', idToken),
      nonce: nonce.secret,
    };
  }

  return {
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}
