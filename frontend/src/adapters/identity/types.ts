export type IdentityProvider = 'apple' | 'google';

/** `nonce` is the secret whose SHA-256 hex digest is in `identityToken`. */
export type IdentityCredential =
  | { provider: 'apple'; identityToken: string; nonce: string; authorizationCode: string }
  | { provider: 'google'; identityToken: string; nonce: string };

export interface Identity {
  /** Resolves to null when the runner cancels, and rejects when the provider fails. */
  requestCredential(provider: IdentityProvider): Promise<IdentityCredential | null>;
}
