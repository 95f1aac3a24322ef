import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import type { Network } from '../adapters/network/types';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({ code: z.string() });

interface ApiResponse<Payload> {
  data?: Payload;
  error?: unknown;
  response: Response;
}

export interface Api {
  /**
   * Sends one request and validates its payload with `schema`, whose output must fit the generated
   * type. Rejects with NetworkError, ApiError or ZodError.
   */
  request<Payload, Result extends Payload | undefined>(
    send: (client: Client<paths>) => Promise<ApiResponse<Payload>>,
    schema: z.ZodType<Result>,
  ): Promise<Result>;
}

export function createApi(network: Network, sessionToken?: string): Api {
  return {
    async request(send, schema) {
      // The timer also covers reading the body, which happens after `fetch` resolves.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      const client = createClient<paths>({
        baseUrl: network.apiUrl,
        fetch: (request) => network.fetch(request),
        headers: { Authorization: sessionToken && `Bearer ${sessionToken}` },
        signal: controller.signal,
      });
      const { data, error, response } = await send(client)
        .catch((cause: unknown) => Promise.reject(new NetworkError(cause)))
        .finally(() => clearTimeout(timer));

      if (response.ok) return schema.parse(data);
      throw new ApiError(response.status, errorBodySchema.safeParse(error).data?.code ?? null);
    },
  };
}
