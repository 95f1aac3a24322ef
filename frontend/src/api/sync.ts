import { z } from 'zod';

import { type Change, changeSchema } from '../domain/records';
import type { Api } from './client';

const pullPageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.number(),
  hasMore: z.boolean(),
});

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('applied') }),
  z.object({ status: z.literal('superseded'), change: changeSchema }),
  z.object({ status: z.literal('rejected'), reason: z.string() }),
]);

export type PullPage = z.infer<typeof pullPageSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;

export function fetchPage(api: Api, since: number): Promise<PullPage> {
  return api.request(
    (client) => client.GET('/sync', { params: { query: { since } } }),
    pullPageSchema,
  );
}

/** Resolves to one result for each of `changes`, in the same order. */
export async function postChanges(api: Api, changes: Change[]): Promise<PushResult[]> {
  const { results } = await api.request(
    (client) => client.POST('/sync', { body: { changes } }),
    z.object({ results: z.array(pushResultSchema).length(changes.length) }),
  );
  return results;
}
