import { z } from 'zod';

import type { Api } from './client';

const exportSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'ready', 'failed']),
  downloadUrl: z.url({ protocol: /^https?$/ }).nullable(),
});

type DataExport = z.infer<typeof exportSchema>;

/** Starts an export, or returns the one that is pending. */
export function createExport(api: Api): Promise<DataExport> {
  return api.request((client) => client.POST('/account/exports'), exportSchema);
}

export function fetchExport(api: Api, id: string): Promise<DataExport> {
  return api.request(
    (client) => client.GET('/account/exports/{id}', { params: { path: { id } } }),
    exportSchema,
  );
}

export function deleteRemoteAccount(api: Api): Promise<void> {
  return api.request((client) => client.DELETE('/account'), z.undefined());
}
