import { z } from 'zod';

import type { IdentityCredential } from '../adapters/identity/types';
import { baselineSchema, userSchema } from '../domain/records';
import type { Api } from './client';

const tokenSchema = z.object({ sessionToken: z.string(), expiresAt: z.iso.datetime() });

export const sessionSchema = tokenSchema.extend({
  account: z.object({
    id: z.string(),
    provider: z.enum(['apple', 'google']),
    email: z.string().nullable(),
  }),
});

const signInResponseSchema = sessionSchema.extend({
  user: userSchema.nullable(),
  baseline: baselineSchema.nullable(),
  /** `previousAccountId`, if the server has no trace of it, as after a restore from a backup. */
  lostAccountId: z.string().nullable(),
});

export type Session = z.infer<typeof sessionSchema>;
export type Account = Session['account'];
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export function createSession(
  api: Api,
  credential: IdentityCredential,
  previousAccountId: string | null,
): Promise<SignInResponse> {
  const body = {
    identityToken: credential.identityToken,
    nonce: credential.nonce,
    previousAccountId,
  };
  return api.request(
    (client) =>
      credential.provider === 'apple'
        ? client.POST('/auth/apple', {
            body: { ...body, authorizationCode: credential.authorizationCode },
          })
        : client.POST('/auth/google', { body }),
    signInResponseSchema,
  );
}

export function renewSessionToken(api: Api): Promise<z.infer<typeof tokenSchema>> {
  return api.request((client) => client.POST('/auth/renew'), tokenSchema);
}

export function deleteSession(api: Api): Promise<void> {
  return api.request((client) => client.DELETE('/auth/session'), z.undefined());
}
