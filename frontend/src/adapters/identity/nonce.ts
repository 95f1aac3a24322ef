import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The provider receives `digest`, and the backend `secret`: a token alone cannot sign in. */
export interface Nonce {
  secret: string;
  /** The SHA-256 digest of `secret`, in hexadecimal. */
  digest: string;
}

export async function createNonce(): Promise<Nonce> {
  const secret = randomUUID();
  return { secret, digest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret) };
}
