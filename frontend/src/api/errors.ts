import type { components } from './schema';

type ErrorCode = components['schemas']['ErrorResponse']['code'];

/** The server answered with an error status. `code` is null when a proxy wrote the body. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string | null,
  ) {
    super(`The API returned status ${status} with code ${code}`);
  }
}

/** No complete response arrived, so the server may or may not have handled the request. */
export class NetworkError extends Error {
  override name = 'NetworkError';

  constructor(cause: unknown) {
    super('The API request failed or timed out', { cause });
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the same request may succeed later: no response, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 429 || error.status >= 500;
  return error instanceof NetworkError;
}
